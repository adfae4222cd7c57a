import { formatNote, LETTERS, parseNote } from '../../../music/note';
import { getSignaturePositions, getStaffNotes } from './staffLayout';

test.each([
  [7, 'F5 C5 G5 D5 A4 E5 B4'],
  [-7, 'B4 E5 A4 D5 G4 C5 F4'],
])('the accidentals of the signature %d stand on %s', (signature, expected) => {
  const pitches = getSignaturePositions(signature).map(
    (position) => LETTERS[position % 7] + (4 + Math.floor(position / 7)),
  );
  expect(pitches.join(' ')).toBe(expected);
});

test.each([
  ['Gb', 'major', []],
  ['C', 'melodicMinor', ['A', 'B']],
  ['G#', 'harmonicMinor', ['F##']],
])('in %s %s the notes with their own accidental are %j', (tonic, type, expected) => {
  const notes = getStaffNotes({ tonic: parseNote(tonic), type }).filter(({ hasOwnAccidental }) => hasOwnAccidental);
  expect(notes.map(({ note }) => formatNote(note))).toEqual(expected);
});
