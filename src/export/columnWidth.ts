import { ZERO_WIDTH_PATTERN } from '../song/layout/glyphWidth';

const NARROW_TEXT_PATTERN = /^[ -\u02ff]*$/;
const WIDE_PATTERN =
  /[\u1100-\u115f\u2e80-\ua4cf\uac00-\ud7a3\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60\uffe0-\uffe6\u{1f300}-\u{1faff}\u{20000}-\u{3fffd}]/u;

/** The columns that one code point occupies in a monospace font: 2 for CJK and emoji, 0 for a combining mark. */
export function getCharacterWidth(character: string): number {
  if (ZERO_WIDTH_PATTERN.test(character)) return 0;
  return WIDE_PATTERN.test(character) ? 2 : 1;
}

export function getTextWidth(text: string): number {
  if (NARROW_TEXT_PATTERN.test(text)) return text.length;
  let width = 0;
  for (const character of text) width += getCharacterWidth(character);
  return width;
}
