export { CrashScreen as ErrorBoundary } from '../screens/shell/CrashScreen';
export { RootLayout as default } from '../screens/shell/RootLayout';

// A screen that a link or "Open with" opens still has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
