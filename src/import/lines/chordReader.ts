import { formatChord, MAX_CHORD_LENGTH } from '../../music/chord';
import { memoize } from '../../music/memoize';
import type { Notation } from '../../music/notation';
import { getPitchClass, parseNote, toPitchClass } from '../../music/note';
import { parseNotatedChord } from '../../music/parseNotatedChord';
import { isMarker } from '../../song/marker';

export interface Token {
  /** A chord has English letters. Any other token is as written. */
  text: string;
  kind: 'chord' | 'marker' | 'word';
  /** The range in the text that the token was read from. */
  start: number;
  end: number;
}

/** How one song writes its chords. */
export interface ChordDialect {
  notation: Notation;
  /** Whether `am` and `sol` are chords. German lowercase minors are chords regardless. */
  allowsLowercase: boolean;
}

export interface ChordReader {
  /** Splits one whitespace-free word into chords and markers, or returns it as a single `word` token. */
  readWord(word: string): Token[];
  /** Like `readWord`, for a word that is known to stand among chords: it also accepts `em` and `GD`. */
  readChordRowWord(word: string): Token[];
}

/** A longer word is a rule of dashes or a URL, and splitting it would be slow. */
const MAX_GLUED_WORD_LENGTH = 80;
const SEPARATOR_PATTERN =
  /^(?:[|‖:/\\.·•*%,;~_>↓↑→–—-]+|\(?[x×]\d+\)?$|\(\d+[x×]\)$|N\.C\.|\((?!add|no|omit)[^()]*[a-z]{3}[^()]*\)$|\([A-Z]{3,}\)$|[()[\]])/;
