import { expect } from '@playwright/test';
import { createLargeLibrary } from '../fixtures/largeLibrary';
import { AMAZING_GRACE, SHENANDOAH } from '../fixtures/songs';
import { dragBy, openApp, tapControl, test } from '../support/browserApp';

const getRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });

test('acceptance check 12: a swiped and deleted song is gone after a reload', async ({ page }) => {
  await openApp(page, { songs: [AMAZING_GRACE, SHENANDOAH] });
  await dragBy(getRow(page, 'Amazing Grace'), { x: -140, restMs: 300 });
  await tapControl(page, 'Delete');
  await tapControl(page, 'Delete song');
  await expect(page.getByTestId('swipeable-row')).toHaveCount(1);
  await page.reload();
  await expect(getRow(page, 'Shenandoah')).toBeVisible();
  await expect(getRow(page, 'Amazing Grace')).toBeHidden();
});

test('a vertical drag on a row scrolls the list', async ({ page }) => {
  await openApp(page, { songs: createLargeLibrary(40) });
  await dragBy(getRow(page, 'Cielito Lindo 6'), { x: -5, y: -400 });
  await expect(getRow(page, 'Amazing Grace 1')).not.toBeInViewport();
  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
});

test('scrolling loads every page of a large library', async ({ page }) => {
  await openApp(page, { songs: createLargeLibrary(100) });
  await getRow(page, 'Amazing Grace 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getRow(page, 'It Is Well with My Soul 100')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('search finds a lyric without its accents and shows the line', async ({ page }) => {
  await openApp(page, { songs: [AMAZING_GRACE, { ...SHENANDOAH, sheet: '[D]Allá en el río' }] });
  await page.getByLabel('Search songs').pressSequentially('ALLA EN');
  await expect(page.getByRole('button', { name: /key of/ })).toHaveText([/Shenandoah.*Allá en el río/]);
});
