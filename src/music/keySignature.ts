import { getRelativeKey, type Key, type Mode } from './key';
import { addInterval, toPitchClass, type Letter, type Note } from './note';

/** A key signature as its count of sharps. Flats count as negative. */
export type KeySignature = number;

export const MAX_SIGNATURE_ACCIDENTAL_COUNT = 7;

const LETTERS_BY_FIFTHS: Letter[] = ['F', 'C', 'G', 'D', 'A', 'E', 'B'];
const C_NATURAL: Note = { letter: 'C', accidental: 0 };

/** The result is outside -7..7 for a theoretical key, such as A# major. */
export function getKeySignature(key: Key): KeySignature {
  const { letter, accidental } = key.mode === 'major' ? key.tonic : getRelativeKey(key).tonic;
  return LETTERS_BY_FIFTHS.indexOf(letter) - LETTERS_BY_FIFTHS.indexOf('C') + accidental * LETTERS_BY_FIFTHS.length;
}

export function getKeyOfSignature(signature: KeySignature, mode: Mode): Key {
  // Each sharp raises the tonic by a fifth, and each flat by a fourth.
  const letterDistance = signature >= 0 ? 4 * signature : -3 * signature;
  const majorKey: Key = { tonic: addInterval(C_NATURAL, letterDistance, toPitchClass(7 * signature)), mode: 'major' };
  return mode === 'major' ? majorKey : getRelativeKey(majorKey);
}

/** The altered notes, in the order in which a staff shows them. */
export function getSignatureNotes(signature: KeySignature): Note[] {
  const letters = signature >= 0 ? LETTERS_BY_FIFTHS : [...LETTERS_BY_FIFTHS].reverse();
  return letters.slice(0, Math.abs(signature)).map((letter) => ({ letter, accidental: Math.sign(signature) }));
}

/** Such as "1 sharp" or "3 flats". */
export function formatSignatureCount(signature: KeySignature): string {
  if (signature === 0) return 'No sharps or flats';
  const count = Math.abs(signature);
  return `${count} ${signature > 0 ? 'sharp' : 'flat'}${count === 1 ? '' : 's'}`;
}
