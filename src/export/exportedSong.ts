import { requireKey, transposeKey, type Key } from '../music/key';
import type { DisplayOptions } from '../song/chordDisplay';
import type { SongContent } from '../song/song';

/** A song as it is on screen. The caller sets `content.originalCapo` to the capo on screen. */
export interface ExportedSong {
  content: SongContent;
  options: DisplayOptions;
}

/** The key of the displayed chords, raised by `capo` semitones. */
export function getDisplayedKey(options: DisplayOptions, capo = 0): Key {
  return transposeKey(requireKey(options.originalKey), options.transposeSteps + capo, options.accidentals);
}
