import { countWhere } from '../lines/statistics';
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

/** Whether a page has text that a person can read, as opposed to none or a wrongly encoded text layer. */
export function isReadable(words: Word[]): boolean {
  const text = words.map((word) => word.text).join('');
  const unreadableCount = text.split(UNREADABLE_TEXT).length - 1;
  if (!/\p{L}/u.test(text) || unreadableCount > text.length * MAX_UNREADABLE_CHARACTER_SHARE) return false;
  const judgedWords = words.filter(
    (word) => word.text.length >= MIN_JUDGED_WORD_LENGTH && !NOTATION_WORD_PATTERN.test(word.text),
  );
  const garbledCount = countWhere(judgedWords, (word) => GARBLED_WORD_PATTERN.test(word.text));
  return judgedWords.length < MIN_JUDGED_WORD_COUNT || garbledCount <= judgedWords.length * MAX_GARBLED_WORD_SHARE;
}
