import type { Glyph } from '../glyph';
import { MAX_PART_GAP_EM, PART_OFFSET_EM } from './chordSymbols';

function precedesSign(glyph: Glyph, sign: Glyph): boolean {
  const gapEm = (sign.x - glyph.x - glyph.width) / glyph.fontSize;
  const offsetEm = (sign.y - glyph.y) / glyph.fontSize;
  const isNear = Math.abs(gapEm) <= MAX_PART_GAP_EM && offsetEm >= PART_OFFSET_EM.min && offsetEm <= PART_OFFSET_EM.max;
  return isNear && /^[A-Za-z\d(]$/.test(glyph.text);
}

/**
 * Returns `textGlyphs` with each sign that continues one of them inserted after it in its style, so that text import
 * reads `B♭` as one word. Other signs are notation and are left out.
 */
export function inlineSigns(textGlyphs: Glyph[], signs: Glyph[]): Glyph[] {
  const signsByGlyph = new Map<Glyph, Glyph>();
  for (const sign of signs) {
    const glyph = textGlyphs.findLast((candidate) => precedesSign(candidate, sign));
    if (glyph) signsByGlyph.set(glyph, sign);
  }
  return textGlyphs.flatMap((glyph) => {
    const sign = signsByGlyph.get(glyph);
    if (!sign) return glyph;
    const x = glyph.x + glyph.width;
    const text = sign.text.replace('♭', 'b').replace('♯', '#');
    return [glyph, { ...glyph, text, x, width: sign.x + sign.width - x }];
  });
}
