import type { Fragment } from './fragments';
import type { Syllable } from './lyricRows';
import type { System } from './systems';

/** An offset orders everything in a song: it is the x coordinate, plus this stride for each earlier system. */
const SYSTEM_STRIDE_POINTS = 100_000;
const VERSE_NUMBER_PATTERN = /^(\d{1,2})[.)](?!\d)\s*/;

export interface TimedText {
  text: string;
  offset: number;
}

export interface TimedSyllable extends TimedText {
  endOffset: number;
  fontSize: number;
}

export interface Word extends TimedText {
  syllables: TimedSyllable[];
  /** The number that is printed before the first word of a verse. */
  verseNumber: number | null;
}

/** The content of a song's systems, laid end to end. Every list is sorted by offset. */
export interface Timeline {
  /** Chords and directions such as "(D.S. al Coda)". */
  chords: TimedText[];
  labels: TimedText[];
  /** One list a stacked row. */
  wordRows: Word[][];
}

export interface AnnotatedSystem extends System {
  labels: Fragment[];
  directions: Fragment[];
}

export function getSystemIndex(offset: number): number {
  return Math.round(offset / SYSTEM_STRIDE_POINTS);
}

function joinSyllables(rowsBySystem: Syllable[][]): Word[] {
  const words: Word[] = [];
  let isWordOpen = false;
  let verseNumber: number | null = null;
  rowsBySystem.forEach((row, systemIndex) => {
    const origin = systemIndex * SYSTEM_STRIDE_POINTS;
    for (const { text: printedText, left, right, fontSize, hasHyphenBefore, hasHyphenAfter } of row) {
      const numberMatch = VERSE_NUMBER_PATTERN.exec(printedText);
      if (numberMatch) verseNumber = Number(numberMatch[1]);
      const text = printedText.replace(VERSE_NUMBER_PATTERN, '');
      if (text === '') continue;
      const syllable = { text, offset: origin + left, endOffset: origin + right, fontSize };
      const word = words.at(-1);
      // After a repeat, a hyphen continues a word from an earlier ending, not the finished word before it.
      if (word && verseNumber === null && (isWordOpen || hasHyphenBefore) && !/[.,;!?]$/.test(word.text)) {
        // A capital inside a word shows a compound, whose hyphen stays.
        const lastSyllable = word.syllables.at(-1);
        if (lastSyllable && /\p{Ll}$/u.test(word.text) && /^\p{Lu}/u.test(text)) lastSyllable.text += '-';
        word.text += text;
        word.syllables.push(syllable);
      } else {
        words.push({ text, offset: syllable.offset, syllables: [syllable], verseNumber });
      }
      isWordOpen = hasHyphenAfter;
      verseNumber = null;
    }
  });
  return words;
}

function placeFragments(fragmentsBySystem: Fragment[][]): TimedText[] {
  return fragmentsBySystem
    .flatMap((fragments, index) =>
      fragments.map(({ text, left }) => ({ text, offset: index * SYSTEM_STRIDE_POINTS + left })),
    )
    .sort((first, second) => first.offset - second.offset);
}

export function createTimeline(systems: AnnotatedSystem[]): Timeline {
  const rowCount = systems.reduce((maximum, { lyricRows }) => Math.max(maximum, lyricRows.length), 0);
  return {
    chords: placeFragments(systems.map(({ chords, directions }) => [...chords, ...directions])),
    labels: placeFragments(systems.map(({ labels }) => labels)),
    wordRows: Array.from({ length: rowCount }, (_, rowIndex) =>
      joinSyllables(systems.map(({ lyricRows }) => lyricRows[rowIndex] ?? [])),
    ),
  };
}
