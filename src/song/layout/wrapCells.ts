import type { Cell } from './cells';

/** The space between two tokens, in columns. */
export const TOKEN_GAP = 1;
/** The indent of every row of a line after its first, in columns. */
export const CONTINUATION_INDENT = 2;
/** Balanced rows may exceed their average width by this many columns, to end at a word. The first that works wins. */
const BALANCE_TOLERANCES = [3, 7];

/** Returns the index of the first cell from `startIndex` that ends beyond `columnCount`, or the cell count. */
export function findOverflowIndex(cells: Cell[], startIndex: number, columnCount: number): number {
  let column = 0;
  let nextTokenColumn = 0;
  let index = startIndex;
  for (let cell = cells[index]; cell; cell = cells[++index]) {
    if (cell.token) {
      if (column < nextTokenColumn) column = nextTokenColumn;
      if (column + cell.tokenWidth > columnCount) break;
      nextTokenColumn = column + cell.tokenWidth + TOKEN_GAP;
    }
    if (column + cell.lyricWidth > columnCount) break;
    column += cell.lyricWidth + cell.gap;
  }
  return index;
}

/** Ends the row before the word that overflows. A word that fills the row by itself is divided. */
function findRowEnd(cells: Cell[], startIndex: number, columnCount: number): number {
  const overflowIndex = findOverflowIndex(cells, startIndex, columnCount);
  if (overflowIndex === cells.length) return overflowIndex;
  for (let index = overflowIndex; index > startIndex; index--) {
    if (cells[index]?.startsWord) return index;
  }
  return Math.max(overflowIndex, startIndex + 1);
}

function fillRows(cells: Cell[], columnCount: number): Cell[][] {
  const rows: Cell[][] = [];
  let startIndex = 0;
  while (startIndex < cells.length) {
    const endIndex = findRowEnd(cells, startIndex, rows.length === 0 ? columnCount : columnCount - CONTINUATION_INDENT);
    const row = cells.slice(startIndex, endIndex);
    // A wide indent can end up as a row of its own.
    if (row.some((cell) => cell.token !== null || cell.lyric !== '')) rows.push(row);
    startIndex = endIndex;
  }
  return rows;
}

/** Breaks `cells` into as few rows as fit `columnCount`, of similar length, so that no last word stands alone. */
export function wrapCells(cells: Cell[], columnCount: number): Cell[][] {
  const rows = fillRows(cells, columnCount);
  if (rows.length < 2) return rows;
  const lineWidth = cells.reduce((sum, cell) => sum + cell.lyricWidth + cell.gap, 0);
  for (const tolerance of BALANCE_TOLERANCES) {
    const balancedColumnCount = lineWidth / rows.length + tolerance;
    if (balancedColumnCount >= columnCount) break;
    const balancedRows = fillRows(cells, balancedColumnCount);
    if (balancedRows.length === rows.length && balancedRows.every((row) => row[0]?.startsWord)) return balancedRows;
  }
  return rows;
}
