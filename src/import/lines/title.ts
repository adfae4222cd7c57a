import type { ClassifiedRow } from './classifyRows';
import { hasSameStyle } from './row';
import type { SongStyles } from './songStyles';
import { findMaximum } from './statistics';

export interface Title {
  text: string;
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

/** A song number or an initial in its own style is not part of the title. */
function getTitleText({ row, style }: ClassifiedRow): string {
  const firstBox = row.boxes?.[0];
  const hasOrnament = firstBox && style && !hasSameStyle(firstBox, style);
  return (hasOrnament ? row.text.replace(/^(?:\d+\.?|\S) {2,}/, '') : row.text).trim();
}

function canBeTitle({ kind, row }: ClassifiedRow): boolean {
  return kind === 'text' && /[\p{L}\d]/u.test(row.text) && !/^\p{L}+: |^\d{1,3}$|^https?:/u.test(row.text);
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

/** Finds the title: the largest row before the first chord, or else the song's first row. */
export function findTitle(rows: ClassifiedRow[], styles: SongStyles): Title | null {
  const topRows = rows.slice(0, MAX_ROWS_BEFORE_TITLE);
  const chordIndex = topRows.findIndex(({ kind }) => kind === 'chords' || kind === 'inline');
  const headRows = chordIndex < 0 ? topRows : topRows.slice(0, chordIndex);
  const getFontSize = (row?: ClassifiedRow) => row?.style?.fontSize ?? 0;
  const lyricFontSize = styles.mainLyricStyle?.fontSize ?? 0;
  const largestRow = findMaximum(headRows.filter(canBeTitle), getFontSize);
  const isLarge = getFontSize(largestRow) > lyricFontSize * LARGE_TITLE_MIN_SIZE_RATIO;
  const titleRow = isLarge
    ? largestRow
    : headRows.find((row) => row.kind !== 'blank' && getFontSize(row) >= getFontSize(largestRow));
  if (!titleRow || !canBeTitle(titleRow)) return null;

  const startIndex = rows.indexOf(titleRow);
  // A song number looks like a verse number, but a verse goes on in the next row.
  if (titleRow.leadingLabel && !isLarge && rows[startIndex + 1]?.kind !== 'blank') return null;
  const isStyled = !styles.lyricKeys.has(titleRow.styleKey);
  if (!isStyled && !isPlainTitle(rows, startIndex)) return null;
  const text = getTitleText(titleRow);
  const nextIndex = rows[startIndex + 1]?.kind === 'blank' ? startIndex + 2 : startIndex + 1;
  const nextRow = rows[nextIndex];
  const isWrapped =
    isLarge &&
    text.length >= MIN_WRAPPED_TITLE_LENGTH &&
    nextRow?.kind === 'text' &&
    nextRow.styleKey === titleRow.styleKey &&
    !/^\(|^by /i.test(nextRow.row.text);
  return isWrapped
    ? { text: `${text} ${nextRow.row.text}`, startIndex, endIndex: nextIndex + 1, isStyled }
    : { text, startIndex, endIndex: startIndex + 1, isStyled };
}
