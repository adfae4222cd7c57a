export const LINE_TYPES = ['section', 'chord', 'lyric', 'chordlyric', 'comment', 'tab'] as const;
export type LineType = (typeof LINE_TYPES)[number];

/**
 * One token of a chord row. It is a chord with English letters in the song's original key, or any other text of
 * that row (`|`, `x2`, `N.C.`, `(stop)`), which is shown as written.
 */
export interface PlacedChord {
  /** UTF-16 index into the line's `text`. It exceeds the text's length for a chord after the last word. */
  pos: number;
  chord: string;
}

/**
 * - `chordlyric` has `text` and `chords`, sorted by `pos`.
 * - `chord` has an empty `text`, and `pos` is each token's column.
 * - Every other type has no `chords`. A `lyric` with an empty `text` is a stanza break.
 */
export interface Line {
  type: LineType;
  text: string;
  chords: PlacedChord[];
}

export function createTextLine(type: 'section' | 'lyric' | 'comment' | 'tab', text: string): Line {
  return { type, text, chords: [] };
}

/** Creates a `chordlyric`, `chord` or `lyric` line, whichever `text` and `chords` amount to. */
export function createChordLyricLine(text: string, chords: PlacedChord[]): Line {
  if (chords.length === 0) return createTextLine('lyric', text);
  return text.trim() === '' ? { type: 'chord', text: '', chords } : { type: 'chordlyric', text, chords };
}

export function isStanzaBreak(line: Line): boolean {
  return line.type === 'lyric' && line.text === '';
}
