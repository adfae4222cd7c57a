import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { redirectSystemPath } from '../../src/app/+native-intent';
import {
  createChartPdf,
  createTextFile,
  HARBOUR_LIGHTS_CHART,
  MORNING_HYMN_CHART,
  WINTER_ROAD_CHART,
} from '../fixtures/charts';
import { SHENANDOAH } from '../fixtures/songs';
import { createPdf, layOutText } from '../support/pdfGenerator';
import { advanceTime, layOutList, pressAndroidBack, pressControl, renderApp } from '../support/renderApp';
import { blockSongWrites, readSavedSongs } from '../support/savedSongs';

const MEGABYTE = 1024 * 1024;
const TEXT_PAGE = { runs: layOutText(MORNING_HYMN_CHART) };
const MORNING_HYMN_FILE = createTextFile('hymn.txt', MORNING_HYMN_CHART);
const HARBOUR_LIGHTS_FILE = createTextFile('harbour.txt', HARBOUR_LIGHTS_CHART);
const SAVED_MORNING_HYMN = { ...SHENANDOAH, title: 'morning hymn' };

async function importPdfFiles(app, ...files) {
  app.setPickedFiles(...files);
  await pressControl('Import PDF');
}

async function importTextFiles(app, ...files) {
  app.setPickedFiles(...files);
  await pressControl('Add song');
  await pressControl('Import text file');
}

async function readSavedTitles(app) {
  return (await readSavedSongs(app)).map(({ title }) => title).sort();
}

