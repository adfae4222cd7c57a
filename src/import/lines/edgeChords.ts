import type { Token } from './chordReader';
import type { InlineRange } from './inlineChords';

/** A chord name that no word shares. */
const UNMISTAKABLE_CHORD_PATTERN = /^\(?[A-H](?:.*[\d#/]|(?<![AE])m$|mi$)/;
/** The gap before a column of chords beside the lyrics. */
export const SIDE_COLUMN_GAP = '    ';

function createRange(tokens: Token[], start: number): InlineRange[] {
  const end = tokens.at(-1)?.end;
  return end === undefined ? [] : [{ start, end, tokens: tokens.map((token) => token.text) }];
}

/** Two of three signs make tokens chords: a gap, a name that is no word, and a second chord. */
function areChords(text: string, tokens: Token[], isSetApart: boolean): boolean {
  const chords = tokens.filter(({ kind }) => kind === 'chord');
  const isUnmistakable = chords.some(({ start, end }) => UNMISTAKABLE_CHORD_PATTERN.test(text.slice(start, end)));
  return Number(isSetApart) + Number(isUnmistakable) + Number(chords.length > 1) >= 2;
}

/** Finds the chords in a column to the right of a row's words, however few the words are. */
export function findSideRanges(text: string, tokens: Token[]): InlineRange[] {
  if (!text.includes(SIDE_COLUMN_GAP)) return [];
  const lastWordIndex = tokens.findLastIndex(({ kind }) => kind === 'word');
  const startIndex = tokens.findIndex(
    ({ start }, index) => index > lastWordIndex && text.endsWith(SIDE_COLUMN_GAP, start),
  );
  const sideTokens = lastWordIndex < 1 || startIndex < 0 ? [] : tokens.slice(startIndex);
  const startsWithWords = tokens[0]?.kind === 'word' || tokens[1]?.kind === 'word';
  const isChordRow = tokens
    .slice(0, startIndex)
    .some(({ kind, start, end }) => kind === 'chord' && /^[B-H]|[\d#/]/.test(text.slice(start, end)));
  const hasChords = sideTokens.some(({ kind }) => kind === 'chord');
  return startsWithWords && hasChords && !isChordRow ? createRange(sideTokens, sideTokens[0]?.start ?? 0) : [];
}

/** Finds the chords that are typed without brackets before or after the words of a row: `lift the lamp  G C D`. */
export function findEdgeRanges(text: string, tokens: Token[]): InlineRange[] {
  if (tokens.every(({ kind }) => kind !== 'chord')) return [];
  const leading = tokens.slice(
    0,
    Math.max(
      0,
      tokens.findIndex(({ kind }) => kind === 'word'),
    ),
  );
  const afterWords = tokens.slice(tokens.findLastIndex(({ kind }) => kind === 'word') + 1);
  const trailing = afterWords.slice(
    Math.max(
      0,
      afterWords.findIndex(({ kind }) => kind === 'chord'),
    ),
  );
  const trailingStart = trailing[0]?.start ?? 0;
  const isTrailingSetApart = text.endsWith('  ', trailingStart);
  const hasLeading = areChords(text, leading, text.startsWith('  ', leading.at(-1)?.end ?? 0));
  const hasTrailing =
    areChords(text, trailing, isTrailingSetApart) || (isTrailingSetApart && /^[B-G]$/.test(text.slice(trailingStart)));
  return [...(hasLeading ? createRange(leading, 0) : []), ...(hasTrailing ? createRange(trailing, trailingStart) : [])];
}
