import { formatChord, parseChord } from './chord';
import { applyChordFormat } from './chordFormat';
import { requireKey } from './key';

function applyFormat(token, format, keyName) {
  return formatChord(applyChordFormat(parseChord(token), format, requireKey(keyName)));
}

describe.each([
  ['G', 'G', 'Gsus4', 'G7'],
  ['G6', 'G', 'Gsus4', 'G7'],
  ['Gadd9', 'G', 'Gsus4', 'G7'],
  ['Am', 'Am', 'Asus4', 'Am7'],
  ['Am6', 'Am', 'Asus4', 'Am7'],
  ['Cmaj7', 'C', 'Csus4', 'Cmaj7'],
  ['D9', 'D', 'Dsus4', 'D9'],
  ['Am7/G', 'Am/G', 'Asus4/G', 'Am7/G'],
  ['Bdim', 'Bdim', 'Bdim', 'Bm7b5'],
  ['Bm7b5', 'Bdim', 'Bm7b5', 'Bm7b5'],
  ['Caug', 'Caug', 'Csus4', 'Caug7'],
  ['Dsus4', 'D', 'Dsus4', 'D7sus4'],
  ['D5', 'D', 'Dsus4', 'D7'],
  ['E5', 'Em', 'Esus4', 'Em7'],
])('%s in G', (token, triad, sus4, seventh) => {
  test.each([
    ['original', token],
    ['triad', triad],
    ['sus2', sus4.replace('sus4', 'sus2')],
    ['sus4', sus4],
    ['seventh', seventh],
  ])('as %s is %s', (format, expected) => {
    expect(applyFormat(token, format, 'G')).toBe(expected);
  });
});

test.each([
  ['Dsus4', 'C', 'Dm'],
  ['Esus4', 'Am', 'E'],
  ['Asus2', 'Am', 'Am'],
  ['Bbsus2', 'C', 'Bb'],
])('the triad of %s takes its third from %s: %s', (token, keyName, expected) => {
  expect(applyFormat(token, 'triad', keyName)).toBe(expected);
});
