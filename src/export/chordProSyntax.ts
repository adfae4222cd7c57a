/** Every exported song has this `meta` item. It also tells import that no line needs to be classified. */
export const NOTATION_META_NAME = 'notation';

/** Bar lines and beat marks, which a chord-only line holds outside brackets. */
export const BAR_TOKEN_PATTERN = /^[|‖:/.%-]+$/;

// A backslash is escaped only where it would start an escape sequence or continue the line.
const LYRIC_SPECIAL_PATTERN = /[[\]{}]|^#|\\(?=[\\[\]{}#u]|\s*$)/g;
const VALUE_SPECIAL_PATTERN = /[{}]|\\(?=[\\[\]{}#u]|\s*$)/g;
const ESCAPE_SEQUENCE_PATTERN = /\\(?:([\\[\]{}#])|u([\da-fA-F]{4}))/g;

/** Escapes text in which brackets would be read as chords: a lyric, an annotation or a comment. */
export function escapeLyric(text: string): string {
  return text.replace(LYRIC_SPECIAL_PATTERN, '\\$&');
}

/** Escapes the value of a metadata directive or a section label, which is always one line. */
export function escapeValue(text: string): string {
  return text.replace(/[\r\n]+/g, ' ').replace(VALUE_SPECIAL_PATTERN, '\\$&');
}

export function unescapeText(text: string): string {
  if (!text.includes('\\')) return text;
  return text.replace(
    ESCAPE_SEQUENCE_PATTERN,
    (_, character: string | undefined, hexDigits: string) => character ?? String.fromCharCode(parseInt(hexDigits, 16)),
  );
}

/** Tablature is verbatim, since it uses backslashes for slides. Only a line that starts like a directive is escaped. */
export function escapeTablature(text: string): string {
  return text.replace(/^(\s*)(\\*\{)/, '$1\\$2');
}

export function unescapeTablature(text: string): string {
  return text.replace(/^(\s*)\\(\\*\{)/, '$1$2');
}
