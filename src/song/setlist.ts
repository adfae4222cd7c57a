import type { KeySetting, SongSummary } from './song';

export const MAX_SETLIST_NAME_LENGTH = 120;

/** An entry has its own key and capo, which leave the library's song unchanged. A song may occur twice. */
export interface SetlistEntry extends KeySetting {
  id: string;
  songId: string;
}

export interface Setlist {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
  entries: SetlistEntry[];
}

export interface SetlistSummary extends Omit<Setlist, 'entries'> {
  songCount: number;
}

export interface SetlistEntryWithSong extends SetlistEntry {
  song: SongSummary;
}

export interface SetlistWithSongs extends Setlist {
  entries: SetlistEntryWithSong[];
}
