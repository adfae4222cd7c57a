import { isChordInAnyNotation } from '../lines/detectDialect';

const CHORD_START_PATTERN = /^[[(|]?(?:[A-H]|Re|RE|Mi|MI|Sol|SOL|La|LA|Si|SI)/;

/** Whether a word may be a chord. Page layout is analyzed before a song's notation is known. */
export type ChordWordTest = (text: string) => boolean;

/** The test memoizes, since a document repeats few chords. */
export function createChordWordTest(): ChordWordTest {
  const cache = new Map<string, boolean>();
  return (text) => {
    let isChord = cache.get(text);
    if (isChord === undefined) {
      isChord = CHORD_START_PATTERN.test(text) && isChordInAnyNotation(text.replace(/^[[|]|[\]|].*$/g, ''));
      cache.set(text, isChord);
    }
    return isChord;
  };
}
