import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareSong(iosAction) {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: iosAction });
  return shareSheet.shareFile('file:///Song.cho', { mimeType: 'text/plain', dialogTitle: 'Share' });
}

test('the file reaches the share sheet of the platform', async () => {
  await shareSong(Share.sharedAction);
  expect([...Share.share.mock.calls, ...shareAsync.mock.calls]).toEqual([
    Platform.select({
      ios: [{ url: 'file:///Song.cho' }],
      android: ['file:///Song.cho', { mimeType: 'text/plain', dialogTitle: 'Share' }],
    }),
  ]);
});

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'cancelled'],
])('%s is %s on iOS, and Android cannot tell', async (iosAction, expected) => {
  expect(await shareSong(iosAction)).toBe(Platform.select({ ios: expected, android: 'unknown' }));
});
