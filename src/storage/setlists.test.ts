import { addNumberedSongs, countSongs, openTestStore } from '../../tests/support/testStore';
import {
  addSongToSetlist,
  createSetlist,
  deleteSetlist,
  duplicateSetlist,
  getSetlist,
  getSetlistNamesForSong,
  listSetlists,
  removeSetlistEntry,
  renameSetlist,
  reorderSetlist,
  updateEntryKey,
} from './setlists';
import { deleteSong, getSong, updateSongView } from './songs';

let store, songs, setlistId, entryIds;
beforeEach(async () => {
  store = await openTestStore();
  songs = await addNumberedSongs(store, 3);
  setlistId = (await createSetlist(store, 'Sunday')).id;
  for (const song of songs) await addSongToSetlist(store, setlistId, song.id);
  entryIds = (await getEntries()).map((entry) => entry.id);
});

async function getEntries(id = setlistId) {
  return (await getSetlist(store, id)).entries;
}

async function getTitles(id) {
  return (await getEntries(id)).map((entry) => entry.song.title);
}

test('the list gives each setlist with its song count', async () => {
  expect(await listSetlists(store)).toMatchObject([{ id: setlistId, name: 'Sunday', songCount: 3 }]);
});

test('a song may be added twice', async () => {
  await addSongToSetlist(store, setlistId, songs[0].id);
  expect(await getTitles()).toEqual(['Song 0', 'Song 1', 'Song 2', 'Song 0']);
});

test("an entry starts from the song's key and capo", async () => {
  await updateSongView(store, songs[0].id, { transposeSteps: -2, capo: 2 });
  await addSongToSetlist(store, setlistId, songs[0].id);
  expect((await getEntries())[3]).toMatchObject({ transposeSteps: -2, capo: 2 });
});

test("an entry's key leaves the library's song unchanged", async () => {
  await updateEntryKey(store, setlistId, entryIds[1], { transposeSteps: 3, capo: 1 });
  expect((await getEntries())[1]).toMatchObject({ transposeSteps: 3, capo: 1 });
  expect(await getSong(store, songs[1].id)).toEqual(songs[1]);
});

test('entries are reordered by id', async () => {
  await reorderSetlist(store, setlistId, [entryIds[2], entryIds[0], entryIds[1]]);
  expect(await getTitles()).toEqual(['Song 2', 'Song 0', 'Song 1']);
});

test('an order that omits entries loses none', async () => {
  await reorderSetlist(store, setlistId, [entryIds[2], 'removed']);
  expect(await getTitles()).toEqual(['Song 2', 'Song 0', 'Song 1']);
});

test('an entry is removed', async () => {
  await removeSetlistEntry(store, setlistId, entryIds[1]);
  expect(await getTitles()).toEqual(['Song 0', 'Song 2']);
});

test('a rename advances updatedAt', async () => {
  const { updatedAt } = await getSetlist(store, setlistId);
  await renameSetlist(store, setlistId, 'Easter');
  const setlist = await getSetlist(store, setlistId);
  expect(setlist.name).toBe('Easter');
  expect(setlist.updatedAt).toBeGreaterThan(updatedAt);
});

test('a duplicate keeps its entries and their keys after the original is deleted', async () => {
  await updateEntryKey(store, setlistId, entryIds[0], { transposeSteps: 3, capo: 1 });
  const copy = await duplicateSetlist(store, setlistId, 'Sunday copy');
  await deleteSetlist(store, setlistId);
  expect(await getEntries(copy.id)).toMatchObject([{ songId: songs[0].id, transposeSteps: 3, capo: 1 }, {}, {}]);
});

test('deleting a setlist keeps its songs', async () => {
  await deleteSetlist(store, setlistId);
  expect([await getSetlist(store, setlistId), await countSongs(store)]).toEqual([null, 3]);
});

test('deleting a song takes it out of the setlist', async () => {
  await deleteSong(store, songs[0].id);
  expect(await getTitles()).toEqual(['Song 1', 'Song 2']);
});

test('each setlist that holds a song is named once', async () => {
  await addSongToSetlist(store, setlistId, songs[0].id);
  await duplicateSetlist(store, setlistId, 'Easter');
  await createSetlist(store, 'Empty');
  expect(await getSetlistNamesForSong(store, songs[0].id)).toEqual(['Easter', 'Sunday']);
});
