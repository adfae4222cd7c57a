import { queryOne } from '../sql';
import type { Store } from '../store';
import type { SnapshotOperation } from './snapshot';

export interface SnapshotSummary {
  operation: SnapshotOperation;
  createdAt: number;
  songCount: number;
}

export interface BackupState {
  songCount: number;
  setlistCount: number;
  /** Null if this device has never made a backup. */
  lastBackupAt: number | null;
  /** The library that `undoRestore` would bring back; null before the first restore. */
  snapshot: SnapshotSummary | null;
}

export function getBackupState(store: Store): Promise<BackupState> {
  return store.read(async (database) => {
    const state = await queryOne<Omit<BackupState, 'snapshot'>>(
      database,
      `SELECT (SELECT count(*) FROM songs) AS songCount, (SELECT count(*) FROM setlists) AS setlistCount,
         last_backup_at AS lastBackupAt
       FROM backup_state`,
    );
    const [snapshot] = await database.query<SnapshotSummary>(
      'SELECT operation, created_at AS createdAt, (SELECT count(*) FROM snapshot_songs) AS songCount FROM snapshots',
    );
    return { ...state, snapshot: snapshot ?? null };
  });
}

export function recordBackup(store: Store, createdAt: number): Promise<void> {
  return store.write((database) => database.run('UPDATE backup_state SET last_backup_at = ?', [createdAt]));
}
