import { parseInlineLine } from '../../../tests/support/inlineLines';
import { requireKey } from '../../music/key';
import { suggestChords } from './suggestChords';

test.each([
  ['G', 'G C D Em Am Bm D7'],
  ['Dm', 'Dm Gm A Bb C F Am'],
])('an empty song in %s gets %s', (keyName, expected) => {
  expect(suggestChords([], requireKey(keyName)).join(' ')).toBe(expected);
});

test("the song's own chords come first, the most used in front, without other tokens", () => {
  const lines = [parseInlineLine('[G7]a[D/F#]b[|]c[D/F#]d[Gsu4]e')];
  expect(suggestChords(lines, requireKey('G')).slice(0, 3)).toEqual(['D/F#', 'G7', 'G']);
});
