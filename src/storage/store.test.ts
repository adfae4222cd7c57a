import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { createTemporaryDatabasePath } from '../../tests/support/seedLibrary';
import { addNumberedSongs, addSong, countSongs, openTestStore, readLibrary } from '../../tests/support/testStore';
import { DEFAULT_SETTINGS } from '../song/settings';
import { SCHEMA_VERSION } from './migrations';
import { getSettings, updateSettings } from './settings';
import { openStore } from './store';

test('a new database has the default settings', async () => {
  expect(await getSettings(await openTestStore())).toEqual(DEFAULT_SETTINGS);
});

test('a settings update leaves the other settings', async () => {
  const store = await openTestStore();
  await updateSettings(store, { theme: 'dark' });
  await updateSettings(store, { isLyricsOnly: true });
  expect(await getSettings(store)).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark', isLyricsOnly: true });
});

test('a database file uses a write-ahead log', async () => {
  const { databasePath, remove } = createTemporaryDatabasePath();
  const store = await openTestStore(await openNodeDatabase(databasePath));
  const rows = await store.read((database) => database.query('PRAGMA journal_mode'));
  await store.close();
  remove();
  expect(rows).toEqual([{ journal_mode: 'wal' }]);
});

test('a database from a newer version is closed without a write', async () => {
  const database = await openNodeDatabase();
  await database.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const readOnlyDatabase = { query: database.query, close: jest.fn() };
  const result = await openStore({ openDatabase: async () => readOnlyDatabase });
  expect(result).toEqual({ ok: false, failure: { reason: 'newerVersion' } });
  expect(readOnlyDatabase.close).toHaveBeenCalledTimes(1);
});

test('a failure to open carries its error', async () => {
  const error = new Error('disk I/O error');
  const result = await openStore({ openDatabase: () => Promise.reject(error) });
  expect(result).toEqual({ ok: false, failure: { reason: 'cannotOpen', error } });
});

test('a read never sees a transaction in progress', async () => {
  const store = await openTestStore();
  await addSong(store);
  const failingWrite = store.write(async (database) => {
    await database.run('DELETE FROM songs');
    await new Promise((resolve) => setTimeout(resolve, 0));
    throw new Error('interrupted');
  });
  const songCount = countSongs(store);
  await expect(failingWrite).rejects.toThrow('interrupted');
  expect(await songCount).toBe(1);
});

test('a full disk rejects a save with its own error and leaves the library', async () => {
  const store = await openTestStore();
  await addSong(store);
  const expectedLibrary = await readLibrary(store);
  await store.read((database) => database.execute('PRAGMA max_page_count = 1'));
  await expect(addNumberedSongs(store, 200)).rejects.toThrow('disk is full');
  expect(await readLibrary(store)).toEqual(expectedLibrary);
});
