import type { ClassifiedRow } from './classifyRows';

import type { SongStyles } from './songStyles';
import { findMaximum } from './statistics';

export interface Title {
  text: string;
  /** Usually the artist: a heading above the title, or the rest of its row in smaller type or after a wide gap. */
  credit: string;
  /** The range of its rows. */
  startIndex: number;
  endIndex: number;
  /** Whether its style differs from the lyrics'. */
  isStyled: boolean;
}

const MAX_ROWS_BEFORE_TITLE = 12;
const LARGE_TITLE_MIN_SIZE_RATIO = 1.1;
/** A first block with more rows in the lyric style than this is a stanza. */
const MAX_PLAIN_HEADER_ROW_COUNT = 3;
const MAX_PLAIN_TITLE_LENGTH = 70;
/** A shorter title would not have been wrapped. */
const MIN_WRAPPED_TITLE_LENGTH = 25;

const CREDIT_MAX_SIZE_RATIO = 0.85;
/** A shorter heading is part of a file name by chance. */
const MIN_NAMED_TITLE_LENGTH = 3;

/** The size of the row's first word. A song number or an initial before it may be larger. */
function getFontSize(classifiedRow: ClassifiedRow | undefined): number {
  const { text = '', boxes = [] } = classifiedRow?.row ?? {};
  return boxes[Math.max(0, text.search(/\p{L}{2}/u))]?.fontSize ?? classifiedRow?.style?.fontSize ?? 0;
}

function splitTitleRow(titleRow: ClassifiedRow): { text: string; credit: string } {
  const { text, boxes = [] } = titleRow.row;
  const fontSize = getFontSize(titleRow);
  const start = boxes[0] && boxes[0].fontSize !== fontSize ? (/^(?:\d+\.?|\S) {2,}/.exec(text)?.[0].length ?? 0) : 0;
  // Small capitals are smaller too, but they continue a word.
  const smallIndex = boxes.findIndex(
    (box, index) =>
      index > start &&
      box.fontSize < fontSize * CREDIT_MAX_SIZE_RATIO &&
      /^[ -]./.test(text.slice(index - 1, index + 1)),
  );
  const end = smallIndex < 0 ? text.length : smallIndex;
  const [title = '', ...others] = text.slice(start, end).trim().split(/ {5,}/);
  return {
    text: title.replace(/^(?:#\d+|\d+\.\d+) +|[ -]+$| Chords$/g, ''),
    credit: [...others, text.slice(end)]
      .join(' ')
      .replace(/^[ –-]+/, '')
      .trim(),
  };
}

function canBeTitle({ row }: ClassifiedRow): boolean {
  return /[\p{L}\d]/u.test(row.text) && !/^\p{L}+: |^\d{1,3}$|^https?:/u.test(row.text);
}

/** A title in the lyric style is the first row, and is short, and does not begin a stanza. */
function isPlainTitle(rows: ClassifiedRow[], index: number): boolean {
  const text = rows[index]?.row.text.trim() ?? '';
  const blockRows = rows.slice(index, index + MAX_PLAIN_HEADER_ROW_COUNT + 1);
  const startsStanza =
    blockRows.length > MAX_PLAIN_HEADER_ROW_COUNT &&
    blockRows.every(({ kind, row }) => kind === 'text' && !row.text.includes(': '));
  return !startsStanza && text.length <= MAX_PLAIN_TITLE_LENGTH && !text.endsWith(',');
}

function addWrappedRow(title: Title, rows: ClassifiedRow[]): Title {
  // The line spacing of large type can pass for a stanza break.
  const nextIndex = rows[title.endIndex]?.kind === 'blank' ? title.endIndex + 1 : title.endIndex;
  const nextRow = rows[nextIndex];
  const isWrapped =
    title.text.length >= MIN_WRAPPED_TITLE_LENGTH &&
    nextRow?.kind === 'text' &&
    nextRow.styleKey === rows[title.startIndex]?.styleKey &&
    !/^\(|^by /i.test(nextRow.row.text);
  return isWrapped ? { ...title, text: `${title.text} ${nextRow.row.text}`, endIndex: nextIndex + 1 } : title;
}

function toComparableText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** An artist may be printed as large as the title. Of two such rows, finds the only one that `fileName` contains. */
function findNamedRow(rows: ClassifiedRow[], minSize: number, fileName: string): ClassifiedRow | undefined {
  const largeRows = rows.filter((row) => getFontSize(row) > minSize);
  if (largeRows.length !== 2) return undefined;
  const namedRows = largeRows.filter((row) => {
    const text = toComparableText(splitTitleRow(row).text);
    return text.length >= MIN_NAMED_TITLE_LENGTH && toComparableText(fileName).includes(text);
  });
  return namedRows.length === 1 ? namedRows[0] : undefined;
}

/** Finds the title: the largest row before the first chord, or else the song's first row. */
export function findTitle(rows: ClassifiedRow[], styles: SongStyles, fileName: string): Title | null {
  const minLargeSize = (styles.mainLyricStyle?.fontSize ?? 0) * LARGE_TITLE_MIN_SIZE_RATIO;
  // A title may name its key in brackets, which looks like an inline chord.
  const isText = (row: ClassifiedRow) =>
    row.kind === 'text' ||
    (row.kind === 'inline' &&
      row.line.text !== '' &&
      !row.line.chords.some(({ pos }) => pos === 0) &&
      getFontSize(row) > minLargeSize);
  const topRows = rows.slice(0, MAX_ROWS_BEFORE_TITLE);
  const chordIndex = topRows.findIndex((row) => row.kind === 'chords' || (row.kind === 'inline' && !isText(row)));
  const headRows = chordIndex < 0 ? topRows : topRows.slice(0, chordIndex);
  const candidates = headRows.filter(isText).filter(canBeTitle);
  const largestRow = findMaximum(candidates, getFontSize);
  const isLarge = getFontSize(largestRow) > minLargeSize;
  const minRivalSize = Math.max(minLargeSize, getFontSize(largestRow) * CREDIT_MAX_SIZE_RATIO);
  const titleRow = isLarge
    ? (findNamedRow(candidates, minRivalSize, fileName) ?? largestRow)
    : headRows.find((row) => row.kind !== 'blank' && getFontSize(row) >= getFontSize(largestRow));
  if (!titleRow || !isText(titleRow) || !canBeTitle(titleRow)) return null;

  const startIndex = rows.indexOf(titleRow);
  // A song number looks like a verse number, but a verse goes on in the next row.
  const isStyled = isLarge || !styles.lyricKeys.has(titleRow.styleKey);
  if (titleRow.leadingLabel && !isStyled && rows[startIndex + 1]?.kind !== 'blank') return null;
  if (!isStyled && !isPlainTitle(rows, startIndex)) return null;
  const title = { ...splitTitleRow(titleRow), startIndex, endIndex: startIndex + 1, isStyled };
  if (isLarge && largestRow && rows.indexOf(largestRow) < startIndex) title.credit ||= largestRow.row.text;
  return isLarge ? addWrappedRow(title, rows) : title;
}
