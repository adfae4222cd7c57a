import type { Glyph } from './glyph';

/** The codes that a font subset gives to its first glyphs. */
const SUBSET_CODE_PATTERN = /^[!"#$%&'*+]$/;
const MAX_SPACE_WIDTH_EM = 0.28;
const MIN_SPACE_SHARE = 0.1;
const MIN_SPACE_COUNT = 3;

/**
 * Word for Mac maps the space of a font subset to punctuation: `Feels%Like%Home`. Returns the character that stands for
 * it among the glyphs of one font, which is narrow and as frequent as a space.
 */
export function findMislabeledSpace(glyphCounts: Map<string, { sample: Glyph; count: number }>): string | undefined {
  if (glyphCounts.has(' ')) return undefined;
  const entries = [...glyphCounts.values()];
  const minCount = Math.max(MIN_SPACE_COUNT, MIN_SPACE_SHARE * entries.reduce((total, { count }) => total + count, 0));
  const isSpace = ({ text, width, fontSize }: Glyph) =>
    SUBSET_CODE_PATTERN.test(text) && width <= fontSize * MAX_SPACE_WIDTH_EM;
  return entries.find(({ sample, count }) => count >= minCount && isSpace(sample))?.sample.text;
}
