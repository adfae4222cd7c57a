import { MAX_ARTIST_LENGTH } from '../../song/song';
import type { ClassifiedRow } from './classifyRows';
import { parseMetadataRow, type SongFields } from './metadata';
import { keepText } from './row';
import { collectStyles, type SongStyles } from './songStyles';
import { findTitle } from './title';

/** A header has at most this many rows under its title that look like lyrics. */
const MAX_PLAIN_CREDIT_ROW_COUNT = 2;
const MIN_WRAPPED_CREDIT_LENGTH = 55;
/** `Tune: Nicaea`, an address, or a credit. */
const HEADER_TEXT_PATTERN = /^\p{Lu}[\p{L} ]{1,20}: +\S|https?:\/\/|^[Bb]y \p{Lu}/u;
/** A labeled value, an address, a reference to a hymnal, or a playing instruction. */
const NOT_ARTIST_PATTERN =
  /^[^\p{L}\d'‘"“]|^\P{L}*$|^[\p{L} ]+:|https?:|www\.|\b(?:n|no|p)\. ?\d|\b(?:strum|slowly|moderately|intro|verse|chords?|notes?|play|capo)\b/iu;
/** `Title - Artist` and `Title Chords by Artist`. A bare `by` needs a title in quotes or capitals: `Stand by Me`. */
const TITLE_AND_ARTIST_PATTERN = /^(.+?)(?: (?:[Cc]hords|[Tt]ab) by | - | ?[–—] |(?<=["”]|\p{Lu}{2}) by )(.+)$/u;
const CREDIT_SEPARATOR_PATTERN = / {3,}| [·|•] /;

export interface SongHeader {
  fields: SongFields;
  /** The song's rows without the title, the artist and the rows that only give fields. */
  bodyRows: ClassifiedRow[];
}

/** Moves the fields out of the rows that give them. After the first chord only a row with nothing else counts. */
function extractFields(rows: ClassifiedRow[], knownFields: SongFields): SongHeader {
  let fields = knownFields;
  let isInBody = false;
  const bodyRows = rows.flatMap((classifiedRow): ClassifiedRow[] => {
    const { kind, row } = classifiedRow;
    isInBody ||= kind === 'chords' || kind === 'inline';
    const metadata = kind === 'text' ? parseMetadataRow(row.text) : null;
    if (!metadata || (isInBody && metadata.remainder !== '')) return [classifiedRow];
    // A second key, tempo or time signature is a change in the middle of the song.
    const isChange = Object.entries(metadata.fields).some(
      ([name, value]) => (fields[name as keyof SongFields] ?? value) !== value,
    );
    fields = { ...metadata.fields, ...fields };
    if (isChange) return [{ ...classifiedRow, kind: 'comment' }];
    return metadata.remainder === '' ? [] : [{ ...classifiedRow, row: keepText(row, metadata.remainder) }];
  });
  return { fields, bodyRows };
}

function countLeadingTextRows(rows: ClassifiedRow[]): number {
  const index = rows.findIndex(({ kind, leadingLabel }) => kind !== 'text' || leadingLabel !== undefined);
  return index < 0 ? rows.length : index;
}

/** Counts the rows after the title that are credits and notes. The first stanza may have no chords, and is not. */
function countCreditRows(rows: ClassifiedRow[], styles: SongStyles, isTitleStyled: boolean): number {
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

function createCommentRow(text: string): ClassifiedRow {
  return { kind: 'comment', row: { text }, style: undefined, styleKey: '' };
}

function parseArtist(credit: string): string | undefined {
  const name = /^\((.*)\)$/.exec(credit)?.[1] ?? credit.replace(/^by:? /i, '');
  const isRemark = credit.startsWith('(') && /^\p{Ll}|^(?:\S+ ){4}/u.test(name);
  return isRemark || name.length > MAX_ARTIST_LENGTH || NOT_ARTIST_PATTERN.test(name) ? undefined : name;
}

/** Takes the artist from the first credit row, with the next one if it is wrapped. The others become comments. */
function readCredits(creditRows: ClassifiedRow[]): { artist: string | undefined; commentRows: ClassifiedRow[] } {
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

/** Separates the title, the artist and the other printed fields from the song's rows. `knownFields` win. */
export function extractHeader(songRows: ClassifiedRow[], knownFields: SongFields): SongHeader {
  const { fields, bodyRows: rows } = extractFields(songRows, knownFields);
  const styles = collectStyles(rows);
  const title = fields.title === undefined ? findTitle(rows, styles) : null;
  if (!title) return { fields, bodyRows: rows };

  const followingRows = rows.slice(title.endIndex);
  const creditRowCount = countCreditRows(followingRows, styles, title.isStyled);
  const { artist, commentRows } = readCredits(followingRows.slice(0, creditRowCount));
  // Small print above the title is a running header.
  const notesAbove = rows
    .slice(0, title.startIndex)
    .filter(({ kind, style }) => kind === 'text' && (style?.fontSize ?? 0) >= (styles.mainLyricStyle?.fontSize ?? 0))
    .map((row): ClassifiedRow => ({ ...row, kind: 'comment' }));
  const creditedArtist = artist ?? parseArtist(title.credit);
  const titleCreditRows = title.credit === '' || (!artist && creditedArtist) ? [] : [createCommentRow(title.credit)];
  // With an artist of its own, a title keeps what follows its dash.
  const hasCredit = (creditedArtist ?? fields.artist ?? fields.author) !== undefined;
  const [, titlePart = title.text, artistPart] = (hasCredit ? null : TITLE_AND_ARTIST_PATTERN.exec(title.text)) ?? [];
  return {
    fields: { title: titlePart.replace(/^["“]([^"“”]+)["”]$/, '$1'), artist: creditedArtist ?? artistPart, ...fields },
    bodyRows: [...notesAbove, ...titleCreditRows, ...commentRows, ...followingRows.slice(creditRowCount)],
  };
}
