import type { ClassifiedRow } from './classifyRows';
import { countCreditRows, createCommentRow, parseArtist, readCredits, removeCreditNote } from './credits';
import { parseMetadataRow, type SongFields } from './metadata';
import { keepText } from './row';
import { collectStyles } from './songStyles';
import { findTitle } from './title';

/** `Title - Artist` and `Title Chords by Artist`. A bare `by` needs a title in quotes or capitals: `Stand by Me`. */
const TITLE_AND_ARTIST_PATTERN = /^(.+?)(?: (?:[Cc]hords|[Tt]ab) by | - | ?[–—] |(?<=["”]|\p{Lu}{2}) by )(.+)$/u;

export interface SongHeader {
  fields: SongFields;
  /** The song's rows without the title, the artist and the rows that only give fields. */
  bodyRows: ClassifiedRow[];
}

/** Moves the fields out of the rows that give them. After the first chord only a row with nothing else counts. */
function extractFields(rows: ClassifiedRow[], knownFields: SongFields): SongHeader & { authorText: string } {
  let fields = knownFields;
  let authorText = '';
  let isInBody = false;
  const bodyRows = rows.map((classifiedRow): ClassifiedRow | null => {
    const { kind, row } = classifiedRow;
    isInBody ||= kind === 'chords' || kind === 'inline';
    const metadata = kind === 'text' ? parseMetadataRow(row.text) : null;
    if (!metadata || (isInBody && metadata.remainder !== '')) return classifiedRow;
    // A second key, tempo or time signature is a change in the middle of the song.
    const isChange = Object.entries(metadata.fields).some(
      ([name, value]) => (fields[name as keyof SongFields] ?? value) !== value,
    );
    fields = { ...metadata.fields, ...fields };
    if (isChange) return { ...classifiedRow, kind: 'comment' };
    if (metadata.fields.author) authorText = row.text;
    return metadata.remainder === '' ? null : { ...classifiedRow, row: keepText(row, metadata.remainder) };
  });
  return { fields, bodyRows: bodyRows.filter((row) => row !== null), authorText };
}

/** Separates the title, the artist and the other printed fields from the song's rows. `knownFields` win. */
export function extractHeader(songRows: ClassifiedRow[], knownFields: SongFields, fileName = ''): SongHeader {
  const { fields, bodyRows: rows, authorText } = extractFields(songRows, knownFields);
  const styles = collectStyles(rows);
  const title = fields.title === undefined ? findTitle(rows, styles, fileName) : null;
  if (!title) return { fields, bodyRows: rows };

  const followingRows = rows.slice(title.endIndex);
  const creditRowCount = countCreditRows(followingRows, styles, title.isStyled);
  const { artist, commentRows } = readCredits(followingRows.slice(0, creditRowCount));
  // Small print above the title is a running header.
  const notesAbove = rows
    .slice(0, title.startIndex)
    .filter(({ kind, style }) => kind === 'text' && (style?.fontSize ?? 0) >= (styles.mainLyricStyle?.fontSize ?? 0))
    .filter(({ row }) => row.text !== title.credit)
    .map((row): ClassifiedRow => ({ ...row, kind: 'comment' }));
  const creditedArtist = artist ?? parseArtist(title.credit);
  const author = fields.author && removeCreditNote(fields.author);
  // A credit that does not become the artist in full is kept as a comment.
  const otherCredits = [
    creditedArtist && !artist ? '' : title.credit,
    (creditedArtist ?? fields.artist) || author !== fields.author ? authorText : '',
  ];
  const titleCreditRows = otherCredits.filter(Boolean).map(createCommentRow);
  // With an artist of its own, a title keeps what follows its dash.
  const hasCredit = (creditedArtist ?? fields.artist ?? fields.author) !== undefined;
  const [, titlePart = title.text, artistPart] = (hasCredit ? null : TITLE_AND_ARTIST_PATTERN.exec(title.text)) ?? [];
  return {
    fields: {
      title: titlePart.replace(/^["“]([^"“”]+)["”]$/, '$1'),
      artist: creditedArtist ?? artistPart,
      ...fields,
      author,
    },
    bodyRows: [...notesAbove, ...titleCreditRows, ...commentRows, ...followingRows.slice(creditRowCount)],
  };
}
