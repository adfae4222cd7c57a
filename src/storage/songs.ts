import { getOriginalKeySetting } from '../song/keySetting';
import type { Song, SongContent, SongSummary } from '../song/song';
import { foldText } from './foldText';
import { readSettings } from './settings';
import { readSong, SONG_SUMMARY_COLUMNS, writeSongFields, writeSongs } from './songRows';
import type { Store } from './store';

const VERSIONED_VIEW_FIELDS = ['transposeSteps', 'capo', 'chordFormat', 'notation'] as const;
const VIEW_FIELDS = [...VERSIONED_VIEW_FIELDS, 'fontSize', 'scrollSpeed'] as const;

/** The fields that decide how a song is shown. */
export type SongView = Pick<Song, (typeof VIEW_FIELDS)[number]>;
export type SongViewChanges = Partial<SongView & Pick<Song, 'updatedAt'>>;

/** Always later than `updatedAt`, so that an edit wins a Merge even against a copy from a device whose clock is ahead. */
export function getNextUpdatedAt(updatedAt: number): number {
  return Math.max(Date.now(), updatedAt + 1);
}

/** Saves all of `contents` as new songs, or none. */
export function createSongs(store: Store, contents: SongContent[]): Promise<Song[]> {
  return store.write(async (database) => {
    const settings = await readSettings(database);
    const now = Date.now();
    const songs = contents.map((content) => ({
      ...content,
      ...getOriginalKeySetting(content),
      id: store.generateId(),
      chordFormat: settings.defaultChordFormat,
      fontSize: settings.defaultFontSize,
      scrollSpeed: null,
      createdAt: now,
      updatedAt: now,
    }));
    await writeSongs(database, songs);
    return songs;
  });
}

export function getSong(store: Store, id: string): Promise<Song | null> {
  return store.read((database) => readSong(database, id));
}

/** Returns the fields of `view` that differ from `song`, with a new `updatedAt` if one of them calls for it. */
export function getSongViewChanges(song: Song, view: Partial<SongView>): SongViewChanges {
  const changedFields = VIEW_FIELDS.filter((field) => view[field] !== undefined && view[field] !== song[field]);
  const changes: SongViewChanges = Object.fromEntries(changedFields.map((field) => [field, view[field]]));
  const isNewVersion = VERSIONED_VIEW_FIELDS.some((field) => field in changes);
  return isNewVersion ? { ...changes, updatedAt: getNextUpdatedAt(song.updatedAt) } : changes;
}

/** Saves the result of `getSongViewChanges`. Its cost does not depend on the song's length. */
export async function updateSongView(store: Store, id: string, changes: SongViewChanges): Promise<void> {
  if (Object.keys(changes).length > 0) await store.write((database) => writeSongFields(database, id, changes));
}

/** Deletes the song with its lines and its setlist entries. */
export function deleteSong(store: Store, id: string): Promise<void> {
  return store.write((database) => database.run('DELETE FROM songs WHERE id = ?', [id]));
}

/** Returns the songs whose title equals `title` apart from case and accents, newest first. */
export function findSongsByTitle(store: Store, title: string): Promise<SongSummary[]> {
  return store.read((database) =>
    database.query<SongSummary>(
      `SELECT ${SONG_SUMMARY_COLUMNS} FROM search_documents JOIN songs ON songs.id = song_id
       WHERE search_documents.title = ? ORDER BY updated_at DESC`,
      [foldText(title)],
    ),
  );
}
