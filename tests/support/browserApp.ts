import { test as base, expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createTemporaryDatabasePath, seedLibrary } from './seedLibrary';

const SEED_URL = '/seed.db';
/** The first page load of a run waits for Metro to build the bundle. */
const FIRST_LOAD_TIMEOUT_MS = 300_000;
const TOUCH_FRAME_MS = 16;

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/** Makes a library, as seedLibrary takes it, the browser's initial database. */
export async function seedBrowserLibrary(page, library) {
  const { databasePath, remove } = createTemporaryDatabasePath();
  await seedLibrary(databasePath, library);
  const body = readFileSync(databasePath);
  remove();
  await page.context().route(`**${SEED_URL}`, (route) => route.fulfill({ body }));
  await page.addInitScript((seedUrl) => (globalThis.seedDatabaseUrl = seedUrl), SEED_URL);
}

/** Opens the dev entry point at `path` with a library as seedLibrary takes it. */
export async function openApp(page, { path = '/', ...library } = {}) {
  await seedBrowserLibrary(page, library);
  test.setTimeout(FIRST_LOAD_TIMEOUT_MS);
  await page.goto(path, { timeout: FIRST_LOAD_TIMEOUT_MS });
  await page.getByRole('button').first().waitFor({ timeout: FIRST_LOAD_TIMEOUT_MS });
}

/** Taps the control with exactly the accessible `name`, or one that matches a regular expression. */
export async function tapControl(page, name, role = 'button') {
  await page.getByRole(role, { name, exact: true }).tap();
}

/** Taps the button `name`, which opens the file picker, and picks `files`: `{ name, bytes }` each. */
export async function pickFiles(page, name, ...files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(page, name)]);
  await chooser.setFiles(files.map((file) => ({ name: file.name, mimeType: '', buffer: Buffer.from(file.bytes) })));
}

/**
 * Sends real touch events. Each frame lists the `{ x, y }` of every finger. `holdMs` precedes the first move.
 * `restMs` follows the last one and prevents a fling, which would make Chromium discard the next tap.
 */
export async function performTouch(page, frames, { holdMs = 0, restMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  for (const [index, fingers] of frames.entries()) {
    const touchPoints = fingers.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
    await page.waitForTimeout(TOUCH_FRAME_MS + (index === 0 ? holdMs : 0));
  }
  await page.waitForTimeout(restMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags one finger from the center of `locator` by `x` and `y` points. */
export async function dragBy(locator, { x = 0, y = 0, ...timing }) {
  const stepCount = 16;
  await locator.waitFor();
  const box = await locator.boundingBox();
  const frames = Array.from({ length: stepCount + 1 }, (_, step) => [
    { x: box.x + box.width / 2 + (x * step) / stepCount, y: box.y + box.height / 2 + (y * step) / stepCount },
  ]);
  await performTouch(locator.page(), frames, timing);
}
