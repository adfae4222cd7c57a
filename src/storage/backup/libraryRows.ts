import type { Revision } from '../../backup/format';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { SONG_JSON } from '../songRows';
import { encodeJson } from '../sql';

/** Selects the songs whose ids are the JSON array in the last parameter, in its order, each as the column `json`. */
export const SONGS_BY_IDS = `
  SELECT ${SONG_JSON} AS json FROM json_each(?) AS song_id CROSS JOIN songs ON songs.id = song_id.value
  ORDER BY song_id.key`;

export function encodeIds(items: Revision[]): string {
  return encodeJson(items.map((item) => item.id));
}

/** Insertion order is kept through backup and restore, since it decides between rows with equal `updated_at`. */
export function readRevisions(database: SqlDatabase, table: 'songs' | 'setlists'): Promise<Revision[]> {
  return database.query<Revision>(`SELECT id, updated_at AS updatedAt FROM ${table} ORDER BY rowid`);
}

/** Deletes every song and setlist. Emptying the dependent tables first is much faster than a cascade row by row. */
export function clearLibrary(database: SqlDatabase): Promise<void> {
  return database.execute(`
    INSERT INTO heading_index (heading_index) VALUES ('delete-all');
    INSERT INTO full_text_index (full_text_index) VALUES ('delete-all');
    DELETE FROM lines;
    DELETE FROM setlists;
    DELETE FROM songs;`);
}
