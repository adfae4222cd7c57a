import { parseMetadataRow } from '../lines/metadata';
import { parseSectionLabel } from '../lines/sectionLabel';
import { isTablature } from '../lines/specialRows';
import { countWhere, groupBy } from '../lines/statistics';
import type { ChordWordTest } from './chordWords';
import { findSegments, type Segment } from './segments';
import { MAX_SCRIPT_OFFSET_EM, type WordPage } from './words';

/** Headers and footers lie within this share of the page's height from its edge. */
const MARGIN_HEIGHT_SHARE = 0.15;
const FOOTER_HEIGHT_SHARE = 0.1;
const SEGMENT_MAX_GAP_EM = 1.5;
/** The gap that sets a header or footer apart from the song. */
const MIN_MARGIN_GAP_EM = 2;
/** A footer in the size of the lyrics needs more than a stanza break above it. */
const MIN_LONE_FOOTER_GAP_EM = 3.2;
const SMALL_PRINT_MAX_SIZE_RATIO = 0.93;
const MIN_CHORD_WORD_SHARE = 0.4;
/** A row that starts this far across the page is centered or right-aligned. */
const MIN_OFFSET_FOOTER_X_SHARE = 0.3;
const PAGE_NUMBER_PATTERN = /^[-–— ]*\d{1,3}[-–— ]*$/;
/** `Page 2 of 3` is furniture wherever it stands. */
export const PAGE_LABEL_PATTERN =
  /^(?:(?:page|p[aá]gina|pág|pag|seite|p)[.:]? ?\d{1,3}(?: ?(?:\/|of|de|di|von|sur) ?\d{1,3})?|\d{1,3} (?:of|de|di|von|sur) \d{1,3})$/i;
const NUMBERED_HEADER_PATTERN = /\b(?:[Pp]age|Seite|[Pp]ágina) (?:\d{1,3}|[A-Z])$/;
/** What browsers print in the margins: the address, the date and `1/2`. */
const PRINT_STAMP_PATTERN = /^(?:https?:|file:|www\.)\S+$|^\d{1,4}[./-]\d{1,2}[./-]\d{1,4}\b/;

interface MarginSegment extends Segment {
  pageIndex: number;
  isFooter: boolean;
  /** Whether nothing is nearer to the page's edge. */
  isOutermost: boolean;
  /** Whether a gap separates it, with the rest of the margin, from the song. */
  isSetApart: boolean;
  /** Points from the outermost row to the next one. */
  gapInwards: number;
}

function holdsChords({ words, text }: Segment, isChordWord: ChordWordTest): boolean {
  const chordCount = countWhere(words, (word) => isChordWord(word.text));
  return chordCount >= words.length * MIN_CHORD_WORD_SHARE || /\[[A-H][^\]\s]{0,8}\]/.test(text);
}

/** Lists the segments in one margin, from the edge inwards, up to the first chord. */
function listMarginSegments(
  page: WordPage,
  pageIndex: number,
  isFooter: boolean,
  bodyFontSize: number,
  isChordWord: ChordWordTest,
): MarginSegment[] {
  const getDepth = (y: number) => (isFooter ? page.height - y : y);
  const maxDepth = page.height * MARGIN_HEIGHT_SHARE;
  const minGap = bodyFontSize * MIN_MARGIN_GAP_EM;
  const nearWords = page.words.filter(({ y }) => getDepth(y) < maxDepth + minGap);
  const segments = findSegments(nearWords, SEGMENT_MAX_GAP_EM).sort((a, b) => getDepth(a.y) - getDepth(b.y));
  const depths = segments.map(({ y }) => getDepth(y));
  const firstGapIndex = depths.findIndex((depth, index) => (depths[index + 1] ?? Infinity) - depth >= minGap);
  const isInOutermostRow = (depth: number) => depth - (depths[0] ?? 0) < bodyFontSize / 2;
  const gapInwards = (depths.find((depth) => !isInOutermostRow(depth)) ?? Infinity) - (depths[0] ?? 0);
  const chordDepth = depths[segments.findIndex((segment) => holdsChords(segment, isChordWord))] ?? Infinity;
  // Nearer to the edge than a chord lie its lyric in a footer, and its superscript in a header.
  const songDepth = chordDepth - (isFooter ? minGap : bodyFontSize * MAX_SCRIPT_OFFSET_EM);
  return segments.flatMap((segment, index) => {
    const depth = depths[index] ?? 0;
    const isOutermost = isInOutermostRow(depth);
    return depth < Math.min(maxDepth, songDepth)
      ? { ...segment, pageIndex, isFooter, isOutermost, isSetApart: index <= firstGapIndex, gapInwards }
      : [];
  });
}

