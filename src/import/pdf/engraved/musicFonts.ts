import type { Glyph } from '../glyph';

/** Fonts of notes and other notation. Their "Chords" and "Script" companions, and MuseJazz Text, hold letters. */
const NOTATION_FONT_PATTERN =
  /^(?:emmentaler|feta|mscore|leland|bravura|petaluma|gonville|gootville|opus|helsinki|inkpen|reprise|maestro|petrucci|engraver(?:font|text)|sonata|november|lilyjazz-\d|finale ?(?:maestro|engraver|broadway|jazz|ash)(?! ?text))(?!.*(?:chord|script))/i;
const PRIVATE_USE_PATTERN = /^[\ue000-\uf8ff]/;
/** A symbol-encoded font maps its 8-bit codes to this block. */
const SYMBOL_BLOCK = { start: 0xf000, end: 0xf0ff };

/** Accidentals and chord signs of SMuFL, which MuseScore, Dorico and recent Finale use. */
const SMUFL_TEXTS: Record<string, string> = {
  '\ue260': '♭',
  '\ue262': '♯',
  '\ued60': '♭',
  '\ued62': '♯',
  '\ue870': '°',
  '\ue871': 'ø',
  '\ue872': '+',
  '\ue873': 'Δ',
  '\ue874': '-',
  '\ue875': '(',
  '\ue876': ')',
  '\ue87b': '/',
  '\ue87c': '/',
};
/** MuseJazz Text, by code from U+E180. */
const MUSEJAZZ_START = 0xe180;
const MUSEJAZZ_TEXTS = 'ma mi 11 13 dim sus + ° ♭ ♯ Δ add add11 sus4 ° ø 0 1 2 3 4 5 6 7 8 9'.split(' ');
/** The chord fonts of Sibelius put their signs on ordinary characters: `B¨‹7` is Bbm7. */
const SIBELIUS_CHORD_TEXTS: Record<string, string> = {
  '¨': '♭',
  '©': '♯',
  '‹': 'm',
  Œ: 'm',
  '„': 'a',
  Š: 'j',
  ˆ: 'd',
  '“': 'sus',
  '&': '+',
};
/** The layout that Opus, Maestro and most other fonts before SMuFL share. */
const LEGACY_ACCIDENTALS: Record<string, string> = { b: '♭', '#': '♯', '♭': '♭', '♯': '♯' };
/** LilyPond's font has no Unicode mapping, so its accidentals are told by their advance width. */
const EMMENTALER_ACCIDENTALS = [
  { text: '♭', widthEm: 0.2 },
  { text: '♯', widthEm: 0.275 },
];
/** The flag of an eighth note is 0.207 em wide, and must not pass for a flat. */
const EMMENTALER_WIDTH_TOLERANCE_EM = 0.004;

export function isNotationFontName(name: string): boolean {
  return NOTATION_FONT_PATTERN.test(name);
}

export function isPrivateUse(text: string): boolean {
  return PRIVATE_USE_PATTERN.test(text);
}

function decodeSymbolBlock(text: string): string {
  const code = text.charCodeAt(0);
  return code >= SYMBOL_BLOCK.start && code <= SYMBOL_BLOCK.end ? String.fromCharCode(code - SYMBOL_BLOCK.start) : text;
}

/** Returns what a glyph of a notation font reads as in a chord symbol, or null for any other notation. */
export function readNotationGlyph({ text, font, width, fontSize }: Glyph): string | null {
  if (!/^(emmentaler|feta|lilyjazz)/i.test(font.name)) {
    return SMUFL_TEXTS[text] ?? LEGACY_ACCIDENTALS[decodeSymbolBlock(text)] ?? null;
  }
  const matchesWidth = (widthEm: number) => Math.abs(width / fontSize - widthEm) <= EMMENTALER_WIDTH_TOLERANCE_EM;
  return EMMENTALER_ACCIDENTALS.find(({ widthEm }) => matchesWidth(widthEm))?.text ?? null;
}

/** Returns the text of a glyph in a font that has letters, with its chord signs translated. */
export function readTextGlyph({ text }: Glyph): string {
  if (!isPrivateUse(text)) return text;
  return SMUFL_TEXTS[text] ?? MUSEJAZZ_TEXTS[text.charCodeAt(0) - MUSEJAZZ_START] ?? decodeSymbolBlock(text);
}

export function translateSibeliusChord(text: string): string {
  return [...text].map((character) => SIBELIUS_CHORD_TEXTS[character] ?? character).join('');
}
