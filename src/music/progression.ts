import type { DiatonicChord } from './diatonicChords';
import type { Mode } from './key';

/** Scale degree indexes, with 0 for the tonic, so that a progression is the same in every key. */
export type Progression = readonly number[];

export const MAX_PROGRESSION_LENGTH = 16;

export const COMMON_PROGRESSIONS: Record<Mode, Progression[]> = {
  major: [
    [0, 4, 5, 3],
    [1, 4, 0],
    [0, 3, 4, 0],
    [0, 5, 3, 4],
    [5, 3, 0, 4],
    [0, 4, 5, 2, 3, 0, 3, 4],
  ],
  minor: [
    [0, 5, 2, 6],
    [1, 4, 0],
    [0, 3, 4, 0],
    [0, 6, 5, 6],
    [0, 3, 6, 2],
    [0, 6, 5, 4],
  ],
};

/** Picks the chords of `progression` from a scale's `diatonicChords`. */
export function getProgressionChords(progression: Progression, diatonicChords: DiatonicChord[]): DiatonicChord[] {
  return progression.map((degreeIndex) => {
    const diatonicChord = diatonicChords[degreeIndex];
    if (!diatonicChord) throw new RangeError(`progression must hold degree indexes 0..6, got ${degreeIndex}`);
    return diatonicChord;
  });
}