/** Makes the extraction report page 2 of 5 and wait until it is aborted. */
function stallExtraction({ services }) {
  services.pdfGlyphExtractor.extractGlyphs.mockImplementation(
    (_, { onProgress, signal }) =>
      new Promise((resolve, reject) => {
        onProgress({ completedPageCount: 1, pageCount: 5 });
        signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
  );
}

test('acceptance check 2: a text PDF opens in Review with chordlyric lines and the detected key G', async () => {
  const app = await renderApp();
  await importPdfFiles(app, await createChartPdf('hymn.pdf', MORNING_HYMN_CHART.split('\n\nChorus')[0]));
  await layOutList('review-lines');
  expect(screen.getAllByRole('button', { name: /^Chords \+ lyric/ })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Key, G major, detected' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Morning Hymn');
});

test('acceptance check 3: an image-only PDF has no readable text and creates no song', async () => {
  const app = await renderApp();
  await importPdfFiles(app, await createChartPdf('scan.pdf', null));
  expect(screen.getByText('This PDF has no readable text')).toBeOnTheScreen();
  await pressControl('Back to library');
  expect(app.getPathname()).toBe('/');
  expect(await readSavedSongs(app)).toEqual([]);
});

describe('the picker', () => {
  test('of Import PDF offers only PDFs, and cancelling it stays in the Library', async () => {
    const app = await renderApp();
    await pressControl('Import PDF');
    expect(app.services.filePicker.pickFiles).toHaveBeenCalledWith({ type: 'pdf', multiple: true });
    expect(app.getPathname()).toBe('/');
  });

  test('of Import text file takes a PDF by its content', async () => {
    const app = await renderApp();
    await importTextFiles(app, await createChartPdf('hymn.txt', MORNING_HYMN_CHART));
    expect(app.getPathname()).toBe('/review');
  });
});

describe('a refusal', () => {
  test.each([
    ['This file is not a PDF', async () => MORNING_HYMN_FILE.bytes],
    ['This PDF is damaged', async () => (await createPdf([TEXT_PAGE])).slice(0, 200)],
    ['This PDF has more than 50 pages', () => createPdf(Array(51).fill(TEXT_PAGE))],
    ['This PDF needs a password', () => createPdf([TEXT_PAGE], { userPassword: 'secret' })],
  ])('of a PDF says "%s"', async (message, createBytes) => {
    // The PDF generator yields to a timer while it writes a long document.
    jest.useRealTimers();
    const bytes = await createBytes();
    await importPdfFiles(await renderApp(), { name: 'chart.pdf', bytes });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['There is no song in this text', new Uint8Array(0)],
    ['This is not a chord sheet the app can read', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0)],
  ])('of a text file says "%s"', async (message, bytes) => {
    await importTextFiles(await renderApp(), { name: 'chart.txt', bytes });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['This PDF is larger than 20 MB', 'chart.pdf', 20 * MEGABYTE + 1],
    ['This text is larger than 2 MB', 'chart.txt', 2 * MEGABYTE + 1],
  ])('says "%s" without reading the file', async (message, name, byteCount) => {
    const app = await renderApp();
    const readBytes = jest.spyOn(app.services.fileStorage, 'readBytes');
    await importTextFiles(app, { name, bytes: new Uint8Array(byteCount) });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('follows an extractor that hung or died', async () => {
    const app = await renderApp();
    app.services.pdfGlyphExtractor.extractGlyphs.mockResolvedValue({ ok: false, failure: 'extractorFailed' });
    await pressControl('Try a sample');
    expect(screen.getByText('Reading this PDF stopped unexpectedly')).toBeOnTheScreen();
  });

  test('follows a file that cannot be read', async () => {
    const app = await renderApp();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(app.services.fileStorage, 'readBytes').mockRejectedValue(new Error('permission denied'));
    await importTextFiles(app, MORNING_HYMN_FILE);
    expect(screen.getByText('This file could not be opened')).toBeOnTheScreen();
  });
});

describe('a running import', () => {
  test.each([
    ['Cancel', () => pressControl('Cancel')],
    ['Android back', pressAndroidBack],
  ])('shows its page and is stopped by %s', async (_, cancelImport) => {
    const app = await renderApp();
    stallExtraction(app);
    await pressControl('Try a sample');
    expect(screen.getByText('Page 2 of 5')).toBeOnTheScreen();
    await cancelImport();
    expect(app.services.pdfGlyphExtractor.extractGlyphs.mock.calls[0][1].signal.aborted).toBe(true);
    expect(app.getPathname()).toBe('/');
  });

  test('that is cancelled discards the copies of all its files', async () => {
    const app = await renderApp();
    const discardFile = jest.spyOn(app.services.fileStorage, 'discardFile');
    const file = await createChartPdf('hymn.pdf', MORNING_HYMN_CHART);
    stallExtraction(app);
    await importPdfFiles(app, file, file);
    await pressControl('Cancel');
    expect(discardFile).toHaveBeenCalledTimes(2);
  });
});

describe('one song', () => {
  test('from Try a sample is saved and opens in the Lead Sheet', async () => {
    const app = await renderApp();
    await pressControl('Try a sample');
    await pressControl('Save');
    const [song] = await readSavedSongs(app);
    expect(song.title).toBe('Amazing Grace');
    expect(app.getPathname()).toBe(`/song/${song.id}`);
  });

  test('is discarded only after a question', async () => {
    const app = await renderApp();
    await importTextFiles(app, MORNING_HYMN_FILE);
    await pressAndroidBack();
    await pressControl('Discard');
    expect(app.getPathname()).toBe('/');
    expect(await readSavedSongs(app)).toEqual([]);
  });

  test('names its unreadable pages', async () => {
    await importPdfFiles(await renderApp(), await createChartPdf('hymn.pdf', MORNING_HYMN_CHART, null));
    expect(screen.getByText('Page 2 has no readable text')).toBeOnTheScreen();
  });

  test.each([
    ['Keep both', ['Morning Hymn', 'morning hymn']],
    ['Replace', ['Morning Hymn']],
  ])('with a title that is taken offers %s', async (choice, expectedTitles) => {
    const app = await renderApp({ songs: [SAVED_MORNING_HYMN] });
    await importTextFiles(app, MORNING_HYMN_FILE);
    await pressControl('Save');
    await pressControl(choice);
    expect(await readSavedTitles(app)).toEqual(expectedTitles);
  });
});

describe('several songs', () => {
  test('of a songbook are saved as picked', async () => {
    const app = await renderApp();
    await importPdfFiles(
      app,
      await createChartPdf('book.pdf', MORNING_HYMN_CHART, HARBOUR_LIGHTS_CHART, WINTER_ROAD_CHART),
    );
    await layOutList('import-results');
    await pressControl('Select none');
    await pressControl('Winter Road', 'checkbox');
    await pressControl('Morning Hymn', 'checkbox');
    await pressControl('Save 2 songs');
    expect(await readSavedTitles(app)).toEqual(['Morning Hymn', 'Winter Road']);
    expect(app.getPathname()).toBe('/');
  });

  test('from several files have a result each', async () => {
    await importTextFiles(await renderApp(), createTextFile('empty.txt', ''), MORNING_HYMN_FILE);
    await layOutList('import-results');
    expect(screen.getByText('There is no song in this text')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Morning Hymn' })).toBeChecked();
  });

  test('do not save again the one that was reviewed and saved', async () => {
    const app = await renderApp();
    await importTextFiles(app, MORNING_HYMN_FILE, HARBOUR_LIGHTS_FILE);
    await layOutList('import-results');
    await pressControl('Review Harbour Lights');
    await fireEvent.changeText(screen.getByLabelText('Title'), 'Quay Lights');
    await pressControl('Save');
    await pressControl('Save 1 song');
    expect(await readSavedTitles(app)).toEqual(['Morning Hymn', 'Quay Lights']);
  });

  test.each([
    ['Keep both', ['Harbour Lights', 'Morning Hymn', 'Morning Hymn', 'morning hymn']],
    ['Replace', ['Harbour Lights', 'Morning Hymn', 'Morning Hymn']],
  ])('with a title that is taken offer %s, and lose none of the imported ones', async (choice, expectedTitles) => {
    const app = await renderApp({ songs: [SAVED_MORNING_HYMN] });
    await importTextFiles(app, MORNING_HYMN_FILE, HARBOUR_LIGHTS_FILE, MORNING_HYMN_FILE);
    await pressControl('Save 3 songs');
    await pressControl(choice);
    expect(await readSavedTitles(app)).toEqual(expectedTitles);
  });

  test('survive a failed save', async () => {
    const app = await renderApp();
    await importTextFiles(app, MORNING_HYMN_FILE, HARBOUR_LIGHTS_FILE);
    const unblockWrites = await blockSongWrites(app);
    await pressControl('Save 2 songs');
    await unblockWrites();
    await pressControl('Save 2 songs');
    expect(await readSavedTitles(app)).toEqual(['Harbour Lights', 'Morning Hymn']);
  });

  test('are discarded only after a question', async () => {
    await importTextFiles(await renderApp(), MORNING_HYMN_FILE, HARBOUR_LIGHTS_FILE);
    await pressAndroidBack();
    expect(screen.getByText('Discard 2 songs?')).toBeOnTheScreen();
  });
});

describe('Open with', () => {
  const FILE_URI = 'content://mail/attachment%3A7';

  function serveFile({ fileStorage }, { name, bytes }) {
    jest.spyOn(fileStorage, 'getFileInfo').mockImplementationOnce(async () => fileStorage.addFile(name, bytes));
  }

  async function openWith({ services }, file) {
    serveFile(services, file);
    await act(() => router.navigate(redirectSystemPath({ path: FILE_URI })));
    await advanceTime();
  }

  test('on a cold start imports the URI as it was sent, with the Library under Review', async () => {
    const app = await renderApp({
      initialUrl: redirectSystemPath({ path: FILE_URI }),
      prepare: (services) => serveFile(services, MORNING_HYMN_FILE),
    });
    expect(app.services.fileStorage.getFileInfo).toHaveBeenCalledWith(FILE_URI);
    await pressControl('Save');
    await pressAndroidBack();
    expect(app.getPathname()).toBe('/');
  });

  test('over an unsaved draft keeps that draft', async () => {
    const app = await renderApp();
    await importTextFiles(app, HARBOUR_LIGHTS_FILE);
    await openWith(app, MORNING_HYMN_FILE);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Morning Hymn');
    await pressControl('Save');
    await pressAndroidBack();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour Lights');
  });

  test('over a list of imported songs keeps that list', async () => {
    const app = await renderApp();
    await importTextFiles(app, HARBOUR_LIGHTS_FILE, MORNING_HYMN_FILE);
    await openWith(app, createTextFile('empty.txt', ''));
    expect(app.services.fileStorage.getFileInfo.mock.calls).toEqual([[FILE_URI]]);
    await pressControl('Close');
    expect(screen.getByText('2 songs found')).toBeOnTheScreen();
  });
});

describe('pasted text', () => {
  async function openPasteScreen(clipboardText) {
    const app = await renderApp();
    app.services.clipboard.readText.mockResolvedValue(clipboardText);
    await pressControl('Add song');
    await pressControl('Paste text');
    await pressControl('Paste from clipboard');
    return app;
  }

  test('goes to Review', async () => {
    await openPasteScreen(MORNING_HYMN_CHART);
    await pressControl('Continue');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Morning Hymn');
  });

  test('from an empty clipboard says so', async () => {
    await openPasteScreen('');
    expect(screen.getByText(/no text to paste/)).toBeOnTheScreen();
  });

  test('is discarded only after a question', async () => {
    await openPasteScreen(MORNING_HYMN_CHART);
    await pressAndroidBack();
    expect(screen.getByText('Discard this text?')).toBeOnTheScreen();
  });
});
