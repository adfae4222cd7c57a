import { formatNote, parseNote, type Note } from './note';

export interface Chord {
  root: Note;
  /** Quality and extensions, exactly as written: `m7b5`, `Δ7`, `6/9`. */
  suffix: string;
  bass: Note | null;
  /** Punctuation before the root, such as the parenthesis of an optional chord. */
  opening: string;
  /** Punctuation after the chord: a parenthesis, a footnote star, a strum mark or a cue such as `(hold)`. */
  closing: string;
}

/** Bounds the backtracking of CHORD_PATTERN. No real chord symbol is longer. */
export const MAX_CHORD_LENGTH = 24;

const NOTE = '[A-G][#b♯♭]?';
const DEGREE = '(?:13|11|[245679])';
const MAJOR = String.raw`(?:maj|Maj|MAJ|M|[Δ∆△]|(?:ma|Ma|MA|j|\^)(?=\d))`;
// `o` needs its 7, because `Go` and `Do` are words.
const QUALITY = '(?:min|Min|MIN|mi|m|[-–−]|dim|Dim|[°ºøØ]|o(?=7)|aug|Aug|[+])';
const SIGNED_DEGREE = `(?:[#b♯♭+-]?${DEGREE}[+-]?)`;
const MODIFIER = `(?:${MAJOR}|sus|Sus|SUS|aug|dim|alt|(?:add|Add)${SIGNED_DEGREE}|(?:no|omit)[35]|${SIGNED_DEGREE}|[+])`;
const MODIFIER_GROUP = String.raw`\(${MODIFIER}(?:[,/]?${MODIFIER})*\)`;
const SLASH_MODIFIER = `/(?:${SIGNED_DEGREE}|maj7|add9)`;
// A suffix never starts with an accidental: it would merge with a natural root after transposition.
const SUFFIX = `(?![#b♯♭])${QUALITY}?(?:${MODIFIER}|${MODIFIER_GROUP}|${SLASH_MODIFIER})*`;
const CUE_WORD = 'Hold Stop Resume Pause Break Mute Riff Ring Slide Strum Once Single'
  .split(' ')
  .flatMap((word) => [word, word.toLowerCase(), word.toUpperCase()])
  .join('|');
const CUE = String.raw`(?:\((?:${CUE_WORD})\)|-(?:${CUE_WORD}))`;
const CHORD_PATTERN = new RegExp(String.raw`^(\(?)(${NOTE})(${SUFFIX})(?:/(${NOTE}))?(${CUE}?[)*!↓↑]*)$`);

/** Parses a chord symbol in English notation. Returns null for any other token. */
export function parseChord(token: string): Chord | null {
  const match = token.length <= MAX_CHORD_LENGTH ? CHORD_PATTERN.exec(token) : null;
  if (!match) return null;
  const [, opening = '', rootText = '', suffix = '', bassText = '', closing = ''] = match;
  const root = parseNote(rootText);
  return root && { root, suffix, bass: parseNote(bassText), opening, closing };
}

export function formatChord(chord: Chord, formatNoteName: (note: Note) => string = formatNote): string {
  const bassText = chord.bass ? `/${formatNoteName(chord.bass)}` : '';
  return chord.opening + formatNoteName(chord.root) + chord.suffix + bassText + chord.closing;
}
