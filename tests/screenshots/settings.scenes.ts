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
