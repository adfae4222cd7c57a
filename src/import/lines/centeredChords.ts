import type { Token } from './chordReader';
import { findIndexAt, getLeft, getRight, type Row } from './row';

export interface ChordPair {
  chordRow: Row;
  tokens: Token[];
  lyricRow: Row;
}

const ALIGNMENT_TOLERANCE_POINTS = 0.3;
/** A few chords of any song are centered by chance. */
const MIN_CENTERED_COUNT = 3;
const MIN_CENTERED_SHARE = 0.12;
const MAX_WORD_LENGTH = 40;

function isAligned(a: number, b: number): boolean {
  return Math.abs(a - b) < ALIGNMENT_TOLERANCE_POINTS;
}

/**
 * Returns the start of the word, or of the word's last syllables, on which `token` is centered. `index` is the
 * character of `lyricRow` under the token's left edge. A token that starts at that character is not centered.
 */
export function findCenteredIndex(chordRow: Row, token: Token, lyricRow: Row, index: number): number | undefined {
  const left = getLeft(chordRow, token.start);
  const center = (left + getRight(chordRow, token.end - 1)) / 2;
  const { text } = lyricRow;
  if (isAligned(left, getLeft(lyricRow, index)) && text[index] !== ' ') return undefined;
  let end = index;
  while (end < text.length && (text[end] !== ' ' || getLeft(lyricRow, end) < center) && end < index + MAX_WORD_LENGTH)
    end++;
  for (let start = end - 1; start >= 0 && text[start] !== ' ' && start > end - MAX_WORD_LENGTH; start--) {
    if (isAligned(center, (getLeft(lyricRow, start) + getRight(lyricRow, end - 1)) / 2)) return start;
  }
  return undefined;
}

/** Whether the page centers chords over whole words, as LaTeX's leadsheets package does. */
export function centersChords(pairs: ChordPair[]): boolean {
  let chordCount = 0;
  let centeredCount = 0;
  for (const { chordRow, tokens, lyricRow } of pairs) {
    if (!lyricRow.boxes) continue;
    let index = 0;
    for (const token of tokens) {
      const left = getLeft(chordRow, token.start) + ALIGNMENT_TOLERANCE_POINTS;
      index = Math.min(findIndexAt(lyricRow.boxes, left, index), lyricRow.text.length - 1);
      const start = findCenteredIndex(chordRow, token, lyricRow, index);
      chordCount++;
      if (start === 0 || (start !== undefined && lyricRow.text[start - 1] === ' ')) centeredCount++;
    }
  }
  return centeredCount >= Math.max(MIN_CENTERED_COUNT, chordCount * MIN_CENTERED_SHARE);
}