const SEPARABLE_PATTERN = /[^\p{L}]/u;
/** Typed on a Cyrillic keyboard, these look like note names. */
const CYRILLIC_HOMOGLYPHS = 'АВСЕН';
const LATIN_HOMOGLYPHS = 'ABCEH';
const CYRILLIC_HOMOGLYPH_PATTERN = new RegExp(`[${CYRILLIC_HOMOGLYPHS}]`, 'g');
const FULLWIDTH_OR_SUPERSCRIPT_PATTERN = /[\uff01-\uff5e¹²³⁴-⁹]/g;
export const NOTE_START_PATTERN = /^\(?(?:[a-h]|r[eé]|mi|sol|l[aá]|si)/i;

/** A chart in English letters may still have a lowercase note, or an H for B. */
function normalizeEnglishNotes(text: string): string {
  return text.replace(/^\(?[a-gH]|\/[a-gH](?!dd)/g, (note) => note.toUpperCase().replace('H', 'B'));
}

/** Rewrites `7m` (a major seventh), `5b` and the `o` of `G#o`, which the grammar spells `7M`, `b5` and `°`. */
function normalizeBrazilianSuffix(text: string): string {
  return text
    .replace(/7m(?![a-z])/, '7M')
    .replace(/(13|11|[59])([b#])(?!\d)/g, '$2$1')
    .replace(/^([A-G]#|[DEG]b|Bb)o(?![a-z])/, '$1°');
}

const ADDED_NOTE_PATTERN = /^(\(?)([A-G][#b]?)(.*add)([A-G][#b]?)(?![a-z])/;
/** By semitones above the root. */
const ADDED_DEGREES = [null, 'b9', '9', '#9', null, '4', '#11', '5', 'b6', '6', 'b7', null];

/** Rewrites `Am7(addD)` as `Am7(add4)`, since a suffix is kept as written in every key. */
function normalizeAddedNote(text: string): string {
  return text.replace(
    ADDED_NOTE_PATTERN,
    (match, opening: string, rootText: string, infix: string, noteText: string) => {
      const [root, note] = [parseNote(rootText), parseNote(noteText)];
      const degree = root && note && ADDED_DEGREES[toPitchClass(getPitchClass(note) - getPitchClass(root))];
      return degree ? opening + rootText + infix + degree : match;
    },
  );
}

/** Replaces the characters that only look like those of a chord. */
function replaceLookalikes(word: string): string {
  return word
    .replace(CYRILLIC_HOMOGLYPH_PATTERN, (letter) => LATIN_HOMOGLYPHS.charAt(CYRILLIC_HOMOGLYPHS.indexOf(letter)))
    .replace(FULLWIDTH_OR_SUPERSCRIPT_PATTERN, (character) => character.normalize('NFKC'));
}

function readChord(word: string, { notation, allowsLowercase }: ChordDialect): string | null {
  const text = replaceLookalikes(word);
  if (!NOTE_START_PATTERN.test(text)) return null;
  const isLowercase = /^\(?[a-z]/.test(text);
  if (isLowercase && !allowsLowercase && notation !== 'german') return null;
  const casedText = notation === 'english' ? normalizeEnglishNotes(text) : text;
  const chord =
    parseNotatedChord(casedText, notation) ??
    parseNotatedChord(normalizeAddedNote(normalizeBrazilianSuffix(casedText)), notation);
  return chord && formatChord(chord);
}

/** Finds the longest chord at `start`. A dash before more text joins two chords, as in `G-D`: it is not a minor. */
function readLongestChord(word: string, start: number, dialect: ChordDialect): Token | null {
  if (!NOTE_START_PATTERN.test(word.slice(start))) return null;
  for (let end = Math.min(word.length, start + MAX_CHORD_LENGTH); end > start; end--) {
    const isJoiningDash = /[-–]/.test(word.charAt(end - 1)) && /[\p{L}>–-]/u.test(word.charAt(end));
    const text = isJoiningDash ? null : readChord(word.slice(start, end), dialect);
    if (text) return { text, kind: 'chord', start, end };
  }
  return null;
}

function readSeparator(word: string, start: number): Token | null {
  const text = SEPARATOR_PATTERN.exec(word.slice(start))?.[0];
  return text ? { text, kind: 'marker', start, end: start + text.length } : null;
}

/** Splits `G-D`, `|G`, `C///` and `Am(G)`. Returns null unless the whole word is chords and separators. */
function splitGluedWord(word: string, dialect: ChordDialect, allowsAdjacentChords: boolean): Token[] | null {
  const tokens: Token[] = [];
  for (let start = 0; start < word.length;) {
    const token = readLongestChord(word, start, dialect) ?? readSeparator(word, start);
    if (!token) return null;
    const isAdjacent = token.kind === 'chord' && tokens.at(-1)?.kind === 'chord' && word[start] !== '(';
    if (isAdjacent && !(allowsAdjacentChords && /[A-Z]/.test(word.charAt(start)))) return null;
    tokens.push(token);
    start = token.end;
  }
  // A period or comma glued to a chord is punctuation, not a beat.
  return tokens.filter(
    ({ text }, index) => text !== '[' && text !== ']' && !(/^[.,]$/.test(text) && tokens[index - 1]?.kind === 'chord'),
  );
}

function readWord(word: string, dialect: ChordDialect, isAmongChords: boolean): Token[] {
  const createToken = (text: string, kind: Token['kind']): Token[] => [{ text, kind, start: 0, end: word.length }];
  const chord = readChord(word, dialect);
  if (chord) return createToken(chord, 'chord');
  const isSeparable = SEPARABLE_PATTERN.test(word);
  const canSplit = word.length <= MAX_GLUED_WORD_LENGTH && (isAmongChords || isSeparable);
  const tokens = canSplit ? splitGluedWord(word, dialect, isAmongChords) : null;
  if (tokens?.some(({ kind }) => kind === 'chord')) return tokens;
  return createToken(word, tokens?.length || isMarker(word) ? 'marker' : 'word');
}

const readersByDialect = new Map<string, ChordReader>();

/** Readers memoize and are shared, since songs repeat few chords. */
export function createChordReader(dialect: ChordDialect): ChordReader {
  const dialectKey = `${dialect.notation} ${dialect.allowsLowercase}`;
  const lenientDialect = { ...dialect, allowsLowercase: dialect.allowsLowercase || dialect.notation === 'english' };
  const reader = readersByDialect.get(dialectKey) ?? {
    readWord: memoize((word) => readWord(word, dialect, false)),
    readChordRowWord: memoize((word) => readWord(word, lenientDialect, true)),
  };
  readersByDialect.set(dialectKey, reader);
  return reader;
}
