import { createBackupContent, createFile } from '../fixtures/backupFiles';
import { SONGS } from '../fixtures/songs';
import { openApp, pickFiles, tapControl, test } from '../support/browserApp';
import { captureScene } from './captureScene';

const LIBRARY = { path: '/backup', songs: SONGS, setlists: [{ name: 'Sunday', songIds: [SONGS[0].id] }] };
const LONG_FILE_NAME = 'Fwd Re chord-sheets-backup-2026-03-01 from the old phone (2) copy.json.txt';

function createLargeBackup() {
  const newSongs = Array.from({ length: 1200 }, (_, index) => ({ id: `new-${index}`, title: `Hymn ${index}` }));
  const newerSongs = SONGS.slice(0, 2).map(({ id, title }) => ({ id, title, updatedAt: Date.now() + 3_600_000 }));
  return createBackupContent([...newerSongs, ...newSongs], { setlists: [{ id: 'easter', name: 'Easter' }] });
}

test('backup of an empty library', async ({ page }) => {
  await openApp(page, { path: '/backup' });
  await captureScene(page, 'backup-empty');
});

test('backup', async ({ page }) => {
  await openApp(page, LIBRARY);
  await captureScene(page, 'backup-first');
  await page.evaluate(() => (devServices.shareSheet.shareFile = async () => 'unknown'));
  await tapControl(page, 'Create backup');
  await captureScene(page, 'backup-confirm');
  await tapControl(page, 'Yes, I saved it');
  await page.getByText(/^Last backup/).waitFor();
  await captureScene(page, 'backup-created');
  await page.evaluate(() => {
    devServices.fileStorage.openWriter = () => Promise.reject(new Error('ENOSPC'));
  });
  await tapControl(page, 'Create backup');
  await captureScene(page, 'backup-disk-full');
});

test('backup restore', async ({ page }) => {
  await openApp(page, LIBRARY);
  await pickFiles(page, 'Restore from a file', createFile(createLargeBackup(), LONG_FILE_NAME));
  await page.getByRole('radiogroup').waitFor();
  await captureScene(page, 'backup-merge');
  await tapControl(page, /^Replace:/, 'radio');
  await captureScene(page, 'backup-replace');
  await tapControl(page, 'Replace my library');
  await page.getByText('Undo last restore').waitFor();
  await captureScene(page, 'backup-restored');
  await tapControl(page, 'Undo last restore');
  await captureScene(page, 'backup-undo');
});

test('backup invalid file', async ({ page }) => {
  await openApp(page, LIBRARY);
  await pickFiles(page, 'Restore from a file', createFile(JSON.stringify(createLargeBackup()).slice(0, 900)));
  await captureScene(page, 'backup-invalid');
});

test('backup progress', async ({ page }) => {
  await openApp(page, LIBRARY);
  await page.evaluate(() => {
    // A slow reader that delivers one chunk and then stalls.
    const { openReader } = devServices.fileStorage;
    devServices.fileStorage.openReader = async (uri) => {
      const { read, close } = await openReader(uri);
      let readCount = 0;
      const readSlowly = (count) =>
        new Promise((resolve) => readCount++ === 0 && setTimeout(resolve, 100, read(count)));
      return { read: readSlowly, close };
    };
  });
  await pickFiles(page, 'Restore from a file', createFile(createLargeBackup()));
  await captureScene(page, 'backup-progress');
});
