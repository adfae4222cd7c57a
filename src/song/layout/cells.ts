import type { DisplayedToken, DisplayToken } from '../chordDisplay';
import type { Line } from '../line';
import { estimateTextWidth, isClusterStart } from './glyphWidth';

/** A piece of a line that no row break divides. Widths are in columns. */
export interface Cell {
  token: DisplayedToken | null;
  tokenWidth: number;
  /** Has no trailing space: `gap` counts those. */
  lyric: string;
  lyricWidth: number;
  gap: number;
  /** Whether a row may start here without dividing a word. */
  startsWord: boolean;
}

/** Matches the character before a word: a space, or a character of a script that is written without spaces. */
const WORD_BOUNDARY_PATTERN = / (?=[^ ])|[\u2e80-\ua4cf\uf900-\ufaff\uff01-\uff1f](?=\p{L})/gu;

function listWordStarts(text: string): number[] {
  const indices: number[] = [];
  WORD_BOUNDARY_PATTERN.lastIndex = 0;
  while (WORD_BOUNDARY_PATTERN.test(text)) indices.push(WORD_BOUNDARY_PATTERN.lastIndex);
  return indices;
}

function findClusterStart(text: string, index: number): number {
  let startIndex = index;
  while (!isClusterStart(text, startIndex)) startIndex--;
  return startIndex;
}

/** Cuts `line` before every word and every token. */
export function splitIntoCells({ text, chords }: Line, displayToken: DisplayToken): Cell[] {
  const wordStarts = listWordStarts(text);
  const cells: Cell[] = [];
  let wordIndex = 0;
  let startIndex = 0;
  let token: DisplayedToken | null = null;
  let startsWord = true;

  function endCell(endIndex: number): void {
    const lyric = text.slice(startIndex, endIndex).trimEnd();
    const tokenWidth = token ? estimateTextWidth(token.text) : 0;
    const gap = Math.max(0, endIndex - startIndex - lyric.length);
    cells.push({ token, tokenWidth, lyric, lyricWidth: estimateTextWidth(lyric), gap, startsWord });
    startIndex = Math.max(startIndex, endIndex);
    startsWord = startIndex >= text.length || text[startIndex] === ' ';
    token = null;
  }

  function endWordsUpTo(lastIndex: number): void {
    for (
      let index = wordStarts[wordIndex];
      index !== undefined && index <= lastIndex;
      index = wordStarts[++wordIndex]
    ) {
      endCell(index);
      startsWord = true;
    }
  }

  for (const { pos, chord } of chords) {
    const tokenIndex = findClusterStart(text, pos);
    endWordsUpTo(tokenIndex);
    if (tokenIndex > startIndex || token) endCell(tokenIndex);
    token = displayToken(chord);
  }
  endWordsUpTo(text.length);
  endCell(text.length);
  return cells;
}

/** Cuts a cell into its characters, for a word that is wider than a row. */
export function splitIntoCharacters(cell: Cell): Cell[] {
  const cells: Cell[] = [];
  let startIndex = 0;
  for (let index = 1; index <= cell.lyric.length; index++) {
    if (!isClusterStart(cell.lyric, index)) continue;
    const lyric = cell.lyric.slice(startIndex, index);
    const baseCell = startIndex === 0 ? cell : { token: null, tokenWidth: 0, startsWord: false };
    const gap = index === cell.lyric.length ? cell.gap : 0;
    cells.push({ ...baseCell, lyric, lyricWidth: estimateTextWidth(lyric), gap });
    startIndex = index;
  }
  return cells;
}
