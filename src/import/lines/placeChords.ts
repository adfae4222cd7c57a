import type { PlacedChord } from '../../song/line';
import type { Token } from './chordReader';
import { getLeft, getRight, MAX_GAP_SPACE_COUNT, type Row } from './row';
import { findMaximum } from './statistics';

/** A chord that starts this close before a letter is on that letter: both have side bearings and rounding errors. */
const LEFT_EDGE_TOLERANCE_EM = 0.12;
/** A chord name this far above its lyric is centered on a diagram, whose left edge marks the syllable. */
const MIN_DIAGRAM_HEIGHT_EM = 3;
const DIAGRAM_HALF_WIDTH_EM = 2;
const MAX_DIAGRAM_ROW_LENGTH = 200;
const AVERAGE_CHARACTER_WIDTH_EM = 0.5;

/** The lyric with a box for each character, and the chords above it. */
export interface PlacedRow extends Row {
  chords: PlacedChord[];
}

/** Pads the lyric with spaces on the left, so that the chords that come before its first word keep their place. */
function padToPosition(lyricRow: Row, left: number, minSpaceCount: number): Row {
  const firstBox = lyricRow.boxes?.[0];
  if (!firstBox || minSpaceCount === 0) return lyricRow;
  const distance = firstBox.x - left;
  const fittingCount = Math.round(distance / (firstBox.fontSize * AVERAGE_CHARACTER_WIDTH_EM));
  const spaceCount = Math.max(minSpaceCount, Math.min(fittingCount, MAX_GAP_SPACE_COUNT));
  const width = distance / spaceCount;
  const spaces = Array.from({ length: spaceCount }, (_, index) => ({ ...firstBox, x: left + index * width, width }));
  return { ...lyricRow, text: ' '.repeat(spaceCount) + lyricRow.text, boxes: [...spaces, ...(lyricRow.boxes ?? [])] };
}

/** Finds the word that starts at the left edge of a diagram whose name is centered on `center`. */
function findDiagramWordIndex(row: Row, center: number, fontSize: number): number | undefined {
  const getError = (index: number) => Math.abs(center - getLeft(row, index) - DIAGRAM_HALF_WIDTH_EM * fontSize);
  const wordIndexes = [...row.text.slice(0, MAX_DIAGRAM_ROW_LENGTH).matchAll(/\S+/g)].map(({ index }) => index);
  const nearestIndex = findMaximum(wordIndexes, (index) => -getError(index));
  return nearestIndex !== undefined && getError(nearestIndex) <= fontSize ? nearestIndex : undefined;
}

/** Attaches each token of `chordRow` to the character of `lyricRow` under its left edge. */
export function placeChords(chordRow: Row, tokens: Token[], lyricRow: Row): PlacedRow {
  const fontSize = lyricRow.boxes?.[0]?.fontSize;
  if (fontSize === undefined)
    return { ...lyricRow, chords: tokens.map(({ start, text }) => ({ pos: start, chord: text })) };

  const lefts = tokens.map(({ start }) => getLeft(chordRow, start));
  const characterWidth = fontSize * AVERAGE_CHARACTER_WIDTH_EM;
  const leadingCount = lefts.filter((left) => left < getLeft(lyricRow, 0) - characterWidth / 2).length;
  const row = padToPosition(lyricRow, lefts[0] ?? 0, leadingCount);
  const hasDiagrams = (lyricRow.gapAbove ?? 0) > fontSize * MIN_DIAGRAM_HEIGHT_EM;
  const { length } = row.text;
  let index = 0;
  let minTrailingPos = length;
  const chords = tokens.map(({ text, end }, tokenIndex) => {
    const left = lefts[tokenIndex] ?? 0;
    const wordIndex = hasDiagrams
      ? findDiagramWordIndex(row, (left + getRight(chordRow, end - 1)) / 2, fontSize)
      : undefined;
    if (wordIndex !== undefined && wordIndex >= index) index = wordIndex;
    else while (index < length && getRight(row, index) <= left + fontSize * LEFT_EDGE_TOLERANCE_EM) index++;
    if (index < length) return { pos: index, chord: text };
    const isAfterSpace = left - getRight(row, length - 1) > characterWidth / 3;
    const pos = Math.max(minTrailingPos, length + Number(isAfterSpace));
    minTrailingPos = pos + text.length + 1;
    return { pos, chord: text };
  });
  return { ...row, chords };
}
