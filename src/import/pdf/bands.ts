import { parseMetadataRow } from '../lines/metadata';
import { BRACKETED_CHORD_PATTERN } from './chordWords';
import type { Segment } from './segments';

export interface ColumnSegment extends Segment {
  role: 'chords' | 'lyric' | 'other';
}

/** The segments on either side of a gutter, over the height in which nothing crosses it. */
export interface Band {
  left: ColumnSegment[];
  right: ColumnSegment[];
}

/** The lyric rows that make a column. */
export const MIN_LYRIC_COUNT = 3;
/** A right column starts at most this far above the left one: its first row may be chords above a lyric. */
const MAX_TOP_OFFSET_EM = 2;
const MAX_HEADER_HEIGHT_EM = 6;
const TITLE_MIN_SIZE_RATIO = 1.15;

/** A line that overruns the gutter is drawn after the left column's start and before the right column. */
function isOverlongLine({ drawIndex }: Segment, { left, right }: Band): boolean {
  return (
    drawIndex > (left[0]?.drawIndex ?? Infinity) &&
    right.length >= MIN_LYRIC_COUNT &&
    right.slice(-MIN_LYRIC_COUNT).every((other) => other.drawIndex > drawIndex)
  );
}

function filterBand({ left, right }: Band, predicate: (segment: Segment) => boolean): Band {
  return { left: left.filter(predicate), right: right.filter(predicate) };
}

/** Cuts the page at each row that crosses the gutter. */
function cutIntoBands(segments: ColumnSegment[], gutterX: number): Band[] {
  const bands: Band[] = [];
  let band: Band = { left: [], right: [] };
  let cutY = -Infinity;
  for (const segment of segments) {
    if (segment.y < cutY) continue;
    if (segment.left >= gutterX) band.right.push(segment);
    else if (segment.right <= gutterX || isOverlongLine(segment, band)) band.left.push(segment);
    else {
      if (band.right.length > 0) bands.push(filterBand(band, ({ y }) => y < segment.y - segment.fontSize / 2));
      band = { left: [], right: [] };
      cutY = segment.y + segment.fontSize / 2;
    }
  }
  return [...bands, band];
}

export function getFirstChordY(segments: ColumnSegment[]): number {
  return segments.find(({ role, text }) => role === 'chords' || BRACKETED_CHORD_PATTERN.test(text))?.y ?? Infinity;
}

/** A centered title, or a field such as the key at the top right, belongs to the header and not to a column. */
function removeHeader(band: Band, em: number): Band {
  const leftTop = band.left[0]?.y ?? 0;
  const headerBottom = Math.min(
    getFirstChordY(band.left),
    getFirstChordY(band.right),
    leftTop + MAX_HEADER_HEIGHT_EM * em,
  );
  const rightHeader = band.right.filter(({ y }) => y < headerBottom);
  const field = rightHeader.findLast(({ text }) => parseMetadataRow(text)?.remainder === '');
  // In a songbook the right column may start with a song of its own.
  const hasOwnTitle = rightHeader.some(
    ({ y, fontSize }) => field && y < field.y - em / 2 && fontSize > em * TITLE_MIN_SIZE_RATIO,
  );
  const top = Math.max(leftTop - MAX_TOP_OFFSET_EM * em, field && !hasOwnTitle ? field.y + em / 2 : 0);
  return filterBand(band, ({ y }) => y > top);
}

/** Where a page draws the left column, the right one, and then more at the left below both, that part comes last. */
function removeLaterRows(band: Band): Band {
  const { left, right } = band;
  const bottom = right.at(-1)?.y ?? Infinity;
  const rightDrawStart = right.reduce((index, { drawIndex }) => Math.min(index, drawIndex), Infinity);
  const isLater = ({ drawIndex }: Segment) => drawIndex > rightDrawStart;
  const laterIndex = left.findIndex(isLater);
  const laterRows = laterIndex < 0 ? [] : left.slice(laterIndex);
  return laterRows.length > 0 && laterRows.every((segment) => isLater(segment) && segment.y > bottom)
    ? { left: left.slice(0, laterIndex), right }
    : band;
}

/** Lists the parts of the page in which a gutter at `gutterX` has text on both sides. `segments` run from the top. */
export function findBands(segments: ColumnSegment[], gutterX: number, em: number): Band[] {
  return cutIntoBands(segments, gutterX)
    .filter(({ left, right }) => left.length >= MIN_LYRIC_COUNT && right.length > 0)
    .map((band) => removeLaterRows(removeHeader(band, em)));
}