function isPageStamp(
  { text, isFooter, isOutermost, isSetApart, pageIndex }: MarginSegment,
  pageCount: number,
): boolean {
  // On the first page such a header may hold the title.
  if (PAGE_LABEL_PATTERN.test(text) || (isOutermost && pageIndex > 0 && NUMBERED_HEADER_PATTERN.test(text)))
    return true;
  if (PAGE_NUMBER_PATTERN.test(text)) return isOutermost && (isFooter || isSetApart);
  return isOutermost && (PRINT_STAMP_PATTERN.test(text) || text === `${pageIndex + 1}/${pageCount}`);
}

/** Small print at the foot of a page is a footer. So is a lone row beside a page number or away from the left margin. */
function isFooterNote(segment: MarginSegment, page: WordPage, bodyFontSize: number, isBesideStamp: boolean): boolean {
  const { text, left, fontSize, y, isFooter, isOutermost, isSetApart, gapInwards } = segment;
  if (!isFooter || !isSetApart || y < page.height * (1 - FOOTER_HEIGHT_SHARE) || isSongContent(text)) return false;
  const isAlone = isOutermost && gapInwards >= MIN_LONE_FOOTER_GAP_EM * fontSize;
  const isOffset = left > page.width * MIN_OFFSET_FOOTER_X_SHARE;
  return fontSize < bodyFontSize * SMALL_PRINT_MAX_SIZE_RATIO || (isAlone && (isBesideStamp || isOffset));
}

function isSongContent(text: string): boolean {
  return parseMetadataRow(text) !== null || parseSectionLabel(text) !== null || isTablature(text);
}

/** Of a text that repeats at one position, the first page keeps a header, which may be the title, and any field. */
function findRunningSegments(segments: MarginSegment[], pageCount: number, bodyFontSize: number): MarginSegment[] {
  const groups = groupBy(segments, ({ text, y }) => `${Math.round(y / 2)}|${text.replace(/\d+/g, '#')}`);
  return [...groups.values()].flatMap((group) => {
    const [first] = group;
    const repeatCount = new Set(group.map(({ pageIndex }) => pageIndex)).size;
    if (!first || repeatCount < Math.max(2, (pageCount - 1) / 2) || isSongContent(first.text)) return [];
    // A refrain can end two pages by chance, but it is in the body size and follows its stanza closely.
    const isInMargin = ({ isSetApart, isOutermost, fontSize }: MarginSegment) =>
      isSetApart || (isOutermost && fontSize !== bodyFontSize);
    if (!group.every(isInMargin)) return [];
    return first.isFooter ? group : group.filter(({ pageIndex }) => pageIndex > 0);
  });
}

/** Removes page numbers, print stamps, and running headers and footers. */
export function removeFurniture(pages: WordPage[], bodyFontSize: number, isChordWord: ChordWordTest): WordPage[] {
  const segments = pages.flatMap((page, pageIndex) =>
    [false, true].flatMap((isFooter) => listMarginSegments(page, pageIndex, isFooter, bodyFontSize, isChordWord)),
  );
  const stamps = segments.filter((segment) => isPageStamp(segment, pages.length));
  const stampedFooterPages = new Set(stamps.filter(({ isFooter }) => isFooter).map(({ pageIndex }) => pageIndex));
  const footerNotes = segments.filter((segment) =>
    isFooterNote(
      segment,
      pages[segment.pageIndex] as WordPage,
      bodyFontSize,
      stampedFooterPages.has(segment.pageIndex),
    ),
  );
  const furniture = [...stamps, ...footerNotes, ...findRunningSegments(segments, pages.length, bodyFontSize)];
  const removedWords = new Set(furniture.flatMap(({ words }) => words));
  const pageIndexes = new Set(furniture.map(({ pageIndex }) => pageIndex));
  return pages.map((page, index) =>
    pageIndexes.has(index) ? { ...page, words: page.words.filter((word) => !removedWords.has(word)) } : page,
  );
}
