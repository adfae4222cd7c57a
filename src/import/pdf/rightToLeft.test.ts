import { createGlyphPage, formatLine } from '../../../tests/support/pdfSheets';
import { importPdfPages } from './importPdfPages';

const GLYPH_WIDTH_POINTS = 6;
const RIGHT_MARGIN_X = 400;

const toVisualOrder = (text) => [...text].reverse();
/** Ends a run `indent` glyphs before the right margin. */
const alignRight = (texts, y, indent = 0) => ({
  texts,
  x: RIGHT_MARGIN_X - (indent + texts.length) * GLYPH_WIDTH_POINTS,
  y,
});
const importGlyphLines = (runs) =>
  importPdfPages([createGlyphPage(runs)], 'sheet.pdf').songs[0].content.lines.map(formatLine);
const importUnderChord = (texts) => importGlyphLines([alignRight([...'Am'], 120), alignRight(texts, 135)]);

test('each chord above a Hebrew lyric lands on the letter under its right edge', () => {
  const chords = [alignRight([...'Am'], 120), alignRight([...'E7'], 120, 7)];
  expect(importGlyphLines([...chords, alignRight(toVisualOrder('הבה נגילה'), 135)])).toEqual(['[Am]הבה נגי[E7]לה']);
});

test('a number in a Hebrew lyric keeps the order of its digits', () => {
  expect(importUnderChord([...toVisualOrder(' נגילה'), '1', '2', ...toVisualOrder('הבה ')])).toEqual([
    '[Am]הבה 12 נגילה',
  ]);
});

test('Arabic presentation forms and ligatures become plain letters', () => {
  expect(importUnderChord(['\ufee1', '\ufefc', '\ufeb3'])).toEqual(['[Am]سلام']);
});

test('inline chords in a Hebrew lyric stay before their letters', () => {
  const texts = [...toVisualOrder('נגילה'), ...'[F#]', ...toVisualOrder('הבה '), ...'[Am]'];
  expect(importGlyphLines([alignRight(texts, 135)])).toEqual(['[Am]הבה [F#]נגילה']);
});

test('a Hebrew word in an English lyric is reversed in place', () => {
  const lyric = { texts: [...'We sing ', ...toVisualOrder('שלום'), ...' tonight'], y: 135 };
  expect(importGlyphLines([{ texts: ['G'], y: 120 }, lyric])).toEqual(['[G]We sing שלום tonight']);
});
