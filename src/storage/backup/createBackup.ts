import { MAX_BACKUP_BYTE_COUNT } from '../../backup/format';
import { BACKUP_FOOTER, serializeHeader, serializeSong } from '../../backup/serializeBackup';
import type { FileStorage, FileWriter } from '../../services/files';
import type { SqlDatabase } from '../../services/SqlDatabase';
import type { Song } from '../../song/song';
import { readAllSetlists } from '../setlistRows';
import { readSettings } from '../settings';
import type { Store } from '../store';
import { encodeIds, readRevisions, SONGS_BY_IDS } from './libraryRows';
import { forEachBatch, trackProgress, type ProgressOptions } from './progress';

const TEMPORARY_FILE_NAME = 'backup.partial';

export type CreateBackupResult = { ok: true; uri: string; createdAt: number } | { ok: false; reason: 'tooLarge' };

/** Stops the writing of a file that a restore would refuse. */
class BackupTooLargeError extends Error {}

function getFileName(createdAt: Date): string {
  const dateParts = [createdAt.getFullYear(), createdAt.getMonth() + 1, createdAt.getDate()];
  return `chord-sheets-backup-${dateParts.map((part) => String(part).padStart(2, '0')).join('-')}.json`;
}

async function writeLibrary(database: SqlDatabase, writer: FileWriter, createdAt: Date, options: ProgressOptions) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let songIndex = 0;

  async function writeText(text: string): Promise<void> {
    const bytes = encoder.encode(text);
    byteCount += bytes.length;
    if (byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new BackupTooLargeError(`byteCount must be at most ${MAX_BACKUP_BYTE_COUNT}, got ${byteCount}`);
    }
    await writer.write(bytes);
  }

  const settings = await readSettings(database);
  await writeText(serializeHeader({ createdAt, settings, setlists: await readAllSetlists(database) }));
  const songs = await readRevisions(database, 'songs');
  await forEachBatch(songs, trackProgress(songs.length, options), async (batch) => {
    const rows = await database.query<{ json: string }>(SONGS_BY_IDS, [encodeIds(batch)]);
    await writeText(rows.map((row) => serializeSong(JSON.parse(row.json) as Song, songIndex++)).join(''));
  });
  await writeText(BACKUP_FOOTER);
}

/**
 * Writes the library to a file in the `backups` directory and removes the earlier files there.
 * Rejects if the file system fails, as on a full disk. No partial file stays after any failure.
 */
export async function createBackup(
  store: Store,
  fileStorage: FileStorage,
  options: ProgressOptions = {},
): Promise<CreateBackupResult> {
  const createdAt = new Date();
  const fileName = getFileName(createdAt);
  try {
    const writer = await fileStorage.openWriter('backups', TEMPORARY_FILE_NAME);
    await store.read((database) => writeLibrary(database, writer, createdAt, options)).finally(() => writer.close());
    await fileStorage.renameFile('backups', TEMPORARY_FILE_NAME, fileName);
  } catch (error) {
    await fileStorage.discardFile(fileStorage.getOutputUri('backups', TEMPORARY_FILE_NAME));
    if (error instanceof BackupTooLargeError) return { ok: false, reason: 'tooLarge' };
    throw error;
  }
  for (const file of await fileStorage.listFiles('backups')) {
    if (file.name !== fileName) await fileStorage.discardFile(file.uri);
  }
  return { ok: true, uri: fileStorage.getOutputUri('backups', fileName), createdAt: createdAt.getTime() };
}
