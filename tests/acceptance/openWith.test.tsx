import { screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Linking, Text } from 'react-native';
import * as nativeIntent from '../../src/app/+native-intent';

function ImportRoute() {
  return <Text>{useLocalSearchParams().uri}</Text>;
}

const ROUTES = { index: () => <Text>Library</Text>, import: ImportRoute, '+native-intent': nativeIntent };

/** The router reads the launch URL from expo-linking on iOS and from React Native on Android. */
async function launchWithUrl(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  await renderRouter(ROUTES, { initialUrl: null });
}

test.each([
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2FMy%20Song.pdf',
  'content://mail.example/a+b@example.com/%23thread-f%3A17/0.1?account_type=example&rendition=1',
  'file:///private/var/mobile/Documents/Inbox/100%25%20F%23%20Se%C3%B1or.pdf',
])('%s reaches the import route unchanged', async (uri) => {
  await launchWithUrl(uri);
  expect(await screen.findByText(uri)).toBeOnTheScreen();
});

test('a normal start opens the first route', async () => {
  await launchWithUrl(null);
  expect(await screen.findByText('Library')).toBeOnTheScreen();
});
