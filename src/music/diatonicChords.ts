import type { Chord } from './chord';
import type { ChordFormat } from './chordFormat';
import { LETTERS, toPitchClass } from './note';
import { getScaleNotes, SCALES, type Scale } from './scale';

export type TriadQuality = 'major' | 'minor' | 'diminished' | 'augmented';

export interface DiatonicChord {
  /** 0 for the chord on the tonic. */
  degreeIndex: number;
  chord: Chord;
  /** Counted along the scale itself, so the third chord of A minor is III and not bIII. */
  numeral: string;
  quality: TriadQuality;
}

interface Suffixes {
  chord: string;
  numeral: string;
}

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];

/** By the semitones of the third and the fifth above the root. */
const TRIADS: Record<string, Suffixes & { quality: TriadQuality }> = {
  '4,7': { quality: 'major', chord: '', numeral: '' },
  '3,7': { quality: 'minor', chord: 'm', numeral: '' },
  '3,6': { quality: 'diminished', chord: '°', numeral: '°' },
  '4,8': { quality: 'augmented', chord: '+', numeral: '+' },
};

/** By the semitones of the third, the fifth and the seventh above the root. */
const SEVENTHS: Record<string, Suffixes> = {
  '4,7,11': { chord: 'maj7', numeral: 'maj7' },
  '4,7,10': { chord: '7', numeral: '7' },
  '3,7,10': { chord: 'm7', numeral: '7' },
  '3,7,11': { chord: 'm(maj7)', numeral: '(maj7)' },
  '3,6,10': { chord: 'm7b5', numeral: 'ø7' },
  '3,6,9': { chord: '°7', numeral: '°7' },
  '4,8,11': { chord: 'maj7#5', numeral: '+maj7' },
};

/** The semitones from the scale's note at `degreeIndex` up to its third, fifth and seventh in the scale. */
function stackThirds(scale: Scale, degreeIndex: number): number[] {
  const { semitones } = SCALES[scale.type];
  const getSemitones = (stepCount: number) => semitones[(degreeIndex + stepCount) % LETTERS.length] ?? 0;
  return [2, 4, 6].map((stepCount) => toPitchClass(getSemitones(stepCount) - getSemitones(0)));
}

/** The seven chords of `scale`. Sevenths are diatonic, a diminished chord is never suspended, and `original` means triads. */
export function getDiatonicChords(scale: Scale, format: ChordFormat): DiatonicChord[] {
  return getScaleNotes(scale).map((root, degreeIndex) => {
    const intervals = stackThirds(scale, degreeIndex);
    const triad = TRIADS[intervals.slice(0, 2).join()];
    const seventh = SEVENTHS[intervals.join()];
    const romanNumber = NUMERALS[degreeIndex];
    if (!triad || !seventh || !romanNumber) {
      throw new RangeError(`scale.type ${scale.type} has no chord with the intervals ${intervals.join()}`);
    }

    let suffixes: Suffixes = format === 'seventh' ? seventh : triad;
    if ((format === 'sus2' || format === 'sus4') && triad.quality !== 'diminished') {
      suffixes = { chord: format, numeral: format };
    }
    const hasMinorThird = triad.quality === 'minor' || triad.quality === 'diminished';
    return {
      degreeIndex,
      chord: { root, suffix: suffixes.chord, bass: null, opening: '', closing: '' },
      numeral: (hasMinorThird ? romanNumber.toLowerCase() : romanNumber) + suffixes.numeral,
      quality: triad.quality,
    };
  });
}
