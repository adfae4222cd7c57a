import type { PageDirection } from '../../../services/Services';

/** The share of a page that stays on screen after a turn, so that the eye finds its line again. */
const PAGE_OVERLAP_RATIO = 0.15;
/** A scroll offset is rounded to device pixels. */
const EDGE_TOLERANCE_PT = 2;

export interface PageGeometry {
  offset: number;
  /** The height in which the sheet can be read. */
  pageHeight: number;
  /** The bottom edge of the last block. */
  sheetHeight: number;
  /** Returns the top edge of the block that contains `y`. */
  findBlockTop: (y: number) => number;
}

/** Returns the scroll offset of the adjacent page, which starts with a whole line, or null if there is none. */
export function findPageOffset(direction: PageDirection, geometry: PageGeometry): number | null {
  const { offset, pageHeight, sheetHeight, findBlockTop } = geometry;
  const overlap = pageHeight * PAGE_OVERLAP_RATIO;
  const isNext = direction === 'next';
  const remainingHeight = isNext ? sheetHeight - offset - pageHeight : offset;
  if (remainingHeight <= EDGE_TOLERANCE_PT) return null;
  const pageTop = Math.max(0, offset + (isNext ? 1 : -1) * (pageHeight - overlap));
  const blockTop = findBlockTop(pageTop);
  // A block that is taller than the overlap is cut, or a page would repeat too much or skip a line.
  return pageTop - blockTop <= overlap ? blockTop : pageTop;
}
