import { estimateTextWidth } from '../song/layout/glyphWidth';
import type { Line } from '../song/line';

/** What PRINT_STYLE leaves between header and footer on Letter, the shorter of the two page sizes. */
const BODY_HEIGHT_POINTS = 600;
const HEIGHTS_POINTS = { chordLyricLine: 32.5, otherLine: 17.5, stanzaGap: 12 };
/** This many characters of average width fit half of an A4 page. */
const MAX_COLUMN_LINE_LENGTH = 42;

function estimateHeight(stanza: Line[]): number {
  const getLineHeight = ({ type }: Line) => HEIGHTS_POINTS[type === 'chordlyric' ? 'chordLyricLine' : 'otherLine'];
  return stanza.reduce((height, line) => height + getLineHeight(line), HEIGHTS_POINTS.stanzaGap);
}

function fitsColumn({ type, text, chords }: Line): boolean {
  return type !== 'tab' && Math.max(estimateTextWidth(text), chords.at(-1)?.pos ?? 0) <= MAX_COLUMN_LINE_LENGTH;
}

/**
 * Returns two columns of stanzas if that saves the player a page turn, and otherwise one. The split is made here
 * because WebKit does not print CSS columns.
 */
export function splitIntoColumns(stanzas: Line[][]): Line[][][] {
  const heights = stanzas.map(estimateHeight);
  const totalHeight = heights.reduce((sum, height) => sum + height, 0);
  if (totalHeight <= BODY_HEIGHT_POINTS || !stanzas.flat().every(fitsColumn)) return [stanzas];
  let leftCount = 0;
  let leftHeight = 0;
  for (const height of heights) {
    if (leftHeight >= totalHeight / 2 || leftHeight + height > BODY_HEIGHT_POINTS) break;
    leftHeight += height;
    leftCount++;
  }
  const fitsOnePage = totalHeight - leftHeight <= BODY_HEIGHT_POINTS;
  return fitsOnePage ? [stanzas.slice(0, leftCount), stanzas.slice(leftCount)] : [stanzas];
}
