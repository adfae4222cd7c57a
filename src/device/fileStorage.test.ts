import { Directory, File, Paths } from 'expo-file-system';
import { MAX_PDF_BYTE_COUNT } from '../import/importResult';
import { deleteTemporaryFiles } from './cacheFiles';
import { fileStorage } from './fileStorage';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///mock/bundle/3f2a.pdf' }) }) },
}));

const CONTENT_URI = 'content://mail.example/attachments/17';
const BYTES = Uint8Array.of(1, 2, 3);

function createFile(uri, bytes = BYTES) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.writeSync(bytes);
  return file;
}

function listTemporaryFiles() {
  const directory = new Directory(Paths.cache, 'temporary');
  return directory.exists ? directory.list().flatMap((subdirectory) => subdirectory.list()) : [];
}

async function writeBackup(fileName, ...chunks) {
  const writer = await fileStorage.openWriter('backups', fileName);
  for (const chunk of chunks) await writer.write(chunk);
  writer.close();
  return fileStorage.getOutputUri('backups', fileName);
}

beforeEach(() => Paths.cache.list().forEach((entry) => entry.delete()));
afterEach(() => jest.restoreAllMocks());

test('a writer appends each chunk', async () => {
  const uri = await writeBackup('a.json', Uint8Array.of(1), Uint8Array.of(2, 3));
  expect(await fileStorage.readBytes(uri)).toEqual(BYTES);
});

test('a writer truncates an existing file', async () => {
  await writeBackup('a.json', BYTES);
  expect(await fileStorage.readBytes(await writeBackup('a.json', Uint8Array.of(9)))).toEqual(Uint8Array.of(9));
});

test('a reader returns chunks and then an empty array', async () => {
  const reader = await fileStorage.openReader(await writeBackup('a.json', BYTES));
  const chunks = [await reader.read(2), await reader.read(2), await reader.read(2)];
  expect(chunks.map((chunk) => [...chunk])).toEqual([[1, 2], [3], []]);
});

test('renaming replaces a file of the new name', async () => {
  await writeBackup('a.json', Uint8Array.of(9));
  await writeBackup('a.tmp', BYTES);
  await fileStorage.renameFile('backups', 'a.tmp', 'a.json');
  expect(await fileStorage.listFiles('backups')).toMatchObject([{ name: 'a.json', byteCount: 3 }]);
});

test('a directory that does not exist lists no files', async () => {
  expect(await fileStorage.listFiles('exports')).toEqual([]);
});

test.each(['Song [Live].pdf', 'A|B ^ {C}.txt', '100% F# what?.cho', 'Señor 아리랑.pdf'])(
  'the URI of %s has only characters that java.net.URI accepts, and keeps the name',
  (fileName) => {
    const uri = fileStorage.getOutputUri('exports', fileName);
    expect(uri).toMatch(/^[\w:/%.-]+$/);
    expect(new File(uri).name).toBe(fileName);
  },
);

test('a file name with a path separator is rejected', () => {
  expect(() => fileStorage.getOutputUri('exports', '../a')).toThrow('fileName "../a"');
});

test('a file in the iOS inbox is described by its decoded name and its size', async () => {
  const { uri } = createFile('file:///mock/document/Inbox/My%20Song.pdf');
  expect(await fileStorage.getFileInfo(uri)).toEqual({ uri, name: 'My Song.pdf', byteCount: 3 });
});

test("a content URI is described by its provider's display name", async () => {
  createFile(CONTENT_URI);
  // Android names a copy after the display name.
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (directory) => {
    createFile(new File(directory, 'Hymn.pdf').uri);
  });
  expect(await fileStorage.getFileInfo(CONTENT_URI)).toMatchObject({ name: 'Hymn.pdf', byteCount: 3 });
});

test('an oversized content URI is described without a copy', async () => {
  createFile(CONTENT_URI, new Uint8Array(MAX_PDF_BYTE_COUNT + 1));
  expect(await fileStorage.getFileInfo(CONTENT_URI)).toMatchObject({ byteCount: MAX_PDF_BYTE_COUNT + 1 });
  expect(listTemporaryFiles()).toEqual([]);
});

test('a copy that fails leaves no partial file', async () => {
  createFile(CONTENT_URI);
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (directory) => {
    createFile(new File(directory, 'Hymn.pdf').uri);
    throw new Error('ENOSPC');
  });
  await expect(fileStorage.getFileInfo(CONTENT_URI)).rejects.toThrow('ENOSPC');
  expect(listTemporaryFiles()).toEqual([]);
});

test('describing a missing file rejects', async () => {
  await expect(fileStorage.getFileInfo('content://mail.example/gone')).rejects.toThrow('No readable file');
});

test('the reader of a content URI deletes its copy on closing', async () => {
  const reader = await fileStorage.openReader(createFile(CONTENT_URI).uri);
  expect(listTemporaryFiles()).toHaveLength(1);
  reader.close();
  expect(listTemporaryFiles()).toEqual([]);
});

test('the sample is a copy with the name of its song', async () => {
  createFile('file:///mock/bundle/3f2a.pdf');
  const sample = await fileStorage.getSampleFile();
  expect(sample).toEqual({ uri: listTemporaryFiles()[0].uri, name: 'Amazing Grace.pdf', byteCount: 3 });
});

test.each(['document/Inbox/a.pdf', 'cache/temporary/1/a.pdf', 'cache/backups/a.json', 'cache/exports/a.cho'])(
  "discarding deletes the app's own %s",
  async (path) => {
    const file = createFile(`file:///mock/${path}`);
    await fileStorage.discardFile(file.uri);
    expect(file.exists).toBe(false);
  },
);

test('discarding deletes an inbox file that iOS names through /private', async () => {
  const file = createFile('file:///private/mock/document/Inbox/a.pdf');
  await fileStorage.discardFile(file.uri);
  expect(file.exists).toBe(false);
});

test.each([
  CONTENT_URI,
  'file:///mock/document/SQLite/library.db',
  'file:///mock/document/InboxOld/a.pdf',
  'file:///mock/cache/temporary/..%2F..%2Fdocument%2FSQLite%2Flibrary.db',
])('discarding keeps %s', async (uri) => {
  const file = createFile(uri);
  await fileStorage.discardFile(uri);
  expect(file.exists).toBe(true);
});

test('discarding a file that is already gone resolves', async () => {
  await expect(fileStorage.discardFile(fileStorage.getOutputUri('backups', 'gone.json'))).resolves.toBeUndefined();
});

test('the start-up clean-up deletes temporary files and keeps backups', async () => {
  createFile('file:///mock/cache/temporary/1/a.pdf');
  await writeBackup('a.json', BYTES);
  deleteTemporaryFiles();
  expect(listTemporaryFiles()).toEqual([]);
  expect(await fileStorage.listFiles('backups')).toHaveLength(1);
});
