/** Latin letters, Vietnamese and typographic punctuation, which the sheet font draws one column wide. */
const SHEET_FONT_PATTERN = /^[ -\u024f\u1e00-\u1eff\u2010-\u2026]*$/;
const CLUSTER_CONTINUATION_PATTERN = /^(?:[\p{M}\u200d\udc00-\udfff]|[\u{1f3fb}-\u{1f3ff}])/u;
export const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Me}\p{Cf}]/u;
const ZERO_WIDTH_JOINER = '\u200d';
const FIRST_COMBINING_CODE_UNIT = 0x300;

/** Upper estimates for the system's fallback fonts, in columns of half an em. */
const FALLBACK_WIDTHS = { alphabet: 1.4, ideograph: 2, emoji: 2.75 };
/** Greek, Cyrillic, Hebrew and Arabic end here. */
const LAST_ALPHABET_CODE_POINT = 0x7ff;
const LAST_BASIC_PLANE_CODE_POINT = 0xffff;

function estimateCharacterWidth(character: string): number {
  if (SHEET_FONT_PATTERN.test(character)) return 1;
  if (ZERO_WIDTH_PATTERN.test(character)) return 0;
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint <= LAST_ALPHABET_CODE_POINT) return FALLBACK_WIDTHS.alphabet;
  return codePoint <= LAST_BASIC_PLANE_CODE_POINT ? FALLBACK_WIDTHS.ideograph : FALLBACK_WIDTHS.emoji;
}

/**
 * The width of `text` on screen, in columns of the sheet font. It is exact for that font. For a fallback font it
 * decides only where a line wraps, never where a chord stands.
 */
export function estimateTextWidth(text: string): number {
  if (SHEET_FONT_PATTERN.test(text)) return text.length;
  let width = 0;
  for (const character of text) width += estimateCharacterWidth(character);
  return width;
}

/** Whether `text` can be cut before `index` without splitting a surrogate pair, an accented letter or an emoji. */
export function isClusterStart(text: string, index: number): boolean {
  if (index === 0 || index >= text.length || text.charCodeAt(index) < FIRST_COMBINING_CODE_UNIT) return true;
  return text[index - 1] !== ZERO_WIDTH_JOINER && !CLUSTER_CONTINUATION_PATTERN.test(text.slice(index, index + 2));
}
