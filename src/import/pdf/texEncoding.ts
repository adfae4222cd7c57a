/** The name that pdf.js gives to a font of glyph procedures, as TeX's bitmap fonts are. */
export const TYPE3_FONT_NAME = 'Type3';

/** The parts of TeX's T1 encoding that differ from Latin-1, by their first code. */
const T1_RANGES: [number, string[]][] = [
  [0x10, [...'“”„«»–—']],
  [0x19, ['ı', 'ȷ', 'ff', 'fi', 'fl', 'ffi', 'ffl']],
  [0x80, [...'ĂĄĆČĎĚĘĞĹĽŁŃŇŊŐŔŘŚŠŞŤŢŰŮŸŹŽŻĲİđ§ăąćčďěęğĺľłńňŋőŕřśšşťţűůÿźžżĳ¡¿£']],
  [0xd7, ['Œ']],
  [0xf7, ['œ']],
  [0xff, ['ß']],
];

/** Decodes a character of a TeX bitmap font. Such a font has no Unicode mapping, so `text` is its code as Latin-1. */
export function decodeT1Character(text: string): string {
  const code = text.length === 1 ? text.charCodeAt(0) : NaN;
  return T1_RANGES.map(([firstCode, texts]) => texts[code - firstCode]).find(Boolean) ?? text;
}
