import { parseChord } from './chord';
import { detectKey } from './detectKey';
import { formatKey } from './key';

test.each([
  ['G C D Em', 'G'],
  ['Am Dm E7 Am', 'Am'],
  ['Em C G D Em', 'Em'],
  ['F G Am C F G C', 'C'],
  ['C# F# G# C#', 'C#'],
  ['Db Gb Ab Db', 'Db'],
])('%s is in %s', (chords, expected) => {
  expect(formatKey(detectKey(chords.split(' ').map(parseChord)))).toBe(expected);
});

test('a song without chords is in C', () => {
  expect(formatKey(detectKey([]))).toBe('C');
});

test('secondary dominants do not turn a major song into its relative minor', () => {
  expect(formatKey(detectKey('E A B7 E G# C#m G# C#m A F#m B7 E'.split(' ').map(parseChord)))).toBe('E');
});

test('a song that starts and ends on its IV chord is not in the key of that chord', () => {
  expect(formatKey(detectKey('F C/E F G C F Am G C G C F'.split(' ').map(parseChord)))).toBe('C');
});
