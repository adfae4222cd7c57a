import { openApp, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

test('settings', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await captureScene(page, 'settings');
  await tapControl(page, /^Default chord format/);
  await captureScene(page, 'settings-chord-format');
});
