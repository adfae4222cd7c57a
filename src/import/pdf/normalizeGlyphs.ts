import type { Glyph, GlyphFont } from './glyph';

/** Stands for a character that the PDF does not map to Unicode. */
export const UNREADABLE_TEXT = '\ufffd';
/** Stands for any pictogram, such as the dot of a chord diagram. */
export const PICTOGRAM_TEXT = '●';

const PICTOGRAM_FONT_PATTERN = /dingbat|wingding|webding|awesome|icons|fretboard|ForChordPro|ChordProSymbols/i;
const TEX_MATH_FONT_PATTERN = /^(?:CMMI|LMMathItalic)/;
const TEX_MATH_TEXTS: Partial<Record<string, string>> = { '[': '♭', ']': '♯' };
/** TeX's text encodings put ligatures on control codes. Its bitmap fonts have no other mapping. */
const TEX_LIGATURES: Partial<Record<string, string>> = { '\x1b': 'ff', '\x1c': 'fi', '\x1d': 'fl', '\x1e': 'ffi' };
/** Word processors' fonts map these two Calibri ligatures to unrelated letters. */
const CALIBRI_LIGATURES: Partial<Record<string, string>> = { Ɵ: 'ti', Ʃ: 'tt', ƫ: 'tti', Ō: 'ft', ƞ: 'tf' };
const COMBINING_ACCENTS: Partial<Record<string, string>> = {
  '`': '\u0300',
  '´': '\u0301',
  ˆ: '\u0302',
  '^': '\u0302',
  '˜': '\u0303',
  '~': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
  '˛': '\u0328',
};
const MAX_ACCENT_RISE_EM = 0.5;

function normalizeText(glyph: Glyph): string {
  const { text, font } = glyph;
  if (/^\s+$/.test(text)) return ' ';
  if (PICTOGRAM_FONT_PATTERN.test(font.name)) return PICTOGRAM_TEXT;
  if (TEX_MATH_FONT_PATTERN.test(font.name)) return TEX_MATH_TEXTS[text] ?? text;
  const ligature = /^(?:Calibri|Carlito)/.test(font.name) ? CALIBRI_LIGATURES[text] : TEX_LIGATURES[text];
  return (ligature ?? text)
    .replace(/[\ufb00-\ufb06\u2f00-\u2fdf]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u00ad\u2010\u2011]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Cc}\p{Co}\p{Cn}]/gu, UNREADABLE_TEXT);
}

function isCenteredOn(accent: Glyph, letter: Glyph): boolean {
  const center = accent.x + accent.width / 2;
  const isNear = Math.abs(accent.y - letter.y) < letter.fontSize * MAX_ACCENT_RISE_EM;
  return isNear && center > letter.x && center < letter.x + letter.width && /^\p{L}$/u.test(letter.text);
}

function addAccent(letter: Glyph, combiningMark: string): Glyph {
  return { ...letter, text: (letter.text.replace('ı', 'i') + combiningMark).normalize('NFC') };
}

/** Returns `previous` and `glyph` as one glyph if one of them is an accent on the other. TeX draws the accent first. */
function combineAccent(previous: Glyph, glyph: Glyph): Glyph | null {
  const leadingAccent = COMBINING_ACCENTS[previous.text];
  if (leadingAccent && isCenteredOn(previous, glyph)) return addAccent(glyph, leadingAccent);
  const trailingAccent = COMBINING_ACCENTS[glyph.text];
  if (trailingAccent && isCenteredOn(glyph, previous)) return addAccent(previous, trailingAccent);
  return glyph.text >= '\u0300' && glyph.text <= '\u036f' ? addAccent(previous, glyph.text) : null;
}

/** Gives each glyph the text that a reader sees: ligatures are spelled out and accents joined to their letters. */
export function normalizeGlyphs(glyphs: Glyph[]): Glyph[] {
  const textsByFont = new Map<GlyphFont, Map<string, string>>();
  const normalizedGlyphs: Glyph[] = [];
  for (const glyph of glyphs) {
    let texts = textsByFont.get(glyph.font);
    if (!texts) textsByFont.set(glyph.font, (texts = new Map<string, string>()));
    let text = texts.get(glyph.text);
    if (text === undefined) texts.set(glyph.text, (text = normalizeText(glyph)));
    if (text === '' || !(glyph.fontSize > 0) || !Number.isFinite(glyph.x + glyph.y + glyph.width + glyph.fontSize))
      continue;

    const normalizedGlyph = text === glyph.text ? glyph : { ...glyph, text };
    const previous = normalizedGlyphs[normalizedGlyphs.length - 1];
    const accentedGlyph = previous && combineAccent(previous, normalizedGlyph);
    if (accentedGlyph) normalizedGlyphs[normalizedGlyphs.length - 1] = accentedGlyph;
    else normalizedGlyphs.push(normalizedGlyph);
  }
  return normalizedGlyphs;
}
