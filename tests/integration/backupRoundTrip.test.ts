import fc from 'fast-check';
import { CHORD_FORMATS } from '../../src/music/chordFormat';
import { ACCIDENTAL_PREFERENCES } from '../../src/music/key';
import { NOTATIONS } from '../../src/music/notation';
import { createChordLyricLine, createTextLine } from '../../src/song/line';
import { INSTRUMENTS, THEME_PREFERENCES } from '../../src/song/settings';
import { MAX_CAPO, MAX_FONT_SIZE, MIN_FONT_SIZE } from '../../src/song/song';
import { restoreBackup, undoRestore } from '../../src/storage/backup/restoreBackup';
import { writeSetlists } from '../../src/storage/setlistRows';
import { writeSettings } from '../../src/storage/settings';
import { writeSongs } from '../../src/storage/songRows';
import { backUpStore, openTestStore, readLibrary } from '../support/testStore';

const RUN_OPTIONS = { numRuns: 40 };
const pickOne = (values) => fc.constantFrom(...values);

const text = fc.oneof(fc.string(), fc.string({ unit: 'binary' }), pickOne(['\ufeffa', '\r\n', '1e3', '\\', '"}]']));
const name = text.filter((value) => value !== '');
const timestamp = fc.oneof(fc.nat(2), fc.integer({ min: 0, max: 4e12 }));
const capo = fc.nat(MAX_CAPO);
const transposeSteps = fc.integer({ min: -11, max: 11 });
const fontSize = fc.integer({ min: MIN_FONT_SIZE, max: MAX_FONT_SIZE });
const chords = fc
  .array(fc.record({ pos: fc.nat(80), chord: fc.oneof(pickOne(['G', 'F#m7', '|']), text) }), { maxLength: 4 })
  .map((placedChords) => placedChords.sort((first, second) => first.pos - second.pos));
const line = fc.oneof(
  fc.tuple(text, chords).map(([lyric, placedChords]) => createChordLyricLine(lyric, placedChords)),
  fc.tuple(pickOne(['section', 'comment', 'tab']), text).map(([type, content]) => createTextLine(type, content)),
);
const song = fc.record({
  id: fc.oneof(fc.uuid(), fc.string({ minLength: 1 }), pickOne(['__proto__', '1', '$.a'])),
  title: name,
  artist: text,
  originalKey: pickOne(['C', 'F#m', 'Bb', 'Ebm']),
  originalCapo: capo,
  tempo: fc.option(fc.nat(3000).map((tenths) => tenths / 10)),
  timeSignature: text,
  copyright: text,
  notation: pickOne(NOTATIONS),
  sourceFileName: text,
  transposeSteps,
  capo,
  chordFormat: pickOne(CHORD_FORMATS),
  fontSize,
  scrollSpeed: fc.option(fc.nat(10)),
  createdAt: timestamp,
  updatedAt: timestamp,
  lines: fc.array(line),
});
const settings = fc.record({
  defaultChordFormat: pickOne(CHORD_FORMATS),
  accidentals: pickOne(ACCIDENTAL_PREFERENCES),
  defaultFontSize: fontSize,
  theme: pickOne(THEME_PREFERENCES),
  instrument: pickOne(INSTRUMENTS),
  isLyricsOnly: fc.boolean(),
});
const library = fc.uniqueArray(song, { selector: ({ id }) => id, maxLength: 25, size: 'max' }).chain((songs) => {
  const entries =
    songs.length === 0
      ? fc.constant([])
      : fc.array(fc.record({ id: fc.uuid(), songId: pickOne(songs.map(({ id }) => id)), transposeSteps, capo }));
  const setlist = fc.record({ id: fc.uuid(), name, createdAt: timestamp, updatedAt: timestamp, entries });
  return fc.record({ songs: fc.constant(songs), setlists: fc.array(setlist, { maxLength: 3 }), settings });
});

async function openStoreWith({ songs, setlists, settings: librarySettings }) {
  const store = await openTestStore();
  await store.write(async (database) => {
    await writeSongs(database, songs);
    await writeSetlists(database, setlists);
    await writeSettings(database, librarySettings);
  });
  return store;
}

test('any library survives backup and Replace over any other', async () => {
  const property = fc.asyncProperty(library, library, async (sourceLibrary, targetLibrary) => {
    const [source, target] = [await openStoreWith(sourceLibrary), await openStoreWith(targetLibrary)];
    await restoreBackup(target, await backUpStore(source), 'replace');
    expect(await readLibrary(target)).toEqual(await readLibrary(source));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('any library survives backup and Merge on a new device', async () => {
  const property = fc.asyncProperty(library, async (sourceLibrary) => {
    const [source, target] = [await openStoreWith(sourceLibrary), await openTestStore()];
    await restoreBackup(target, await backUpStore(source), 'merge');
    expect(await readLibrary(target)).toEqual(await readLibrary(source));
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('undo brings back any library after any restore', async () => {
  const mode = pickOne(['merge', 'replace']);
  const property = fc.asyncProperty(library, library, mode, async (sourceLibrary, targetLibrary, restoreMode) => {
    const [source, target] = [await openStoreWith(sourceLibrary), await openStoreWith(targetLibrary)];
    const expectedLibrary = await readLibrary(target);
    await restoreBackup(target, await backUpStore(source), restoreMode);
    await undoRestore(target);
    expect(await readLibrary(target)).toEqual(expectedLibrary);
  });
  await fc.assert(property, RUN_OPTIONS);
});
