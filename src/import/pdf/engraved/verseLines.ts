import { createChordLyricLine, type Line, type PlacedChord } from '../../../song/line';
import { findLineStarts } from './lineBreaks';
import { getSystemIndex, type TimedSyllable, type TimedText, type Word } from './timeline';

/** A chord starts at the left edge of its note, and a syllable is centered under that note. */
const NOTE_CENTER_OFFSET_EM = 0.35;
const MAX_SYLLABLE_DISTANCE_EM = 0.7;
const MAX_LEADING_CHORD_COUNT = 2;
const CHORD_LINE_GAP_COLUMNS = 2;

interface SungSyllable extends TimedSyllable {
  /** The word that this syllable starts, if any. */
  word: Word | null;
  chords: string[];
  /** Chords that change while the syllable is held or during the rest after it. */
  laterChords: TimedText[];
}

function isInSameSystem(first: TimedText, second: TimedText | undefined): boolean {
  return second !== undefined && getSystemIndex(first.offset) === getSystemIndex(second.offset);
}

function getDistance({ offset, endOffset, fontSize }: TimedSyllable, chord: TimedText): number {
  const noteCenter = chord.offset + NOTE_CENTER_OFFSET_EM * fontSize;
  return Math.max(0, offset - noteCenter, noteCenter - endOffset) / fontSize;
}

/** Adds each chord to its syllable and returns the chords that precede all of them. */
function attachChords(syllables: SungSyllable[], chords: TimedText[]): TimedText[] {
  const leadingChords: TimedText[] = [];
  let nextIndex = 0;
  for (const chord of chords) {
    while ((syllables[nextIndex]?.offset ?? Infinity) <= chord.offset) nextIndex++;
    const [previous, next] = [syllables[nextIndex - 1], syllables[nextIndex]];
    const previousDistance = previous?.chords.length === 0 ? getDistance(previous, chord) : Infinity;
    const nextDistance = next ? getDistance(next, chord) : Infinity;
    if (Math.min(previousDistance, nextDistance) > MAX_SYLLABLE_DISTANCE_EM) {
      (previous?.laterChords ?? leadingChords).push(chord);
    } else {
      (previousDistance <= nextDistance ? previous : next)?.chords.push(chord.text);
    }
  }
  return leadingChords;
}

/** Returns one chord line a system. */
function createChordLines(chords: TimedText[]): Line[] {
  const rows = new Map<number, PlacedChord[]>();
  for (const { text, offset } of chords) {
    const row = rows.get(getSystemIndex(offset)) ?? [];
    const previous = row.at(-1);
    row.push({ pos: previous ? previous.pos + previous.chord.length + CHORD_LINE_GAP_COLUMNS : 0, chord: text });
    rows.set(getSystemIndex(offset), row);
  }
  return [...rows.values()].map((row) => createChordLyricLine('', row));
}

/** Puts `chords` on the syllables of `words` and breaks the result into lines at the ends of phrases. */
export function createVerseLines(words: Word[], chords: TimedText[]): Line[] {
  const syllables = words.flatMap((word) =>
    word.syllables.map((syllable, index): SungSyllable => {
      return { ...syllable, word: index === 0 ? word : null, chords: [], laterChords: [] };
    }),
  );
  const lineStarts = findLineStarts(words);
  const lines: Line[] = [];
  let text = '';
  let placedChords: PlacedChord[] = [];

  function addRest(restChords: TimedText[]): void {
    for (const chord of restChords) {
      placedChords.push({ pos: text.length, chord: chord.text });
      text += ' ';
    }
  }

  /** Chords in the system of `firstSyllable` lead its line. Earlier ones are an interlude with lines of its own. */
  function startLine(earlierChords: TimedText[], firstSyllable: TimedText | undefined): void {
    const leadingChords = earlierChords.filter((chord) => isInSameSystem(chord, firstSyllable));
    const isPickup = leadingChords.length <= MAX_LEADING_CHORD_COUNT;
    const interludeChords = isPickup
      ? earlierChords.slice(0, earlierChords.length - leadingChords.length)
      : earlierChords;
    for (const line of createChordLines(interludeChords)) lines.push(line);
    text = '';
    placedChords = [];
    if (isPickup) addRest(leadingChords);
  }

  startLine(attachChords(syllables, chords), syllables[0]);
  syllables.forEach((syllable, index) => {
    const next = syllables[index + 1];
    const { laterChords } = syllable;
    for (const chord of syllable.chords) placedChords.push({ pos: text.length, chord });
    text += syllable.text;
    if (next && !next.word) {
      for (const chord of laterChords) placedChords.push({ pos: text.length, chord: chord.text });
      return;
    }
    text += ' ';
    const hasInterlude = laterChords.some((chord) => !isInSameSystem(chord, syllable) && !isInSameSystem(chord, next));
    if (next?.word && !hasInterlude && !lineStarts.has(next.word)) return addRest(laterChords);
    const trailingChords = laterChords.filter((chord) => isInSameSystem(chord, syllable));
    addRest(trailingChords);
    lines.push(createChordLyricLine(text.trimEnd(), placedChords));
    startLine(laterChords.slice(trailingChords.length), next);
  });
  return lines;
}
