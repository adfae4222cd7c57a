import type { ClassifiedRow } from './classifyRows';
import { parseMetadataRow, type SongFields } from './metadata';
import { getStyleKey, hasSameStyle } from './row';
import { findMaximum, groupBy } from './statistics';

/** More rows than this in the lyric style, with no break between them, are a stanza. */
const MAX_PLAIN_HEADER_ROW_COUNT = 3;
const MAX_PLAIN_TITLE_LENGTH = 70;
const MAX_ARTIST_ROW_LENGTH = 80;
const TITLE_MIN_SIZE_RATIO = 1.1;
const NOT_ARTIST_PATTERN = /^[([]|https?:|www\.|[:!?]|^\P{L}*$/u;

export interface SongHeader {
  fields: SongFields;
  /** The song's rows without the title, the artist and the rows that only give fields. */
  bodyRows: ClassifiedRow[];
}

/** A large song number or initial before the title is not part of it. */
function getTitleText({ row, style }: ClassifiedRow, text: string): string {
  const firstBox = row.boxes?.[0];
  const hasNumber = firstBox && style && !hasSameStyle(firstBox, style);
  return hasNumber ? text.replace(/^(?:\d+\.?|\S) +/, '') : text;
}

function parseTitle(text: string): SongFields {
  const [title = '', ...others] = text.trim().split(/ {5,}/);
  const match = /^(.+?)(?: (?:chords|tab) by | [-–—] )(.+)$/i.exec(title.replace(/\s+/g, ' '));
  return match ? { title: match[1], author: match[2] } : { title, ...(others[0] && { author: others[0] }) };
}

function findTitleIndex(headRows: ClassifiedRow[], lyricStyle: ClassifiedRow['style']): number {
  const candidates = headRows.filter(({ kind, row }) => kind === 'text' && /[\p{L}\d]/u.test(row.text));
  const largest = findMaximum(
    candidates.filter(({ row }) => /\p{L}/u.test(row.text)),
    ({ style }) => style?.fontSize ?? 0,
  );
  if (largest?.style && lyricStyle && largest.style.fontSize >= lyricStyle.fontSize * TITLE_MIN_SIZE_RATIO)
    return headRows.indexOf(largest);
  const first = candidates.find(({ style }) => (style?.fontSize ?? 0) >= (largest?.style?.fontSize ?? 0));
  if (!first) return -1;
  const index = headRows.indexOf(first);
  if (getStyleKey(first.style) !== getStyleKey(lyricStyle)) return index;
  const blockEnd = headRows.findIndex(({ kind }, other) => other > index && kind !== 'text');
  const blockLength = (blockEnd < 0 ? headRows.length : blockEnd) - index;
  const text = first.row.text.trim();
  return blockLength <= MAX_PLAIN_HEADER_ROW_COUNT && text.length <= MAX_PLAIN_TITLE_LENGTH && !text.endsWith(',')
    ? index
    : -1;
}

/** Moves the fields out of the rows that give them. In the body only a row that holds nothing else counts. */
function extractFields(rows: ClassifiedRow[], knownFields: SongFields): { fields: SongFields; rows: ClassifiedRow[] } {
  const headLength = countHeadRows(rows);
  let fields = knownFields;
  const keptRows = rows.flatMap((classifiedRow, index): ClassifiedRow[] => {
    const { kind, row } = classifiedRow;
    const metadata = kind === 'text' ? parseMetadataRow(row.text) : null;
    if (!metadata) return [classifiedRow];
    const isInBody = index >= headLength;
    if (isInBody && metadata.remainder !== '') return [classifiedRow];
    // A second key or tempo is a change in the middle of the song.
    const isChange = Object.entries(metadata.fields).some(
      ([name, value]) => (fields[name as keyof SongFields] ?? value) !== value,
    );
    fields = { ...metadata.fields, ...fields };
    if (isChange) return [{ ...classifiedRow, kind: 'comment' }];
    return metadata.remainder === '' ? [] : [{ ...classifiedRow, row: { text: metadata.remainder } }];
  });
  return { fields, rows: keptRows };
}

function countHeadRows(rows: ClassifiedRow[]): number {
  const bodyIndex = rows.findIndex(
    ({ kind, leadingLabel }) => leadingLabel !== undefined || !['text', 'blank', 'comment'].includes(kind),
  );
  return bodyIndex < 0 ? rows.length : bodyIndex;
}

/** Separates the title, the artist and the other printed fields from the song's rows. */
export function extractHeader(songRows: ClassifiedRow[], knownFields: SongFields): SongHeader {
  const { fields, rows } = extractFields(songRows, knownFields);
  const headRows = rows.slice(0, countHeadRows(rows));
  const lyricRowsByStyle = groupBy(
    rows.filter(({ kind }) => kind === 'text' || kind === 'inline'),
    ({ style }) => getStyleKey(style),
  );
  const lyricStyle = findMaximum(lyricRowsByStyle.values(), (styleRows) => styleRows.length)?.at(-1)?.style;
  const titleIndex = fields.title === undefined ? findTitleIndex(headRows, lyricStyle) : -1;
  const titleRow = headRows[titleIndex];
  if (!titleRow) return { fields, bodyRows: rows };

  const hasLyricStyle = ({ style }: ClassifiedRow) => getStyleKey(style) === getStyleKey(lyricStyle);
  const titleFields = parseTitle(getTitleText(titleRow, titleRow.row.text));
  const bodyRows: ClassifiedRow[] = headRows
    .slice(0, titleIndex)
    .flatMap((row) => (row.kind === 'text' && hasLyricStyle(row) ? { ...row, kind: 'comment' } : []));
  const blocks = splitAtBlankRows(headRows.slice(titleIndex + 1));
  let artist: string | undefined;
  blocks.forEach((block, blockIndex) => {
    // The last block runs into the first chord row or label, so in the lyric style it may be the start of a stanza.
    const touchesChords = blockIndex === blocks.length - 1 && rows[headRows.length]?.kind !== 'section';
    const isTitleBlock =
      blockIndex === 0 && block.length < MAX_PLAIN_HEADER_ROW_COUNT && !(touchesChords && !hasLyricStyle(titleRow));
    for (const row of block) {
      const text = row.row.text.trim();
      const isHeaderRow =
        row.kind === 'text' &&
        (isTitleBlock || !hasLyricStyle(row) || /^by \p{Lu}/iu.test(text)) &&
        !(block.length > MAX_PLAIN_HEADER_ROW_COUNT + 1);
      const isArtist =
        isHeaderRow &&
        artist === undefined &&
        blockIndex <= 1 &&
        text.length <= MAX_ARTIST_ROW_LENGTH &&
        !NOT_ARTIST_PATTERN.test(text.replace(/^by:/i, ''));
      if (isArtist) artist = text.replace(/^by:? /i, '');
      else bodyRows.push(isHeaderRow ? { ...row, kind: 'comment' } : row);
    }
    if (blockIndex < blocks.length - 1) bodyRows.push({ kind: 'blank', row: { text: '' }, style: undefined });
  });
  // `Title - Subtitle` stays whole when the artist is printed separately.
  const hasCredit = (artist ?? fields.artist ?? fields.author) !== undefined;
  const title = hasCredit ? getTitleText(titleRow, titleRow.row.text).trim().split(/ {5,}/)[0] : titleFields.title;
  return {
    fields: { ...titleFields, title, ...(artist && { artist }), ...fields },
    bodyRows: bodyRows.concat(rows.slice(headRows.length)),
  };
}

function splitAtBlankRows(rows: ClassifiedRow[]): ClassifiedRow[][] {
  const blocks: ClassifiedRow[][] = [[]];
  for (const row of rows) {
    if (row.kind === 'blank') blocks.push([]);
    else blocks.at(-1)?.push(row);
  }
  return blocks;
}
