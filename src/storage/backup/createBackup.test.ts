import { addNumberedSongs, addSong, createTestFileStorage, openTestStore } from '../../../tests/support/testStore';
import { MAX_BACKUP_BYTE_COUNT } from '../../backup/format';
import { createBackup } from './createBackup';
import { readBackupFile } from './readBackupFile';

const DISK_FULL_ERROR = new Error('ENOSPC');

let store, fileStorage;
beforeEach(async () => {
  store = await openTestStore();
  fileStorage = createTestFileStorage();
  await addNumberedSongs(store, 25, () => ({ artist: 'Mélodie populaire 🎸' }));
});

async function listFileNames() {
  return (await fileStorage.listFiles('backups')).map((file) => file.name);
}

function failWrite(failingWriteIndex) {
  const { openWriter } = fileStorage;
  let writeIndex = 0;
  fileStorage.openWriter = async (...parameters) => {
    const { write, close } = await openWriter(...parameters);
    return {
      close,
      write: (bytes) => (writeIndex++ === failingWriteIndex ? Promise.reject(DISK_FULL_ERROR) : write(bytes)),
    };
  };
}

test('only the new, dated file stays in the directory', async () => {
  await fileStorage.openWriter('backups', 'chord-sheets-backup-2020-01-01.json');
  await createBackup(store, fileStorage);
  const localDate = new Date().toLocaleDateString('sv');
  expect(await listFileNames()).toEqual([`chord-sheets-backup-${localDate}.json`]);
});

test('the file is ASCII', async () => {
  const { uri } = await createBackup(store, fileStorage);
  expect((await fileStorage.readBytes(uri)).every((byte) => byte < 0x80)).toBe(true);
});

test('progress ends at 1', async () => {
  const onProgress = jest.fn();
  await createBackup(store, fileStorage, { onProgress });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test.each([0, 1, 2, 3])('a full disk at write %i rejects and leaves only the earlier file', async (writeIndex) => {
  await fileStorage.openWriter('backups', 'earlier.json');
  failWrite(writeIndex);
  await expect(createBackup(store, fileStorage)).rejects.toBe(DISK_FULL_ERROR);
  expect(await listFileNames()).toEqual(['earlier.json']);
});

test('a failed rename leaves no file', async () => {
  fileStorage.renameFile = () => Promise.reject(DISK_FULL_ERROR);
  await expect(createBackup(store, fileStorage)).rejects.toBe(DISK_FULL_ERROR);
  expect(await listFileNames()).toEqual([]);
});

test('a library over the size limit gives no file', async () => {
  const copyright = 'x'.repeat(MAX_BACKUP_BYTE_COUNT);
  await store.write((database) => database.run('UPDATE songs SET copyright = ? WHERE rowid = 1', [copyright]));
  expect(await createBackup(store, fileStorage)).toEqual({ ok: false, reason: 'tooLarge' });
  expect(await listFileNames()).toEqual([]);
});

test('a song that a restore would refuse gives no file', async () => {
  await addSong(store, { originalKey: 'X' });
  await expect(createBackup(store, fileStorage)).rejects.toThrow('originalKey');
  expect(await listFileNames()).toEqual([]);
});

test('a file over the size limit is refused before it is opened', async () => {
  const openReader = jest.fn();
  const result = await readBackupFile({ openReader }, { uri: 'large', byteCount: MAX_BACKUP_BYTE_COUNT + 1 });
  expect(result).toEqual({ ok: false, problem: { reason: 'tooLarge' } });
  expect(openReader).not.toHaveBeenCalled();
});
