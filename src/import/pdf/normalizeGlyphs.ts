import type { Glyph, GlyphFont } from './glyph';
import { findMislabeledSpace } from './mislabeledSpaces';

/** Stands for a character that the PDF does not map to Unicode. */
export const UNREADABLE_TEXT = '\ufffd';
/** Stands for any pictogram, such as the dot of a chord diagram. */
export const PICTOGRAM_TEXT = '●';

const PICTOGRAM_FONT_PATTERN =
  /dingbat|wingding|webding|awesome|icons|fretboard|ukechord|chordette|GCEA|ForChordPro|ChordProSymbols/i;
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

function isCombiningMark(text: string): boolean {
  return text >= '\u0300' && text <= '\u036f';
}

function addAccent(letter: Glyph, combiningMark = ''): Glyph {
  return { ...letter, text: (letter.text.replace('ı', 'i') + combiningMark).normalize('NFC') };
}

/** A font's character with its reading, which is worked out once for all its glyphs. */
interface Character {
  sample: Glyph;
  count: number;
  text: string;
  /** The combining mark, if the character is an accent. */
  accent: string | undefined;
}

/** Returns the character of each glyph. */
function readCharacters(glyphs: Glyph[]): Character[] {
  const charactersByFont = new Map<GlyphFont, Map<string, Character>>();
  let font: GlyphFont | undefined;
  let fontCharacters = new Map<string, Character>();
  const characters = glyphs.map((glyph) => {
    if (glyph.font !== font) {
      font = glyph.font;
      fontCharacters = charactersByFont.get(font) ?? new Map<string, Character>();
      charactersByFont.set(font, fontCharacters);
    }
    let character = fontCharacters.get(glyph.text);
    if (!character) {
      const text = normalizeText(glyph);
      character = { sample: glyph, count: 0, text, accent: isCombiningMark(text) ? text : COMBINING_ACCENTS[text] };
      fontCharacters.set(glyph.text, character);
    }
    character.count++;
    return character;
  });
  for (const usedCharacters of charactersByFont.values()) {
    const space = usedCharacters.get(findMislabeledSpace(usedCharacters) ?? '');
    if (space) space.text = ' ';
  }
  return characters;
}

/** Gives each glyph the text that a reader sees: ligatures are spelled out and accents joined to their letters. */
export function normalizeGlyphs(glyphs: Glyph[]): Glyph[] {
  const normalizedGlyphs: Glyph[] = [];
  let previous: Glyph | undefined;
  let previousAccent: string | undefined;
  readCharacters(glyphs).forEach(({ text, accent }, index) => {
    let glyph = glyphs[index] as Glyph;
    if (text === '' || !(glyph.fontSize > 0) || !Number.isFinite(glyph.x + glyph.y + glyph.width + glyph.fontSize))
      return;
    if (text !== glyph.text) glyph = { ...glyph, text };
    // TeX draws an accent before its letter; other producers draw it after.
    const isAccented = previous && previousAccent && isCenteredOn(previous, glyph);
    const isAccent = previous && accent && (isCombiningMark(text) || isCenteredOn(glyph, previous));
    if (isAccented || isAccent) normalizedGlyphs.pop();
    previous = isAccented ? addAccent(glyph, previousAccent) : isAccent ? addAccent(previous as Glyph, accent) : glyph;
    previousAccent = previous === glyph ? accent : undefined;
    normalizedGlyphs.push(previous);
  });
  return normalizedGlyphs;
}
