import {
  addNumberedSongs,
  addSong,
  countSongs,
  createContent,
  openTestStore,
  readAllPages,
} from '../../tests/support/testStore';
import { createTextLine } from '../song/line';
import { updateSettings } from './settings';
import { listSongs, PAGE_SONG_COUNT } from './songList';
import { createSongs, deleteSong, findSongsByTitle, getSong, getSongViewChanges, updateSongView } from './songs';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

async function changeView(song, view) {
  await updateSongView(store, song.id, getSongViewChanges(song, view));
  return getSong(store, song.id);
}

test('a song reads back as it was saved', async () => {
  const song = await addSong(store, { artist: `It's "); --`, tempo: 72.5, sheet: '# 1\n\n[C]夜[G]🎸 \\u0000' });
  expect(await getSong(store, song.id)).toEqual(song);
});

test('text that looks like a number or JSON stays text', async () => {
  const song = await addSong(store, { title: '007', artist: 'null', lines: [createTextLine('lyric', '{"a": 1}')] });
  expect(await getSong(store, song.id)).toEqual(song);
});

test('NUL and an unpaired surrogate do not truncate or shift a line', async () => {
  const { id } = await addSong(store, { lines: [createTextLine('lyric', 'a\0b\ud83cc')] });
  expect((await getSong(store, id)).lines[0].text).toBe('a\ufffdb\ufffdc');
});

test('an unknown id gives null', async () => {
  expect(await getSong(store, 'unknown')).toBeNull();
});

test('a new song takes its format and font size from the settings', async () => {
  await updateSettings(store, { defaultChordFormat: 'triad', defaultFontSize: 24 });
  expect(await addSong(store)).toMatchObject({ chordFormat: 'triad', fontSize: 24 });
});

test('a new song starts with the printed capo', async () => {
  expect(await addSong(store, { originalCapo: 3 })).toMatchObject({ transposeSteps: 0, capo: 3 });
});

test('one song without a title fails the whole batch', async () => {
  await expect(createSongs(store, [createContent(), createContent({ title: '' })])).rejects.toThrow('title');
  expect(await countSongs(store)).toBe(0);
});

test.each([{ transposeSteps: 2 }, { capo: 1 }, { chordFormat: 'sus4' }, { notation: 'latin' }])(
  'the view change %j advances updatedAt',
  async (view) => {
    const song = await addSong(store);
    const changedSong = await changeView(song, view);
    expect(changedSong).toMatchObject(view);
    expect(changedSong.updatedAt).toBeGreaterThan(song.updatedAt);
  },
);

test.each([{ fontSize: 30 }, { scrollSpeed: 4 }, { transposeSteps: 0 }])(
  'the view change %j keeps updatedAt',
  async (view) => {
    const song = await addSong(store);
    expect(await changeView(song, view)).toEqual({ ...song, ...view });
  },
);

test('a change advances an updatedAt that is ahead of the clock', async () => {
  const song = { ...(await addSong(store)), updatedAt: Date.now() + 60_000 };
  expect(getSongViewChanges(song, { capo: 1 }).updatedAt).toBeGreaterThan(song.updatedAt);
});

test('deleting a song deletes its lines', async () => {
  await deleteSong(store, (await addSong(store)).id);
  expect(await store.read((database) => database.query('SELECT id FROM lines'))).toEqual([]);
});

test('a title is found whole, in any case and without its accents', async () => {
  const { id } = await addSong(store, { title: 'Él Vive' });
  await addSong(store, { title: 'Él Vive Hoy' });
  expect(await findSongsByTitle(store, ' el VIVE')).toMatchObject([{ id }]);
});

test('the list starts with the most recently updated song', async () => {
  const [oldestSong] = await addNumberedSongs(store, 3);
  await changeView(oldestSong, { transposeSteps: 1 });
  expect((await listSongs(store)).songs.map((song) => song.title)).toEqual(['Song 0', 'Song 2', 'Song 1']);
});

test.each([0, PAGE_SONG_COUNT, 2 * PAGE_SONG_COUNT + 1])(
  'the pages list each of %i songs with equal updatedAt once',
  async (songCount) => {
    const songs = await addNumberedSongs(store, songCount);
    const listedSongs = await readAllPages((cursor) => listSongs(store, cursor));
    expect(listedSongs.map((song) => song.id)).toEqual(songs.map((song) => song.id).reverse());
  },
);
