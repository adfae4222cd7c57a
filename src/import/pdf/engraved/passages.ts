import { endsPhrase } from './lineBreaks';
import type { TimedText, Timeline, Word } from './timeline';

/** A stretch of a song that has one label and one number of stacked verses. */
export interface Passage {
  label: string;
  chords: TimedText[];
  /** At least one; it is empty in an instrumental passage. */
  verses: Word[][];
}

interface Boundary {
  offset: number;
  label: string;
}

/** Items on one beat start within this distance of each other, since some are centered on the note. */
const BEAT_TOLERANCE_POINTS = 16;
const MAX_PICKUP_WORD_COUNT = 3;
/** More words than this in the top row alone are a refrain that the verses share. */
const MAX_UNSTACKED_WORD_COUNT = 5;

/** Returns the index of the first item at or after `offset`, or the length of `items`. */
function findIndexAt(items: TimedText[], offset: number): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((items[middle]?.offset ?? Infinity) < offset) low = middle + 1;
    else high = middle;
  }
  return low;
}

function startsPhrase(words: Word[], index: number): boolean {
  const [previous, word] = [words[index - 1], words[index]];
  return !previous || !word || word.verseNumber !== null || endsPhrase(previous);
}

/** Returns the nearest start of a phrase from `index` in `direction`, or `index` if none is as near as a pickup. */
function findPhraseStart(words: Word[], index: number, direction: 1 | -1): number {
  for (let distance = 0; distance <= MAX_PICKUP_WORD_COUNT; distance++) {
    if (startsPhrase(words, index + direction * distance)) return index + direction * distance;
  }
  return index;
}

/** Returns an offset before everything on the beat at `offset`, but after the word that precedes `wordIndex`. */
function getOffsetBefore(words: Word[], offset: number, wordIndex: number): number {
  const previousOffset = words[wordIndex - 1]?.offset ?? -Infinity;
  return Math.max(offset - BEAT_TOLERANCE_POINTS, (previousOffset + offset) / 2);
}

/** A section starts at a bar line, but its first words may be a pickup before it. */
function includePickup(words: Word[], offset: number): number {
  const beatOffset = offset - BEAT_TOLERANCE_POINTS;
  const nextIndex = findIndexAt(words, beatOffset);
  const isInsideWord = (words[nextIndex - 1]?.syllables.at(-1)?.offset ?? -Infinity) >= beatOffset;
  const index = isInsideWord ? nextIndex - 1 : nextIndex;
  const firstIndex = findPhraseStart(words, index, -1);
  const firstWord = words[firstIndex];
  return getOffsetBefore(words, Math.min(offset, firstWord?.offset ?? Infinity), firstIndex);
}

/** Returns the offsets at which stacked verses start and end. */
function findStackOffsets([topWords = [], ...lowerRows]: Word[][]): number[] {
  const lowerWords = lowerRows.flat().sort((first, second) => first.offset - second.offset);
  const offsets: number[] = [];
  lowerWords.forEach((word, index) => {
    const topIndex = findIndexAt(topWords, word.offset + BEAT_TOLERANCE_POINTS);
    const nextWord = lowerWords[index + 1];
    const unstackedCount = findIndexAt(topWords, (nextWord?.offset ?? Infinity) - BEAT_TOLERANCE_POINTS) - topIndex;
    const endsStack = unstackedCount > MAX_UNSTACKED_WORD_COUNT;
    const endIndex = findPhraseStart(topWords, topIndex, 1);
    const unstackedWord = endsStack ? topWords[endIndex] : undefined;
    if (index === 0) offsets.push(includePickup(topWords, word.offset));
    if (unstackedWord) offsets.push(getOffsetBefore(topWords, unstackedWord.offset, endIndex));
    if (nextWord && endsStack) offsets.push(includePickup(topWords, nextWord.offset));
  });
  return offsets;
}

function findBoundaries({ labels, wordRows }: Timeline): Boundary[] {
  const topWords = wordRows[0] ?? [];
  const labeled = labels.map(({ text, offset }) => ({ offset: includePickup(topWords, offset), label: text }));
  const labeledWordIndexes = new Set(labeled.map(({ offset }) => findIndexAt(topWords, offset)));
  const unlabeled = findStackOffsets(wordRows)
    .filter((offset) => !labeledWordIndexes.has(findIndexAt(topWords, offset)))
    .map((offset) => ({ offset, label: '' }));
  return [{ offset: -Infinity, label: '' }, ...labeled, ...unlabeled].sort(
    (first, second) => first.offset - second.offset,
  );
}

export function splitIntoPassages(timeline: Timeline): Passage[] {
  const boundaries = findBoundaries(timeline);
  return boundaries.map(({ offset, label }, index) => {
    const endOffset = boundaries[index + 1]?.offset ?? Infinity;
    const sliceItems = <Item extends TimedText>(items: Item[]) =>
      items.slice(findIndexAt(items, offset), findIndexAt(items, endOffset));
    const verses = timeline.wordRows.map(sliceItems).filter((words) => words.length > 0);
    return { label, chords: sliceItems(timeline.chords), verses: verses.length > 0 ? verses : [[]] };
  });
}
