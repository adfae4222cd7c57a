import { parseInlineLine } from '../../../tests/support/inlineLines';
import { splitIntoSyllables } from './syllables';

test.each([
  ['Amazing grace, how sweet', 'A-ma-zing grace, how sweet'],
  ['saved a wretch like me', 'saved a wretch like me'],
  ['alegran corazón', 'a-le-gran co-ra-zón'],
  ['gr[G]ace', 'gr-ace'],
  ['va[G]lley', 'va-lley'],
  ['[G]Amazing', 'A-ma-zing'],
  ['さくら', 'さ-く-ら'],
])('%s splits into %s', (source, expected) => {
  const words = splitIntoSyllables(parseInlineLine(source));
  expect(words.map((word) => word.map(({ text }) => text).join('-')).join(' ')).toBe(expected);
});

test('every chord has a syllable, also on a space, on a shared letter and after the last word', () => {
  const syllables = splitIntoSyllables(parseInlineLine('[G][C]how[D] sweet[Em]')).flat();
  expect(syllables.flatMap(({ chordIndex }) => chordIndex ?? [])).toEqual([0, 1, 2, 3]);
});
