import { countWhere, findMaximum, getQuantile, groupBy } from '../lines/statistics';
import { findBands, getFirstChordY, MIN_LYRIC_COUNT, type Band, type ColumnSegment } from './bands';
import type { Segment } from './segments';

const MIN_COLUMN_WIDTH_EM = 8;
const MAX_GUTTER_CANDIDATE_COUNT = 16;
const MAX_INDENT_EM = 4;
const MAX_START_OFFSET_EM = 2;
const MIN_CHORD_COLUMN_RATIO = 2;
/** Headers and labels may be drawn out of turn. */
const DRAW_ORDER_OUTLIER_SHARE = 0.1;
/** Without the evidence of the drawing order, columns need this gutter, or else this many aligned lyric rows. */
const MIN_UNORDERED_GUTTER_EM = 1.5;
const MIN_NARROW_GUTTER_LYRIC_COUNT = 6;

/** A gutter ends where rows start: just left of the left edges that most segments share. */
function listGutterCandidates(segments: ColumnSegment[], em: number): number[] {
  const minX = segments.reduce((x, { left }) => Math.min(x, left), Infinity) + MIN_COLUMN_WIDTH_EM * em;
  const rowStarts = segments.filter(({ left, role }) => left > minX && role !== 'chords');
  const edges = [...groupBy(rowStarts, ({ left }) => Math.floor(left - 0.5))];
  edges.sort(([, a], [, b]) => b.length - a.length);
  return edges.slice(0, MAX_GUTTER_CANDIDATE_COUNT).map(([x]) => x);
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

/** Where the right side is drawn after the left, the end of a song is enough for a column. */
function holdsSongText({ left, right }: Band, rowStarts: ColumnSegment[], em: number): boolean {
  const lyricCount = countWhere(rowStarts, ({ role }) => role === 'lyric');
  const startsWithSong = Math.abs((right[0]?.y ?? 0) - getFirstChordY(left)) < MAX_START_OFFSET_EM * em;
  return (
    lyricCount >= (startsWithSong ? 1 : MIN_LYRIC_COUNT) || (rowStarts.length > 0 && getFirstChordY(right) < Infinity)
  );
}

/** Some songbooks print the chords of each line to its right. They belong to that row. */
function isChordColumn({ left, right }: Band): boolean {
  const countRole = (side: ColumnSegment[], role: ColumnSegment['role']) =>
    countWhere(side, (segment) => segment.role === role);
  const chordCount = countRole(right, 'chords');
  return (
    chordCount >= MIN_LYRIC_COUNT &&
    countRole(right, 'lyric') < countRole(left, 'lyric') / 2 &&
    chordCount > MIN_CHORD_COLUMN_RATIO * Math.max(countRole(right, 'lyric'), countRole(left, 'chords'))
  );
}

/** Scores the evidence that `band` holds two columns. Zero means that it does not. */
function scoreBand(band: Band, gutterX: number, em: number): number {
  const { left, right } = band;
  const startsInUpperHalf = (right[0]?.y ?? Infinity) <= ((left[0]?.y ?? 0) + (left.at(-1)?.y ?? 0)) / 2;
  if (!startsInUpperHalf || isChordColumn(band) || countWhere(left, ({ role }) => role === 'lyric') < MIN_LYRIC_COUNT)
    return 0;
  const rowStarts = right.filter((segment) => segment.role !== 'chords' && segment.left < gutterX + MAX_INDENT_EM * em);
  const leftEnd = left.reduce((x, segment) => (segment.right <= gutterX ? Math.max(x, segment.right) : x), 0);
  const gutterWidthEm = (gutterX - leftEnd) / em;
  // Gutters that divide the same band differ by less than one segment: the widest wins.
  const score = left.length + right.length + gutterWidthEm / (1 + gutterWidthEm) / 2;

  const leftDrawEnd = getDrawIndexQuantile(left, 1 - DRAW_ORDER_OUTLIER_SHARE);
  const rightDrawStart = getDrawIndexQuantile(right, DRAW_ORDER_OUTLIER_SHARE);
  if (rightDrawStart <= leftDrawEnd) {
    const rightLyrics = rowStarts.filter(({ role }) => role === 'lyric');
    return looksLikeColumn(band, rightLyrics, gutterWidthEm) ? score : 0;
  }
  const misplacedCount =
    countWhere(left, (segment) => segment.drawIndex > rightDrawStart || segment.right > gutterX) +
    countWhere(right, ({ drawIndex }) => drawIndex < leftDrawEnd);
  return holdsSongText(band, rowStarts, em) ? score - misplacedCount / 2 : 0;
}

/** Finds the largest part of `segments`, which are ordered from the top, that is set in two columns. */
export function findColumnBand(segments: ColumnSegment[], em: number): Band | undefined {
  const candidates = listGutterCandidates(segments, em).flatMap((gutterX) =>
    findBands(segments, gutterX, em).map((band) => ({ band, score: scoreBand(band, gutterX, em) })),
  );
  const best = findMaximum(candidates, ({ score }) => score);
  return best && best.score > 0 ? best.band : undefined;
}
