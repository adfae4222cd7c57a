import { parseChord } from './chord';
import { describeChord } from './speech';

test.each([
  ['F#m', 'F sharp minor'],
  ['Bbmaj7', 'B flat major 7'],
  ['D/F#', 'D over F sharp'],
  ['Bm7b5', 'B half diminished 7'],
  ['G7sus4', 'G suspended 4 7'],
  ['E7#9', 'E 7 sharp 9'],
])('%s is spoken as "%s"', (token, expected) => {
  expect(describeChord(parseChord(token))).toBe(expected);
});
