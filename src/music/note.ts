export const LETTERS = ['C', 'D', 'E', 'F', 'G', 'A', 'B'] as const;
export type Letter = (typeof LETTERS)[number];

export interface Note {
  letter: Letter;
  /** Semitones from the natural note: 1 is sharp, -1 is flat. */
  accidental: number;
}

export const SEMITONES_PER_OCTAVE = 12;

const NATURAL_PITCH_CLASSES: Record<Letter, number> = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const NOTE_PATTERN = /^([A-G])(?:([#♯])|([b♭]))?$/;

/** Reduces `semitones` to the range 0..11. */
export function toPitchClass(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Reduces `semitones` to the equivalent step count nearest to zero, in the range -5..6. */
export function toNearestSteps(semitones: number): number {
  const steps = toPitchClass(semitones);
  return steps > SEMITONES_PER_OCTAVE / 2 ? steps - SEMITONES_PER_OCTAVE : steps;
}

export function getPitchClass(note: Note): number {
  return toPitchClass(NATURAL_PITCH_CLASSES[note.letter] + note.accidental);
}

export function parseNote(text: string): Note | null {
  const match = NOTE_PATTERN.exec(text);
  if (!match) return null;
  const [, letter, sharpSign, flatSign] = match;
  return { letter: letter as Letter, accidental: sharpSign ? 1 : flatSign ? -1 : 0 };
}

export function formatAccidental(accidental: number): string {
  return accidental < 0 ? 'b'.repeat(-accidental) : '#'.repeat(accidental);
}

export function formatNote(note: Note): string {
  return note.letter + formatAccidental(note.accidental);
}

/** Counts letters upwards from `from` to `to`, in the range 0..6. */
export function getLetterDistance(from: Note, to: Note): number {
  const distance = LETTERS.indexOf(to.letter) - LETTERS.indexOf(from.letter);
  return (distance + LETTERS.length) % LETTERS.length;
}

/** Spells exactly the note that is `letterDistance` letters and `semitones` above `note`. */
export function addInterval(note: Note, letterDistance: number, semitones: number): Note {
  const letter = LETTERS[(LETTERS.indexOf(note.letter) + letterDistance) % LETTERS.length];
  if (!letter) throw new RangeError(`letterDistance must be a non-negative integer, got ${letterDistance}`);
  const accidental = toNearestSteps(getPitchClass(note) + semitones - NATURAL_PITCH_CLASSES[letter]);
  return { letter, accidental };
}

/** Spells `pitchClass` as a natural note, or else with a single sharp or flat. */
export function spellPitchClass(pitchClass: number, direction: 'sharp' | 'flat'): Note {
  for (const accidental of [0, direction === 'sharp' ? 1 : -1]) {
    const naturalPitchClass = toPitchClass(pitchClass - accidental);
    const letter = LETTERS.find((candidate) => NATURAL_PITCH_CLASSES[candidate] === naturalPitchClass);
    if (letter) return { letter, accidental };
  }
  throw new RangeError(`pitchClass must be an integer, got ${pitchClass}`);
}

/** Replaces a double accidental, Cb, Fb, E# or B# with the plain name of the same pitch. */
export function simplifyNote(note: Note): Note {
  return spellPitchClass(getPitchClass(note), note.accidental < 0 ? 'flat' : 'sharp');
}
