import { parseChord } from '../music/chord';
import { hasOpenShape } from '../music/openShapes';
import { countChordUses, suggestCapos } from './capoSuggestions';
import { createChordLyricLine } from './line';

function suggestFor(progression, setting = { transposeSteps: 0, capo: 0 }) {
  const chords = progression.split(' ').map((chord, pos) => ({ pos, chord }));
  return suggestCapos(countChordUses([createChordLyricLine('', chords)]), setting);
}

test.each([
  ['G', true],
  ['D/F#', true],
  ['Asus4', true],
  ['B7', true],
  ['Fmaj7', true],
  ['F', false],
  ['B', false],
  ['Cm', false],
  ['F#m7', false],
  ['Adim', false],
])('%s has an open shape: %s', (token, expected) => {
  expect(hasOpenShape(parseChord(token), 0)).toBe(expected);
});

test.each([
  ['Bb Eb F Gm', 3],
  ['A D E F#m', 2],
  ['Ab Db Eb Fm', 1],
  ['Cm Fm G7', 3],
])('the best capo for %s is %i', (progression, expectedCapo) => {
  expect(suggestFor(progression)[0].capo).toBe(expectedCapo);
});

test('chords that are all open get no capo', () => {
  expect(suggestFor('G C D Em')).toEqual([{ transposeSteps: 0, capo: 0 }]);
});

test('a frequent chord outweighs a rare one', () => {
  expect(suggestFor('F F F F F G')[0].capo).toBe(3);
});

test('every suggestion keeps the sounding key', () => {
  const suggestions = suggestFor('G C D Em', { transposeSteps: 2, capo: 1 });
  expect(suggestions.map(({ transposeSteps, capo }) => transposeSteps + capo)).toEqual([3, 3]);
});

test('a song without chords gets no suggestion', () => {
  expect(suggestFor('| N.C. x2')).toEqual([]);
});
