import type { DiatonicChord } from './diatonicChords';
import type { ScaleType } from './scale';

/** Scale degree indexes, with 0 for the tonic, so that a progression is the same in every key. */
export type Progression = readonly number[];

export const MAX_PROGRESSION_LENGTH = 16;

/** Each digit is a chord number, with 1 for the tonic. */
const COMMON_CHORD_NUMBERS: Record<ScaleType, string[]> = {
  major: ['1564', '251', '1451', '1645', '6415', '15634145'],
  minor: ['1637', '1451', '251', '1767', '1473', '1765'],
  harmonicMinor: ['1451', '251', '1645', '1471'],
  melodicMinor: ['1451', '251', '1245'],
  dorian: ['1414', '1374', '1232', '1574'],
  phrygian: ['1212', '1232', '4321', '1271'],
  lydian: ['1212', '1251', '1271', '1532'],
  mixolydian: ['1741', '1541', '1717', '1574'],
  locrian: ['1212', '1251', '1432'],
};

export function getCommonProgressions(scaleType: ScaleType): Progression[] {
  return COMMON_CHORD_NUMBERS[scaleType].map((chordNumbers) => [...chordNumbers].map((digit) => Number(digit) - 1));
}

/** Picks the chords of `progression` from a scale's `diatonicChords`. */
export function getProgressionChords(progression: Progression, diatonicChords: DiatonicChord[]): DiatonicChord[] {
  return progression.map((degreeIndex) => {
    const diatonicChord = diatonicChords[degreeIndex];
    if (!diatonicChord) throw new RangeError(`progression must hold degree indexes 0..6, got ${degreeIndex}`);
    return diatonicChord;
  });
}
