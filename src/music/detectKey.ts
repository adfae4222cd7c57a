import type { Chord } from './chord';
import { analyzeSuffix, type ChordQuality } from './chordStructure';
import { getSemitonesAboveTonic, spellKey, type Key, type Mode } from './key';
import { getPitchClass, SEMITONES_PER_OCTAVE } from './note';

/** The qualities that fit each root, by semitones above the tonic. The major V fits a minor key. */
const DIATONIC_QUALITIES: Record<Mode, Partial<Record<number, ChordQuality[]>>> = {
  major: { 0: ['major'], 2: ['minor'], 4: ['minor'], 5: ['major'], 7: ['major'], 9: ['minor'], 11: ['diminished'] },
  minor: {
    0: ['minor'],
    2: ['diminished'],
    3: ['major'],
    5: ['minor'],
    7: ['minor', 'major'],
    8: ['major'],
    10: ['major'],
  },
};
const THIRDLESS_QUALITIES: ChordQuality[] = ['sus2', 'sus4', 'power'];
const BOUNDARY_CHORD_BONUS = 2;

function fitsKey(chord: Chord, key: Key): boolean {
  const fittingQualities = DIATONIC_QUALITIES[key.mode][getSemitonesAboveTonic(key, chord.root)];
  const { quality } = analyzeSuffix(chord.suffix);
  return fittingQualities !== undefined && [...fittingQualities, ...THIRDLESS_QUALITIES].includes(quality);
}

function scoreKey(chords: Chord[], key: Key): number {
  const isTonicChord = (chord?: Chord) => chord && getSemitonesAboveTonic(key, chord.root) === 0 && fitsKey(chord, key);
  const fittingCount = chords.filter((chord) => fitsKey(chord, key)).length;
  return fittingCount + BOUNDARY_CHORD_BONUS * [chords[0], chords.at(-1)].filter(isTonicChord).length;
}

/** Returns the best fit among the 24 keys, spelled as `chords` spell its tonic. A tie goes to the major key. */
export function detectKey(chords: Chord[]): Key {
  let bestKey = spellKey(0, 'major');
  let bestScore = 0;
  for (const mode of ['major', 'minor'] as const) {
    for (let pitchClass = 0; pitchClass < SEMITONES_PER_OCTAVE; pitchClass++) {
      const key = spellKey(pitchClass, mode);
      const score = scoreKey(chords, key);
      if (score > bestScore) [bestKey, bestScore] = [key, score];
    }
  }
  const tonicChord = chords.find((chord) => getPitchClass(chord.root) === getPitchClass(bestKey.tonic));
  return { tonic: tonicChord?.root ?? bestKey.tonic, mode: bestKey.mode };
}

/** The share of `chords` that belong to `key`, from 0 to 1. */
export function getKeyFit(chords: Chord[], key: Key): number {
  return chords.length === 0 ? 1 : chords.filter((chord) => fitsKey(chord, key)).length / chords.length;
}
