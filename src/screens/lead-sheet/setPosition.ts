import type { SetlistEntryWithSong, SetlistWithSongs } from '../../song/setlist';

/** Where the song on screen stands in the set that is being played. */
export interface SetPosition {
  setlist: SetlistWithSongs;
  index: number;
  nextEntry: SetlistEntryWithSong | undefined;
  /** The direction in which the player came to this song; 0 for the song that it opened with. */
  arrivalStep: number;
  /** Does nothing beyond either end of the set. */
  onStep: (step: -1 | 1) => void;
  onSelect: (index: number) => void;
}
