/** Characters that Unicode does not decompose, with what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '♭': 'b',
  '♯': '#',
};
const REPLACED_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[^ -~]/;
/** Accents, Hebrew and Arabic vowel points, and invisible characters. The marks of other scripts tell words apart. */
const IGNORED_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u0652]|[\u00ad\u200b\u2060\ufeff]/g;
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

function foldUnicode(text: string): string {
  return text
    .replace(/[‘’‚‛ʼ´′]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .normalize('NFC')
    .replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? character)
    .replace(/[“”„‟]/g, '"')
    .replace(/[‐-―]/g, '-')
    .replace(UNSTORABLE_PATTERN, '\ufffd');
}

/** Reduces `text` to the form in which it is compared: one line, lower case, no accents, plain punctuation. */
export function foldText(text: string): string {
  const foldedText = NON_ASCII_PATTERN.test(text) ? foldUnicode(text) : text.toLowerCase();
  return foldedText.replace(/\s+/g, ' ').trim();
}
