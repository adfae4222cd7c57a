import { getSystemIndex, type Word } from './timeline';

/** The line length in characters from which each kind of break applies. */
const MIN_LINE_LENGTHS = { afterSentence: 12, afterPunctuation: 20, atCapital: 24, atSystemStart: 32, anywhere: 48 };
/** A phrase is not broken before fewer characters than this. */
const MIN_PHRASE_REST_LENGTH = 14;
const SENTENCE_END_PATTERN = /[.;!?]\P{L}*$/u;
const PHRASE_END_PATTERN = /[.,;:!?]\P{L}*$/u;

export function endsPhrase({ text }: Word): boolean {
  return PHRASE_END_PATTERN.test(text);
}

function isPhraseNearlyOver(words: Word[], startIndex: number): boolean {
  let length = 0;
  for (const word of words.slice(startIndex, startIndex + MIN_PHRASE_REST_LENGTH)) {
    length += word.text.length + 1;
    if (endsPhrase(word)) break;
  }
  return length < MIN_PHRASE_REST_LENGTH;
}

function getMinLineLength(previous: Word, word: Word): number {
  if (SENTENCE_END_PATTERN.test(previous.text)) return MIN_LINE_LENGTHS.afterSentence;
  if (endsPhrase(previous)) return MIN_LINE_LENGTHS.afterPunctuation;
  if (/^\p{Lu}\p{Ll}/u.test(word.text)) return MIN_LINE_LENGTHS.atCapital;
  const startsSystem = getSystemIndex(word.offset) > getSystemIndex(previous.offset);
  return startsSystem ? MIN_LINE_LENGTHS.atSystemStart : MIN_LINE_LENGTHS.anywhere;
}

/** Returns the words that start a line. A system ends wherever the page does, so lines are broken anew at phrases. */
export function findLineStarts(words: Word[]): Set<Word> {
  const lineStarts = new Set<Word>();
  let lineLength = 0;
  words.forEach((word, index) => {
    const previous = words[index - 1];
    const isLongEnough = previous !== undefined && lineLength >= getMinLineLength(previous, word);
    if (isLongEnough && (endsPhrase(previous) || !isPhraseNearlyOver(words, index))) {
      lineStarts.add(word);
      lineLength = 0;
    }
    lineLength += word.text.length + 1;
  });
  return lineStarts;
}
