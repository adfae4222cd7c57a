import { editLyric, splitAtLineFeeds } from './editLyric';
import { formatInlineLine, parseInlineLine } from '../../../tests/support/inlineLines';

test.each([
  ['a word is inserted before it', 'A[G]mazing [C]grace', 'Oh Amazing grace', 'Oh A[G]mazing [C]grace'],
  ['a word is inserted between two chords', '[G]how [C]sound', 'how sweet a sound', '[G]how sweet a [C]sound'],
  ['a letter before it is deleted', '[G]hoow [C]sweet', 'how sweet', '[G]how [C]sweet'],
  ['its word is corrected', 'saved a [Em]wrtech like [D]me', 'saved a wretch like me', 'saved a [Em]wretch like [D]me'],
  ['its word is deleted', 'saved [Em]poor [D]me', 'saved me', 'saved [Em][D]me'],
  ['text is appended', '[G]how [C]sweet', 'how sweet the sound', '[G]how [C]sweet the sound'],
])('a chord stays on its syllable when %s', (_, source, newText, expected) => {
  expect(formatInlineLine(editLyric(parseInlineLine(source), newText))).toBe(expected);
});

test('the caret decides on which side of a chord a repeated letter is typed', () => {
  expect(formatInlineLine(editLyric(parseInlineLine('go [G]the way'), 'go tthe way', 3))).toBe('go t[G]the way');
});

test('a word that is erased from the end and typed again gets its chord back', () => {
  const texts = ['Amaz', 'Am', 'A', 'Am', 'Ama', 'Amazing'];
  const line = texts.reduce((editedLine, text) => editLyric(editedLine, text), parseInlineLine('Ama[G]zing'));
  expect(formatInlineLine(line)).toBe('Ama[G]zing');
});

test('a line feed splits the chords with their syllables', () => {
  const lines = splitAtLineFeeds(parseInlineLine('[G]how \n[C]sweet [D]'));
  expect(lines.map(formatInlineLine)).toEqual(['[G]how ', '[C]sweet [D]']);
});
