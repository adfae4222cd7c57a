import type { Chord } from './chord';
import { getSemitonesAboveTonic, MODE_SEMITONES, transposeKey, type AccidentalPreference, type Key } from './key';
import {
  addInterval,
  getLetterDistance,
  getPitchClass,
  SEMITONES_PER_OCTAVE,
  simplifyNote,
  spellPitchClass,
  toPitchClass,
  type Note,
} from './note';

export interface Transposition {
  originalKey: Key;
  steps: number;
  accidentals: AccidentalPreference;
}

/** Wraps `steps` into the stored range -11..11, so that a full octave in either direction is 0. */
export function wrapSteps(steps: number): number {
  return toPitchClass(steps) === 0 ? 0 : steps % SEMITONES_PER_OCTAVE;
}

export function transposeNote(note: Note, { originalKey, steps, accidentals }: Transposition): Note {
  if (accidentals !== 'auto') return spellPitchClass(getPitchClass(note) + steps, accidentals);
  if (toPitchClass(steps) === 0) return note;

  // A note of the scale takes the target key's spelling even if the chart misspelled it. Any other note keeps
  // its letter distance from the tonic, so that a flat seventh stays flat and a leading tone stays sharp.
  const semitones = getSemitonesAboveTonic(originalKey, note);
  const degreeIndex = MODE_SEMITONES[originalKey.mode].indexOf(semitones);
  const letterDistance = degreeIndex >= 0 ? degreeIndex : getLetterDistance(originalKey.tonic, note);
  return simplifyNote(addInterval(transposeKey(originalKey, steps).tonic, letterDistance, semitones));
}

export function transposeChord(chord: Chord, transposition: Transposition): Chord {
  return {
    ...chord,
    root: transposeNote(chord.root, transposition),
    bass: chord.bass && transposeNote(chord.bass, transposition),
  };
}
