import { expect } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/theme/metrics';
import { withSystemFontScale } from './withSystemFontScale';

/** The standard phone is last, so that a scene continues at the size it started with. */
const DEVICES = [
  { name: '320', width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  { name: 'landscape', width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  { name: 'tablet', width: 1024, height: 768, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
  { name: '390', width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
];
const SETTLE_MS = 500;
const CONTROL_SELECTOR = 'button, input, textarea, a, [role=radio], [role=checkbox], [role=switch]';

/** Lists the visible controls that have no label or a touch target under the minimum size. */
function listInaccessibleControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((controls, minSize) => {
    const getLabel = (control) => control.getAttribute('aria-label') ?? control.textContent;
    return controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => !getLabel(control) || Math.min(control.offsetWidth, control.offsetHeight) < minSize)
      .map((control) => `"${getLabel(control)}" is ${control.offsetWidth} by ${control.offsetHeight}`);
  }, MIN_TOUCH_SIZE);
}

/**
 * Writes screenshots/<sceneName>.<device>.<theme>.png for every device and both themes, and one at 200% text size.
 * Also checks the controls.
 */
export async function captureScene(page, sceneName) {
  const session = await page.context().newCDPSession(page);
  for (const { name, width, height, insets } of DEVICES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: `screenshots/${sceneName}.${name}.${colorScheme}.png` });
    }
    expect.soft(await listInaccessibleControls(page), `${sceneName} on ${name}`).toEqual([]);
  }
  await withSystemFontScale(page, 2, async () => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `screenshots/${sceneName}.large-text.light.png` });
  });
}
