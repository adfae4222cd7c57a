import { expect } from '@playwright/test';
import { createLongSong, MIXED_SONG } from '../fixtures/sheets';
import { AMAZING_GRACE, SHENANDOAH } from '../fixtures/songs';
import { dragBy, openApp, performTouch, tapControl, test } from '../support/browserApp';
import {
  getScrollOffset,
  getSheet,
  listVisibleLineNumbers,
  waitForScrollEnd,
  waitForSheet,
} from '../support/sheetPage';

const LINE_COUNT = 30;
const LONG_SONG = createLongSong(LINE_COUNT);

async function playSet(page, songs) {
  const setlists = [{ id: 'gig', name: 'Gig', songIds: songs.map(({ id }) => id) }];
  await openApp(page, { path: '/setlist/gig/play', songs, setlists });
  await waitForSheet(page);
}

test('taps page through every line with an overlap, and on to the next song', async ({ page }) => {
  await playSet(page, [LONG_SONG, SHENANDOAH]);
  await tapControl(page, 'Stage mode');
  let lineNumbers = await listVisibleLineNumbers(page);
  while (lineNumbers.at(-1) < LINE_COUNT) {
    const lastLineNumber = lineNumbers.at(-1);
    await page.touchscreen.tap(195, 600);
    await expect.poll(async () => (await listVisibleLineNumbers(page)).at(-1)).toBeGreaterThan(lastLineNumber);
    await waitForScrollEnd(page);
    lineNumbers = await listVisibleLineNumbers(page);
    expect(lineNumbers[0]).toBeLessThanOrEqual(lastLineNumber);
  }
  await page.touchscreen.tap(195, 600);
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('a pedal pages down and back up', async ({ page }) => {
  await playSet(page, [LONG_SONG]);
  await page.keyboard.press('PageDown');
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(300);
  await waitForScrollEnd(page);
  await page.keyboard.press('ArrowUp');
  await expect.poll(() => getScrollOffset(page)).toBe(0);
});

test('holding the lock leaves stage mode', async ({ page }) => {
  await playSet(page, [SHENANDOAH]);
  await tapControl(page, 'Stage mode');
  await page.getByRole('button', { name: 'Leave stage mode' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Transpose up' })).toBeVisible();
});

test('autoscroll waits under a finger and then goes on', async ({ page }) => {
  await playSet(page, [{ ...LONG_SONG, scrollSpeed: 10 }]);
  await tapControl(page, 'Scroll');
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(10);
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 384, y: 400 }] });
  const heldOffset = await waitForScrollEnd(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(heldOffset + 10);
});

test('autoscroll stops at the end, and the song keeps its speed', async ({ page }) => {
  await playSet(page, [{ ...AMAZING_GRACE, scrollSpeed: 11 }]);
  await tapControl(page, 'Scroll');
  await tapControl(page, 'Scroll faster');
  await expect(page.getByRole('button', { name: 'Scroll', exact: true })).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Public domain')).toBeInViewport();
  await page.reload();
  await tapControl(page, 'Scroll');
  await expect(page.getByText('Speed 12')).toBeVisible();
});

test('a sideways swipe changes the song, and a vertical one scrolls', async ({ page }) => {
  await playSet(page, [SHENANDOAH, LONG_SONG]);
  await dragBy(getSheet(page), { x: -160 });
  await expect(page.getByText('2 of 2')).toBeVisible();
  await dragBy(getSheet(page), { x: 90, y: -240 });
  expect(await waitForScrollEnd(page)).toBeGreaterThan(100);
  await expect(page.getByText('2 of 2')).toBeVisible();
  await dragBy(getSheet(page), { x: 160 });
  await expect(page.getByText('1 of 2')).toBeVisible();
});

test('a swipe on tablature scrolls it and keeps the song', async ({ page }) => {
  await playSet(page, [MIXED_SONG, SHENANDOAH]);
  const tablature = page.getByText(/^e\|.*D\|/s);
  const { y } = await tablature.boundingBox();
  await performTouch(
    page,
    Array.from({ length: 16 }, (_, step) => [{ x: 340 - step * 16, y: y + 20 }]),
  );
  await expect.poll(async () => (await tablature.boundingBox()).x).toBeLessThan(-100);
  await expect(page.getByText('1 of 2')).toBeVisible();
});
