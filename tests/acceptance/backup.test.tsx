import { fireEvent, screen } from '@testing-library/react-native';
import { createBackupContent, createFile } from '../fixtures/backupFiles';
import { AMAZING_GRACE, SHENANDOAH } from '../fixtures/songs';
import { advanceTime, layOutList, pressAndroidBack, pressControl, renderApp } from '../support/renderApp';

const EVENING_HYMN = { id: 'evening', title: 'Evening Hymn' };
const BACKUP_FILE = createFile(createBackupContent([EVENING_HYMN]));

function renderBackupScreen(options) {
  return renderApp({ initialUrl: '/backup', songs: [AMAZING_GRACE], ...options });
}

async function pickFile(app, file) {
  app.setPickedFiles(file);
  await pressControl('Restore from a file');
}

async function replaceLibrary(app, file) {
  await pickFile(app, file);
  await pressControl(/^Replace:/, 'radio');
  await pressControl('Replace my library');
}

async function readTitles(app) {
  return (await app.queryDatabase('SELECT title FROM songs ORDER BY title')).map((row) => row.title);
}

/** Keeps the warning that accompanies an expected failure out of the test output. */
function expectWarning() {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
}

test('acceptance check 10: two deleted songs return through Replace with their transposeSteps', async () => {
  const songs = [
    { ...AMAZING_GRACE, transposeSteps: 2 },
    { ...SHENANDOAH, transposeSteps: -3 },
  ];
  const app = await renderBackupScreen({ songs });
  await pressControl('Create backup');
  const [sharedUri] = app.services.shareSheet.shareFile.mock.lastCall;
  const bytes = await app.services.fileStorage.readBytes(sharedUri);

  await pressControl('Back');
  await layOutList('song-list');
  for (const { title } of songs) {
    const row = screen.getByRole('button', { name: new RegExp(`^${title}`) });
    await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pressControl('Delete song');
  }
  await app.restart('/backup');
  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();

  await replaceLibrary(app, { name: 'backup.json', bytes });
  expect(await app.queryDatabase('SELECT title, transpose_steps FROM songs ORDER BY title')).toEqual([
    { title: 'Amazing Grace', transpose_steps: 2 },
    { title: 'Shenandoah', transpose_steps: -3 },
  ]);
});

test('acceptance check 11: an arbitrary JSON file is refused and the library is unchanged', async () => {
  const app = await renderBackupScreen();
  await pickFile(app, createFile({ name: 'package', version: 1 }));
  expect(screen.getByText('Not a valid backup file')).toBeOnTheScreen();
  expect(await readTitles(app)).toEqual(['Amazing Grace']);
});

test('a refusal names its cause', async () => {
  const app = await renderBackupScreen();
  await pickFile(app, createFile(createBackupContent([EVENING_HYMN, { id: 'untitled' }])));
  expect(screen.getByText(/^Song 2 has no title\./)).toBeOnTheScreen();
});

test('another file can be chosen after a refusal', async () => {
  const app = await renderBackupScreen();
  await pickFile(app, createFile(''));
  app.setPickedFiles(BACKUP_FILE);
  await pressControl('Choose another file');
  expect(screen.getByRole('button', { name: 'Merge into my library' })).toBeEnabled();
});

test('a cancelled picker leaves the screen as it was', async () => {
  await renderBackupScreen();
  await pressControl('Restore from a file');
  expect(screen.getByRole('button', { name: 'Create backup' })).toBeEnabled();
});

test('the time of the last backup survives a restart', async () => {
  const app = await renderBackupScreen();
  await pressControl('Create backup');
  await app.restart('/backup');
  expect(screen.getByText(/^Last backup: Today/)).toBeOnTheScreen();
});

test('a cancelled share sheet records no backup', async () => {
  const { services } = await renderBackupScreen();
  services.shareSheet.shareFile.mockResolvedValue('cancelled');
  await pressControl('Create backup');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test.each([
  ['Yes, I saved it', /^Last backup: Today/],
  ['Not yet', 'No backup yet'],
])('after a share sheet with an unknown outcome, "%s" shows %s', async (answer, expected) => {
  const { services } = await renderBackupScreen();
  services.shareSheet.shareFile.mockResolvedValue('unknown');
  await pressControl('Create backup');
  await pressControl(answer);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a full disk shows an error, shares nothing and leaves no file', async () => {
  expectWarning();
  const { services } = await renderBackupScreen();
  jest.spyOn(services.fileStorage, 'renameFile').mockRejectedValue(new Error('ENOSPC'));
  await pressControl('Create backup');
  expect(screen.getByText("Couldn't create the backup")).toBeOnTheScreen();
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  expect(await services.fileStorage.listFiles('backups')).toEqual([]);
});

test('a backup that could not be shared does not count as the last backup', async () => {
  expectWarning();
  const { services } = await renderBackupScreen();
  services.shareSheet.shareFile.mockRejectedValue(new Error('no activity'));
  await pressControl('Create backup');
  await pressControl('OK');
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('the preview counts what each choice would do, before anything is written', async () => {
  const app = await renderBackupScreen();
  await pickFile(app, BACKUP_FILE);
  expect(screen.getByRole('radio', { name: 'Merge: 1 song added, 0 songs updated, 1 song kept' })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Replace: 1 song deleted, 1 song restored/ })).not.toBeChecked();
  expect(await readTitles(app)).toEqual(['Amazing Grace']);
});

test('Back from the preview leads to the overview', async () => {
  const app = await renderBackupScreen();
  await pickFile(app, BACKUP_FILE);
  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
});

test('the Library shows the merged songs', async () => {
  const app = await renderBackupScreen();
  await pickFile(app, BACKUP_FILE);
  await pressControl('Merge into my library');
  await pressControl('Back');
  await layOutList('song-list');
  expect(screen.getByText('Evening Hymn')).toBeOnTheScreen();
  expect(screen.getByText('Amazing Grace')).toBeOnTheScreen();
});

test('a restore can be undone after a restart', async () => {
  const app = await renderBackupScreen();
  await replaceLibrary(app, BACKUP_FILE);
  await app.restart('/backup');
  await pressControl('Undo last restore');
  await pressControl('Undo restore');
  expect(await readTitles(app)).toEqual(['Amazing Grace']);
  expect(screen.getByRole('button', { name: 'Redo last restore' })).toBeOnTheScreen();
});

test('a restore that fails shows an error and keeps the library', async () => {
  expectWarning();
  const app = await renderBackupScreen();
  await app.queryDatabase(`CREATE TRIGGER fail BEFORE INSERT ON songs BEGIN SELECT raise(ABORT, 'disk is full'); END`);
  await replaceLibrary(app, BACKUP_FILE);
  expect(screen.getByText("Couldn't restore the backup")).toBeOnTheScreen();
  expect(await readTitles(app)).toEqual(['Amazing Grace']);
});

test('Android back cancels a task in progress', async () => {
  const app = await renderBackupScreen();
  const readSlowly = () => new Promise((resolve) => setTimeout(resolve, 2000, Buffer.from(' ')));
  jest.spyOn(app.services.fileStorage, 'openReader').mockResolvedValue({ read: readSlowly, close() {} });
  await pickFile(app, BACKUP_FILE);
  expect(screen.getByRole('progressbar', { name: 'Checking the file' })).toBeOnTheScreen();
  await pressAndroidBack();
  await advanceTime(2000);
  expect(screen.getByRole('button', { name: 'Restore from a file' })).toBeEnabled();
});
