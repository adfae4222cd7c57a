import type { Row } from '../lines/row';
import { parseSectionLabel } from '../lines/sectionLabel';
import { countWhere, flatten } from '../lines/statistics';
import type { ChordWordTest } from './chordWords';
import { describeRow, findTitleIndexes, MAX_HEADER_ROW_COUNT, type DocumentRow } from './titleRows';

const MIN_SONG_ROW_COUNT = 3;
const MIN_CONTENTS_ENTRY_COUNT = 3;
/** A title with leader dots or a page number. */
const CONTENTS_ENTRY_PATTERN = /[\p{L}.)!?∼~·] *[ .]\d{1,3}$/u;
const CONTINUATION_PATTERN = /\(?\b(?:cont(?:inued|'d|\.)?|page \d+)\)?$/;

function isContentsPage(rows: Row[]): boolean {
  const entryCount = countWhere(
    rows,
    ({ text }) => /\d/.test(text.slice(-1)) && CONTENTS_ENTRY_PATTERN.test(text) && parseSectionLabel(text) === null,
  );
  return entryCount >= Math.max(MIN_CONTENTS_ENTRY_COUNT, rows.length * 0.6);
}

/** Equal for `Title`, `Title (continued)` and `Title - page 2`. */
function getTitleKey(text: string): string {
  const [title = ''] = text.toLowerCase().split(/ {5,}(?=key|page)/);
  return title.replace(CONTINUATION_PATTERN, '').replace(/[^\p{L}\d]/gu, '');
}

function hasChords(rows: DocumentRow[]): boolean {
  return rows.some((row) => row.hasChords);
}

/** A table of contents without page numbers repeats the titles. */
function listsTitles(part: DocumentRow[], titleKeys: Set<string>): boolean {
  const entryCount = countWhere(part, ({ row }) => titleKeys.has(getTitleKey(row.text.split(/ - | {2}/)[0] ?? '')));
  return entryCount >= Math.max(MIN_CONTENTS_ENTRY_COUNT, part.length / 2);
}

/** Returns the rows before the first title, then the rows of each title. A repeated title is a running header. */
function splitAtTitles(rows: DocumentRow[]): DocumentRow[][] {
  const titleIndexes = findTitleIndexes(rows);
  let part: DocumentRow[] = [];
  const parts = [part];
  let titleKey: string | undefined;
  rows.forEach((documentRow, index) => {
    const { row, pageRowIndex } = documentRow;
    const continuesTitle =
      titleIndexes.has(index - 1) && pageRowIndex > 0 && rows[index - 1]?.typeface === documentRow.typeface;
    if (titleIndexes.has(index) && !continuesTitle) {
      if (getTitleKey(row.text) === titleKey) return;
      titleKey = getTitleKey(row.text);
      // A row or two above a title at the top of its page are its header, unless they end the song before.
      const headerStart = part.length - pageRowIndex;
      const bodyTypefaces = new Set(
        part
          .slice(0, Math.max(0, headerStart))
          .slice(-MAX_HEADER_ROW_COUNT)
          .map(({ typeface }) => typeface),
      );
      const hasHeader =
        pageRowIndex < MIN_SONG_ROW_COUNT &&
        headerStart >= 0 &&
        part
          .slice(headerStart)
          .every(
            (above) => !above.hasChords && above.fontSize <= documentRow.fontSize && !bodyTypefaces.has(above.typeface),
          );
      part = hasHeader ? part.splice(headerStart) : [];
      parts.push(part);
    }
    part.push(documentRow);
  });
  return parts;
}

/** Splits the rows of a songbook or set at each title. Its cover, contents and index are dropped. */
export function splitSongs(rowsByPage: Row[][], isChordWord: ChordWordTest): Row[][] {
  const songPages = rowsByPage.length > 1 ? rowsByPage.filter((rows) => !isContentsPage(rows)) : rowsByPage;
  const rows = flatten(songPages.map((pageRows) => pageRows.map((row, index) => describeRow(row, index, isChordWord))));
  const [frontMatter = [], ...titledParts] = splitAtTitles(rows);
  const titleKeys = new Set(titledParts.map((part) => getTitleKey(part[0]?.row.text ?? '')));
  const songs: DocumentRow[][] = hasChords(frontMatter) ? [frontMatter] : [];
  for (const part of titledParts) {
    const previous = songs.at(-1);
    const isShort = (minRowCount: number) => part.length < minRowCount && !hasChords(part);
    // A heading alone names a chapter. With next to nothing under it, it is a closing note or the cover.
    if (!hasChords(part) && ((part.length === 1 && part !== titledParts.at(-1)) || listsTitles(part, titleKeys)))
      continue;
    if (previous && isShort(MIN_SONG_ROW_COUNT)) for (const row of part) previous.push(row);
    else if (previous || !isShort(MAX_HEADER_ROW_COUNT)) songs.push(part);
  }
  // One song keeps everything, since what precedes its title is no cover.
  const parts = songs.length > 1 ? songs : [[frontMatter, ...titledParts].flat()];
  return parts.map((part) => part.map(({ row }) => row));
}
