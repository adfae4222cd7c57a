import type { ImportedSong, ImportResult } from '../../importResult';
import { isChordInAnyNotation } from '../../lines/detectDialect';
import { countWhere } from '../../lines/statistics';
import type { GlyphPage } from '../glyph';
import { isReadable } from '../readability';
import { normalizeGlyphs } from '../normalizeGlyphs';
import { findWords } from '../words';
import { groupByBaseline } from './fragments';
import { importScore } from './importScore';
import { inlineSigns } from './inlineSigns';
import { hasNotation, splitPageParts } from './pageParts';
import { splitIntoScores } from './scores';
import { readEngravedPage, type EngravedPage } from './systems';

type ImportTextPages = (pages: GlyphPage[], sourceFileName: string) => ImportResult;

/** Consecutive pages of one kind. Exactly one of the lists has pages. */
interface PageRun {
  engravedPages: EngravedPage[];
  textPages: GlyphPage[];
}

const MAX_FREE_CHORD_ROWS_PER_SYSTEM = 2;
const MAX_TEXT_ROW_COUNT_WITHOUT_LYRICS = 10;

/** A chord chart that shows a riff on a staff is not engraved: most of its chords or all of its lyrics are elsewhere. */
function isEngraved({ systems, phrases }: EngravedPage, continuesEngravedPages: boolean): boolean {
  const rowWords = groupByBaseline(phrases).map((row) => row.flatMap(({ text }) => text.split(' ')));
  const chordRowCount = countWhere(rowWords, (words) => words.length > 1 && words.every(isChordInAnyNotation));
  const textRowCount = countWhere(rowWords, (words) => countWhere(words, (word) => /\p{L}{2}/u.test(word)) > 2);
  const hasLyrics = systems.some(({ lyricRows }) => lyricRows.length > 0);
  return (
    systems.length > 0 &&
    chordRowCount <= MAX_FREE_CHORD_ROWS_PER_SYSTEM * systems.length &&
    (hasLyrics || continuesEngravedPages || textRowCount <= MAX_TEXT_ROW_COUNT_WITHOUT_LYRICS)
  );
}

function splitIntoRuns(pages: GlyphPage[]): PageRun[] {
  const runs: PageRun[] = [];
  for (const page of pages) {
    const parts = splitPageParts(page);
    const textPage = { ...page, glyphs: inlineSigns(parts.textGlyphs, parts.signs) };
    const previousPage = runs.at(-1)?.engravedPages.at(-1);
    const engravedPage = readEngravedPage(page, parts, previousPage?.chordStyle);
    const isEngravedPage =
      isEngraved(engravedPage, previousPage !== undefined) && isReadable(findWords(normalizeGlyphs(textPage.glyphs)));
    let run = runs.at(-1);
    if (!run || isEngravedPage !== run.engravedPages.length > 0)
      runs.push((run = { engravedPages: [], textPages: [] }));
    if (isEngravedPage) run.engravedPages.push(engravedPage);
    else run.textPages.push(textPage);
  }
  return runs;
}

function hasChords({ content }: ImportedSong): boolean {
  return content.lines.some(({ chords }) => chords.length > 0);
}

/**
 * Imports the engraved lead sheets among `pages`, and passes the other pages to `importTextPages` without their
 * notation. Pages without chords before the first song are a book's cover and contents.
 */
export function importEngravedPages(
  pages: GlyphPage[],
  sourceFileName: string,
  importTextPages: ImportTextPages,
): ImportResult {
  if (!pages.some(hasNotation)) return importTextPages(pages, sourceFileName);
  const runs = splitIntoRuns(pages);
  const songs: ImportedSong[] = [];
  const unreadablePageNumbers: number[] = [];
  for (const { engravedPages, textPages } of runs) {
    for (const score of splitIntoScores(engravedPages)) songs.push(importScore(score, sourceFileName));
    if (textPages.length === 0) continue;
    const result = importTextPages(textPages, sourceFileName);
    if (runs.length === 1) return result;
    const isFrontMatter = songs.length === 0 && result.ok && !result.songs.some(hasChords);
    if (result.ok && !isFrontMatter) songs.push(...result.songs);
    unreadablePageNumbers.push(
      ...(result.ok ? result.unreadablePageNumbers : textPages.map((page) => page.pageNumber)),
    );
  }
  return { ok: true, songs, unreadablePageNumbers };
}
