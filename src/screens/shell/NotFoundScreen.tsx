import { Redirect } from 'expo-router';

/** Only a malformed link leads here. */
export function NotFoundScreen() {
  return <Redirect href="/" />;
}
