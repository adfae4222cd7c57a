import { createChordLyricLine, type Line, type PlacedChord } from '../../song/line';
import type { ChordReader } from './chordReader';
import { countTokens, tokenizeRow } from './chordRow';
import type { InlineRange } from './inlineChords';
import { joinSplitWords } from './joinSplitWords';

/** Creates a `chord` line from tokens in order, one space apart. */
function createChordLine(tokens: string[]): Line {
  let pos = 0;
  const chords = tokens.map((chord) => {
    const placedChord = { pos, chord };
    pos += chord.length + 1;
    return placedChord;
  });
  return createChordLyricLine('', chords);
}

/** Lists the tokens of a row that has only bar lines and other markers between its chords, or returns null. */
function listChordOnlyTokens(text: string, ranges: InlineRange[], reader: ChordReader): string[] | null {
  const tokens: string[] = [];
  let index = 0;
  for (const range of [...ranges, { start: text.length, end: text.length, tokens: [] }]) {
    const betweenTokens = tokenizeRow(text.slice(index, range.start), reader);
    // A parenthesized phrase under a chord is a backing vocal, and a lone `A` is a word.
    const isSung = betweenTokens.some((token) => /^\(\p{L}{2}|^[AE]$/u.test(token.text));
    if (isSung || countTokens(betweenTokens, 'word') > 0) return null;
    tokens.push(...betweenTokens.map((token) => token.text), ...range.tokens);
    index = range.end;
  }
  return tokens;
}

/** Lifts the chords in `ranges` out of `text`. Each lands on the character that follows it. */
export function createInlineLine(text: string, ranges: InlineRange[], reader: ChordReader): Line {
  const chordOnlyTokens = listChordOnlyTokens(text, ranges, reader);
  if (chordOnlyTokens) return createChordLine(chordOnlyTokens);

  const chords: PlacedChord[] = [];
  let lyric = '';
  let isAtWordStart = true;
  let index = 0;
  function appendLyric(end: number): void {
    const fragment = text.slice(index, end).replace(/\s+/g, ' ');
    // In `word [C] next` the chord stands between two spaces, of which one is kept.
    const keptFragment = isAtWordStart ? fragment.trimStart() : fragment;
    lyric += keptFragment;
    if (keptFragment !== '') isAtWordStart = keptFragment.endsWith(' ');
  }
  for (const range of ranges) {
    appendLyric(range.start);
    for (const chord of range.tokens) {
      if (isAtWordStart && chords.at(-1)?.pos === lyric.length) lyric += ' ';
      chords.push({ pos: lyric.length, chord });
    }
    index = range.end;
  }
  appendLyric(text.length);
  return joinSplitWords({ text: lyric, chords }, false);
}
