import { getSignatureNotes, type KeySignature } from '../../../music/keySignature';
import { LETTERS, type Note } from '../../../music/note';
import { getScaleNotes, getScaleSignature, type Scale } from '../../../music/scale';

/** Positions count lines and spaces upwards from middle C. The treble staff's lines are 2, 4, 6, 8 and 10. */
export const BOTTOM_LINE_POSITION = 2;
export const TOP_LINE_POSITION = 10;

/** Engraving puts the sharps of a treble signature between A4 and G5, and the flats between F4 and E5. */
const LOWEST_SHARP_POSITION = 5;
const LOWEST_FLAT_POSITION = 3;

export interface StaffNote {
  note: Note;
  position: number;
  /** The note differs from the signature, as the seventh of harmonic minor does. */
  hasOwnAccidental: boolean;
}

export function getSignaturePositions(signature: KeySignature): number[] {
  const lowestPosition = signature > 0 ? LOWEST_SHARP_POSITION : LOWEST_FLAT_POSITION;
  return getSignatureNotes(signature).map(({ letter }) => {
    const position = LETTERS.indexOf(letter);
    return position < lowestPosition ? position + LETTERS.length : position;
  });
}

/** The notes of `scale` in ascending order, from the tonic at or above middle C. */
export function getStaffNotes(scale: Scale): StaffNote[] {
  const signatureNotes = getSignatureNotes(getScaleSignature(scale));
  return getScaleNotes(scale).map((note, degreeIndex) => ({
    note,
    position: LETTERS.indexOf(scale.tonic.letter) + degreeIndex,
    hasOwnAccidental:
      note.accidental !== (signatureNotes.find(({ letter }) => letter === note.letter)?.accidental ?? 0),
  }));
}
