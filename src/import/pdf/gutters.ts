import { parseMetadataRow } from '../lines/metadata';
import { countWhere, findMaximum, getQuantile, groupBy } from '../lines/statistics';
import type { Segment } from './segments';

export interface ColumnSegment extends Segment {
  role: 'chords' | 'lyric' | 'other';
}

/** The segments on either side of a gutter, over the height in which nothing crosses it. */
export interface Band {
  left: ColumnSegment[];
  right: ColumnSegment[];
}

const MIN_COLUMN_WIDTH_EM = 8;
const MAX_GUTTER_CANDIDATE_COUNT = 16;
const MAX_INDENT_EM = 4;
/** The lyric rows that make a column. */
const MIN_LYRIC_COUNT = 3;
/** Without the evidence of the drawing order, columns need this gutter, or else this many aligned lyric rows. */
const MIN_UNORDERED_GUTTER_EM = 1.5;
const MIN_NARROW_GUTTER_LYRIC_COUNT = 6;
/** A right column starts at most this far above the left one: its first row may be chords above a lyric. */
const MAX_TOP_OFFSET_EM = 2;

/** A gutter ends where rows start: just left of the left edges that most segments share. */
function listGutterCandidates(segments: ColumnSegment[], em: number): number[] {
  const minX = segments.reduce((x, { left }) => Math.min(x, left), Infinity) + MIN_COLUMN_WIDTH_EM * em;
  const rowStarts = segments.filter(({ left, role }) => left > minX && role !== 'chords');
  const edges = [...groupBy(rowStarts, ({ left }) => Math.floor(left - 0.5))];
  edges.sort(([, a], [, b]) => b.length - a.length);
  return edges.slice(0, MAX_GUTTER_CANDIDATE_COUNT).map(([x]) => x);
}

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
function findBands(segments: ColumnSegment[], gutterX: number): Band[] {
  const bands: Band[] = [];
  let band: Band = { left: [], right: [] };
  let cutY = -Infinity;
  for (const segment of segments) {
    if (segment.y < cutY) continue;
    if (segment.left >= gutterX) band.right.push(segment);
    else if (segment.right <= gutterX || isOverlongLine(segment, band)) band.left.push(segment);
    else {
      if (band.right.length > 1) bands.push(filterBand(band, ({ y }) => y < segment.y - segment.fontSize / 2));
      band = { left: [], right: [] };
      cutY = segment.y + segment.fontSize / 2;
    }
  }
  return [...bands, band];
}

/** A centered title, or a field such as the key at the top right, belongs to the header and not to a column. */
function removeHeader(band: Band, em: number): Band {
  const firstChordY = Math.min(
    ...[band.left, band.right].map((side) => side.find(({ role }) => role === 'chords')?.y ?? Infinity),
  );
  const field = band.right.findLast(({ y, text }) => y < firstChordY && parseMetadataRow(text)?.remainder === '');
  const hasRightTitle = band.right.some(({ y, fontSize }) => field && y < field.y - em / 2 && fontSize > em * 1.15);
  const top = Math.max((band.left[0]?.y ?? 0) - MAX_TOP_OFFSET_EM * em, field && !hasRightTitle ? field.y + em / 2 : 0);
  return filterBand(band, ({ y }) => y > top);
}

function getDrawIndexQuantile(segments: Segment[], fraction: number): number {
  return (
    getQuantile(
      segments.map(({ drawIndex }) => drawIndex),
      fraction,
    ) ?? 0
  );
}

/** Where the drawing order says nothing, the right side must look like a column by itself. */
function looksLikeColumn({ left, right }: Band, rightLyrics: Segment[], gutterWidthEm: number): boolean {
  const edges = groupBy(rightLyrics, (lyric) => Math.round(lyric.left)).values();
  const alignedCount = findMaximum(edges, (lyrics) => lyrics.length)?.length ?? 0;
  const [top, bottom] = [right[0]?.y ?? 0, right.at(-1)?.y ?? 0];
  const neighborCount = countWhere(left, ({ role, y }) => role === 'lyric' && y >= top && y <= bottom);
  const hasChords = (side: ColumnSegment[]) => side.some(({ role }) => role === 'chords');
  // Remarks beside some lines are sparser than a column and have no chords.
  const isSongText =
    hasChords(right) === hasChords(left)
      ? rightLyrics.length >= neighborCount / 2
      : rightLyrics.length >= Math.max(neighborCount, MIN_NARROW_GUTTER_LYRIC_COUNT);
  return (
    isSongText &&
    alignedCount >= (gutterWidthEm >= MIN_UNORDERED_GUTTER_EM ? MIN_LYRIC_COUNT : MIN_NARROW_GUTTER_LYRIC_COUNT)
  );
}

/** Scores the evidence that `band` holds two columns. Zero means that it does not. */
function scoreBand(band: Band, gutterX: number, em: number): number {
  const { left, right } = band;
  if (right.length < 2 || countWhere(left, ({ role }) => role === 'lyric') < MIN_LYRIC_COUNT) return 0;
  const startsInUpperHalf = (right[0]?.y ?? 0) <= ((left[0]?.y ?? 0) + (left.at(-1)?.y ?? 0)) / 2;
  if (!startsInUpperHalf) return 0;
  const rowStarts = right.filter((segment) => segment.role !== 'chords' && segment.left < gutterX + MAX_INDENT_EM * em);
  const rightLyrics = rowStarts.filter(({ role }) => role === 'lyric');
  const leftEnd = left.reduce((x, segment) => (segment.right <= gutterX ? Math.max(x, segment.right) : x), 0);
  const gutterWidthEm = (gutterX - leftEnd) / em;
  const [leftDrawEnd, rightDrawStart] = [getDrawIndexQuantile(left, 0.9), getDrawIndexQuantile(right, 0.1)];
  const isColumn =
    rightDrawStart > leftDrawEnd
      ? rightLyrics.length >= MIN_LYRIC_COUNT || (rowStarts.length > 0 && right.some(({ role }) => role === 'chords'))
      : looksLikeColumn(band, rightLyrics, gutterWidthEm);
  if (!isColumn) return 0;
  // Of the gutters that divide the same band, the best one agrees with the drawing order, and then is the widest.
  const misplacedCount =
    rightDrawStart > leftDrawEnd
      ? countWhere(left, (segment) => segment.drawIndex > rightDrawStart || segment.right > gutterX) +
        countWhere(right, ({ drawIndex }) => drawIndex < leftDrawEnd)
      : 0;
  return left.length + right.length - misplacedCount / 2 + Math.min(gutterWidthEm, 40) / 100;
}

/** Finds the largest part of `segments`, which are ordered from the top, that is set in two columns. */
export function findColumnBand(segments: ColumnSegment[], em: number): Band | undefined {
  const candidates = listGutterCandidates(segments, em).flatMap((gutterX) =>
    findBands(segments, gutterX)
      .filter(({ left, right }) => left.length >= MIN_LYRIC_COUNT && right.length > 1)
      .map((wholeBand) => {
        const band = removeHeader(wholeBand, em);
        return { band, score: scoreBand(band, gutterX, em) };
      }),
  );
  return findMaximum(
    candidates.filter(({ score }) => score > 0),
    ({ score }) => score,
  )?.band;
}
