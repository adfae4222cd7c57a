import type { PlacedChord } from '../../song/line';
import { findCenteredIndex, type ChordPair } from './centeredChords';
import type { Token } from './chordReader';
import { findIndexAt, getLeft, getRight, MAX_GAP_SPACE_COUNT, type Row } from './row';
import { countWhere, findMaximum } from './statistics';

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

/** `|G` and `G|` are one sign on the page, so a marker shares the position of the chord that it is glued to. */
function getAnchorIndex(tokens: Token[], index: number): number {
  const token = tokens[index] as Token;
  const previous = tokens[index - 1];
  if (previous?.end !== token.start) return token.start;
  const isAfterLeadingMarker = previous.kind === 'marker' && tokens[index - 2]?.end !== previous.start;
  return isAfterLeadingMarker || (token.kind === 'marker' && previous.kind === 'chord')
    ? getAnchorIndex(tokens, index - 1)
    : token.start;
}

/** Attaches each token to the lyric character under its left edge, or to the word on which it `isCentered`. */
export function placeChords({ chordRow, tokens, lyricRow }: ChordPair, isCentered: boolean): PlacedRow {
  const fontSize = lyricRow.boxes?.[0]?.fontSize;
  const lefts = tokens.map((_, index) => getLeft(chordRow, getAnchorIndex(tokens, index)));
  if (fontSize === undefined)
    return { ...lyricRow, chords: tokens.map(({ text }, index) => ({ pos: lefts[index] ?? 0, chord: text })) };

  const characterWidth = fontSize * AVERAGE_CHARACTER_WIDTH_EM;
  const [firstToken] = tokens;
  const startsCentered = isCentered && firstToken && findCenteredIndex(chordRow, firstToken, lyricRow, 0) === 0;
  const leadingCount = startsCentered
    ? 0
    : countWhere(lefts, (left) => left < getLeft(lyricRow, 0) - characterWidth / 2);
  const row = padToPosition(lyricRow, lefts[0] ?? 0, leadingCount);
  const hasDiagrams = (lyricRow.gapAbove ?? 0) > fontSize * MIN_DIAGRAM_HEIGHT_EM;
  const { length } = row.text;
  let index = 0;
  let minPos = 0;
  let minTrailingPos = length;
  const chords = tokens.map((token, tokenIndex) => {
    const { text, end } = token;
    const left = lefts[tokenIndex] ?? 0;
    const wordIndex = hasDiagrams
      ? findDiagramWordIndex(row, (left + getRight(chordRow, end - 1)) / 2, fontSize)
      : undefined;
    if (wordIndex !== undefined && wordIndex >= index) index = wordIndex;
    else index = findIndexAt(row.boxes ?? [], left + fontSize * LEFT_EDGE_TOLERANCE_EM, index);
    if (index < length) {
      minPos = Math.max(minPos, (isCentered ? findCenteredIndex(chordRow, token, row, index) : undefined) ?? index);
      return { pos: minPos, chord: text };
    }
    const isAfterSpace = left - getRight(row, length - 1) > characterWidth / 3;
    const pos = Math.max(minTrailingPos, length + Number(isAfterSpace));
    minTrailingPos = pos + text.length + 1;
    return { pos, chord: text };
  });
  return { text: row.text, boxes: row.boxes, chords };
}
