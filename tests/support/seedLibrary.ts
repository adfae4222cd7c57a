import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';
import { createTextLine } from '../../src/song/line';
import { createSongContent } from '../../src/song/song';
import { addSongToSetlist, createSetlist } from '../../src/storage/setlists';
import { updateSettings } from '../../src/storage/settings';
import { createSongs, updateSongView } from '../../src/storage/songs';
import { openStore } from '../../src/storage/store';
import { parseInlineLine } from './inlineLines';

const VIEW_FIELDS = ['transposeSteps', 'capo', 'chordFormat', 'fontSize', 'scrollSpeed', 'updatedAt'];

function parseSheetLine(source) {
  return source.startsWith('# ') ? createTextLine('section', source.slice(2)) : parseInlineLine(source);
}

/** Turns `# Section` lines and lyrics with `[C]hords` into Lines. */
export function parseSheet(sheet) {
  return sheet
    .trim()
    .split('\n')
    .map((source) => parseSheetLine(source.trim()));
}

/** Returns a database path in a new temporary directory, and the function that deletes the directory. */
export function createTemporaryDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'library-'));
  return { databasePath: join(directory, 'library.db'), remove: () => rmSync(directory, { recursive: true }) };
}

/**
 * Writes a library through the app's own store. A song has any Song fields, an `id`, and `sheet` or `lines`;
 * the first one is the newest. A setlist is `{ id, name, songIds }`. `sql` runs last, to damage the result.
 */
export async function seedLibrary(databasePath, { songs = [], setlists = [], settings = {}, sql = '' }) {
  const queuedIds = [];
  let idCount = 0;
  const { store } = await openStore({
    openDatabase: () => openNodeDatabase(databasePath),
    generateId: () => queuedIds.shift() ?? `seeded-${++idCount}`,
  });
  await store.read((database) => database.execute('PRAGMA synchronous = OFF'));
  await updateSettings(store, settings);
  for (const { id, sheet, ...fields } of [...songs].reverse()) {
    queuedIds.push(id);
    const [song] = await createSongs(store, [createSongContent({ lines: sheet ? parseSheet(sheet) : [], ...fields })]);
    const viewFields = Object.entries(fields).filter(([field]) => VIEW_FIELDS.includes(field));
    await updateSongView(store, song.id, Object.fromEntries(viewFields));
  }
  for (const { id, name, songIds = [] } of setlists) {
    queuedIds.push(id);
    const setlist = await createSetlist(store, name);
    for (const songId of songIds) await addSongToSetlist(store, setlist.id, songId);
  }
  await store.read((database) => database.execute(sql));
  await store.close();
}
