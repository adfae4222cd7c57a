import { openApp, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

test('settings', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await captureScene(page, 'settings');
  await tapControl(page, /^Default chord format/);
  await captureScene(page, 'settings-chord-format');
});

test('about', async ({ page }) => {
  await openApp(page, { path: '/about' });
  await captureScene(page, 'about');
  await tapControl(page, /^OFL/);
  await captureScene(page, 'about-license');
});

test('a setting that is not saved', async ({ page }) => {
  const sql = "CREATE TRIGGER fail BEFORE UPDATE ON settings BEGIN SELECT RAISE(FAIL, 'disk full'); END";
  await openApp(page, { path: '/settings', sql });
  // Keeps the toast on screen by dropping its dismissal timer.
  await page.evaluate(() => {
    const scheduleTimeout = setTimeout;
    globalThis.setTimeout = (callback, delayMs = 0) => (delayMs < 3000 ? scheduleTimeout(callback, delayMs) : 0);
  });
  await tapControl(page, 'Flats', 'radio');
  await page.getByText("Couldn't save that change").waitFor();
  await captureScene(page, 'settings-save-error');
});
