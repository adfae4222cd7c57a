import { createTokenDisplay } from './chordDisplay';

const OPTIONS = {
  originalKey: 'G',
  transposeSteps: 2,
  chordFormat: 'original',
  accidentals: 'auto',
  notation: 'english',
};

test.each([
  ['D/F#', 'E/G#'],
  ['(or Em7)', '(or F#m7)'],
  ['(or C)', '(or D)'],
  ['(G/B, then Am, 2nd time)', '(A/C#, then Bm, 2nd time)'],
  ['(part A)', '(part A)'],
  ['(Bass only)', '(Bass only)'],
  ['N.C.', 'N.C.'],
])('two steps above G, %s shows as %s', (storedToken, expected) => {
  expect(createTokenDisplay(OPTIONS)(storedToken).text).toBe(expected);
});
