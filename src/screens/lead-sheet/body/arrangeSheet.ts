import { countColumns, getSheetMetrics } from '../../../components/sheet/sheetMetrics';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../../theme/metrics';
import { findColumnBreak, stackBlocks, type BlockLayout } from './blockGeometry';
import type { Block } from './blocks';

export const COLUMN_GAP = 32;
/** Narrower columns would wrap nearly every line. */
const MIN_TWO_COLUMN_CHARACTER_COUNT = 30;
const MIN_TWO_COLUMN_SCREEN_WIDTH = 600;
/** Room for a chord on the last letter of the longest line, in columns. */
const CHORD_OVERHANG = 8;

interface SheetSpace extends Omit<BlockLayout, 'width'> {
  viewport: { width: number; height: number };
  /** The height that the copyright and the floating controls take from the last column. */
  footerHeight: number;
  longestLineLength: number;
}

export interface SheetArrangement {
  /** The width of a column, in points. */
  width: number;
  /** The index of the first block of the second column. Null for one scrolling column. */
  columnBreak: number | null;
}

export function getLongestLineLength(blocks: Block[]): number {
  return blocks.reduce((length, { line }) => Math.max(length, line.text.length, line.chords.at(-1)?.pos ?? 0), 0);
}

/** Uses two columns where they save the song from scrolling. One column is centered on a wide screen. */
export function arrangeSheet(blocks: Block[], space: SheetSpace): SheetArrangement {
  const { displayToken, fontSize, viewport, footerHeight, longestLineLength } = space;
  const fullWidth = viewport.width - 2 * SCREEN_MARGIN;
  const unwrappedWidth = (longestLineLength + CHORD_OVERHANG) * getSheetMetrics(fontSize).columnWidth;
  const preferredWidth = Math.max(MAX_CONTENT_WIDTH - 2 * SCREEN_MARGIN, unwrappedWidth);
  const oneColumn = { width: Math.min(fullWidth, preferredWidth), columnBreak: null };

  const halfWidth = (fullWidth - COLUMN_GAP) / 2;
  if (viewport.width < MIN_TWO_COLUMN_SCREEN_WIDTH) return oneColumn;
  if (countColumns(halfWidth, fontSize) < MIN_TWO_COLUMN_CHARACTER_COUNT) return oneColumn;
  const lastColumnHeight = viewport.height - footerHeight;
  if (stackBlocks(blocks, { displayToken, fontSize, width: oneColumn.width }, lastColumnHeight)) return oneColumn;
  const halfLayout = { displayToken, fontSize, width: halfWidth };
  const columnBreak = findColumnBreak(blocks, halfLayout, [viewport.height, lastColumnHeight]);
  return columnBreak === null ? oneColumn : { width: halfWidth, columnBreak };
}
