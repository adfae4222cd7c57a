import { parseMetadataRow } from '../lines/metadata';
import { parseSectionLabel } from '../lines/sectionLabel';
import { countWhere, findMaximum, getQuantile, groupBy } from '../lines/statistics';
import type { ChordWordTest } from './chordWords';
import { findSegments, type Segment } from './segments';
import type { Word } from './words';

/** Wider than the space of a monospace font, and narrower than the narrowest gutter. */
const SEGMENT_MAX_GAP_EM = 0.7;
const MIN_COLUMN_WIDTH_EM = 8;
const MIN_LYRIC_LENGTH = 8;
/** The lyric rows that each side needs when nothing but their positions shows that they are columns. */
const MIN_COLUMN_LYRIC_COUNT = 3;
const MAX_GUTTER_CANDIDATE_COUNT = 24;
const MAX_SPLIT_DEPTH = 8;

interface ColumnSegment extends Segment {
  isChords: boolean;
  isLyric: boolean;
}

/** A horizontal band of the page that a gutter divides. */
interface Band {
  left: ColumnSegment[];
  right: ColumnSegment[];
}

const getDrawIndexQuantile = (segments: Segment[], fraction: number) =>
  getQuantile(
    segments.map(({ drawIndex }) => drawIndex),
    fraction,
  ) ?? 0;

/** Cuts the page at each segment that crosses the gutter, except a long line that is drawn with the left column. */
function findBands(segments: ColumnSegment[], gutterX: number): Band[] {
  const bands: Band[] = [];
  let band: Band = { left: [], right: [] };
  let cutY = -Infinity;
  for (const segment of segments) {
    const { left, right, y, drawIndex, fontSize } = segment;
    const isOverlong =
      drawIndex > (band.left.at(-1)?.drawIndex ?? Infinity) - 100 &&
      drawIndex > (band.left[0]?.drawIndex ?? Infinity) &&
      band.right.length >= MIN_COLUMN_LYRIC_COUNT &&
      band.right.slice(-MIN_COLUMN_LYRIC_COUNT).every((other) => other.drawIndex > drawIndex);
    if (y < cutY) continue;
    if (left >= gutterX) band.right.push(segment);
    else if (right <= gutterX || isOverlong) band.left.push(segment);
    else {
      const isAbove = (other: Segment) => other.y < y - fontSize / 2;
      bands.push({ left: band.left.filter(isAbove), right: band.right.filter(isAbove) });
      band = { left: [], right: [] };
      cutY = y + fontSize / 2;
    }
  }
  return [...bands, band].map(removeHeaderRows);
}

/** Fields at the top right, such as the key, belong to the header and not to the right column. */
function removeHeaderRows(band: Band): Band {
  const firstChordY = band.left.find(({ isChords }) => isChords)?.y ?? Infinity;
  const field = band.right.findLast(({ y, text }) => y < firstChordY && parseMetadataRow(text)?.remainder === '');
  if (!field || band.right.some(({ y, isChords }) => isChords && y < field.y - field.fontSize)) return band;
  const isBelow = ({ y }: Segment) => y > field.y + field.fontSize / 2;
  return { left: band.left.filter(isBelow), right: band.right.filter(isBelow) };
}

/** Scores the evidence that `band` holds two columns. Zero means that it does not. */
function scoreBand({ left, right }: Band, gutterX: number, em: number): number {
  const leftLyricCount = countWhere(left, ({ isLyric }) => isLyric);
  const isAtGutter = (segment: Segment) => segment.left < gutterX + 4 * em;
  const rightLyricCount = countWhere(right, (segment) => segment.isLyric && isAtGutter(segment));
  if (leftLyricCount < MIN_COLUMN_LYRIC_COUNT || right.length < 2) return 0;
  const isDrawnAfter = getDrawIndexQuantile(right, 0.1) > getDrawIndexQuantile(left, 0.9);
  if (isDrawnAfter) {
    const isSongText =
      rightLyricCount >= MIN_COLUMN_LYRIC_COUNT ||
      (right.some(({ isChords }) => isChords) && right.some((segment) => !segment.isChords && isAtGutter(segment)));
    return isSongText ? left.length + right.length : 0;
  }
  // A remark or repeat sign beside some lines is not a column: a column is about as dense as its neighbor.
  const [top, bottom] = [right[0]?.y ?? 0, right.at(-1)?.y ?? 0];
  const neighborCount = countWhere(left, ({ isLyric, y }) => isLyric && y >= top && y <= bottom);
  const hasOwnChords = right.some(({ isChords }) => isChords) || !left.some(({ isChords }) => isChords);
  return rightLyricCount >= Math.max(MIN_COLUMN_LYRIC_COUNT, neighborCount / 2) && hasOwnChords
    ? left.length + right.length
    : 0;
}

/** A gutter ends where rows start: just left of the left edges that most segments share. */
function listGutterCandidates(segments: ColumnSegment[], em: number): number[] {
  const minX = segments.reduce((x, { left }) => Math.min(x, left), Infinity) + MIN_COLUMN_WIDTH_EM * em;
  const groups = groupBy(
    segments.filter(({ left, isChords }) => left > minX && !isChords),
    ({ left }) => Math.floor(left - 0.5),
  );
  const edges = [...groups].sort(([, a], [, b]) => b.length - a.length).slice(0, MAX_GUTTER_CANDIDATE_COUNT);
  return edges.map(([x]) => x).sort((a, b) => a - b);
}

function splitSegments(segments: ColumnSegment[], em: number, depth: number): ColumnSegment[][] {
  const splits = (depth < MAX_SPLIT_DEPTH ? listGutterCandidates(segments, em) : []).flatMap((gutterX) =>
    findBands(segments, gutterX).map((band) => ({ band, score: scoreBand(band, gutterX, em) })),
  );
  const best = findMaximum(splits, ({ score }) => score);
  if (!best?.score) return segments.length > 0 ? [segments] : [];
  const { left, right } = best.band;
  const bandSegments = new Set([...left, ...right]);
  const others = segments.filter((segment) => !bandSegments.has(segment));
  const bandY = left[0]?.y ?? 0;
  const blocks = [others.filter(({ y }) => y < bandY), left, right, others.filter(({ y }) => y >= bandY)];
  return blocks.flatMap((block) => splitSegments(block, em, depth + 1));
}

/** Splits a page into blocks in reading order: a full-width header, each column, and whatever follows them. */
export function splitIntoBlocks(words: Word[], bodyFontSize: number, isChordWord: ChordWordTest): Word[][] {
  const segments = findSegments(words, SEGMENT_MAX_GAP_EM).map((segment) => {
    const isChords = segment.words.every(({ text }) => isChordWord(text) || !/\p{L}{2}/u.test(text));
    const isLyric = !isChords && segment.text.length >= MIN_LYRIC_LENGTH && parseSectionLabel(segment.text) === null;
    return { ...segment, isChords: isChords && segment.words.some(({ text }) => isChordWord(text)), isLyric };
  });
  return splitSegments(segments, bodyFontSize, 0).map((block) => block.flatMap((segment) => segment.words));
}
