import { isBareLabel } from '../lines/sectionLabel';
import { flatten } from '../lines/statistics';
import type { ColumnSegment } from './bands';
import type { ChordWordTest } from './chordWords';
import { findColumnBand } from './gutters';
import { findSegments, type Segment } from './segments';
import type { Word } from './words';

/** Wider than the space of a monospace font, and narrower than the narrowest gutter. */
const SEGMENT_MAX_GAP_EM = 0.7;
const MIN_LYRIC_LENGTH = 8;
const MAX_SPLIT_DEPTH = 6;
const MAX_GUTTER_WIDTH_EM = 2;
/** Bar lines, beat marks and counts. */
const MARK_PATTERN = /^\P{L}*(?:\p{L}\P{L}*)?$/u;

function getRole({ words, text }: Segment, isChordWord: ChordWordTest): ColumnSegment['role'] {
  if (words.every((word) => isChordWord(word.text) || MARK_PATTERN.test(word.text))) {
    return words.some((word) => isChordWord(word.text)) ? 'chords' : 'other';
  }
  // A character of an unspaced script is a syllable.
  const length = text.charCodeAt(0) > 0x2e80 ? 2 * text.length : text.length;
  return length >= MIN_LYRIC_LENGTH && !isBareLabel(text.replace(/:$/, '')) ? 'lyric' : 'other';
}

function splitSegments(segments: ColumnSegment[], em: number, depth: number): ColumnSegment[][] {
  const band = depth < MAX_SPLIT_DEPTH ? findColumnBand(segments, em) : undefined;
  if (!band) return segments.length > 0 ? [segments] : [];
  const bandSegments = new Set([...band.left, ...band.right]);
  const others = segments.filter((segment) => !bandSegments.has(segment));
  const bandY = band.left[0]?.y ?? 0;
  const blocks = [others.filter(({ y }) => y < bandY), band.left, band.right, others.filter(({ y }) => y >= bandY)];
  return blocks.flatMap((block) => splitSegments(block, em, depth + 1));
}

/** Splits a page into blocks in reading order: a full-width header, each column, and whatever follows them. */
export function splitIntoBlocks(words: Word[], bodyFontSize: number, isChordWord: ChordWordTest): Word[][] {
  const segments = findSegments(words, SEGMENT_MAX_GAP_EM).map((segment) =>
    Object.assign(segment, { role: getRole(segment, isChordWord) }),
  );
  return splitSegments(segments, bodyFontSize, 0).map((block) => flatten(block.map((segment) => segment.words)));
}

function getBounds(words: Word[]): { left: number; right: number; top: number; bottom: number } {
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { left, right, y } of words) {
    bounds.left = Math.min(bounds.left, left);
    bounds.right = Math.max(bounds.right, right);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** Estimates how far the text of each block could run: to near the next column, or to a margin like the left one. */
export function estimateRightEdges(blocks: Word[][], pageWidth: number, bodyFontSize: number): number[] {
  const allBounds = blocks.map(getBounds);
  const marginX = pageWidth - allBounds.reduce((x, { left }) => Math.min(x, left), Infinity);
  return allBounds.map(({ left, top, bottom }) => {
    const rightNeighbors = allBounds.filter((other) => other.left > left && other.top < bottom && other.bottom > top);
    return rightNeighbors.reduce((x, other) => Math.min(x, other.left), marginX) - MAX_GUTTER_WIDTH_EM * bodyFontSize;
  });
}
