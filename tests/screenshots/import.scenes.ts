import {
  createChartPdf,
  createTextFile,
  HARBOUR_LIGHTS_CHART,
  MISPRINTED_CHART,
  MORNING_HYMN_CHART,
  WINTER_ROAD_CHART,
} from '../fixtures/charts';
import { LONG_TITLE_SONG, SHENANDOAH } from '../fixtures/songs';
import { openApp, pickFiles, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

test('import progress', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    globalThis.devServices.pdfGlyphExtractor.extractGlyphs = (_, { onProgress }) =>
      new Promise(() => onProgress({ completedPageCount: 4, pageCount: 12 }));
  });
  await pickFiles(page, 'Import PDF', await createChartPdf('Sunday set, second service.pdf', MORNING_HYMN_CHART));
  await captureScene(page, 'import-progress');
});

test('import refusal', async ({ page }) => {
  await openApp(page);
  await pickFiles(page, 'Import PDF', await createChartPdf('Scan 0042.pdf', null));
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'import-refusal');
});

test('import of several files', async ({ page }) => {
  await openApp(page, { songs: [{ ...SHENANDOAH, title: 'Morning Hymn' }] });
  await tapControl(page, /^Add/);
  await pickFiles(
    page,
    'Import text file',
    await createChartPdf('Songbook.pdf', MISPRINTED_CHART, HARBOUR_LIGHTS_CHART, null, WINTER_ROAD_CHART),
    await createChartPdf('Scan 0042.pdf', null),
    createTextFile('ballad.cho', `{title: ${LONG_TITLE_SONG.title}}\n{artist: ${LONG_TITLE_SONG.artist}}\n[F#m]Ships`),
  );
  await tapControl(page, 'Review Harbour Lights');
  await tapControl(page, 'Save');
  await tapControl(page, 'Winter Road', 'checkbox');
  await captureScene(page, 'import-batch');
  await tapControl(page, /^Save \d/);
  await captureScene(page, 'import-duplicate');
});

test('import of pasted text', async ({ page }) => {
  await openApp(page, { path: '/import?source=paste' });
  await captureScene(page, 'import-paste');
});
