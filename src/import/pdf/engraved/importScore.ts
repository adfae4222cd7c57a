import { createTextLine, type Line } from '../../../song/line';
import type { ImportedSong } from '../../importResult';
import { removeRedundantBreaks } from '../../lines/assembleLines';
import { createChordReader } from '../../lines/chordReader';
import { createImportedSong } from '../../lines/createImportedSong';
import { detectDialect } from '../../lines/detectDialect';
import { importRows } from '../../lines/importRows';
import { createChordWordTest } from '../chordWords';
import { splitIntoBlocks } from '../columns';
import type { Glyph } from '../glyph';
import { normalizeGlyphs } from '../normalizeGlyphs';
import { createRows } from '../rows';
import { findWords, getBodyFontSize } from '../words';
import type { Score } from './scores';
import { createSongLines } from './songLines';

function readTextBlock(glyphs: Glyph[]): Line[] {
  const words = findWords(normalizeGlyphs(glyphs));
  const rows = splitIntoBlocks(words, getBodyFontSize([{ words }]), createChordWordTest()).flatMap(createRows);
  // With a known title, no row is taken for one.
  return [createTextLine('lyric', ''), ...importRows(rows, '', { title: '' }).content.lines];
}

export function importScore({ fields, systems, textBlocks }: Score, sourceFileName: string): ImportedSong {
  const rows = systems.flatMap(({ chords, lyricRows }) => [chords, ...lyricRows]);
  const dialect = detectDialect(rows.map((row) => row.map(({ text }) => text).join(' ')));
  const reader = createChordReader(dialect);
  const englishSystems = systems.map((system) => ({
    ...system,
    chords: system.chords.flatMap((symbol) =>
      reader.readChordRowWord(symbol.text).map(({ text }) => ({ ...symbol, text })),
    ),
  }));
  const lines = removeRedundantBreaks(createSongLines(englishSystems).concat(textBlocks.flatMap(readTextBlock)));
  return createImportedSong({ fields, lines, notation: dialect.notation, sourceFileName });
}
