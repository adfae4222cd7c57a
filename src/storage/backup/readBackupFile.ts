import { MAX_BACKUP_BYTE_COUNT } from '../../backup/format';
import { parseBackup, type ParseBackupResult } from '../../backup/parseBackup';
import type { FileInfo, FileStorage } from '../../services/files';
import { trackProgress, type ProgressOptions } from './progress';

/** Small enough for an interpreter to parse within a time slice or two. */
const CHUNK_BYTE_COUNT = 32 * 1024;

/** Reads and validates all of `file`, and changes nothing. Rejects if the file cannot be read. */
export async function readBackupFile(
  fileStorage: Pick<FileStorage, 'openReader'>,
  file: FileInfo,
  options: ProgressOptions = {},
): Promise<ParseBackupResult> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return { ok: false, problem: { reason: 'tooLarge' } };
  const advanceProgress = trackProgress(file.byteCount, options);
  const reader = await fileStorage.openReader(file.uri);
  try {
    return await parseBackup(async () => {
      const bytes = await reader.read(CHUNK_BYTE_COUNT);
      await advanceProgress(bytes.length);
      return bytes;
    });
  } finally {
    reader.close();
  }
}
