import { formatChord, type Chord } from './chord';
import { formatKey, getSemitonesAboveTonic, MODE_SEMITONES, type Key } from './key';
import { formatAccidental, formatNote, getLetterDistance, type Letter, type Note } from './note';

/** How a song shows its chords. They are always stored with English letters. */
export const NOTATIONS = ['english', 'german', 'latin', 'nashville'] as const;
export type Notation = (typeof NOTATIONS)[number];

export const LATIN_NAMES: Record<Letter, string> = { C: 'Do', D: 'Re', E: 'Mi', F: 'Fa', G: 'Sol', A: 'La', B: 'Si' };

/** Nashville numbers have no note names, so keys and single notes use English letters there. */
export function formatNoteInNotation(note: Note, notation: Notation): string {
  if (notation === 'latin') return LATIN_NAMES[note.letter] + formatAccidental(note.accidental);
  if (notation === 'german' && note.letter === 'B') {
    return note.accidental === -1 ? 'B' : `H${formatAccidental(note.accidental)}`;
  }
  return formatNote(note);
}

export function formatKeyInNotation(key: Key, notation: Notation): string {
  return formatKey(key, (note) => formatNoteInNotation(note, notation));
}

/** Numbers count from the tonic along the major scale, in minor keys too: C in A minor is b3. */
function formatScaleDegree(note: Note, key: Key): string {
  const semitones = getSemitonesAboveTonic(key, note);
  const degreeIndex = MODE_SEMITONES.major.indexOf(semitones);
  if (degreeIndex >= 0) return String(degreeIndex + 1);
  const lowerDegreeIndex = MODE_SEMITONES.major.indexOf(semitones - 1);
  const isInKey = MODE_SEMITONES[key.mode].includes(semitones);
  const isRaised = !isInKey && getLetterDistance(key.tonic, note) === lowerDegreeIndex;
  return isRaised ? `#${lowerDegreeIndex + 1}` : `b${lowerDegreeIndex + 2}`;
}

/** Formats `chord`, which is written in `key`. */
export function formatChordInNotation(chord: Chord, notation: Notation, key: Key): string {
  if (notation !== 'nashville') return formatChord(chord, (note) => formatNoteInNotation(note, notation));
  // Parentheses keep the digits of the suffix apart from the degree: G7 in C is 5(7), not 57.
  const suffix = chord.suffix.replace(/^\d+(\/\d+)?/, '($&)');
  return formatChord({ ...chord, suffix }, (note) => formatScaleDegree(note, key));
}
