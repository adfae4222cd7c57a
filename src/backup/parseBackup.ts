import { findDuplicateId, getFieldProblem, type BackupProblem } from './backupProblem';
import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './format';
import { scanBackup, type BackupScan, type ReadChunk } from './scanBackup';
import { rootSchema } from './schema';

export type ParseBackupResult = { ok: true; backup: Backup } | { ok: false; problem: BackupProblem };

/** Checks the most general cause first: a newer version's songs, for example, are not this version's to judge. */
function findFileProblem(scan: BackupScan): BackupProblem | null {
  const { root, songs, songProblem, syntaxProblem, isFormatNearError } = scan;
  if (syntaxProblem === 'empty' || syntaxProblem === 'notText') return { reason: syntaxProblem };
  // A syntax error can come before `format`, so a broken backup is also recognized by other signs.
  const isBackup = root.format === BACKUP_FORMAT || isFormatNearError || (syntaxProblem !== null && songs.length > 0);
  if (!isBackup) return { reason: 'wrongFormat' };
  if (typeof root.version === 'number' && root.version > BACKUP_VERSION) return { reason: 'newerVersion' };
  if (syntaxProblem === 'cutShort') return { reason: 'cutShort' };
  if (syntaxProblem === 'invalidJson') return { reason: 'invalidJson', validSongCount: songs.length };
  if (root.version === undefined) return { reason: 'missingField', path: ['version'] };
  if (root.version !== BACKUP_VERSION) return { reason: 'invalidField', path: ['version'] };
  return songProblem ?? findDuplicateId('songs', songs);
}

/** Reads and validates a whole backup file. Rejects only if `readChunk` does. */
export async function parseBackup(readChunk: ReadChunk): Promise<ParseBackupResult> {
  const scan = await scanBackup(readChunk);
  const fileProblem = findFileProblem(scan);
  if (fileProblem) return { ok: false, problem: fileProblem };

  const root = rootSchema.safeParse(scan.root);
  if (!root.success) return { ok: false, problem: getFieldProblem(root.error, scan.root, []) };
  const setlistProblem = findDuplicateId('setlists', root.data.setlists);
  if (setlistProblem) return { ok: false, problem: setlistProblem };

  // A song that was cut from the file leaves its setlists, as a song deleted in the app does.
  const songIds = new Set(scan.songs.map((song) => song.id));
  const setlists = root.data.setlists.map((setlist) => ({
    ...setlist,
    entries: setlist.entries.filter((entry) => songIds.has(entry.songId)),
  }));
  return { ok: true, backup: { ...root.data, songs: scan.songs, setlists } };
}
