import fc from 'fast-check';
import { addNumberedSongs, addSong, createContent, openTestStore, searchTitles } from '../../tests/support/testStore';
import { createTextLine } from '../song/line';
import { searchSongs } from './searchSongs';
import { updateSongContent } from './songContent';
import { PAGE_SONG_COUNT } from './songList';
import { deleteSong } from './songs';

let store;
beforeEach(async () => {
  store = await openTestStore();
  await addSong(store, { title: 'Other', sheet: 'Nothing here' });
});

test.each([
  ['RIVER', 'Down the river'],
  ['riv', 'Down the river'],
  ['v', 'Down the river'],
  ['ri', 'Down the river'],
  ['river down', 'Down the river'],
  ['w river', 'Down the river'],
  ['corazon', 'Mi corazón'],
  ['corazón', 'Mi corazon'],
  ['corazón', 'Mi corazo\u0301n'],
  ['grosser', 'Großer Gott'],
  ['GROẞER', 'Grosser Gott'],
  ['sondag', 'Søndag'],
  ["i'll", 'I’ll fly'],
  ['i’ll', "I'll fly"],
  ['боже', 'БОЖЕ мой'],
  ['사랑', '주의 사랑이'],
  ['恵み', '主の恵みは'],
  ['🎸', 'Play 🎸'],
  ['100%', 'Give 100% now'],
  ['"yes"', 'Say “yes” now'],
  ['a OR b', 'a or b'],
  ['(x2)*', 'Sing (x2)* again'],
  ['title:', 'The title: none'],
])('%j finds the lyric %j', async (searchText, lyric) => {
  await addSong(store, { title: 'Hymn', lines: [createTextLine('lyric', lyric)] });
  expect((await searchSongs(store, searchText)).songs).toMatchObject([{ title: 'Hymn', matchingLine: lyric }]);
});

test.each(['%', '_', 'n_thing', 'noth*', '"', 'nothing OR river', 'nothing absent', "'; DROP TABLE songs; --"])(
  '%j is text and finds nothing',
  async (searchText) => {
    expect(await searchTitles(store, searchText)).toEqual([]);
  },
);

test('section labels and chords are not lyrics', async () => {
  await addSong(store, { sheet: '# Chorus\n[Gsus4]Sing' });
  expect([await searchTitles(store, 'chorus'), await searchTitles(store, 'sus4')]).toEqual([[], []]);
});

test('title matches come before artist matches, and those before lyric matches', async () => {
  await addSong(store, { title: 'Grace' });
  await addSong(store, { title: 'By artist', artist: 'Grace Band' });
  await addSong(store, { title: 'By lyric', sheet: 'Full of grace' });
  expect(await searchTitles(store, 'grace')).toEqual(['Grace', 'By artist', 'By lyric']);
});

test('the words may be spread over title, artist and lyrics', async () => {
  await addSong(store, { title: 'Harbour', artist: 'Newton', sheet: 'Ships at sea' });
  expect(await searchTitles(store, 'ships newton harbour')).toEqual(['Harbour']);
});

test('a title match has no matching line', async () => {
  await addSong(store, { title: 'Grace', sheet: 'Full of grace' });
  expect((await searchSongs(store, 'grace')).songs[0].matchingLine).toBeNull();
});

test.each([
  ['the whole phrase', 'deep river', 'O deep river'],
  ['most of the words', 'wide deep is', 'The river is deep'],
])('the matching line is the one with %s', async (_, searchText, expectedLine) => {
  await addSong(store, { sheet: '# Verse\nSo wide\n\nThe [G]river is deep\nO deep [C]river' });
  expect((await searchSongs(store, searchText)).songs[0].matchingLine).toBe(expectedLine);
});

test.each(['quay', 'q'])('the pages for %j list each match once, across the tiers', async (searchText) => {
  const fieldsByTier = [{ title: 'Quay' }, { artist: 'Quay' }, { sheet: 'Quay' }];
  const songs = await addNumberedSongs(store, 4 * PAGE_SONG_COUNT, (index) => fieldsByTier[index % 3]);
  expect((await searchTitles(store, searchText)).sort()).toEqual(songs.map((song) => song.title).sort());
});

test('an edit replaces what finds the song', async () => {
  const { id } = await addSong(store, { sheet: 'Winter' });
  await updateSongContent(store, id, createContent({ sheet: 'Summer' }));
  expect([await searchTitles(store, 'winter'), await searchTitles(store, 'summer')]).toEqual([[], ['Morning Hymn']]);
});

test('a deleted song is not found', async () => {
  await deleteSong(store, (await addSong(store, { sheet: 'Winter' })).id);
  await addSong(store, { sheet: 'Summer' });
  expect(await searchTitles(store, 'winter')).toEqual([]);
});

test('a pasted page of text is a valid search', async () => {
  expect(await searchTitles(store, 'nothing here '.repeat(2000))).toEqual(['Other']);
});

test('any lyric finds its own song', async () => {
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const character = fc.oneof(codeUnit, fc.string({ unit: 'grapheme', maxLength: 1 }), fc.string({ maxLength: 2 }));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: character }), async (lyric) => {
      const { id } = await addSong(store, { lines: [createTextLine('lyric', lyric)] });
      expect(await searchTitles(store, lyric)).toContain('Morning Hymn');
      await deleteSong(store, id);
    }),
    { numRuns: 300 },
  );
});
