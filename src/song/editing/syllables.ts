import type { Line } from '../line';
import type { ChordCursor } from './editChords';

/** A piece of a word that can take a chord, or a chord that has no letter under it. */
export interface Syllable extends ChordCursor {
  text: string;
}

const VOWEL = '[aeiouyà-æè-ïò-öø-ýāēīōūąęőűаеёиоуыэюяіїє]';
const CONSONANT = String.raw`(?!${VOWEL})\p{L}`;
const ONSET = `(?:[cpstw]h|[bcdfgpt]r|[bcfgp]l|qu|${CONSONANT})`;
const SILENT_ENDING = String.raw`e[ds]?(?!\p{L})`;
/** Matches up to the start of a syllable: the consonant before a vowel that is not the word's first. */
const SYLLABLE_END_PATTERN = new RegExp(`${VOWEL}(?:${CONSONANT})*?(?=${ONSET}(?!${SILENT_ENDING})${VOWEL})`, 'giu');
/** Each character of Chinese, Japanese and Korean is a syllable. */
const WORD_PATTERN = /[\u3040-\u9fff\uac00-\ud7a3]|[^\s\u3040-\u9fff\uac00-\ud7a3]+/g;

/** An estimate from vowel groups. It only has to bring a chord near its letter, where the arrows finish the job. */
function listSyllableStarts(text: string, chordPositions: Set<number>): number[] {
  const wordStarts = Array.from(text.matchAll(WORD_PATTERN), (match) => match.index);
  const innerStarts = Array.from(text.matchAll(SYLLABLE_END_PATTERN), (match) => match.index + match[0].length);
  // A chord one letter off the estimate marks the same syllable.
  const distinctStarts = innerStarts.filter(
    (pos) => !chordPositions.has(pos + 1) && !(chordPositions.has(pos - 1) && /\S/.test(text.charAt(pos - 2))),
  );
  return [...wordStarts, ...distinctStarts].filter((pos) => !chordPositions.has(pos));
}

/** Splits `line` into words, and each word at its syllables and its chords. Every chord is in exactly one syllable. */
export function splitIntoSyllables({ text, chords }: Line): Syllable[][] {
  const chordPositions = new Set(chords.map(({ pos }) => pos));
  const cursors: ChordCursor[] = [
    ...chords.map(({ pos }, chordIndex) => ({ pos, chordIndex })),
    ...listSyllableStarts(text, chordPositions).map((pos) => ({ pos, chordIndex: null })),
  ].sort((first, second) => first.pos - second.pos);

  const words: Syllable[][] = [];
  cursors.forEach((cursor, index) => {
    const syllable = { ...cursor, text: text.slice(cursor.pos, cursors[index + 1]?.pos).trim() };
    const word = words.at(-1);
    const isInsideWord = cursor.pos > 0 && /^\S\S$/.test(text.slice(cursor.pos - 1, cursor.pos + 1));
    if (word && isInsideWord) word.push(syllable);
    else words.push([syllable]);
  });
  return words;
}
