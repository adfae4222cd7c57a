import type { SqlDatabase } from '../services/SqlDatabase';
import type { Setlist, SetlistEntry, SetlistSummary, SetlistWithSongs } from '../song/setlist';
import type { KeySetting, SongSummary } from '../song/song';
import { readSetlist, requireSetlist, writeSetlists } from './setlistRows';
import { SONG_SUMMARY_COLUMNS } from './songRows';
import { getNextUpdatedAt } from './songs';
import { queryOne } from './sql';
import type { Store } from './store';

/** Returns every setlist, most recently updated first. */
export function listSetlists(store: Store): Promise<SetlistSummary[]> {
  return store.read((database) =>
    database.query<SetlistSummary>(
      `SELECT id, name, created_at AS createdAt, updated_at AS updatedAt,
         (SELECT count(*) FROM setlist_entries WHERE setlist_id = setlists.id) AS songCount
       FROM setlists ORDER BY updated_at DESC, rowid DESC`,
    ),
  );
}

export function getSetlist(store: Store, id: string): Promise<SetlistWithSongs | null> {
  return store.read(async (database) => {
    const setlist = await readSetlist(database, id);
    if (!setlist) return null;
    const songs = await database.query<SongSummary>(
      `SELECT ${SONG_SUMMARY_COLUMNS} FROM songs WHERE id IN (SELECT song_id FROM setlist_entries WHERE setlist_id = ?)`,
      [id],
    );
    const entries = setlist.entries.flatMap((entry) =>
      songs.filter((song) => song.id === entry.songId).map((song) => ({ ...entry, song })),
    );
    return { ...setlist, entries };
  });
}

/** Returns the name of each setlist that holds the song. */
export function getSetlistNamesForSong(store: Store, songId: string): Promise<string[]> {
  return store.read(async (database) => {
    const rows = await database.query<{ name: string }>(
      'SELECT name FROM setlists WHERE id IN (SELECT setlist_id FROM setlist_entries WHERE song_id = ?) ORDER BY name',
      [songId],
    );
    return rows.map((row) => row.name);
  });
}

async function insertSetlist(database: SqlDatabase, fields: Pick<Setlist, 'id' | 'name' | 'entries'>) {
  const now = Date.now();
  const setlist: Setlist = { ...fields, createdAt: now, updatedAt: now };
  await writeSetlists(database, [setlist]);
  return setlist;
}

export function createSetlist(store: Store, name: string): Promise<Setlist> {
  return store.write((database) => insertSetlist(database, { id: store.generateId(), name, entries: [] }));
}

export function duplicateSetlist(store: Store, id: string, name: string): Promise<Setlist> {
  return store.write(async (database) => {
    const original = await requireSetlist(database, id);
    const entries = original.entries.map((entry) => ({ ...entry, id: store.generateId() }));
    return insertSetlist(database, { id: store.generateId(), name, entries });
  });
}

/** The setlist's songs stay in the library. */
export function deleteSetlist(store: Store, id: string): Promise<void> {
  return store.write((database) => database.run('DELETE FROM setlists WHERE id = ?', [id]));
}

type GetChanges = (setlist: Setlist, database: SqlDatabase) => Partial<Setlist> | Promise<Partial<Setlist>>;

function updateSetlist(store: Store, id: string, getChanges: GetChanges): Promise<void> {
  return store.write(async (database) => {
    const setlist = await requireSetlist(database, id);
    const changes = await getChanges(setlist, database);
    await writeSetlists(database, [{ ...setlist, ...changes, updatedAt: getNextUpdatedAt(setlist.updatedAt) }]);
  });
}

export function renameSetlist(store: Store, id: string, name: string): Promise<void> {
  return updateSetlist(store, id, () => ({ name }));
}

/** Appends an entry that starts from the song's own key and capo. */
export function addSongToSetlist(store: Store, setlistId: string, songId: string): Promise<void> {
  return updateSetlist(store, setlistId, async ({ entries }, database) => {
    const keySetting = await queryOne<KeySetting>(
      database,
      'SELECT transpose_steps AS transposeSteps, capo FROM songs WHERE id = ?',
      [songId],
    );
    return { entries: [...entries, { id: store.generateId(), songId, ...keySetting }] };
  });
}

export function removeSetlistEntry(store: Store, setlistId: string, entryId: string): Promise<void> {
  return updateSetlist(store, setlistId, ({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
}

/** Sorts `entries` into the order of `entryIds`. Entries that it does not name come last. */
export function sortEntries<Entry extends SetlistEntry>(entries: Entry[], entryIds: string[]): Entry[] {
  const getIndex = ({ id }: Entry) => (entryIds.includes(id) ? entryIds.indexOf(id) : entryIds.length);
  return [...entries].sort((first, second) => getIndex(first) - getIndex(second));
}

export function reorderSetlist(store: Store, setlistId: string, entryIds: string[]): Promise<void> {
  return updateSetlist(store, setlistId, ({ entries }) => ({ entries: sortEntries(entries, entryIds) }));
}

export function updateEntryKey(store: Store, setlistId: string, entryId: string, setting: KeySetting): Promise<void> {
  const { transposeSteps, capo } = setting;
  return updateSetlist(store, setlistId, ({ entries }) => ({
    entries: entries.map((entry) => (entry.id === entryId ? { ...entry, transposeSteps, capo } : entry)),
  }));
}
