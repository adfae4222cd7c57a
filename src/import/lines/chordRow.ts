import { NO_CHORD_PATTERN } from '../../song/marker';
import type { ChordReader, Token } from './chordReader';
import { countWhere } from './statistics';

/** The share of a row's tokens, markers aside, that must be chords. */
const MIN_CHORD_SHARE = 0.6;
/** A remark after an arrow, a parenthesized phrase, a spaced repeat count (`x 2`, `4 bars`), or a word. */
const WORD_PATTERN =
  /(?:<-|←).*\S|\([^()]{1,80}\)(?!\S)|(?:(?:[x×] ?)?\d+ (?:bars?|measures?|beats?|times)|[x×] \d+)(?!\S)|\S+/g;

const CHORD_SHAPE_PATTERN = /^[A-H](?:[#♯♭]|b?(?:m?\(?\d|m?(?:add|sus|maj|dim|aug)(?![a-z])|m?\/[A-H](?![a-z]{2})))/;

function isRemark(phrase: string, reader: ChordReader): boolean {
  const words = phrase.slice(1, -1).split(' ').filter(Boolean);
  const tokens = words.flatMap(reader.readWord);
  return countWhere(tokens, ({ kind }) => kind === 'chord') <= countWhere(tokens, ({ kind }) => kind === 'word');
}

function appendTokens(tokens: Token[], wordTokens: Token[], offset: number): void {
  for (const { text, kind, start, end } of wordTokens) {
    tokens.push({ text, kind, start: start + offset, end: end + offset });
  }
}

/** Splits a row into chords, markers and words. A remark in parentheses is one marker; `(G C D)` is three chords. */
export function tokenizeRow(text: string, reader: ChordReader): Token[] {
  const tokens: Token[] = [];
  let end = 0;
  for (const phrase of text.match(WORD_PATTERN) ?? []) {
    const index = text.indexOf(phrase, end);
    end = index + phrase.length;
    if (!phrase.includes(' ')) appendTokens(tokens, reader.readWord(phrase), index);
    else if (!phrase.startsWith('(') || isRemark(phrase, reader)) {
      tokens.push({ text: phrase, kind: 'marker', start: index, end });
    } else {
      for (const word of phrase.matchAll(/\S+/g)) appendTokens(tokens, reader.readWord(word[0]), index + word.index);
    }
  }
  return tokens;
}

export function countTokens(tokens: Token[], kind: Token['kind']): number {
  return countWhere(tokens, (token) => token.kind === kind);
}

/** Whether `text` starts like a chord symbol and unlike any word, although it may not parse: `Am7(ad4)`. */
export function hasChordShape(text: string): boolean {
  return CHORD_SHAPE_PATTERN.test(text);
}

export function isPlainWord({ kind, text }: Token): boolean {
  return kind === 'word' && !hasChordShape(text);
}

/** A word with the shape of a chord does not count against the row. */
export function isChordRow(tokens: Token[]): boolean {
  const chordCount = countTokens(tokens, 'chord');
  if (chordCount === 0) return false;
  const wordCount = countWhere(tokens, isPlainWord);
  return chordCount / (chordCount + wordCount) >= MIN_CHORD_SHARE;
}

/** Whether `tokens` are markers only, and one of them is `N.C.`. */
export function hasNoChordMarker(tokens: Token[]): boolean {
  return tokens.every(({ kind }) => kind !== 'word') && tokens.some(({ text }) => NO_CHORD_PATTERN.test(text));
}

/** Reads the words of a chord row again, now that they are known to stand among chords. */
export function rereadWords(tokens: Token[], reader: ChordReader): Token[] {
  const rereadTokens: Token[] = [];
  for (const token of tokens) {
    if (token.kind === 'word') appendTokens(rereadTokens, reader.readChordRowWord(token.text), token.start);
    else rereadTokens.push(token);
  }
  return rereadTokens;
}
