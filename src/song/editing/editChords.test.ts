import { formatInlineLine, parseInlineLine } from '../../../tests/support/inlineLines';
import { getEndCursor, moveChord, setChords } from './editChords';

test.each([
  ['adds a chord between two others', { pos: 4, chordIndex: null }, ['Em'], '[G]how [Em]sweet [D]it'],
  ['changes a chord', { pos: 0, chordIndex: 0 }, ['G7'], '[G7]how sweet [D]it'],
  ['removes a chord', { pos: 10, chordIndex: 1 }, [], '[G]how sweet it'],
])('setChords %s', (_, cursor, tokens, expected) => {
  expect(formatInlineLine(setChords(parseInlineLine('[G]how sweet [D]it'), cursor, tokens).line)).toBe(expected);
});

test('removing the only chord leaves a lyric line', () => {
  expect(setChords(parseInlineLine('[G]how'), { pos: 0, chordIndex: 0 }, []).line.type).toBe('lyric');
});

test('chords after the last word do not overlap', () => {
  const line = parseInlineLine('how');
  const { chords } = setChords(line, getEndCursor(line), ['Gsus4', 'G']).line;
  expect(chords.map(({ pos }) => pos)).toEqual([4, 10]);
});

test.each([
  ['by one letter', 'A[G]mazing', 0, 1, 'Am[G]azing'],
  ['past a chord on the same letter', 'A[G][C]mazing', 0, 1, 'A[C][G]mazing'],
  ['over a whole emoji', '[G]😀a', 0, 1, '😀[G]a'],
  ['over a combining accent', 'e\u0301[G]a', 0, -1, '[G]e\u0301a'],
  ['from after the last word onto its last letter', 'how[G]', 0, -1, 'ho[G]w'],
  ['past its neighbor in a row of chords', '[G][C][D]', 2, -1, '[G][D][C]'],
])('moveChord moves a chord %s', (_, source, chordIndex, step, expected) => {
  expect(formatInlineLine(moveChord(parseInlineLine(source), chordIndex, step).line)).toBe(expected);
});

test.each([
  ['[G]how', -1],
  ['how[G]', 1],
  ['[G]', -1],
])('moveChord stops at the edge of %s', (source, step) => {
  expect(moveChord(parseInlineLine(source), 0, step)).toBeNull();
});
