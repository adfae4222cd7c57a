import type { GlyphPage } from '../src/import/pdf/glyph';
import type { GlyphLayers } from './showText';

function rotateCounterclockwise({ pageNumber, width, height, glyphs }: GlyphPage): GlyphPage {
  const rotatedGlyphs = glyphs.map((glyph) => ({ ...glyph, x: glyph.y, y: width - glyph.x }));
  return { pageNumber, width: height, height: width, glyphs: rotatedGlyphs };
}

/**
 * Keeps the largest set of glyphs that share a direction and a visibility, and turns the page so that they read
 * left to right. This drops margin text at right angles and keeps the OCR layer of a scan.
 */
export function createUprightPage(pageNumber: number, width: number, height: number, layers: GlyphLayers): GlyphPage {
  const candidates = [...layers.visible, ...layers.invisible];
  const glyphs = candidates.reduce((largest, candidate) => (candidate.length > largest.length ? candidate : largest));
  const quarterTurnCount = candidates.indexOf(glyphs) % layers.visible.length;
  let page: GlyphPage = { pageNumber, width, height, glyphs };
  for (let turn = 0; turn < quarterTurnCount; turn++) page = rotateCounterclockwise(page);
  return page;
}
