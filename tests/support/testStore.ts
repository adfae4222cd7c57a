import { randomUUID } from 'node:crypto';
import { createMemoryFileStorage } from '../../dev/createMemoryFileStorage';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { createSongContent } from '../../src/song/song';
import { createBackup } from '../../src/storage/backup/createBackup';
import { readBackupFile } from '../../src/storage/backup/readBackupFile';
import { searchSongs } from '../../src/storage/searchSongs';
import { getSetlist, listSetlists } from '../../src/storage/setlists';
import { getSettings } from '../../src/storage/settings';
import { listSongs } from '../../src/storage/songList';
import { createSongs, getSong } from '../../src/storage/songs';
import { openStore } from '../../src/storage/store';
import { parseSheet } from './seedLibrary';

/** Opens a store on `database`, or on a new one in memory. */
export async function openTestStore(database) {
  const result = await openStore({ openDatabase: async () => database ?? openNodeDatabase(), generateId: randomUUID });
  if (!result.ok) throw result.failure.error ?? new Error(result.failure.reason);
  return result.store;
}

/** `sheet` uses the notation of parseSheet. */
export function createContent({ sheet = '[G]Morning has [D/F#]come', ...fields } = {}) {
  return createSongContent({ title: 'Morning Hymn', originalKey: 'G', lines: parseSheet(sheet), ...fields });
}

export async function addSong(store, fields) {
  const [song] = await createSongs(store, [createContent(fields)]);
  return song;
}

export function addNumberedSongs(store, songCount, getFields = () => ({})) {
  const contents = Array.from({ length: songCount }, (_, index) => ({ title: `Song ${index}`, ...getFields(index) }));
  return createSongs(store, contents.map(createContent));
}

export async function readAllPages(readPage) {
  const songs = [];
  let cursor = null;
  do {
    const page = await readPage(cursor);
    songs.push(...page.songs);
    cursor = page.nextCursor;
  } while (cursor);
  return songs;
}

export async function searchTitles(store, searchText) {
  const songs = await readAllPages((cursor) => searchSongs(store, searchText, cursor));
  return songs.map((song) => song.title);
}

/** Everything that the user made, in the order of the app's lists. */
export async function readLibrary(store) {
  const songs = await readAllPages((cursor) => listSongs(store, cursor));
  const setlists = await listSetlists(store);
  return {
    songs: await Promise.all(songs.map(({ id }) => getSong(store, id))),
    setlists: await Promise.all(setlists.map(({ id }) => getSetlist(store, id))),
    settings: await getSettings(store),
  };
}

export function createTestFileStorage() {
  return createMemoryFileStorage(async () => new Uint8Array());
}

/** Writes a backup file of `store` and returns it as a restore reads it. */
export async function backUpStore(store) {
  const fileStorage = createTestFileStorage();
  const { uri } = await createBackup(store, fileStorage);
  const result = await readBackupFile(fileStorage, await fileStorage.getFileInfo(uri));
  if (!result.ok) throw new Error(`The backup was refused: ${JSON.stringify(result.problem)}`);
  return result.backup;
}

/** Wraps `database` so that `beforeWrite(sql)` runs before each statement that is not a query or a rollback. */
export function interceptWrites(database, beforeWrite) {
  const intercept = (runStatement) => async (sql, parameters) => {
    if (sql !== 'ROLLBACK') beforeWrite(sql);
    return runStatement(sql, parameters);
  };
  return { ...database, run: intercept(database.run), execute: intercept(database.execute) };
}

export async function countSongs(store) {
  return (await store.read((database) => database.query('SELECT id FROM songs'))).length;
}
