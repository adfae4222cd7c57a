import type { SpelledChord } from './chordNotes';
import { getPitchClass, SEMITONES_PER_OCTAVE, toPitchClass, type Note } from './note';

/** MIDI note numbers in ascending order. Middle C is 60. */
export type Voicing = number[];

/** G3. A phone's speaker reproduces little below it. */
const LOWEST_ROOT_MIDI = 55;
/** A3. */
const LOWEST_UPPER_VOICE_MIDI = 57;
/** A2. */
const LOWEST_BASS_MIDI = 45;

function getMidiAtOrAbove(note: Note, lowestMidi: number): number {
  return lowestMidi + toPitchClass(getPitchClass(note) - lowestMidi);
}

function sortVoicing(midiNotes: number[]): Voicing {
  return [...new Set(midiNotes)].sort((a, b) => a - b);
}

/** Stacks the notes on the root, with a slash chord's bass below it. */
export function getRootPositionVoicing({ root, bass, notes }: SpelledChord): Voicing {
  const rootMidi = getMidiAtOrAbove(root, LOWEST_ROOT_MIDI);
  const midiNotes = notes.map(({ semitones }) => rootMidi + semitones);
  if (bass) midiNotes.push(getMidiAtOrAbove(bass, rootMidi - SEMITONES_PER_OCTAVE));
  return sortVoicing(midiNotes);
}

/** Inverts the notes into one fixed octave above a bass note, so that consecutive chords move by small intervals. */
export function getAccompanimentVoicing({ root, bass, notes }: SpelledChord): Voicing {
  const upperVoices = notes.map(({ note }) => getMidiAtOrAbove(note, LOWEST_UPPER_VOICE_MIDI));
  return sortVoicing([getMidiAtOrAbove(bass ?? root, LOWEST_BASS_MIDI), ...upperVoices]);
}
