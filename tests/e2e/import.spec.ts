import { expect } from '@playwright/test';
import { createChartPdf, MISPRINTED_CHART } from '../fixtures/charts';
import { SHENANDOAH } from '../fixtures/songs';
import { openApp, pickFiles, tapControl, test } from '../support/browserApp';

test('a PDF goes from the picker through Review to a transposed sheet', async ({ page }) => {
  await openApp(page);
  await pickFiles(page, 'Import PDF', await createChartPdf('hymn.pdf', MISPRINTED_CHART));
  await tapControl(page, '2 chords to check');
  await tapControl(page, 'Change Gsu4');
  await page.getByLabel('Chord', { exact: true }).fill('gsus4');
  await page.keyboard.press('Enter');
  await tapControl(page, 'Save');
  await tapControl(page, 'Transpose up');
  await tapControl(page, 'Transpose up');
  await expect(page.getByText('Asus4', { exact: true })).toBeVisible();
  await expect(page.getByText('E/G#', { exact: true })).toBeVisible();
});

test('a song is typed without leaving the keyboard, and its last line stays in view', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'New blank song');
  await expect(page.getByLabel('Title')).toBeFocused();
  await page.keyboard.type('Lantern Song\nAda\n');
  await expect(page.getByLabel('Line text')).toBeFocused();
  await page.keyboard.type(`${'[D]la\n'.repeat(12)}[A]Boats coming home`);
  await expect(page.getByRole('button', { name: /Boats coming home/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/^13 lines · 13 chords/)).toBeAttached();
});

test('the notice reaches an unrecognized chord at the end of 5,000 lines', async ({ page }) => {
  const sheet = `${'A[G]way, you rolling [D]river\n'.repeat(4999)}[Gsu4]Missouri`;
  await openApp(page, { path: '/review?songId=shenandoah', songs: [{ ...SHENANDOAH, sheet }] });
  await tapControl(page, '1 chord to check');
  await expect(page.getByRole('button', { name: /Missouri/ })).toBeInViewport({ ratio: 1 });
});
