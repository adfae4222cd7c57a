import type { Setlist } from '../song/setlist';
import type { Settings } from '../song/settings';
import type { Song } from '../song/song';
import { BACKUP_FORMAT, BACKUP_VERSION } from './format';
import { songSchema } from './schema';

export interface BackupHeader {
  createdAt: Date;
  settings: Settings;
  setlists: Setlist[];
}

/** A file is the header, each song in turn, and this. */
export const BACKUP_FOOTER = '\n]}\n';

/** Writes only ASCII, which no mail program or editor can damage by saving it in a legacy encoding. */
function stringifyAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeHeader({ createdAt, settings, setlists }: BackupHeader): string {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, settings, setlists };
  return `${stringifyAscii(header).slice(0, -1)},"songs":[`;
}

/** Serializes the file's song at `songIndex`, on a line of its own. Throws if a restore would refuse it. */
export function serializeSong(song: Song, songIndex: number): string {
  const { error } = songSchema.safeParse(song);
  if (error) throw new Error(`song "${song.id}" does not fit the backup schema: ${error.message}`);
  const lines = song.lines.map((line, order) => ({ order, ...line }));
  return `${songIndex === 0 ? '' : ','}\n${stringifyAscii({ ...song, lines })}`;
}
