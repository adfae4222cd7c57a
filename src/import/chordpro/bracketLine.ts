import { unescapeText } from '../../export/chordProSyntax';
import { createChordLyricLine, type Line, type PlacedChord } from '../../song/line';

/** How a song's brackets and the words around them are read. */
export interface BracketSyntax {
  /** Returns the tokens that the unescaped content of one pair of brackets puts in the chord row. */
  readBracket(content: string): string[];
  /** Whether a word outside brackets belongs in the chord row of a line that has no lyric. */
  isChordRowWord(word: string): boolean;
  /** The fewest columns between two tokens of a line that has no lyric. */
  minTokenGap: number;
}

const PLAIN_BRACKET_PATTERN = /\[([^[\]]*)\]/;
/** An escape sequence, which is skipped, or a pair of brackets. */
const BRACKET_PATTERN = /\\.|\[([^[\]\\]*(?:\\.[^[\]\\]*)*)\]/g;
/** A quick test that most lyrics pass. */
const TWO_WORDS_PATTERN = /[a-z]{2},? [A-Za-z]/;
const WORD_PATTERN = /\S+/g;

/** A token's column is where it stands once the brackets are removed. */
function createChordLine(text: string, bracketedTokens: PlacedChord[], minTokenGap: number): Line {
  const chords: PlacedChord[] = [];
  let textIndex = 0;
  let column = 0;
  function addToken(index: number, chord: string, textLength: number): void {
    const pos = column + Math.max(index - textIndex, chords.length > 0 ? minTokenGap : 0);
    chords.push({ pos, chord });
    column = pos + chord.length;
    textIndex = index + textLength;
  }
  function addWords(endIndex: number): void {
    const startIndex = textIndex;
    for (const { 0: word, index } of text.slice(startIndex, endIndex).matchAll(WORD_PATTERN)) {
      addToken(startIndex + index, word, word.length);
    }
  }
  for (const { pos, chord } of bracketedTokens) {
    addWords(pos);
    addToken(pos, chord, 0);
  }
  addWords(text.length);
  return createChordLyricLine('', chords);
}

function splitEscapedText(sourceText: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  for (const { 0: match, 1: content, index } of sourceText.matchAll(BRACKET_PATTERN)) {
    if (content === undefined) continue;
    parts.push(sourceText.slice(startIndex, index), content);
    startIndex = index + match.length;
  }
  return [...parts, sourceText.slice(startIndex)].map(unescapeText);
}

/** Lifts the bracketed tokens out of `sourceText`. Each lands on the character that follows it. */
export function parseBracketLine(sourceText: string, syntax: BracketSyntax): Line {
  const chords: PlacedChord[] = [];
  let text = '';
  // Text and bracket contents alternate.
  const parts = sourceText.includes('\\') ? splitEscapedText(sourceText) : sourceText.split(PLAIN_BRACKET_PATTERN);
  for (let index = 0; index < parts.length; index += 2) {
    text += parts[index];
    const content = parts[index + 1];
    if (content !== undefined)
      for (const chord of syntax.readBracket(content)) chords.push({ pos: text.length, chord });
  }
  const isChordLine =
    chords.length > 0 &&
    !TWO_WORDS_PATTERN.test(text) &&
    text.split(' ').every((word) => word === '' || syntax.isChordRowWord(word));
  return isChordLine ? createChordLine(text, chords, syntax.minTokenGap) : createChordLyricLine(text.trimEnd(), chords);
}
