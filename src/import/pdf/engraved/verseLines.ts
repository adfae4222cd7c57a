import { createChordLyricLine, type Line, type PlacedChord } from '../../../song/line';
import { getSystemIndex, type TimedSyllable, type TimedText, type Word } from './timeline';

/** A chord starts at the left edge of its note, and a syllable is centered under that note. */
const NOTE_CENTER_OFFSET_EM = 0.35;
const MAX_SYLLABLE_DISTANCE_EM = 0.7;
/** A system ends wherever the page does, so lines are broken anew. These are the lengths from which each break applies. */
const MIN_LINE_LENGTHS = { atSentenceEnd: 12, atPunctuation: 20, atCapital: 24, atSystemStart: 32, anywhere: 52 };
const CHORD_LINE_GAP_COLUMNS = 2;

interface SungSyllable extends TimedSyllable {
  /** The word that this syllable starts, if any. */
  word: Word | null;
  chords: string[];
  /** Chords that change while the syllable is held or during the rest after it. */
  laterChords: TimedText[];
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

function startsLine(lineText: string, previous: TimedSyllable, word: Word): boolean {
  const { length } = lineText.trim();
  if (/[.;!?]\P{L}*$/u.test(previous.text)) return length >= MIN_LINE_LENGTHS.atSentenceEnd;
  if (/[,:]\P{L}*$/u.test(previous.text)) return length >= MIN_LINE_LENGTHS.atPunctuation;
  if (/^(And|But|For|How|The|Then|That|To|When|Where|With)$/.test(word.text))
    return length >= MIN_LINE_LENGTHS.atCapital;
  const startsSystem = getSystemIndex(word.offset) > getSystemIndex(previous.offset);
  return length >= (startsSystem ? MIN_LINE_LENGTHS.atSystemStart : MIN_LINE_LENGTHS.anywhere);
}

/** Puts `chords` on the syllables of `words` and breaks the result into lines at the ends of phrases. */
export function createVerseLines(words: Word[], chords: TimedText[]): Line[] {
  const syllables = words.flatMap((word) =>
    word.syllables.map((syllable, index): SungSyllable => {
      return { ...syllable, word: index === 0 ? word : null, chords: [], laterChords: [] };
    }),
  );
  const lines = createChordLines(attachChords(syllables, chords));
  let text = '';
  let placedChords: PlacedChord[] = [];
  syllables.forEach((syllable, index) => {
    const next = syllables[index + 1];
    for (const chord of syllable.chords) placedChords.push({ pos: text.length, chord });
    text += syllable.text;

    const endsWord = next?.word !== null;
    // Chords of later systems without lyrics are an interlude, which gets lines of its own.
    const isInterlude = ({ offset }: TimedText) =>
      endsWord &&
      getSystemIndex(offset) > getSystemIndex(syllable.offset) &&
      getSystemIndex(offset) < getSystemIndex(next?.offset ?? Infinity);
    const hasInterlude = syllable.laterChords.some(isInterlude);
    const isOnThisLine = ({ offset }: TimedText) =>
      !hasInterlude || getSystemIndex(offset) === getSystemIndex(syllable.offset);
    if (endsWord) text += ' ';
    for (const chord of syllable.laterChords.filter(isOnThisLine)) {
      placedChords.push({ pos: text.length, chord: chord.text });
      if (endsWord) text += ' ';
    }

    if (next && !hasInterlude && !(next.word && startsLine(text, syllable, next.word))) return;
    lines.push(createChordLyricLine(text.trimEnd(), placedChords));
    for (const line of createChordLines(syllable.laterChords.filter((chord) => !isOnThisLine(chord)))) lines.push(line);
    text = '';
    placedChords = [];
  });
  return lines;
}
