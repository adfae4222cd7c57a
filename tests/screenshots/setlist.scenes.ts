import { LONG_TITLE_SONG, SONGS } from '../fixtures/songs';
import { openApp, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

const songs = [{ ...SONGS[0], capo: 2 }, ...SONGS.slice(1), LONG_TITLE_SONG];

test('setlist', async ({ page }) => {
  const songIds = [...SONGS.slice(0, 4), LONG_TITLE_SONG].map(({ id }) => id);
  await openApp(page, {
    path: '/setlist/sunday',
    songs,
    setlists: [{ id: 'sunday', name: 'Sunday morning', songIds }],
  });
  await captureScene(page, 'setlist');
  await tapControl(page, 'Options for Scarborough Fair');
  await captureScene(page, 'setlist-entry-menu');
  await tapControl(page, 'Move up');
  await tapControl(page, 'Setlist options');
  await captureScene(page, 'setlist-menu');
});

test('empty setlist', async ({ page }) => {
  await openApp(page, { path: '/setlist/sunday', songs, setlists: [{ id: 'sunday', name: 'Sunday morning' }] });
  await captureScene(page, 'setlist-empty');
  await tapControl(page, 'Add songs');
  await tapControl(page, /^Scarborough Fair/, 'checkbox');
  await captureScene(page, 'setlist-add-songs');
});
