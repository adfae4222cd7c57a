import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('only Android gets the MIME type, so that iOS keeps the extension', async () => {
  await shareSheet.shareFile('file:///Song.cho', { mimeType: 'text/plain', dialogTitle: 'Share' });
  const expectedMimeType = Platform.select({ ios: undefined, android: 'text/plain' });
  expect(shareAsync).toHaveBeenCalledWith('file:///Song.cho', { mimeType: expectedMimeType, dialogTitle: 'Share' });
});
