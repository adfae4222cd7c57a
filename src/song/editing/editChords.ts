import { createChordLyricLine, type Line, type PlacedChord } from '../line';

/** Where the next chord goes: in place of the chord at `chordIndex`, or as a new chord at `pos`. */
export interface ChordCursor {
  pos: number;
  chordIndex: number | null;
}

export interface ChordEdit {
  line: Line;
  cursor: ChordCursor;
}

/** A chord cannot start on the second half of a surrogate pair or on a combining mark. */
const CONTINUATION_PATTERN = /[\p{M}\udc00-\udfff]/u;

export function sortChords(chords: PlacedChord[]): PlacedChord[] {
  return [...chords].sort((first, second) => first.pos - second.pos);
}

/** Creates a line in which the chords after the last word, which have no letter to stand on, keep a space apart. */
export function createSpacedLine(text: string, chords: PlacedChord[]): Line {
  const lyric = text.trimEnd();
  let minPos = 0;
  const spacedChords = chords.map((placedChord) => {
    if (placedChord.pos < lyric.length) return placedChord;
    const pos = Math.max(placedChord.pos, minPos);
    minPos = pos + placedChord.chord.length + 1;
    return { ...placedChord, pos };
  });
  return createChordLyricLine(lyric, spacedChords);
}

function createEdit(text: string, chords: PlacedChord[], chordIndex: number): ChordEdit {
  const line = createSpacedLine(text, chords);
  return { line, cursor: { pos: line.chords[chordIndex]?.pos ?? 0, chordIndex } };
}

export function getEndCursor({ text, chords }: Line): ChordCursor {
  const lastChord = chords.at(-1);
  const chordsEnd = lastChord && lastChord.pos >= text.length ? lastChord.pos + lastChord.chord.length + 1 : 0;
  return { pos: Math.max(text === '' ? 0 : text.length + 1, chordsEnd), chordIndex: null };
}

/** Points at the chord at `chordIndex`; failing that at the first syllable, or at the end of a line without any. */
export function getChordCursor(line: Line, chordIndex: number): ChordCursor {
  const placedChord = line.chords[chordIndex];
  if (placedChord) return { pos: placedChord.pos, chordIndex };
  return line.text === '' ? getEndCursor(line) : { pos: 0, chordIndex: null };
}

/** Puts `tokens` at `cursor`. No tokens remove the chord there. */
export function setChords(line: Line, { pos, chordIndex }: ChordCursor, tokens: string[]): ChordEdit {
  const index = chordIndex ?? line.chords.filter((placedChord) => placedChord.pos <= pos).length;
  const chords = [...line.chords];
  chords.splice(index, chordIndex === null ? 0 : 1, ...tokens.map((chord) => ({ pos, chord })));
  if (tokens.length > 0) return createEdit(line.text, chords, index);
  const newLine = createSpacedLine(line.text, chords);
  return { line: newLine, cursor: pos < line.text.length ? { pos, chordIndex: null } : getEndCursor(newLine) };
}

function findAdjacentLetter(text: string, pos: number, step: -1 | 1): number {
  let index = Math.min(pos, text.length) + step;
  while (index > 0 && CONTINUATION_PATTERN.test(text.charAt(index))) index += step;
  return index;
}

/**
 * Moves a chord by one letter. It changes places with a neighbor on the same letter, and so do chords after the last
 * word. Returns null at either end of the line.
 */
export function moveChord({ text, chords }: Line, chordIndex: number, step: -1 | 1): ChordEdit | null {
  const placedChord = chords[chordIndex];
  if (!placedChord) throw new RangeError(`chordIndex must be below ${chords.length}, got ${chordIndex}`);
  const neighbor = chords[chordIndex + step];
  const movedChords = [...chords];
  if (neighbor && Math.min(neighbor.pos, text.length) === Math.min(placedChord.pos, text.length)) {
    movedChords[chordIndex] = { ...placedChord, chord: neighbor.chord };
    movedChords[chordIndex + step] = { ...neighbor, chord: placedChord.chord };
    return createEdit(text, movedChords, chordIndex + step);
  }
  const pos = findAdjacentLetter(text, placedChord.pos, step);
  if (pos < 0 || pos > text.length) return null;
  movedChords[chordIndex] = { ...placedChord, pos };
  return createEdit(text, movedChords, chordIndex);
}
