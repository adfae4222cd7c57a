import { readdirSync, readFileSync } from 'node:fs';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { DEFAULT_SETTINGS } from '../../src/song/settings';
import { getBackupState } from '../../src/storage/backup/backupState';
import { readBackupFile } from '../../src/storage/backup/readBackupFile';
import { restoreBackup, undoRestore } from '../../src/storage/backup/restoreBackup';
import { SCHEMA_VERSION } from '../../src/storage/migrations';
import { parseSheet } from '../support/seedLibrary';
import { createTestFileStorage, openTestStore, readLibrary, searchTitles } from '../support/testStore';

const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const SONG = {
  id: 'hymn',
  title: 'Morning Hymn',
  artist: 'Mélodie populaire',
  originalKey: 'G',
  originalCapo: 2,
  tempo: 84,
  timeSignature: '3/4',
  copyright: 'Public domain',
  notation: 'german',
  sourceFileName: 'hymn.pdf',
  transposeSteps: -3,
  capo: 4,
  chordFormat: 'sus4',
  fontSize: 22,
  scrollSpeed: 3,
  createdAt: 1000,
  updatedAt: 2000,
  lines: parseSheet('# Verse 1\n[G]Morning [D/F#]has come'),
};
const ENTRY = { id: 'first', songId: 'hymn', transposeSteps: 5, capo: 1 };
const VERSION_1_SETTINGS = { defaultChordFormat: 'triad', accidentals: 'flat', defaultFontSize: 20, theme: 'dark' };
const LIBRARY = {
  songs: [SONG],
  setlists: [{ id: 'sunday', name: 'Sunday', createdAt: 3000, updatedAt: 4000, entries: [ENTRY] }],
  settings: { ...VERSION_1_SETTINGS, instrument: 'ukulele', isLyricsOnly: true },
};

async function openDatabaseFixture(version) {
  const database = await openNodeDatabase();
  await database.execute(readFileSync(`tests/fixtures/databases/version-${version}.sql`, 'utf8'));
  return openTestStore(database);
}

async function restoreBackupFixture(fileName) {
  const fileStorage = createTestFileStorage();
  const file = fileStorage.addFile(fileName, readFileSync(`tests/fixtures/backups/${fileName}`));
  const store = await openTestStore();
  await restoreBackup(store, (await readBackupFile(fileStorage, file)).backup, 'replace');
  return readLibrary(store);
}

async function readSchema(store) {
  const rows = await store.read((database) => database.query('SELECT name, sql FROM sqlite_master ORDER BY name'));
  return rows.map(({ name, sql }) => [name, sql?.replace(/\s+/g, '')]);
}

test('every schema version has a fixture', () => {
  expect(readdirSync('tests/fixtures/databases')).toHaveLength(SCHEMA_VERSION);
});

test('a version 1 database opens whole, with the printed capo as its capo', async () => {
  expect(await readLibrary(await openDatabaseFixture(1))).toEqual({
    songs: [{ ...SONG, capo: 2, scrollSpeed: null }],
    setlists: [],
    settings: { ...DEFAULT_SETTINGS, ...VERSION_1_SETTINGS },
  });
});

test.each([2, 3])('a version %i database opens whole', async (version) => {
  expect(await readLibrary(await openDatabaseFixture(version))).toMatchObject(LIBRARY);
});

test('a version 3 database keeps its last backup time and its undo', async () => {
  const store = await openDatabaseFixture(3);
  await undoRestore(store);
  expect((await getBackupState(store)).lastBackupAt).toBe(5000);
  expect(await searchTitles(store, 'hymn')).toEqual(['Evening Hymn']);
});

test.each(VERSIONS)('a version %i database migrates to the schema of a new one', async (version) => {
  expect(await readSchema(await openDatabaseFixture(version))).toEqual(await readSchema(await openTestStore()));
});

test.each(VERSIONS)('the lyrics of a version %i database are searchable', async (version) => {
  expect(await searchTitles(await openDatabaseFixture(version), 'come')).toEqual(['Morning Hymn']);
});

test('a version 1 backup restores whole', async () => {
  expect(await restoreBackupFixture('version-1.json')).toMatchObject(LIBRARY);
});

test('a version 1 backup without the optional fields restores with defaults', async () => {
  const { songs } = await restoreBackupFixture('version-1-minimal.json');
  expect(songs).toMatchObject([
    { id: 'a1', artist: '', transposeSteps: 2, capo: 0, fontSize: 18, updatedAt: 0, lines: SONG.lines.slice(1) },
  ]);
});
