import type { Revision } from '../../backup/format';
import { setlistSchema, settingsSchema, songSchema } from '../../backup/schema';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { readAllSetlists, writeSetlists } from '../setlistRows';
import { readSettings, writeSettings } from '../settings';
import { writeSongs } from '../songRows';
import { encodeJson, queryOne } from '../sql';
import { encodeIds, SONGS_BY_IDS } from './libraryRows';
import { forEachBatch, type AdvanceProgress } from './progress';

/** What replaced the library that a snapshot holds. */
export type SnapshotOperation = 'restore' | 'undo';

/**
 * A copy of the library. It is JSON in the backup's schema, so it stays readable after migrations that do not know it.
 * Outside a transaction there is at most one.
 */
export interface Snapshot {
  id: number;
  operation: SnapshotOperation;
  settings: string;
  setlists: string;
  songRowIds: number[];
}

/** Copies the library, whose songs are `songs`, without moving them across the bridge. One unit of progress a song. */
export async function takeSnapshot(
  database: SqlDatabase,
  operation: SnapshotOperation,
  songs: Revision[],
  advanceProgress: AdvanceProgress,
): Promise<void> {
  await database.run('INSERT INTO snapshots (operation, created_at, settings, setlists) VALUES (?, ?, ?, ?)', [
    operation,
    Date.now(),
    encodeJson(await readSettings(database)),
    encodeJson(await readAllSetlists(database)),
  ]);
  await forEachBatch(songs, advanceProgress, (batch) =>
    database.run(
      `INSERT INTO snapshot_songs (snapshot_id, song) SELECT (SELECT max(id) FROM snapshots), json FROM (${SONGS_BY_IDS})`,
      [encodeIds(batch)],
    ),
  );
}

export async function requireSnapshot(database: SqlDatabase): Promise<Snapshot> {
  const row = await queryOne<Omit<Snapshot, 'songRowIds'>>(
    database,
    'SELECT id, operation, settings, setlists FROM snapshots',
  );
  const songRows = await database.query<{ id: number }>('SELECT id FROM snapshot_songs ORDER BY id');
  return { ...row, songRowIds: songRows.map((songRow) => songRow.id) };
}

/** Writes `snapshot` into an empty library. One unit of progress a song. */
export async function applySnapshot(database: SqlDatabase, snapshot: Snapshot, advanceProgress: AdvanceProgress) {
  await forEachBatch(snapshot.songRowIds, advanceProgress, async (rowIds) => {
    const rows = await database.query<{ song: string }>(
      'SELECT song FROM snapshot_songs WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id',
      [encodeJson(rowIds)],
    );
    const songs = rows.map((row) => songSchema.parse(JSON.parse(row.song)));
    await writeSongs(database, songs);
  });
  await writeSetlists(database, setlistSchema.array().parse(JSON.parse(snapshot.setlists)));
  await writeSettings(database, settingsSchema.parse(JSON.parse(snapshot.settings)));
}
