import { SEMITONES_PER_OCTAVE, toPitchClass } from '../../music/note';
import type { Voicing } from '../../music/voicing';

const MIN_KEY_COUNT = 2 * SEMITONES_PER_OCTAVE;
/** By pitch class, in white key widths: the black keys of a group are spread apart, as on a piano. */
const BLACK_KEY_OFFSETS: Record<number, number> = { 1: -0.08, 3: 0.08, 6: -0.1, 8: 0, 10: 0.1 };

export interface PianoKey {
  midi: number;
  /** From the keyboard's left edge, in white key widths. */
  center: number;
}

function isBlackKey(midi: number): boolean {
  return toPitchClass(midi) in BLACK_KEY_OFFSETS;
}

/** Two octaves from C if `voicing` fits in them; otherwise the range from its lowest to its highest note. */
function getKeyRange(voicing: Voicing): { firstMidi: number; lastMidi: number } {
  const lowestMidi = Math.min(...voicing);
  const highestMidi = Math.max(...voicing);
  const octaveStartMidi = lowestMidi - toPitchClass(lowestMidi);
  const startMidi = highestMidi < octaveStartMidi + MIN_KEY_COUNT ? octaveStartMidi : lowestMidi;
  const endMidi = Math.max(highestMidi, startMidi + MIN_KEY_COUNT - 1);
  return {
    firstMidi: isBlackKey(startMidi) ? startMidi - 1 : startMidi,
    lastMidi: isBlackKey(endMidi) ? endMidi + 1 : endMidi,
  };
}

export function layOutPiano(voicing: Voicing): { whiteKeys: PianoKey[]; blackKeys: PianoKey[] } {
  const { firstMidi, lastMidi } = getKeyRange(voicing);
  const whiteKeys: PianoKey[] = [];
  const blackKeys: PianoKey[] = [];
  for (let midi = firstMidi; midi <= lastMidi; midi++) {
    const blackKeyOffset = BLACK_KEY_OFFSETS[toPitchClass(midi)];
    if (blackKeyOffset === undefined) whiteKeys.push({ midi, center: whiteKeys.length + 0.5 });
    else blackKeys.push({ midi, center: whiteKeys.length + blackKeyOffset });
  }
  return { whiteKeys, blackKeys };
}
