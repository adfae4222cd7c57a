import { addInterval, formatNote, getPitchClass, parseNote, spellPitchClass, toPitchClass, type Note } from './note';

export type Mode = 'major' | 'minor';

export interface Key {
  tonic: Note;
  mode: Mode;
}

export const ACCIDENTAL_PREFERENCES = ['auto', 'sharp', 'flat'] as const;
export type AccidentalPreference = (typeof ACCIDENTAL_PREFERENCES)[number];

/** Semitones of each scale degree above the tonic. Minor is natural minor. */
export const MODE_SEMITONES: Record<Mode, readonly number[]> = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
};

/** C#m, F#m and G#m are the only keys that Auto names with a sharp. */
const SHARP_MINOR_TONIC_PITCH_CLASSES = [1, 6, 8];

/** Parses a stored key name: a note, with `m` for minor. */
export function parseKey(name: string): Key | null {
  const isMinor = name.endsWith('m');
  const tonic = parseNote(isMinor ? name.slice(0, -1) : name);
  return tonic && { tonic, mode: isMinor ? 'minor' : 'major' };
}

/** Parses a key name that is known to be valid, such as a song's `originalKey`. */
export function requireKey(name: string): Key {
  const key = parseKey(name);
  if (!key) throw new RangeError(`name must be a key such as "G" or "F#m", got "${name}"`);
  return key;
}

export function formatKey(key: Key, formatNoteName: (note: Note) => string = formatNote): string {
  return formatNoteName(key.tonic) + (key.mode === 'minor' ? 'm' : '');
}

/** Names the key on `pitchClass`: under Auto as on the circle of fifths, otherwise with the forced accidental. */
export function spellKey(pitchClass: number, mode: Mode, accidentals: AccidentalPreference = 'auto'): Key {
  const isSharpKey = mode === 'minor' && SHARP_MINOR_TONIC_PITCH_CLASSES.includes(toPitchClass(pitchClass));
  const autoDirection = isSharpKey ? 'sharp' : 'flat';
  return { tonic: spellPitchClass(pitchClass, accidentals === 'auto' ? autoDirection : accidentals), mode };
}

/** Under Auto, zero steps keep the key's written name. */
export function transposeKey(key: Key, steps: number, accidentals: AccidentalPreference = 'auto'): Key {
  if (accidentals === 'auto' && toPitchClass(steps) === 0) return key;
  return spellKey(getPitchClass(key.tonic) + steps, key.mode, accidentals);
}

/** Counts semitones from the tonic up to `note`, in the range 0..11. */
export function getSemitonesAboveTonic(key: Key, note: Note): number {
  return toPitchClass(getPitchClass(note) - getPitchClass(key.tonic));
}

export function getRelativeKey(key: Key): Key {
  return key.mode === 'major'
    ? { tonic: addInterval(key.tonic, 5, 9), mode: 'minor' }
    : { tonic: addInterval(key.tonic, 2, 3), mode: 'major' };
}

/** The key's position on the circle of fifths: 0 for C and Am, 1 for G and Em, up to 11 for F and Dm. */
export function getCircleIndex(key: Key): number {
  const majorKey = key.mode === 'major' ? key : getRelativeKey(key);
  return toPitchClass(getPitchClass(majorKey.tonic) * 7);
}
