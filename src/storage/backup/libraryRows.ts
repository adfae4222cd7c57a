import type { Revision } from '../../backup/format';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { SONG_JSON } from '../songRows';
import { encodeJson } from '../sql';
import { forEachBatch, type AdvanceProgress } from './progress';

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

/** Deletes every setlist, and `songs`, which must be every song. One unit of progress a song. */
export async function clearLibrary(database: SqlDatabase, songs: Revision[], advanceProgress: AdvanceProgress) {
  await database.run('DELETE FROM setlists');
  await forEachBatch(songs, advanceProgress, (batch) =>
    database.run('DELETE FROM songs WHERE id IN (SELECT value FROM json_each(?))', [encodeIds(batch)]),
  );
}
