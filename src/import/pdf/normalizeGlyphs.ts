import type { Glyph, GlyphFont } from './glyph';
import { isMislabeledSpace } from './mislabeledSpaces';
import { reverseRightToLeftRuns } from './rightToLeft';
import { decodeT1Character, TYPE3_FONT_NAME } from './texEncoding';

/** Stands for a character that the PDF does not map to Unicode. */
export const UNREADABLE_TEXT = '\ufffd';
/** Stands for any pictogram, such as the dot of a chord diagram. */
export const PICTOGRAM_TEXT = '●';

const PICTOGRAM_FONT_PATTERN =
  /dingbat|wingding|webding|awesome|icons|fretboard|ukechord|chordette|GCEA|ForChordPro|ChordProSymbols/i;
/** TeX's math and music fonts have their accidentals on other characters. */
const TEX_ACCIDENTALS: [RegExp, Partial<Record<string, string>>][] = [
  [/^(?:CMMI|LMMathItalic)/, { '[': '♭', ']': '♯' }],
  [/musix/i, { '2': '♭', '4': '♯' }],
];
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

function normalizeText({ text: sourceText, font }: Glyph, isTexPage: boolean): string {
  const text = isTexPage && font.name === TYPE3_FONT_NAME ? decodeT1Character(sourceText) : sourceText;
  if (/^\s+$/.test(text)) return ' ';
  if (PICTOGRAM_FONT_PATTERN.test(font.name)) return PICTOGRAM_TEXT;
  const accidental = TEX_ACCIDENTALS.find(([fontPattern]) => fontPattern.test(font.name))?.[1][text];
  const ligature = /^(?:Calibri|Carlito)/.test(font.name) ? CALIBRI_LIGATURES[text] : undefined;
  const spelledText = (accidental ?? ligature ?? text)
    .replace(/[\ufb00-\ufb06\ufb1d-\ufdff\ufe70-\ufefc\u2f00-\u2fdf]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u00ad\u2010\u2011]/g, '-')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Cc}\p{Co}\p{Cn}]/gu, UNREADABLE_TEXT);
  // The letters of a ligature take the visual order of the glyphs around it.
  return spelledText.length > 1 ? reverseRightToLeftRuns(spelledText) : spelledText;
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

/** How one font's characters are read on a page. */
interface FontReading {
  /** Whether its ASCII letters and its space stand for themselves. */
  keepsLetters: boolean;
  /** The text of each of its other characters, which is worked out once for all the character's glyphs. */
  texts: Map<string, string>;
}

function isAsciiLetterOrSpace(text: string): boolean {
  const code = text.charCodeAt(0);
  return text.length === 1 && ((code >= 0x61 && code <= 0x7a) || code === 0x20 || (code >= 0x41 && code <= 0x5a));
}

function getFontReading(readings: Map<GlyphFont, FontReading>, font: GlyphFont): FontReading {
  let reading = readings.get(font);
  if (!reading) {
    reading = { keepsLetters: !PICTOGRAM_FONT_PATTERN.test(font.name), texts: new Map() };
    readings.set(font, reading);
  }
  return reading;
}

/** Gives each glyph the text that a reader sees: ligatures are spelled out and accents joined to their letters. */
export function normalizeGlyphs(glyphs: Glyph[]): Glyph[] {
  // TeX draws no space characters.
  const isTexPage = !glyphs.some(({ text }) => text === ' ');
  const readings = new Map<GlyphFont, FontReading>();
  const normalizedGlyphs: Glyph[] = [];
  let font: GlyphFont | undefined;
  let reading: FontReading | undefined;
  let previous: Glyph | undefined;
  let previousAccent: string | undefined;
  for (let glyph of glyphs) {
    if (!reading || glyph.font !== font) reading = getFontReading(readings, (font = glyph.font));
    let accent: string | undefined;
    if (!reading.keepsLetters || !isAsciiLetterOrSpace(glyph.text)) {
      let text = reading.texts.get(glyph.text);
      if (text === undefined) {
        text = isMislabeledSpace(glyph, glyphs) ? ' ' : normalizeText(glyph, isTexPage);
        reading.texts.set(glyph.text, text);
      }
      if (text === '') continue;
      if (text !== glyph.text) glyph = { ...glyph, text };
      accent = isCombiningMark(text) ? text : COMBINING_ACCENTS[text];
    }
    if (!(glyph.fontSize > 0) || !Number.isFinite(glyph.x + glyph.y + glyph.width + glyph.fontSize)) continue;
    // TeX draws an accent before its letter; other producers draw it after.
    const isAccented = previous && previousAccent && isCenteredOn(previous, glyph);
    const isAccent = previous && accent && (isCombiningMark(glyph.text) || isCenteredOn(glyph, previous));
    if (isAccented || isAccent) normalizedGlyphs.pop();
    previous = isAccented ? addAccent(glyph, previousAccent) : isAccent ? addAccent(previous as Glyph, accent) : glyph;
    previousAccent = previous === glyph ? accent : undefined;
    normalizedGlyphs.push(previous);
  }
  return normalizedGlyphs;
}
