import { MAX_ARTIST_LENGTH } from '../../song/song';
import type { ClassifiedRow } from './classifyRows';
import type { SongStyles } from './songStyles';

/** A header has at most this many rows under its title that look like lyrics. */
const MAX_PLAIN_CREDIT_ROW_COUNT = 2;
const MIN_WRAPPED_CREDIT_LENGTH = 55;
/** `Tune: Nicaea`, an address, or a credit. */
const HEADER_TEXT_PATTERN = /^\p{Lu}[\p{L} ]{1,20}: +\S|https?:\/\/|^[Bb]y \p{Lu}/u;
/** A labeled value, an address, a reference to a hymnal, or a playing instruction. */
const NOT_ARTIST_PATTERN =
  /^[^\p{L}\d'‘"“]|^\P{L}*$|^[\p{L} ]+:|=|\bbpm\b|https?:|www\.|\b(?:n|no|p)\. ?\d|\b(?:strum|slowly|moderately|intro|verse|chords?|notes?|play|capo)\b/iu;
const CREDIT_NOTE_PATTERN = /(?:, \d{4}\.?)?(?: +\(\p{Ll}[^()]*\))?$/u;
const CREDIT_SEPARATOR_PATTERN = / {3,}| [·|•] /;

function countLeadingTextRows(rows: ClassifiedRow[]): number {
  const index = rows.findIndex(({ kind, leadingLabel }) => kind !== 'text' || leadingLabel !== undefined);
  return index < 0 ? rows.length : index;
}

/** Counts the rows after the title that are credits and notes. The first stanza may have no chords, and is not. */
export function countCreditRows(rows: ClassifiedRow[], styles: SongStyles, isTitleStyled: boolean): number {
  const start = rows[0]?.kind === 'blank' && isTitleStyled ? 1 : 0;
  const blockEnd = start + countLeadingTextRows(rows.slice(start));
  // Under a styled title, a row in the lyric style that runs into the chords is the first lyric.
  const isBlockClosed = !isTitleStyled || ['blank', 'section'].includes(rows[blockEnd]?.kind ?? '');
  let count = isBlockClosed && blockEnd <= MAX_PLAIN_CREDIT_ROW_COUNT ? blockEnd : 0;
  const lyricFontSize = styles.mainLyricStyle?.fontSize ?? 0;
  for (let index = count; index < rows.length; index++) {
    const { kind, row, style, styleKey, leadingLabel } = rows[index] as ClassifiedRow;
    if (kind === 'blank') continue;
    const isStanzaStyle =
      styles.lyricKeys.has(styleKey) || (style?.fontSize === lyricFontSize && index > MAX_PLAIN_CREDIT_ROW_COUNT);
    if (kind !== 'text' || leadingLabel || (isStanzaStyle && !HEADER_TEXT_PATTERN.test(row.text.trim()))) break;
    count = index + 1;
  }
  return count;
}

export function createCommentRow(text: string): ClassifiedRow {
  return { kind: 'comment', row: { text }, style: undefined, styleKey: '' };
}

export function parseArtist(credit: string): string | undefined {
  const name = /^\((.*)\)$/.exec(credit)?.[1] ?? credit.replace(/^by:? /i, '');
  const isRemark = credit.startsWith('(') && /^\p{Ll}|^(?:\S+ ){4}/u.test(name);
  return isRemark || name.length > MAX_ARTIST_LENGTH || NOT_ARTIST_PATTERN.test(name) ? undefined : name;
}

/** Returns a writer's credit without the year or the remark that follows the name. */
export function removeCreditNote(credit: string): string {
  return credit.replace(CREDIT_NOTE_PATTERN, '');
}

/** Takes the artist from the first credit row, with the next one if it is wrapped. The others become comments. */
export function readCredits(creditRows: ClassifiedRow[]): { artist: string | undefined; commentRows: ClassifiedRow[] } {
  const commentRows = creditRows.map((row): ClassifiedRow => (row.kind === 'text' ? { ...row, kind: 'comment' } : row));
  const index = commentRows.findIndex(({ kind }) => kind === 'comment');
  const [firstRow, nextRow] = commentRows.slice(index);
  if (index < 0 || !firstRow) return { artist: undefined, commentRows };
  const isWrapped =
    firstRow.row.text.length >= MIN_WRAPPED_CREDIT_LENGTH && firstRow.style && nextRow?.styleKey === firstRow.styleKey;
  const text = isWrapped ? `${firstRow.row.text} ${nextRow.row.text}` : firstRow.row.text;
  const [credit = '', ...otherCredits] = text.trim().split(CREDIT_SEPARATOR_PATTERN);
  const artist = parseArtist(credit);
  if (artist === undefined) return { artist, commentRows };
  const restRows = otherCredits.length > 0 ? [createCommentRow(otherCredits.join(' · '))] : [];
  return { artist, commentRows: [...restRows, ...commentRows.slice(index + (isWrapped ? 2 : 1))] };
}
