import { createChordReader } from '../import/lines/chordReader';
import { isChordRow, rereadWords, tokenizeRow } from '../import/lines/chordRow';
import { sortChords } from '../song/editing/editChords';
import { createChordLyricLine, createTextLine, type Line, type PlacedChord } from '../song/line';

/** Other writers put a chord row in `text`, in `chords` or in both. Each token that either holds is kept once. */
function normalizeChordLine(text: string, chords: PlacedChord[]): Line {
  if (text === '') return { type: 'chord', text, chords };
  const reader = createChordReader({ notation: 'english', allowsLowercase: false });
  const rowTokens = tokenizeRow(text, reader);
  const chordNames = new Set(chords.map(({ chord }) => chord));
  const isLyric = chords.length > 0 && !isChordRow(rowTokens) && !rowTokens.some((token) => chordNames.has(token.text));
  if (isLyric) return createChordLyricLine(text, chords);

  const tokens = rereadWords(rowTokens, reader).map((token) => ({ pos: token.start, chord: token.text }));
  const unclaimedCounts = new Map<string, number>();
  for (const { chord } of tokens) unclaimedCounts.set(chord, (unclaimedCounts.get(chord) ?? 0) + 1);
  for (const placedChord of chords) {
    const unclaimedCount = unclaimedCounts.get(placedChord.chord) ?? 0;
    if (unclaimedCount > 0) unclaimedCounts.set(placedChord.chord, unclaimedCount - 1);
    else tokens.push(placedChord);
  }
  return { type: 'chord', text: '', chords: sortChords(tokens) };
}

/** Returns lines that meet the invariants of `Line` and hold all the text and chords of `line`. */
export function normalizeLine({ type, text, chords: unsortedChords }: Line): Line[] {
  const chords = sortChords(unsortedChords);
  if (type === 'chord') return [normalizeChordLine(text, chords)];
  if (type === 'lyric' || type === 'chordlyric') return [createChordLyricLine(text, chords)];
  const textLine = createTextLine(type, text);
  return chords.length === 0 ? [textLine] : [textLine, createChordLyricLine('', chords)];
}
