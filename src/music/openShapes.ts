import type { Chord } from './chord';
import { analyzeSuffix } from './chordStructure';
import { formatNote, getPitchClass, spellPitchClass } from './note';

/** The roots that a guitarist in standard tuning plays in first position without a barre. */
const OPEN_ROOTS = {
  major: ['C', 'D', 'E', 'G', 'A'],
  minor: ['D', 'E', 'A'],
  dominantSeventh: ['C', 'D', 'E', 'G', 'A', 'B'],
  majorSeventh: ['C', 'D', 'E', 'F', 'G', 'A'],
  minorSeventh: ['D', 'E', 'A', 'B'],
};

function getOpenRoots(suffix: string): string[] {
  const { quality, tones } = analyzeSuffix(suffix);
  const seventh = tones.find((tone) => tone.degree === 7);
  if (quality === 'diminished' || quality === 'augmented') return [];
  if (quality === 'minor') return seventh ? OPEN_ROOTS.minorSeventh : OPEN_ROOTS.minor;
  if (quality !== 'major' || !seventh) return OPEN_ROOTS.major;
  return seventh.alteration === 0 ? OPEN_ROOTS.majorSeventh : OPEN_ROOTS.dominantSeventh;
}

/** Whether `chord`, moved by `steps` semitones, has an open guitar shape. The bass note is ignored. */
export function hasOpenShape(chord: Chord, steps: number): boolean {
  const root = spellPitchClass(getPitchClass(chord.root) + steps, 'sharp');
  return getOpenRoots(chord.suffix).includes(formatNote(root));
}
