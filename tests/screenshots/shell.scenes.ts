import { AMAZING_GRACE } from '../fixtures/songs';
import { openApp, seedBrowserLibrary, test } from '../support/browserApp';
import { captureScene } from './captureScene';

test('a database that does not open', async ({ page }) => {
  await page.context().route('**/sqlite3.wasm', (route) => route.abort());
  await openApp(page);
  await captureScene(page, 'database-error');
});

test('a database from a newer version', async ({ page }) => {
  await seedBrowserLibrary(page, { sql: 'PRAGMA user_version = 999' });
  await page.goto('/');
  await page.getByText('Update the app').waitFor();
  await captureScene(page, 'database-newer');
});

test('a screen that throws', async ({ page }) => {
  await openApp(page, { songs: [AMAZING_GRACE], sql: "UPDATE songs SET original_key = '?'" });
  // Expo's development overlay covers the app's own screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await page.getByText('Something went wrong').waitFor();
  await captureScene(page, 'crash');
});
