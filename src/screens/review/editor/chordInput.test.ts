import { readChordInput } from './chordInput';
import { createChordText } from './chordText';

test.each([
  ['english', 'f#m7', ['F#m7']],
  ['english', 'd/f#', ['D/F#']],
  ['english', 'bb', ['Bb']],
  ['english', 'G | D x2', ['G', '|', 'D', 'x2']],
  ['english', '(let ring)', ['(let ring)']],
  ['english', ' ', []],
  ['german', 'H7', ['B7']],
  ['german', 'B', ['Bb']],
  ['german', 'fis', ['F#m']],
  ['latin', 'sol7', ['G7']],
  ['nashville', 'Am', ['Am']],
])('in %s, "%s" is stored as %j', (notation, text, tokens) => {
  expect(readChordInput(text, createChordText(notation))).toEqual({ ok: true, tokens });
});

test.each([
  ['english', 'Gsu4', /“Gsu4” isn’t a chord/],
  ['english', 'Z7', /from A to G/],
  ['latin', 'Xm', /from Do to Si/],
])('in %s, "%s" is explained', (notation, text, explanation) => {
  expect(readChordInput(text, createChordText(notation)).explanation).toMatch(explanation);
});
