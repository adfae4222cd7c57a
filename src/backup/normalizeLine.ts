import { parseChord } from '../music/chord';
import { createChordLyricLine, createTextLine, type Line, type PlacedChord } from '../song/line';

/** A run without spaces. A bar line is a token of its own, so that the chords in `|G|D|` transpose. */
const TOKEN_PATTERN = /:?\|+:?|[^\s|]+/g;

function sortChords(chords: PlacedChord[]): PlacedChord[] {
  return [...chords].sort((first, second) => first.pos - second.pos);
}

/** Other writers put a chord row in `text`, in `chords` or in both. Each token that either holds is kept once. */
function normalizeChordLine(text: string, chords: PlacedChord[]): Line {
  const tokens = Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({ pos: match.index, chord: match[0] }));
  const isLyric = chords.length > 0 && !tokens.some(({ chord }) => parseChord(chord) ?? chord === chords[0]?.chord);
  if (isLyric) return createChordLyricLine(text, chords);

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
