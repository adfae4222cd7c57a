import type { ImportResult } from '../importResult';
import { importRows } from '../lines/importRows';
import { createChordWordTest } from './chordWords';
import { splitIntoBlocks } from './columns';
import { removeDiagrams } from './diagrams';
import { importEngravedPages } from './engraved/importEngravedPages';
import { removeFurniture } from './furniture';
import type { GlyphPage } from './glyph';
import { normalizeGlyphs } from './normalizeGlyphs';
import { isReadable } from './readability';
import { createRows } from './rows';
import { removeSongMap } from './songMap';
import { splitSongs } from './splitSongs';
import { findWords, getBodyFontSize } from './words';

function importTextPages(glyphPages: GlyphPage[], sourceFileName: string): ImportResult {
  const allPages = glyphPages.map(({ pageNumber, height, glyphs }) => ({
    pageNumber,
    height,
    words: findWords(normalizeGlyphs(glyphs)),
  }));
  const pages = allPages.filter(({ words }) => isReadable(words));
  const unreadablePageNumbers = allPages.filter((page) => !pages.includes(page)).map(({ pageNumber }) => pageNumber);

  const bodyFontSize = getBodyFontSize(pages.flatMap(({ words }) => words));
  const isChordWord = createChordWordTest();
  const pagesWithoutDiagrams = pages.map(({ height, words }) => ({
    height,
    words: removeDiagrams(removeSongMap(words), bodyFontSize, isChordWord),
  }));
  const rowsByPage = removeFurniture(pagesWithoutDiagrams, bodyFontSize, isChordWord).map((words) =>
    splitIntoBlocks(words, bodyFontSize, isChordWord).flatMap(createRows),
  );
  const songs = splitSongs(rowsByPage, isChordWord)
    .map((rows) => importRows(rows, sourceFileName))
    .filter(({ content }) => content.lines.length > 0);
  return songs.length > 0 ? { ok: true, songs, unreadablePageNumbers } : { ok: false, failure: 'noReadableText' };
}

/** Turns the glyphs of a PDF into its songs. Pages with staves take their own path. */
export function importPdfPages(pages: GlyphPage[], sourceFileName: string): ImportResult {
  return importEngravedPages(pages, sourceFileName, importTextPages);
}
