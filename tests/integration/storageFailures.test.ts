import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { restoreBackup, undoRestore } from '../../src/storage/backup/restoreBackup';
import { addSongToSetlist, createSetlist, renameSetlist } from '../../src/storage/setlists';
import { updateSettings } from '../../src/storage/settings';
import { replaceSongContent, updateSongContent } from '../../src/storage/songContent';
import { deleteSong } from '../../src/storage/songs';
import { openStore } from '../../src/storage/store';
import { SONGS } from '../fixtures/songs';
import { createTemporaryDatabasePath, seedLibrary } from '../support/seedLibrary';
import {
  addNumberedSongs,
  backUpStore,
  createContent,
  interceptWrites,
  openTestStore,
  readLibrary,
  searchTitles,
} from '../support/testStore';

const INJECTED_ERROR = new Error('injected failure');

/** The schema, its version and every row, with the search index and the undo snapshot. */
async function dumpDatabase(database) {
  const schema = await database.query('SELECT type, name, sql FROM sqlite_master');
  // The blocks of an FTS5 index have 64-bit ids, which node:sqlite cannot read; its other tables show any change.
  const tables = schema.filter(({ type, name }) => type === 'table' && !name.endsWith('_index_data'));
  const rows = await Promise.all(tables.map(({ name }) => database.query(`SELECT * FROM "${name}"`)));
  return JSON.stringify([schema, await database.query('PRAGMA user_version'), rows]);
}

/** Opens a database whose `failEachWrite(operation)` retries `operation` with a failure at its 1st, 2nd, ... write. */
async function openFailingDatabase() {
  const database = await openNodeDatabase();
  let remainingWriteCount = Infinity;
  const failingDatabase = interceptWrites({ ...database, close: async () => {} }, () => {
    if (remainingWriteCount-- === 0) throw INJECTED_ERROR;
  });

  async function failEachWrite(operation) {
    const originalDump = await dumpDatabase(database);
    for (let writeIndex = 0; ; writeIndex++) {
      remainingWriteCount = writeIndex;
      const [outcome] = await Promise.allSettled([operation()]);
      if (remainingWriteCount >= 0) {
        expect(outcome.status).toBe('fulfilled');
        expect(await dumpDatabase(database)).not.toBe(originalDump);
        return;
      }
      expect(outcome.reason).toBe(INJECTED_ERROR);
      expect(await dumpDatabase(database)).toBe(originalDump);
    }
  }
  return { database: failingDatabase, failEachWrite };
}

async function createOtherBackup() {
  const store = await openTestStore();
  const [song] = await addNumberedSongs(store, 25);
  await addSongToSetlist(store, (await createSetlist(store, 'Other')).id, song.id);
  await updateSettings(store, { theme: 'dark' });
  return backUpStore(store);
}

const NEW_CONTENT = createContent({ originalKey: 'A', originalCapo: 2 });

test.each([
  ['a save of new songs', ({ store }) => addNumberedSongs(store, 2)],
  ['a save of an edit', ({ store, songId }) => updateSongContent(store, songId, NEW_CONTENT)],
  ['a save of a replacement chart', ({ store, songId }) => replaceSongContent(store, songId, NEW_CONTENT)],
  ['a delete', ({ store, songId }) => deleteSong(store, songId)],
  ['a setlist change', ({ store, setlistId }) => renameSetlist(store, setlistId, 'Easter')],
  ['Merge', async ({ store }) => restoreBackup(store, await createOtherBackup(), 'merge')],
  ['Replace', ({ store, backup }) => restoreBackup(store, backup, 'replace')],
  ['undo', ({ store }) => undoRestore(store)],
])('a failure at any write of %s leaves the database as it was', async (_, operation) => {
  const { database, failEachWrite } = await openFailingDatabase();
  const store = await openTestStore(database);
  const [{ id: songId }] = await addNumberedSongs(store, 2);
  const { id: setlistId } = await createSetlist(store, 'Sunday');
  await addSongToSetlist(store, setlistId, songId);
  const backup = await createOtherBackup();
  await restoreBackup(store, backup, 'merge');
  await failEachWrite(() => operation({ store, songId, setlistId, backup }));
});

test.each([1, 2])('a failure at any write of the migration from version %i leaves it as it was', async (version) => {
  const { database, failEachWrite } = await openFailingDatabase();
  await database.execute(readFileSync(`tests/fixtures/databases/version-${version}.sql`, 'utf8'));
  await failEachWrite(async () => {
    const result = await openStore({ openDatabase: async () => database });
    if (!result.ok) throw result.failure.error;
  });
});

describe('a process killed during Replace', () => {
  async function reopenAfterKill(fatalSql) {
    const { databasePath, remove } = createTemporaryDatabasePath();
    await seedLibrary(databasePath, { songs: SONGS, setlists: [{ name: 'Sunday', songIds: [SONGS[0].id] }] });
    const oldStore = await openTestStore(await openNodeDatabase(databasePath));
    const oldLibrary = await readLibrary(oldStore);
    await oldStore.close();

    const script = 'tests/support/restoreUntilKilled.ts';
    expect(spawnSync(process.execPath, ['--import=tsx', script, databasePath, fatalSql]).signal).toBe('SIGKILL');

    const store = await openTestStore(await openNodeDatabase(databasePath));
    const integrity = await store.read((database) => database.query('PRAGMA integrity_check'));
    expect(integrity).toEqual([{ integrity_check: 'ok' }]);
    const result = { oldLibrary, library: await readLibrary(store), foundTitles: await searchTitles(store, 'morning') };
    await store.close();
    remove();
    return result;
  }

  test.each(['INSERT INTO lines', 'COMMIT'])('at %s reopens to the old library', async (fatalSql) => {
    const { library, oldLibrary } = await reopenAfterKill(fatalSql);
    expect(library).toEqual(oldLibrary);
  });

  test('just after the commit reopens to the new library', async () => {
    const { library, foundTitles } = await reopenAfterKill('no such statement');
    expect([library.songs.length, foundTitles.length, library.setlists.length]).toEqual([100, 100, 0]);
  });
});
