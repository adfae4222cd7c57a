import { JSONParser, TokenizerError, TokenParserError } from '@streamparser/json';
import { getFieldProblem, type BackupProblem } from './backupProblem';
import { BACKUP_FORMAT, encodeSong, type EncodedSong } from './format';
import { songSchema } from './schema';

/** Resolves to the file's next bytes, and to an empty array at its end. */
export type ReadChunk = () => Promise<Uint8Array>;

export interface BackupScan {
  /** The members of the root object that were read. The elements of its `songs` are replaced by null. */
  root: Record<string, unknown>;
  /** The songs before `songProblem`. */
  songs: EncodedSong[];
  songProblem: BackupProblem | null;
  syntaxProblem: 'empty' | 'notText' | 'invalidJson' | 'cutShort' | null;
  /** The text around an `invalidJson` error names the format, as when something was pasted in front of a backup. */
  isFormatNearError?: boolean;
}

function addSong(scan: BackupScan, value: unknown): void {
  if (scan.songProblem) return;
  const result = songSchema.safeParse(value);
  if (result.success) scan.songs.push(encodeSong(result.data));
  else scan.songProblem = getFieldProblem(result.error, value, ['songs', scan.songs.length]);
}

function createParser(scan: BackupScan): JSONParser {
  const parser = new JSONParser({ paths: ['$.*', '$.songs.*'] });
  parser.onValue = ({ value, key, parent, stack }) => {
    if (stack.length === 1) {
      if (typeof key === 'string') scan.root[key] = value;
    } else if (Array.isArray(parent)) {
      addSong(scan, value);
      // Releases the song's objects, so that memory holds only one song in this form.
      parent[parent.length - 1] = null;
    }
  };
  return parser;
}

/** Returns null unless `bytes` continue valid UTF-8. */
function decodeChunk(decoder: TextDecoder, bytes: Uint8Array): string | null {
  try {
    return decoder.decode(bytes, { stream: true });
  } catch {
    return null;
  }
}

/** Reads the file as a stream, up to its end or its first syntax error, and validates each song as it completes. */
export async function scanBackup(readChunk: ReadChunk): Promise<BackupScan> {
  const root = Object.create(null) as BackupScan['root'];
  const scan: BackupScan = { root, songs: [], songProblem: null, syntaxProblem: null };
  const parser = createParser(scan);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let isBlank = true;
  for (let bytes = await readChunk(); bytes.length > 0; bytes = await readChunk()) {
    const text = decodeChunk(decoder, bytes);
    if (text === null) return { ...scan, syntaxProblem: 'notText' };
    isBlank &&= text.trim() === '';
    try {
      parser.write(text);
    } catch (error) {
      if (!(error instanceof TokenizerError || error instanceof TokenParserError)) throw error;
      return { ...scan, syntaxProblem: 'invalidJson', isFormatNearError: text.includes(BACKUP_FORMAT) };
    }
  }
  if (isBlank) return { ...scan, syntaxProblem: 'empty' };
  return parser.isEnded ? scan : { ...scan, syntaxProblem: 'cutShort' };
}
