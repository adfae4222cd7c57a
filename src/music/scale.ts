import { getRelativeKey, MODE_SEMITONES, type AccidentalPreference, type Key, type Mode } from './key';
import { getKeyOfSignature, getKeySignature, MAX_SIGNATURE_ACCIDENTAL_COUNT, type KeySignature } from './keySignature';
import { addInterval, formatNote, SEMITONES_PER_OCTAVE, type Note } from './note';

interface ScaleDefinition {
  /** As it follows the tonic in a sentence. */
  name: string;
  /** The kind of key that has the scale's third. */
  mode: Mode;
  semitones: readonly number[];
  /** The sharps that the scale's signature has over that of the `mode` key on the same tonic. */
  signatureOffset: number;
}

export const SCALE_TYPES = [
  'major',
  'minor',
  'harmonicMinor',
  'melodicMinor',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
  'locrian',
] as const;
export type ScaleType = (typeof SCALE_TYPES)[number];

export const SCALES: Record<ScaleType, ScaleDefinition> = {
  major: { name: 'major', mode: 'major', semitones: MODE_SEMITONES.major, signatureOffset: 0 },
  minor: { name: 'minor', mode: 'minor', semitones: MODE_SEMITONES.minor, signatureOffset: 0 },
  harmonicMinor: { name: 'harmonic minor', mode: 'minor', semitones: [0, 2, 3, 5, 7, 8, 11], signatureOffset: 0 },
  melodicMinor: { name: 'melodic minor', mode: 'minor', semitones: [0, 2, 3, 5, 7, 9, 11], signatureOffset: 0 },
  dorian: { name: 'Dorian', mode: 'minor', semitones: [0, 2, 3, 5, 7, 9, 10], signatureOffset: 1 },
  phrygian: { name: 'Phrygian', mode: 'minor', semitones: [0, 1, 3, 5, 7, 8, 10], signatureOffset: -1 },
  lydian: { name: 'Lydian', mode: 'major', semitones: [0, 2, 4, 6, 7, 9, 11], signatureOffset: 1 },
  mixolydian: { name: 'Mixolydian', mode: 'major', semitones: [0, 2, 4, 5, 7, 9, 10], signatureOffset: -1 },
  locrian: { name: 'Locrian', mode: 'minor', semitones: [0, 1, 3, 5, 6, 8, 10], signatureOffset: -2 },
};

export interface Scale {
  tonic: Note;
  type: ScaleType;
}

export function formatScale({ tonic, type }: Scale, formatNoteName: (note: Note) => string = formatNote): string {
  return `${formatNoteName(tonic)} ${SCALES[type].name}`;
}

/** The seven notes from the tonic, with each letter once. */
export function getScaleNotes({ tonic, type }: Scale): Note[] {
  return SCALES[type].semitones.map((semitones, degreeIndex) => addInterval(tonic, degreeIndex, semitones));
}

/** The major or minor key on the scale's tonic: A minor for A Dorian. */
export function getTonicKey({ tonic, type }: Scale): Key {
  return { tonic, mode: SCALES[type].mode };
}

export function getScaleSignature(scale: Scale): KeySignature {
  return getKeySignature(getTonicKey(scale)) + SCALES[scale.type].signatureOffset;
}

/** The relative minor of a major scale. For any other scale, the major key with the same signature. */
export function getScaleRelativeKey(scale: Scale): Key {
  return scale.type === 'major'
    ? getRelativeKey(getTonicKey(scale))
    : getKeyOfSignature(getScaleSignature(scale), 'major');
}

/**
 * Names the scale of `type` whose tonic key is at `circleIndex` (0..11). Only names with a writable signature are
 * candidates, so `accidentals` chooses between F# and Gb major but never yields A# major. Auto takes the shorter
 * signature, then the more common tonic, then flats.
 */
export function spellScale(circleIndex: number, type: ScaleType, accidentals: AccidentalPreference): Scale {
  const { mode, signatureOffset } = SCALES[type];
  const countAccidentals = (tonicSignature: KeySignature) => Math.abs(tonicSignature + signatureOffset);
  const isWritable = (tonicSignature: KeySignature) =>
    Math.max(Math.abs(tonicSignature), countAccidentals(tonicSignature)) <= MAX_SIGNATURE_ACCIDENTAL_COUNT;

  const sharpSignature = circleIndex;
  const flatSignature = circleIndex - SEMITONES_PER_OCTAVE;
  const sharpExcess = countAccidentals(sharpSignature) - countAccidentals(flatSignature);
  const isSharpSimpler = sharpExcess === 0 ? sharpSignature < -flatSignature : sharpExcess < 0;
  const prefersSharps = accidentals === 'auto' ? isSharpSimpler : accidentals === 'sharp';
  const usesSharps = !isWritable(flatSignature) || (isWritable(sharpSignature) && prefersSharps);
  return { tonic: getKeyOfSignature(usesSharps ? sharpSignature : flatSignature, mode).tonic, type };
}
