import type { Chord } from './chord';
import { analyzeSuffix, type ChordQuality } from './chordStructure';
import { getSemitonesAboveTonic, MODE_SEMITONES, type Key } from './key';
import type { Notation } from './notation';
import { toPitchClass } from './note';

export const CHORD_FORMATS = ['original', 'triad', 'sus2', 'sus4', 'seventh'] as const;
export type ChordFormat = (typeof CHORD_FORMATS)[number];

const DOMINANT_SEMITONES = 7;
const TRIAD_SUFFIXES = { major: '', minor: 'm', diminished: 'dim', augmented: 'aug' };
const SEVENTH_SUFFIXES = {
  major: '7',
  minor: 'm7',
  diminished: 'm7b5',
  augmented: 'aug7',
  sus2: '7sus2',
  sus4: '7sus4',
};

/** The third that `key` supplies to a chord that is written without one. V of a minor key is major. */
function getDiatonicQuality(chord: Chord, key: Key): 'major' | 'minor' {
  const rootSemitones = getSemitonesAboveTonic(key, chord.root);
  const isInScale = (interval: number) => MODE_SEMITONES[key.mode].includes(toPitchClass(rootSemitones + interval));
  return isInScale(3) && !isInScale(4) && rootSemitones !== DOMINANT_SEMITONES ? 'minor' : 'major';
}

function getTriadSuffix(chord: Chord, quality: ChordQuality, key: Key): string {
  const lacksThird = quality === 'sus2' || quality === 'sus4' || quality === 'power';
  return TRIAD_SUFFIXES[lacksThird ? getDiatonicQuality(chord, key) : quality];
}

/** Rewrites the suffix of a sheet's `chord`, which is written in `key`. Root and bass never change. */
export function applyChordFormat(chord: Chord, format: ChordFormat, key: Key, notation?: Notation): Chord {
  if (format === 'original') return chord;
  const { quality, hasSeventh } = analyzeSuffix(chord.suffix, notation);
  switch (format) {
    case 'triad':
      return { ...chord, suffix: getTriadSuffix(chord, quality, key) };
    case 'sus2':
    case 'sus4':
      return quality === 'diminished' ? chord : { ...chord, suffix: format };
    case 'seventh':
      if (hasSeventh) return chord;
      return { ...chord, suffix: SEVENTH_SUFFIXES[quality === 'power' ? getDiatonicQuality(chord, key) : quality] };
  }
}
