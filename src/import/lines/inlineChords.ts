import type { ChordReader, Token } from './chordReader';
import { countTokens, hasNoChordMarker, isChordRow, rereadWords, tokenizeRow } from './chordRow';
import type { Row } from './row';

import { countWhere } from './statistics';
import { groupStyledWords, MIN_STYLED_CHORD_COUNT } from './styledWords';

/** A range of a row's text that holds chords instead of lyrics. */
export interface InlineRange {
  start: number;
  end: number;
  tokens: string[];
}

const SQUARE_BRACKET_PATTERN = /\[([^[\]]{1,60})\]/g;
const PARENTHESIS_PATTERN = /\(([^()\s]{1,12}\([^()]{1,8}\)|[^()]{1,40})\)/g;
/** A token that starts like a chord and is no plain word. It is kept as a chord, so that Review points at it. */
const MISSPELLED_CHORD_PATTERN = /^[A-H](?![a-z]{2,}$)\S{0,12}$/;
const MIN_PARENTHESIZED_CHORD_COUNT = 2;

const MIN_STYLED_CHORD_SHARE = 0.8;

function findBracketedRanges(text: string, pattern: RegExp, readContent: (content: string) => Token[]): InlineRange[] {
  const ranges: InlineRange[] = [];
  for (const { 0: bracketedText, 1: content = '', index } of text.matchAll(pattern)) {
    const tokens = readContent(content).map((token) => token.text);
    if (tokens.length > 0) ranges.push({ start: index, end: index + bracketedText.length, tokens });
  }
  return ranges;
}

function findSquareBracketRanges({ text }: Row, reader: ChordReader): InlineRange[] {
  if (!text.includes('[')) return [];
  return findBracketedRanges(text, SQUARE_BRACKET_PATTERN, (content) => {
    const tokens = rereadWords(tokenizeRow(content, reader), reader);
    const wordCount = countTokens(tokens, 'word');
    // `[Form A]` starts with a word and is a label.
    return (tokens[0]?.kind !== 'word' && wordCount <= countTokens(tokens, 'chord')) ||
      MISSPELLED_CHORD_PATTERN.test(content)
      ? tokens
      : [];
  });
}

function findParenthesisRanges({ text }: Row, reader: ChordReader): InlineRange[] {
  if (!text.includes('(')) return [];
  return findBracketedRanges(text, PARENTHESIS_PATTERN, (content) => {
    const tokens = tokenizeRow(content, reader);
    return (countTokens(tokens, 'chord') > 0 || hasNoChordMarker(tokens)) && countTokens(tokens, 'word') === 0
      ? tokens
      : [];
  });
}

/** A style marks chords if nearly all the words that have it within lyric rows are chords. */
function findStyledRanges(rows: Row[], isLyricRow: boolean[], reader: ChordReader): InlineRange[][] {
  const rangesByRow = rows.map((): InlineRange[] => []);
  for (const styleWords of groupStyledWords(rows)) {
    const words = styleWords
      .filter(({ rowIndex }) => isLyricRow[rowIndex])
      .map((word) => ({ ...word, tokens: reader.readChordRowWord(word.text) }))
      .filter(({ tokens }) => tokens.some(({ kind }) => kind !== 'marker'));
    const chordWords = words.filter(({ tokens }) => isChordRow(tokens));
    if (chordWords.length < Math.max(MIN_STYLED_CHORD_COUNT, words.length * MIN_STYLED_CHORD_SHARE)) continue;
    for (const { rowIndex, start, end, tokens } of chordWords) {
      rangesByRow[rowIndex]?.push({ start, end, tokens: tokens.map(({ text }) => text) });
    }
  }
  return rangesByRow;
}

/**
 * Finds the chords that stand within the lyrics, for each row. Square brackets or a style of their own
 * mark them. Parentheses mark them only in a song that uses those more than square brackets and chord rows.
 */
export function findInlineRanges(rows: Row[], isLyricRow: boolean[], reader: ChordReader): InlineRange[][] {
  const countInLyrics = (rangesByRow: InlineRange[][]) =>
    rangesByRow.reduce((count, ranges, index) => count + (isLyricRow[index] ? ranges.length : 0), 0);
  const bracketed = rows.map((row) => findSquareBracketRanges(row, reader));
  const parenthesized = rows.map((row) => findParenthesisRanges(row, reader));
  const countChordRows = () =>
    countWhere(
      rows,
      (row, index) => !isLyricRow[index] && !/[([]/.test(row.text) && isChordRow(tokenizeRow(row.text, reader)),
    );
  const parenthesizedCount = countInLyrics(parenthesized);
  if (
    parenthesizedCount >= MIN_PARENTHESIZED_CHORD_COUNT &&
    parenthesizedCount > countInLyrics(bracketed) + countChordRows()
  ) {
    return parenthesized.map((ranges, index) => (ranges.length > 0 ? ranges : (bracketed[index] ?? [])));
  }
  const styled = findStyledRanges(rows, isLyricRow, reader);
  return bracketed.map((ranges, index) => {
    const styledRanges = styled[index] ?? [];
    if (styledRanges.length === 0) return ranges;
    const outsideRanges = styledRanges.filter(({ start, end }) =>
      ranges.every((range) => range.end <= start || range.start >= end),
    );
    return [...ranges, ...outsideRanges].sort((a, b) => a.start - b.start);
  });
}
