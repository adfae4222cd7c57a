import { analyzeSuffix } from './chordStructure';
import { formatAccidental } from './note';

function formatTones(suffix, notation) {
  const { tones } = analyzeSuffix(suffix, notation);
  return tones.map((tone) => formatAccidental(tone.alteration) + tone.degree).join(' ');
}

test.each([
  [[''], '1 3 5'],
  [['m', 'mi', 'min', '-'], '1 b3 5'],
  [['m7', 'mi7', '-7'], '1 b3 5 b7'],
  [['maj7', 'M7', 'Δ', 'Δ7', '7M', 'ma7', 'j7'], '1 3 5 7'],
  [['maj9', '7M(9)'], '1 3 5 7 9'],
  [['m(maj7)', 'mM7', 'm7M', 'm+7', 'm(#7)'], '1 b3 5 7'],
  [['mM9', 'm9(maj7)', 'm9(7M)'], '1 b3 5 7 9'],
  [['dim', '°'], '1 b3 b5'],
  [['dim7', '°7', 'o7'], '1 b3 b5 bb7'],
  [['m7b5', 'ø', 'ø7', 'm7(5-)', 'm7-5'], '1 b3 b5 b7'],
  [['aug', '+', '+5', '5+'], '1 3 #5'],
  [['7#5', '7+', '+7', 'aug7', '7+5'], '1 3 #5 b7'],
  [['sus', 'sus4', '4'], '1 4 5'],
  [['sus2'], '1 2 5'],
  [['7sus4', '7sus', '7/4', 'sus7'], '1 4 5 b7'],
  [['5', '(5)', '(no3)'], '1 5'],
  [['5add9', '5(9)'], '1 5 9'],
  [['2', 'add2'], '1 2 3 5'],
  [['add4'], '1 3 4 5'],
  [['add9', '(9)'], '1 3 5 9'],
  [['6/9', '69'], '1 3 5 6 9'],
  [['9', '7/9', '7(9)'], '1 3 5 b7 9'],
  [['7b9', '7(9-)', '7-9'], '1 3 5 b7 b9'],
  [['7(b9,#9)'], '1 3 5 b7 b9 #9'],
  [['m11'], '1 b3 5 b7 9 11'],
  [['13'], '1 3 5 b7 9 13'],
])('the suffixes %j have the tones %s', (suffixes, expected) => {
  expect(suffixes.map((suffix) => formatTones(suffix))).toEqual(suffixes.map(() => expected));
});

test('7+ is a major seventh in Latin notation', () => {
  expect(formatTones('7+', 'latin')).toBe('1 3 5 7');
});
