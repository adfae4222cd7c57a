import { groupBy } from '../lines/statistics';
import type { Glyph } from './glyph';

/** The codes that a font subset gives to its first glyphs. */
const SUBSET_CODE_PATTERN = /^[!"#$%&'*+]$/;
const MAX_SPACE_WIDTH_EM = 0.28;
const MIN_SPACE_SHARE = 0.1;
const MIN_SPACE_COUNT = 3;

function canBeSpace({ text, width, fontSize }: Glyph): boolean {
  return width <= fontSize * MAX_SPACE_WIDTH_EM && SUBSET_CODE_PATTERN.test(text);
}

/**
 * Word for Mac maps the space of a font subset to punctuation: `Feels%Like%Home`. That character is narrow and as
 * frequent as a space, in a font that draws none.
 */
export function isMislabeledSpace(glyph: Glyph, pageGlyphs: Glyph[]): boolean {
  if (!canBeSpace(glyph) || pageGlyphs.some(({ text, font }) => text === ' ' && font === glyph.font)) return false;
  const fontGlyphs = pageGlyphs.filter(({ font }) => font === glyph.font);
  const minCount = Math.max(MIN_SPACE_COUNT, MIN_SPACE_SHARE * fontGlyphs.length);
  const spaces = [...groupBy(fontGlyphs, ({ text }) => text).values()].find(
    (copies) => copies.length >= minCount && canBeSpace(copies[0] as Glyph),
  );
  return spaces?.[0]?.text === glyph.text;
}
