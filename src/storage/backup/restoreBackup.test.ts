import { addSong, openTestStore, readLibrary, searchTitles } from '../../../tests/support/testStore';
import { encodeSong } from '../../backup/format';
import { songSchema } from '../../backup/schema';
import { DEFAULT_SETTINGS } from '../../song/settings';
import { getSetlist, listSetlists } from '../setlists';
import { getSettings, updateSettings } from '../settings';
import { getBackupState } from './backupState';
import { CancelledError } from './progress';
import { previewRestore, restoreBackup, undoRestore } from './restoreBackup';

/** Each song is titled `${id} from ${source}`. */
function createBackupOf(source, updatedAtById, fields = {}) {
  const songs = Object.entries(updatedAtById).map(([id, updatedAt]) =>
    encodeSong(songSchema.parse({ id, title: `${id} from ${source}`, updatedAt })),
  );
  return { createdAt: null, songs, setlists: [], settings: null, ...fields };
}

function createSetlistOf(name, updatedAt) {
  const entries = [{ id: 'entry', songId: 'newer', transposeSteps: 2, capo: 0 }];
  return { id: 'set', name, createdAt: 0, updatedAt, entries };
}

const FILE_SONGS = { older: 1, equal: 2, newer: 3, added: 2 };
const BACKUP = createBackupOf('file', FILE_SONGS, { settings: { ...DEFAULT_SETTINGS, theme: 'dark' } });

let store;
beforeEach(async () => {
  store = await openTestStore();
  const setlists = [createSetlistOf('Device set', 2)];
  await restoreBackup(store, createBackupOf('device', { older: 2, equal: 2, newer: 2, own: 2 }, { setlists }), 'merge');
});

async function listTitles() {
  return (await searchTitles(store, 'from')).sort();
}

test('the preview counts what each mode would do', async () => {
  expect(await previewRestore(store, BACKUP)).toMatchObject({
    merge: { songs: { addedCount: 1, updatedCount: 1, keptCount: 3 }, setlists: { keptCount: 1 } },
    replace: { songs: { deletedCount: 4, lostCount: 2, restoredCount: 4 }, setlists: { deletedCount: 1 } },
  });
});

describe('Merge', () => {
  test("takes the newer copy of a song, and the device's on a tie", async () => {
    await restoreBackup(store, BACKUP, 'merge');
    expect(await listTitles()).toEqual([
      'added from file',
      'equal from device',
      'newer from file',
      'older from device',
      'own from device',
    ]);
  });

  test('keeps an updated song in its setlist', async () => {
    await restoreBackup(store, BACKUP, 'merge');
    expect((await getSetlist(store, 'set')).entries).toMatchObject([{ song: { title: 'newer from file' } }]);
  });

  test.each([
    [1, 'Device set'],
    [2, 'Device set'],
    [3, 'File set'],
  ])('of a setlist updated at %i over one updated at 2 gives %s', async (updatedAt, name) => {
    await restoreBackup(store, { ...BACKUP, setlists: [createSetlistOf('File set', updatedAt)] }, 'merge');
    expect(await listSetlists(store)).toMatchObject([{ name, songCount: 1 }]);
  });

  test('keeps settings that the user has changed', async () => {
    await updateSettings(store, { accidentals: 'flat' });
    await restoreBackup(store, BACKUP, 'merge');
    expect(await getSettings(store)).toEqual({ ...DEFAULT_SETTINGS, accidentals: 'flat' });
  });
});

describe('Replace', () => {
  test('leaves only the songs and setlists of the file', async () => {
    await restoreBackup(store, BACKUP, 'replace');
    expect(await listTitles()).toEqual(['added from file', 'equal from file', 'newer from file', 'older from file']);
    expect(await listSetlists(store)).toEqual([]);
  });

  test('keeps the settings if the file has none', async () => {
    await updateSettings(store, { accidentals: 'flat' });
    await restoreBackup(store, { ...BACKUP, settings: null }, 'replace');
    expect((await getSettings(store)).accidentals).toBe('flat');
  });

  test('that is cancelled changes nothing', async () => {
    const expectedLibrary = await readLibrary(store);
    const restoring = restoreBackup(store, BACKUP, 'replace', { signal: AbortSignal.abort() });
    await expect(restoring).rejects.toBeInstanceOf(CancelledError);
    expect(await readLibrary(store)).toEqual(expectedLibrary);
  });

  test('reports progress that ends at 1', async () => {
    const onProgress = jest.fn();
    await restoreBackup(store, BACKUP, 'replace', { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('undo', () => {
  test('goes back to before the latest restore', async () => {
    const expectedTitles = await listTitles();
    await restoreBackup(store, BACKUP, 'replace');
    await undoRestore(store);
    expect(await listTitles()).toEqual(expectedTitles);
  });

  test('can be reversed, with the songs added since the restore', async () => {
    await restoreBackup(store, BACKUP, 'replace');
    await addSong(store);
    const expectedLibrary = await readLibrary(store);
    await undoRestore(store);
    await undoRestore(store);
    expect(await readLibrary(store)).toEqual(expectedLibrary);
  });

  test('is recorded with the song count of the library that it set aside', async () => {
    await restoreBackup(store, BACKUP, 'merge');
    await undoRestore(store);
    expect((await getBackupState(store)).snapshot).toMatchObject({ operation: 'undo', songCount: 5 });
  });
});
