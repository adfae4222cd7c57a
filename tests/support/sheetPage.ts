import { expect } from '@playwright/test';

export function getSheet(page) {
  return page.getByTestId('sheet').filter({ visible: true });
}

/** Resolves once the song is loaded and its list has placed the lines. */
export async function waitForSheet(page) {
  const firstLine = getSheet(page).locator('[aria-label]').first();
  await expect.poll(() => firstLine.evaluate((line) => line.checkVisibility({ opacityProperty: true }))).toBe(true);
  await waitForScrollEnd(page);
}

export function getScrollOffset(page) {
  return page.getByTestId('sheet-list').evaluate((list) => list.scrollTop);
}

/** Resolves with the scroll offset once it has stopped changing. */
export async function waitForScrollEnd(page) {
  let offsets = [];
  const isStill = async () => {
    offsets = [await getScrollOffset(page), ...offsets].slice(0, 3);
    return offsets.length === 3 && new Set(offsets).size === 1;
  };
  await expect.poll(isStill, { intervals: [150] }).toBe(true);
  return offsets[0];
}

/** The numbers of the lines of createLongSong that are wholly on screen, in order. */
export function listVisibleLineNumbers(page) {
  return getSheet(page).evaluate((sheet) => {
    const frame = sheet.getBoundingClientRect();
    return [...sheet.querySelectorAll('[aria-label*="Line "]')]
      .filter((line) => {
        const { top, bottom } = line.getBoundingClientRect();
        return top >= frame.top - 1 && bottom <= frame.bottom + 1;
      })
      .map((line) => Number(/Line (\d+)/.exec(line.ariaLabel)[1]))
      .sort((a, b) => a - b);
  });
}
