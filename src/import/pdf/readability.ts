import { UNREADABLE_TEXT } from './normalizeGlyphs';
import type { Word } from './words';

const MAX_UNREADABLE_CHARACTER_SHARE = 0.12;
const MAX_GARBLED_WORD_SHARE = 0.5;
/** Fewer long words than this say nothing about the encoding. */
const MIN_JUDGED_WORD_COUNT = 8;
const MIN_JUDGED_WORD_LENGTH = 4;
/** Chord symbols, tablature and grids, which are not prose and not garbage either. */
const NOTATION_WORD_PATTERN =
  /^[([|]*(?:[A-H]|Do|Re|Mi|Fa|Sol|La|Si)(?:[#b♯♭]|ma?j?|sus|add|dim|\d|[/\])|-])|^[-\d|/.:x●•◦]+$|--/;
/** A wrong encoding puts symbols and capitals inside words, and leaves Latin words without vowels. */
const GARBLED_WORD_PATTERN =
  /[#$%&*+<=>@\\^{}~¡-¿×÷][^\s]|\p{L}[\d!"]\p{L}|^\d\p{L}{3}|^[b-df-hj-np-tv-xz]+$|^[À-ÿ]+$/iu;

function isGarbled(words: Word[]): boolean {
  const longWords = words.filter(({ text }) => text.length >= MIN_JUDGED_WORD_LENGTH);
  let garbledCount = 0;
  let cleanCount = 0;
  for (const { text } of longWords) {
    if (NOTATION_WORD_PATTERN.test(text)) continue;
    if (GARBLED_WORD_PATTERN.test(text)) garbledCount++;
    // The remaining words cannot outweigh this many clean ones.
    else if (++cleanCount >= longWords.length * (1 - MAX_GARBLED_WORD_SHARE)) return false;
  }
  const judgedCount = garbledCount + cleanCount;
  return judgedCount >= MIN_JUDGED_WORD_COUNT && garbledCount > judgedCount * MAX_GARBLED_WORD_SHARE;
}

/** Whether a page has text that a person can read, as opposed to none or a wrongly encoded text layer. */
export function isReadable(words: Word[]): boolean {
  const text = words.map((word) => word.text).join('');
  const unreadableCount = text.split(UNREADABLE_TEXT).length - 1;
  return /\p{L}/u.test(text) && unreadableCount <= text.length * MAX_UNREADABLE_CHARACTER_SHARE && !isGarbled(words);
}
