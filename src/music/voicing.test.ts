import { Note as TonalNote } from 'tonal';
import { parseChord } from './chord';
import { spellChord } from './chordNotes';
import { getAccompanimentVoicing, getRootPositionVoicing } from './voicing';

function toMidi(noteNames) {
  return noteNames.split(' ').map(TonalNote.midi);
}

test.each([
  ['C', 'C4 E4 G4'],
  ['G9', 'G3 B3 D4 F4 A4'],
  ['D/F#', 'F#3 D4 F#4 A4'],
  ['C/C', 'C3 C4 E4 G4'],
])('%s in root position is %s', (symbol, expected) => {
  expect(getRootPositionVoicing(spellChord(parseChord(symbol)))).toEqual(toMidi(expected));
});

test.each([
  ['C', 'C3 C4 E4 G4'],
  ['G', 'G3 B3 D4 G4'],
  ['F', 'F3 A3 C4 F4'],
])('%s in an accompaniment is %s', (symbol, expected) => {
  expect(getAccompanimentVoicing(spellChord(parseChord(symbol)))).toEqual(toMidi(expected));
});
