import { parseChord } from '../music/chord';

const BAR_OR_BEAT_PATTERN = /^[|‖:/\\.·•*%,;~_()>↓↑→–—-]+$/;
export const REPEAT_COUNT_PATTERN =
  /^\(?(?:[x×]\s?\d+|\d+\s?[x×]|(?:[x×]\s?)?\d+ (?:bars?|measures?|beats?|times))\)?$/i;
export const NO_CHORD_PATTERN = /^\(?N[./]?C\.?\)?$/i;
const LABEL_PATTERN = /^\p{L}[\p{L}\d -]*:$/u;
/** `(Gsu4)` is a mistyped chord, not a remark. */
const REMARK_PATTERN = /^\((?![A-G]\S*\d\S*$).*\)$|^(?:<-|←)/;
const MARKER_PATTERNS = [BAR_OR_BEAT_PATTERN, REPEAT_COUNT_PATTERN, NO_CHORD_PATTERN, LABEL_PATTERN, REMARK_PATTERN];

/** Whether `token` belongs in a chord row without being a chord: a bar line, repeat, label or remark. */
export function isMarker(token: string): boolean {
  return MARKER_PATTERNS.some((pattern) => pattern.test(token)) && parseChord(token) === null;
}

/** Whether a stored `token` is neither a chord nor a marker. It would not transpose, so Review points at it. */
export function isUnrecognizedToken(token: string): boolean {
  return parseChord(token) === null && !isMarker(token);
}
