import { parseMetadataRow } from '../lines/metadata';
import { getRowStyle, type Row } from '../lines/row';
import { parseLabelPrefix, parseSectionLabel } from '../lines/sectionLabel';
import { countWhere, findMaximum, getQuantile, groupBy } from '../lines/statistics';
import { BRACKETED_CHORD_PATTERN, type ChordWordTest } from './chordWords';
import { findNumberedTitles } from './numberedTitles';

export interface DocumentRow {
  row: Row;
  /** Its index among the rows of its page. */
  pageRowIndex: number;
  hasChords: boolean;
  letterCount: number;
  /** Font and size. Color is left out, since a title may be white on a banner. */
  typeface: string;
  fontSize: number;
}

/** A title this much larger than the lyrics starts a song anywhere. Any other title must start a page. */
const TITLE_MIN_SIZE_RATIO = 1.12;
const PAGE_HEADING_MIN_SIZE_RATIO = 1.25;
const MAX_HEADING_ROW_INDEX = 3;
export const MAX_HEADER_ROW_COUNT = 5;
/** Bar lines and beat marks are no words. */
const WORD_PATTERN = /[^\s|/*.-]\S*/g;

function hasRaisedChord({ text, boxes = [] }: Row, fontSize: number): boolean {
  return boxes.some(
    (box, index) =>
      box.fontSize < fontSize * 0.9 &&
      /^[A-H]/.test(text.charAt(index)) &&
      !/[a-z]{2}/.test(text.slice(index + 1, index + 3)),
  );
}

export function describeRow(row: Row, pageRowIndex: number, isChordWord: ChordWordTest): DocumentRow {
  const { style, isMixed } = getRowStyle(row);
  const { font, fontSize = 0 } = style ?? {};
  const words = row.text.match(WORD_PATTERN) ?? [];
  const chordCount = countWhere(words, isChordWord);
  const hasChords =
    chordCount > words.length / 2 ||
    BRACKETED_CHORD_PATTERN.test(row.text) ||
    (isMixed && chordCount > 0 && hasRaisedChord(row, fontSize));
  const letterCount = words.reduce((count, word) => count + word.length, 0);
  return { row, pageRowIndex, hasChords, letterCount, typeface: `${font?.name} ${Math.round(fontSize * 2)}`, fontSize };
}

function canBeTitle({ row: { text } }: DocumentRow): boolean {
  const isLabel = parseSectionLabel(text) !== null || parseLabelPrefix(text) !== null || text.endsWith(':');
  const hasWords =
    /\p{L}{2}/u.test(text.replace(/\b[A-H]\S{0,2}(?!\S)/g, '')) &&
    !/^[([][^()[\]]*[)\]]$|\[[A-H]\S{0,6}\]\S*\s*\p{L}/u.test(text);
  return hasWords && !isLabel && parseMetadataRow(text)?.remainder !== '';
}

/** The first song's title is the largest heading on the page of the first chord. */
function findFirstTitle(rows: DocumentRow[], isSungRow: (row: DocumentRow) => boolean): DocumentRow | undefined {
  const firstChordIndex = rows.findIndex(isSungRow);
  const pageStartIndex = firstChordIndex - (rows[firstChordIndex]?.pageRowIndex ?? 0);
  const headRows =
    firstChordIndex < 0 ? rows.slice(0, MAX_HEADER_ROW_COUNT) : rows.slice(pageStartIndex, firstChordIndex);
  return findMaximum(headRows.filter(canBeTitle), ({ fontSize }) => fontSize);
}

/** A set may join files with different fonts, so a heading far larger than the rest of its page is a title too. */
function findPageHeading(rows: DocumentRow[], startIndex: number): number | undefined {
  let endIndex = startIndex + 1;
  while (rows[endIndex]?.pageRowIndex) endIndex++;
  const pageRows = rows.slice(startIndex, endIndex);
  const heading = findMaximum(pageRows, ({ fontSize }) => fontSize);
  const medianFontSize =
    getQuantile(
      pageRows.map(({ fontSize }) => fontSize),
      0.5,
    ) ?? 0;
  const isHeading =
    heading &&
    heading.pageRowIndex < MAX_HEADING_ROW_INDEX &&
    heading.fontSize >= medianFontSize * PAGE_HEADING_MIN_SIZE_RATIO;
  const hasChordsAbove = pageRows.slice(0, (heading?.pageRowIndex ?? 0) + 1).some(({ hasChords }) => hasChords);
  return isHeading && !hasChordsAbove && canBeTitle(heading) ? startIndex + heading.pageRowIndex : undefined;
}

/** Finds the rows that look like the first song's title or continue its numbering, by their index. */
export function findTitleIndexes(rows: DocumentRow[]): Set<number> {
  const countCharacters = (typefaceRows: DocumentRow[]) =>
    typefaceRows.reduce((count, { letterCount }) => count + letterCount, 0);
  const bodyRow = findMaximum(groupBy(rows, ({ typeface }) => typeface).values(), countCharacters)?.[0];
  const isLarge = ({ fontSize }: DocumentRow) => fontSize >= (bodyRow?.fontSize ?? 0) * TITLE_MIN_SIZE_RATIO;
  // A title may name its key in parentheses.
  const isSungRow = (row?: DocumentRow) =>
    row !== undefined && row.hasChords && !(isLarge(row) && /\)$/.test(row.row.text));
  const firstTitle = findFirstTitle(rows, isSungRow);
  const hasKeyBelow = (index: number) =>
    rows.slice(index, index + MAX_HEADER_ROW_COUNT).some(({ row }) => parseMetadataRow(row.text)?.fields.key);
  const numberedTitles = new Set(
    findNumberedTitles(
      rows.map(({ row }) => row),
      (bodyRow?.fontSize ?? 0) * TITLE_MIN_SIZE_RATIO,
    ),
  );
  const titleIndexes = new Set<number>();
  rows.forEach((row, index) => {
    if (numberedTitles.has(row.row)) titleIndexes.add(index);
    if (row.pageRowIndex === 0) {
      const headingIndex = findPageHeading(rows, index);
      if (headingIndex !== undefined) titleIndexes.add(headingIndex);
    }
    if (row.typeface !== firstTitle?.typeface || isSungRow(row)) return;
    const startsPage = row.pageRowIndex === 0 && (row.typeface !== bodyRow?.typeface || hasKeyBelow(index));
    if ((row === firstTitle || isLarge(row) || startsPage) && canBeTitle(row)) titleIndexes.add(index);
  });
  return titleIndexes;
}
