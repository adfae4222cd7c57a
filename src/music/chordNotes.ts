import type { Chord } from './chord';
import { analyzeSuffix, type ChordTone } from './chordStructure';
import { MODE_SEMITONES } from './key';
import type { Notation } from './notation';
import { addInterval, LETTERS, SEMITONES_PER_OCTAVE, type Note } from './note';

export interface ChordNote extends ChordTone {
  note: Note;
  /** Above the root: 14 for a ninth. */
  semitones: number;
}

/** A chord with its suffix resolved to exactly spelled notes. */
export interface SpelledChord {
  root: Note;
  bass: Note | null;
  /** Sorted by degree, starting with the root. Excludes `bass`. */
  notes: ChordNote[];
}

function spellTone(root: Note, tone: ChordTone): ChordNote {
  const letterDistance = (tone.degree - 1) % LETTERS.length;
  const octaveCount = Math.floor((tone.degree - 1) / LETTERS.length);
  const naturalSemitones = MODE_SEMITONES.major[letterDistance];
  if (naturalSemitones === undefined) throw new RangeError(`tone.degree must be at least 1, got ${tone.degree}`);
  const semitones = octaveCount * SEMITONES_PER_OCTAVE + naturalSemitones + tone.alteration;
  return { ...tone, semitones, note: addInterval(root, letterDistance, semitones) };
}

/** Each note takes the letter of its degree, so C°7 has Bbb. `notation` settles the meaning of `7+`. */
export function spellChord({ root, suffix, bass }: Chord, notation?: Notation): SpelledChord {
  return { root, bass, notes: analyzeSuffix(suffix, notation).tones.map((tone) => spellTone(root, tone)) };
}
