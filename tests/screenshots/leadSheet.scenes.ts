import { MIXED_SONG, SET_SONGS, SUNDAY_SET } from '../fixtures/sheets';
import { AMAZING_GRACE, LONG_TITLE_SONG } from '../fixtures/songs';
import { dragBy, openApp, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

const SONG_PATH = `/song/${AMAZING_GRACE.id}`;

async function openSong(page, song, library = {}) {
  await openApp(page, { path: `/song/${song.id}`, songs: [song], ...library });
}

async function closeSheet(page) {
  await dragBy(page.getByRole('dialog').getByRole('heading'), { y: 110 });
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('lead sheet', async ({ page }) => {
  await openSong(page, { ...AMAZING_GRACE, transposeSteps: 2 });
  await captureScene(page, 'lead-sheet');
  await tapControl(page, /^Key/);
  await captureScene(page, 'lead-sheet-key');
  await tapControl(page, /^Capo 2/);
  await closeSheet(page);
  await tapControl(page, /^Capo 2/);
  await captureScene(page, 'lead-sheet-capo');
});

test('lead sheet menu', async ({ page }) => {
  await openApp(page, { path: SONG_PATH, songs: SET_SONGS, setlists: [SUNDAY_SET] });
  await tapControl(page, 'More');
  await captureScene(page, 'lead-sheet-menu');
  await tapControl(page, 'Jump to a section');
  await captureScene(page, 'lead-sheet-sections');
  await closeSheet(page);
  await tapControl(page, 'More');
  await tapControl(page, 'Display');
  await tapControl(page, 'Lyrics only', 'radio');
  await captureScene(page, 'lead-sheet-display');
});

test('lead sheet sharing', async ({ page }) => {
  await openSong(page, AMAZING_GRACE);
  await page.evaluate(() => (devServices.printer.renderPdf = () => Promise.reject(new Error('disk full'))));
  await tapControl(page, 'More');
  await tapControl(page, 'Share or print');
  await captureScene(page, 'lead-sheet-share');
  await tapControl(page, 'PDF');
  await captureScene(page, 'lead-sheet-share-error');
});

test('lead sheet line types', async ({ page }) => {
  await openSong(page, MIXED_SONG);
  await captureScene(page, 'lead-sheet-line-types');
});

test('lead sheet long texts', async ({ page }) => {
  await openSong(page, { ...LONG_TITLE_SONG, notation: 'latin', transposeSteps: 11, capo: 3, fontSize: 32 });
  await captureScene(page, 'lead-sheet-long-texts');
});

test('lead sheet states', async ({ page }) => {
  await openSong(page, { id: 'empty', title: 'New idea' });
  await captureScene(page, 'lead-sheet-empty');
  await page.goto('/song/deleted');
  await page.getByText('This song is gone').waitFor();
  await captureScene(page, 'lead-sheet-missing');
});

test('set player', async ({ page }) => {
  const songs = [{ ...AMAZING_GRACE, capo: 2 }, ...SET_SONGS.slice(1)];
  await openApp(page, { path: `/setlist/${SUNDAY_SET.id}/play`, songs, setlists: [SUNDAY_SET] });
  await captureScene(page, 'set-player');
  await tapControl(page, /^1 of 4/);
  await captureScene(page, 'set-player-songs');
  await closeSheet(page);
  await tapControl(page, 'Stage mode');
  await page.getByText('Tap to go on').waitFor({ state: 'detached' });
  await captureScene(page, 'set-player-stage');
});

test('autoscroll', async ({ page }) => {
  await openSong(page, { ...AMAZING_GRACE, fontSize: 28, scrollSpeed: 1 });
  await tapControl(page, 'Scroll');
  await captureScene(page, 'lead-sheet-autoscroll');
});

test('adding a song to a setlist', async ({ page }) => {
  await openApp(page, { path: SONG_PATH, songs: SET_SONGS, setlists: [SUNDAY_SET, { id: 'gig', name: 'Friday gig' }] });
  await tapControl(page, 'More');
  await tapControl(page, 'Add to a setlist');
  await captureScene(page, 'lead-sheet-add-to-setlist');
});

test('lyrics only without lyrics', async ({ page }) => {
  await openSong(page, { ...AMAZING_GRACE, sheet: '[G] [C] [D]' }, { settings: { isLyricsOnly: true } });
  await captureScene(page, 'lead-sheet-no-lyrics');
});

test('playing an empty set', async ({ page }) => {
  await openApp(page, { path: '/setlist/gig/play', setlists: [{ id: 'gig', name: 'Friday gig' }] });
  await captureScene(page, 'set-empty');
});
