import type { Setlist } from '../song/setlist';
import type { Settings } from '../song/settings';
import type { Song } from '../song/song';

export const BACKUP_FORMAT = 'leadsheet-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** What Merge compares. */
export interface Revision {
  id: string;
  updatedAt: number;
}

/** A validated song that waits for the restore. As JSON it takes a fraction of the memory of its objects. */
export interface EncodedSong extends Revision {
  json: string;
}

/** A validated backup file. Ids are unique, and every setlist entry refers to one of `songs`. */
export interface Backup {
  /** Milliseconds since the epoch; null if the file does not say. */
  createdAt: number | null;
  songs: EncodedSong[];
  setlists: Setlist[];
  settings: Settings | null;
}

export function encodeSong(song: Song): EncodedSong {
  return { id: song.id, updatedAt: song.updatedAt, json: JSON.stringify(song) };
}

export function decodeSong({ json }: EncodedSong): Song {
  return JSON.parse(json) as Song;
}
