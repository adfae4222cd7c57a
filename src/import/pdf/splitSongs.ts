import { parseMetadataRow } from '../lines/metadata';
import { getMainBox, getStyleKey, type Row } from '../lines/row';
import { parseLabelPrefix, parseSectionLabel } from '../lines/sectionLabel';
import { countWhere, findMaximum, groupBy } from '../lines/statistics';
import type { ChordWordTest } from './chordWords';

/** A title this much larger than the lyrics starts a song anywhere. Any other title must start a page. */
const TITLE_MIN_SIZE_RATIO = 1.15;
const MAX_HEADER_ROW_COUNT = 5;
const MIN_SONG_ROW_COUNT = 3;
const CONTENTS_ENTRY_PATTERN = /(?:\. ?){4}|\p{L}.* \d{1,3}$/u;

interface DocumentRow {
  row: Row;
  /** Its index among the rows of its page. */
  pageRowIndex: number;
  hasChords: boolean;
  styleKey: string;
  fontSize: number;
}

function describeRow(row: Row, pageRowIndex: number, isChordWord: ChordWordTest): DocumentRow {
  const style = getMainBox(row);
  const words = row.text.split(/ +/);
  const hasChords = countWhere(words, isChordWord) > words.length / 2 || /\[[A-H][^\]\s]{0,8}\]/.test(row.text);
  return { row, pageRowIndex, hasChords, styleKey: getStyleKey(style), fontSize: style?.fontSize ?? 0 };
}

function canBeTitle({ row: { text }, hasChords }: DocumentRow): boolean {
  const isLabel = parseSectionLabel(text) !== null || parseLabelPrefix(text) !== null || text.endsWith(':');
  return (
    !hasChords &&
    /\p{L}.*[\p{L}\d]/u.test(text) &&
    !/^[([]/.test(text) &&
    !isLabel &&
    parseMetadataRow(text)?.remainder !== ''
  );
}

/** `Title (continued)` and `Title - page 2` repeat a title. */
function getTitleKey(text: string): string {
  return (
    text
      .split(/ {5,}/)[0]
      ?.toLowerCase()
      .replace(/\(?\b(?:cont(?:inued|'d|\.)?|page \d+)\)?$|[^\p{L}\d]/gu, '') ?? ''
  );
}

/** Finds the rows that look like the title of the first song: the largest heading on the page of the first chord. */
function findTitleIndexes(rows: DocumentRow[]): number[] {
  const bodyRow = findMaximum(
    groupBy(
      rows.filter(({ hasChords }) => !hasChords),
      ({ styleKey }) => styleKey,
    ).values(),
    (styleRows) => styleRows.length,
  )?.[0];
  if (!bodyRow) return [];
  const isLarge = ({ fontSize }: DocumentRow) => fontSize >= bodyRow.fontSize * TITLE_MIN_SIZE_RATIO;
  const startsPage = ({ pageRowIndex }: DocumentRow) => pageRowIndex === 0;
  const firstChordIndex = Math.max(
    0,
    rows.findIndex(({ hasChords }) => hasChords),
  );
  const pageStartIndex = firstChordIndex - (rows[firstChordIndex]?.pageRowIndex ?? 0);
  const headRows = rows.slice(pageStartIndex, Math.max(firstChordIndex, pageStartIndex + MAX_HEADER_ROW_COUNT));
  const firstTitle = findMaximum(headRows.filter(canBeTitle), ({ fontSize }) => fontSize);
  if (!firstTitle) return [];
  const hasKeyBelow = (index: number) =>
    rows.slice(index, index + MAX_HEADER_ROW_COUNT).some(({ row }) => parseMetadataRow(row.text)?.fields.key);
  return rows.flatMap((row, index) => {
    if (row.styleKey !== firstTitle.styleKey) return [];
    const isSetApart =
      isLarge(row) ||
      (startsPage(row) && !rows[index - 1]?.hasChords && (row.styleKey !== bodyRow.styleKey || hasKeyBelow(index)));
    return (row === firstTitle || isSetApart) && canBeTitle(row) ? index : [];
  });
}

function isContents(rows: DocumentRow[]): boolean {
  return (
    countWhere(rows, ({ row }) => CONTENTS_ENTRY_PATTERN.test(row.text)) > rows.length / 2 &&
    !rows.some(({ hasChords }) => hasChords)
  );
}

/** Splits the rows of a songbook or set at each title. Its cover and table of contents are dropped. */
export function splitSongs(rowsByPage: Row[][], isChordWord: ChordWordTest): Row[][] {
  const rows = rowsByPage.flatMap((pageRows) => pageRows.map((row, index) => describeRow(row, index, isChordWord)));
  const titleIndexes = new Set(findTitleIndexes(rows));
  const songs: DocumentRow[][] = [[]];
  let titleKey: string | undefined;
  rows.forEach((documentRow, index) => {
    let song = songs.at(-1) as DocumentRow[];
    if (titleIndexes.has(index) && !(titleIndexes.has(index - 1) && documentRow.pageRowIndex > 0)) {
      const key = getTitleKey(documentRow.row.text);
      if (key === titleKey) return;
      // The few rows above a title at the top of its page are its header.
      const headerRows = song.slice(song.length - documentRow.pageRowIndex);
      const hasHeader =
        documentRow.pageRowIndex <= song.length &&
        headerRows.length < MIN_SONG_ROW_COUNT &&
        headerRows.every(({ hasChords }) => !hasChords);
      song = hasHeader ? song.splice(song.length - headerRows.length) : [];
      songs.push(song);
      titleKey = key;
    }
    song.push(documentRow);
  });
  const [frontMatter = [], ...titledSongs] = songs;
  if (titledSongs.length <= 1 && frontMatter.length <= MAX_HEADER_ROW_COUNT)
    return [songs.flat().map(({ row }) => row)];
  const keptSongs = titledSongs.filter(
    (song) => (song.length >= MIN_SONG_ROW_COUNT || song.some(({ hasChords }) => hasChords)) && !isContents(song),
  );
  if (keptSongs.length <= 1) return [songs.flat().map(({ row }) => row)];
  return (frontMatter.some(({ hasChords }) => hasChords) ? [frontMatter, ...keptSongs] : keptSongs).map((song) =>
    song.map(({ row }) => row),
  );
}
