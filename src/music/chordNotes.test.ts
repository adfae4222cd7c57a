import fc from 'fast-check';
import { Chord as TonalChord } from 'tonal';
import { parseChord } from './chord';
import { spellChord } from './chordNotes';
import { formatNote, getPitchClass, toPitchClass } from './note';

const ROOTS = [...'CDEFGAB'].flatMap((letter) => [letter, `${letter}#`, `${letter}b`]);

function listNotes(symbol, notation) {
  return spellChord(parseChord(symbol), notation).notes.map(({ note }) => formatNote(note));
}

test.each([
  '',
  'm',
  'dim',
  'aug',
  '5',
  'sus2',
  'sus4',
  '6',
  'm6',
  '7',
  'maj7',
  'm7',
  'mM7',
  'm7b5',
  'dim7',
  '7sus4',
  'add9',
  '69',
  '9',
  'm9',
  'maj9',
  '7b9',
  '7#9',
  '7#11',
  'm11',
  '13',
])('the suffix "%s" has the notes that tonal gives on every root', (suffix) => {
  const expected = ROOTS.map((root) => TonalChord.getChord(suffix || 'M', root).notes);
  expect(ROOTS.map((root) => listNotes(root + suffix))).toEqual(expected);
});

test.each([
  ['Emaj7', 'english', 'E G# B D#'],
  ['(B♭Δ)', 'english', 'Bb D F A'],
  ['C7+', 'english', 'C E G# Bb'],
  ['C7+', 'latin', 'C E G B'],
])('%s in %s notation is %s', (symbol, notation, expected) => {
  expect(listNotes(symbol, notation).join(' ')).toBe(expected);
});

test('every note of any chord that the grammar accepts has the pitch of its interval', () => {
  const suffixPart = fc.constantFrom(
    ...'m maj dim ° ø + Δ sus sus2 alt add9 no3 no5 2 4 5 6 7 9 11 13 b5 #5 b9 #9 #11 b13 7M 7+ 5- /9 (#7)'.split(' '),
  );
  fc.assert(
    fc.property(fc.constantFrom(...ROOTS), fc.array(suffixPart, { maxLength: 4 }), (root, suffixParts) => {
      const chord = parseChord(root + suffixParts.join(''));
      fc.pre(chord !== null);
      const { notes } = spellChord(chord);
      const expected = notes.map(({ semitones }) => toPitchClass(getPitchClass(chord.root) + semitones));
      expect(notes.map(({ note }) => getPitchClass(note))).toEqual(expected);
    }),
  );
});
