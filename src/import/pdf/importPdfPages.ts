import type { ImportResult } from '../importResult';
import { importRows } from '../lines/importRows';
import type { Row } from '../lines/row';
import { createChordWordTest, type ChordWordTest } from './chordWords';
import { estimateRightEdges, splitIntoBlocks } from './columns';
import { removeDiagrams } from './diagrams';
import { importEngravedPages } from './engraved/importEngravedPages';
import { PAGE_LABEL_PATTERN, removeFurniture } from './furniture';
import type { GlyphPage } from './glyph';
import { normalizeGlyphs } from './normalizeGlyphs';
import { isReadable } from './readability';
import { restoreLogicalOrder } from './rightToLeft';
import { createRows } from './rows';
import { removeSongMap } from './songMap';
import { splitSongs } from './splitSongs';
import { findWords, getBodyFontSize, type WordPage } from './words';

function createPageRows({ words, width }: WordPage, bodyFontSize: number, isChordWord: ChordWordTest): Row[] {
  const blocks = splitIntoBlocks(words, bodyFontSize, isChordWord);
  const rightEdges = estimateRightEdges(blocks, width, bodyFontSize);
  return blocks
    .flatMap((block, index) => restoreLogicalOrder(createRows(block, rightEdges[index])))
    .filter(({ text }) => !PAGE_LABEL_PATTERN.test(text));
}

function getHeading([firstRow]: Row[]): string | undefined {
  return firstRow?.text.replace(/^[\d.) ]+/, '').split('  ')[0];
}

function importTextPages(glyphPages: GlyphPage[], sourceFileName: string): ImportResult {
  const pages: WordPage[] = [];
  const unreadablePageNumbers: number[] = [];
  for (const { pageNumber, width, height, glyphs } of glyphPages) {
    const words = findWords(normalizeGlyphs(glyphs));
    if (isReadable(words)) pages.push({ width, height, words });
    else unreadablePageNumbers.push(pageNumber);
  }

  const bodyFontSize = getBodyFontSize(pages);
  const isChordWord = createChordWordTest();
  const pagesWithoutDiagrams = pages.map((page) => ({
    ...page,
    words: removeDiagrams(removeSongMap(page.words), bodyFontSize, isChordWord),
  }));
  const songPages = removeFurniture(pagesWithoutDiagrams, bodyFontSize, isChordWord);
  const rowsByPage = songPages.map((page) => createPageRows(page, bodyFontSize, isChordWord));
  const rowsBySong = splitSongs(rowsByPage, isChordWord);
  const songs = rowsBySong
    .map((rows) => importRows(rows, sourceFileName, rowsBySong.length > 1 ? { heading: getHeading(rows) } : {}))
    .filter(({ content }) => content.lines.length > 0);
  return songs.length > 0 ? { ok: true, songs, unreadablePageNumbers } : { ok: false, failure: 'noReadableText' };
}

/** Turns the glyphs of a PDF into its songs. Pages with staves take their own path. */
export function importPdfPages(pages: GlyphPage[], sourceFileName: string): ImportResult {
  return importEngravedPages(pages, sourceFileName, importTextPages);
}
