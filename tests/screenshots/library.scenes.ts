import { createLargeLibrary } from '../fixtures/largeLibrary';
import { LONG_TITLE_SONG, SONGS } from '../fixtures/songs';
import { dragBy, openApp, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

const DAY_MS = 24 * 60 * 60 * 1000;
const DATED_SONGS = SONGS.map((song, index) => ({ ...song, updatedAt: Date.now() - index * index * DAY_MS }));
const SETLISTS = [
  { id: 'sunday', name: 'Sunday morning', songIds: SONGS.slice(0, 5).map(({ id }) => id) },
  { id: 'folk', name: 'Folk night at the harbour hall, second half with encores', songIds: [SONGS[0].id] },
];

test('empty library', async ({ page }) => {
  await openApp(page);
  await captureScene(page, 'library-empty');
  await tapControl(page, 'Add song');
  await captureScene(page, 'library-add-menu');
});

test('library', async ({ page }) => {
  await openApp(page, { songs: DATED_SONGS, setlists: SETLISTS });
  await captureScene(page, 'library');
  await page.getByLabel('Search songs').fill('river');
  await captureScene(page, 'library-search');
  await page.getByLabel('Search songs').fill('xylophone');
  await captureScene(page, 'library-no-results');
  await tapControl(page, 'Setlists', 'radio');
  await captureScene(page, 'library-setlists');
});

test('deleting a song', async ({ page }) => {
  await openApp(page, { songs: DATED_SONGS, setlists: SETLISTS });
  await dragBy(page.getByRole('button', { name: /^Amazing Grace/ }), { x: -140 });
  await captureScene(page, 'library-swiped');
  await tapControl(page, 'Delete');
  await captureScene(page, 'library-delete');
});

test('large library', async ({ page }) => {
  const longTitleSong = { ...LONG_TITLE_SONG, capo: 2, notation: 'latin' };
  await openApp(page, { songs: [longTitleSong, ...createLargeLibrary(500)] });
  await captureScene(page, 'library-large');
  await tapControl(page, 'Setlists', 'radio');
  await captureScene(page, 'library-no-setlists');
  await tapControl(page, 'Create a setlist');
  await tapControl(page, 'Create');
  await captureScene(page, 'setlist-name-missing');
});

test('a library that does not load', async ({ page }) => {
  await openApp(page, { sql: 'ALTER TABLE songs RENAME TO damaged' });
  await captureScene(page, 'library-load-error');
});
