import type { DisplayedToken, DisplayToken } from '../chordDisplay';
import type { Line } from '../line';
import { splitIntoCells, splitIntoCharacters, type Cell } from './cells';
import { CONTINUATION_INDENT, findOverflowIndex, TOKEN_GAP, wrapCells } from './wrapCells';

/** A token above the lyric that it starts on. Drawn as one box, the two stay aligned in any font. */
export interface Segment {
  token: DisplayedToken | null;
  lyric: string;
  /** The blank columns after `lyric`. */
  gap: number;
  /** Whether `token` is so wide that it pushes the rest of the word away. */
  dividesWord: boolean;
}

export interface Row {
  segments: Segment[];
  hasTokens: boolean;
  hasLyric: boolean;
}

/** A chord-only line that is too wide gives up its spacing, down to this many columns between tokens. */
const COMPACT_TOKEN_GAP = 2;

/** Joins each cell that has no token to the segment before it. */
function createRow(cells: Cell[]): Row {
  const row: Row = { segments: [], hasTokens: false, hasLyric: false };
  let segment: Segment | undefined;
  let overhang = 0;
  for (const cell of cells) {
    if (segment && !cell.token) {
      segment.lyric += ' '.repeat(segment.gap) + cell.lyric;
      segment.gap = cell.gap;
    } else {
      if (segment) segment.dividesWord = overhang > 0 && !cell.startsWord && segment.lyric !== '';
      segment = { token: cell.token, lyric: cell.lyric, gap: cell.gap, dividesWord: false };
      row.segments.push(segment);
      overhang = cell.token ? cell.tokenWidth + TOKEN_GAP : 0;
    }
    overhang -= cell.lyricWidth + cell.gap;
    if (cell.token) row.hasTokens = true;
    if (cell.lyric !== '') row.hasLyric = true;
  }
  if (segment) segment.gap = 0;
  return row;
}

function compactChordCells(cells: Cell[]): Cell[] {
  return cells
    .filter((cell) => cell.token)
    .map((cell) => ({ ...cell, gap: Math.min(cell.gap, cell.tokenWidth + COMPACT_TOKEN_GAP) }));
}

/**
 * Lays out a `chordlyric`, `chord` or `lyric` line in rows of at most `columnCount` columns. Rows after the first
 * leave room for CONTINUATION_INDENT. Only a single token that is wider than a row exceeds it.
 */
export function layOutLine(line: Line, displayToken: DisplayToken, columnCount: number): Row[] {
  const cells = splitIntoCells(line, displayToken);
  if (findOverflowIndex(cells, 0, columnCount) === cells.length) return [createRow(cells)];
  const maxWordWidth = columnCount - CONTINUATION_INDENT;
  const fittingCells =
    line.type === 'chord'
      ? compactChordCells(cells)
      : cells.flatMap((cell) => (cell.lyricWidth > maxWordWidth ? splitIntoCharacters(cell) : cell));
  return wrapCells(fittingCells, columnCount).map(createRow);
}
