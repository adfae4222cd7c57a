import { decodeSong, type Backup } from '../../backup/format';
import { planMerge, planReplace, type RestoreMode } from '../../backup/planRestore';
import type { SqlDatabase } from '../../services/SqlDatabase';
import { DEFAULT_SETTINGS, type Settings } from '../../song/settings';
import { writeSetlists } from '../setlistRows';
import { readSettings, writeSettings } from '../settings';
import { writeSongs } from '../songRows';
import type { Store } from '../store';
import { clearLibrary, readRevisions } from './libraryRows';
import { forEachBatch, trackProgress, type ProgressOptions } from './progress';
import { applySnapshot, requireSnapshot, takeSnapshot } from './snapshot';

export type RestorePreview = Awaited<ReturnType<typeof previewRestore>>;

async function hasDefaultSettings(database: SqlDatabase): Promise<boolean> {
  const settings = await readSettings(database);
  return (Object.keys(settings) as (keyof Settings)[]).every((name) => settings[name] === DEFAULT_SETTINGS[name]);
}

/** Counts what each mode would do, and changes nothing. */
export function previewRestore(store: Store, backup: Backup) {
  return store.read(async (database) => {
    const songs = await readRevisions(database, 'songs');
    const setlists = await readRevisions(database, 'setlists');
    return {
      merge: { songs: planMerge(songs, backup.songs), setlists: planMerge(setlists, backup.setlists) },
      replace: { songs: planReplace(songs, backup.songs), setlists: planReplace(setlists, backup.setlists) },
    };
  });
}

/**
 * Restores `backup` in one transaction, and keeps the library as it was for `undoRestore`.
 * Merge takes the file's settings only if the device's are untouched, as on a new phone.
 */
export function restoreBackup(store: Store, backup: Backup, mode: RestoreMode, options: ProgressOptions = {}) {
  return store.write(async (database) => {
    const isReplace = mode === 'replace';
    const deviceSongs = await readRevisions(database, 'songs');
    const deviceSetlists = await readRevisions(database, 'setlists');
    const songs = isReplace ? backup.songs : planMerge(deviceSongs, backup.songs).itemsToWrite;
    const setlists = isReplace ? backup.setlists : planMerge(deviceSetlists, backup.setlists).itemsToWrite;
    const advanceProgress = trackProgress(deviceSongs.length + songs.length, options);

    await database.run('DELETE FROM snapshots');
    await takeSnapshot(database, 'restore', deviceSongs, advanceProgress);
    if (isReplace) await clearLibrary(database);
    await forEachBatch(songs, advanceProgress, (batch) => writeSongs(database, batch.map(decodeSong)));
    await writeSetlists(database, setlists);
    if (backup.settings && (isReplace || (await hasDefaultSettings(database)))) {
      await writeSettings(database, backup.settings);
    }
  });
}

/**
 * Exchanges the library with its snapshot in one transaction. Work done since the restore is thus not destroyed:
 * a second call brings it back.
 */
export function undoRestore(store: Store, options: ProgressOptions = {}): Promise<void> {
  return store.write(async (database) => {
    const snapshot = await requireSnapshot(database);
    const deviceSongs = await readRevisions(database, 'songs');
    const advanceProgress = trackProgress(deviceSongs.length + snapshot.songRowIds.length, options);

    await takeSnapshot(database, snapshot.operation === 'undo' ? 'restore' : 'undo', deviceSongs, advanceProgress);
    await clearLibrary(database);
    await applySnapshot(database, snapshot, advanceProgress);
    await database.run('DELETE FROM snapshots WHERE id = ?', [snapshot.id]);
  });
}
