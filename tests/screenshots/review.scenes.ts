import { createChartPdf, MISPRINTED_CHART } from '../fixtures/charts';
import { AMAZING_GRACE, LONG_TITLE_SONG } from '../fixtures/songs';
import { openApp, pickFiles, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

test('review of an import', async ({ page }) => {
  await openApp(page);
  await pickFiles(page, 'Import PDF', await createChartPdf('Morning Hymn.pdf', MISPRINTED_CHART, null));
  await page.getByLabel('Title').waitFor();
  await captureScene(page, 'review');
  await tapControl(page, '2 chords to check');
  await captureScene(page, 'review-chords');
  await tapControl(page, 'Change Gsu4');
  await captureScene(page, 'review-chord-input');
});

test('review sheets', async ({ page }) => {
  await openApp(page, { path: '/review?songId=amazing-grace', songs: [AMAZING_GRACE] });
  await tapControl(page, /^Key, /);
  await captureScene(page, 'review-key');
  await tapControl(page, 'G major', 'radio');
  await tapControl(page, /^More details/);
  await page.getByLabel('Capo', { exact: true }).fill('14');
  await page.getByLabel('Tempo', { exact: true }).focus();
  await captureScene(page, 'review-details');
  await tapControl(page, 'Done');
  await tapControl(page, /wretch/);
  await tapControl(page, /^Line type/);
  await captureScene(page, 'review-line-type');
  await tapControl(page, 'Chords + lyric', 'radio');
  await tapControl(page, 'Cancel');
  await captureScene(page, 'review-discard');
});

test('review of a blank song', async ({ page }) => {
  await openApp(page, { path: '/review' });
  await tapControl(page, 'Save');
  await captureScene(page, 'review-blank');
  await page.getByLabel('Title').fill('Lantern Song');
  await tapControl(page, 'Write the first line');
  await page.getByLabel('Line text').pressSequentially('Verse 1\n[D]Lanterns are [A]lit on the quay\n[G]Boats coming');
  await captureScene(page, 'review-typing');
});

test('review with long texts', async ({ page }) => {
  await openApp(page, { path: '/review?songId=long-title', songs: [LONG_TITLE_SONG] });
  await captureScene(page, 'review-long-title');
});

test('review of a deleted song', async ({ page }) => {
  await openApp(page, { path: '/review?songId=deleted' });
  await captureScene(page, 'review-missing');
});
