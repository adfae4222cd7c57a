import { findSegments } from './segments';
import type { Word } from './words';

const MAX_BADGE_GAP_EM = 3;
const MIN_BADGE_COUNT = 5;
const VERSE_BADGE_PATTERN = /^V\d$/;
/** A section's initials, or the raised number of its repeats. */
const BADGE_PATTERN = /^(?:\p{Lu}\p{L}?\d?|x?\d)$/u;

/** Removes the row of badges that lists a song's sections (`I V1 C V2 C B`). Its letters would read as chords. */
export function removeSongMap(words: Word[]): Word[] {
  const firstBadge = words.find(({ text }) => text.length === 2 && VERSE_BADGE_PATTERN.test(text));
  if (!firstBadge) return words;
  const nearWords = words.filter(({ y }) => Math.abs(y - firstBadge.y) < firstBadge.fontSize);
  const mapSegment = findSegments(nearWords, MAX_BADGE_GAP_EM).find((segment) => segment.words.includes(firstBadge));
  const isMap =
    mapSegment && mapSegment.words.length >= MIN_BADGE_COUNT && nearWords.every(({ text }) => BADGE_PATTERN.test(text));
  const removedWords = new Set(isMap ? nearWords : []);
  return words.filter((word) => !removedWords.has(word));
}
