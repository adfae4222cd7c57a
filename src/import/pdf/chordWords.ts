import { memoize } from '../../music/memoize';
import { isChordInAnyNotation } from '../lines/detectDialect';

/** The start of an inline chord. */
export const BRACKETED_CHORD_PATTERN = /[[(][A-H][#b]?(?:m|\d|sus|\/|[\])])/;
const CHORD_START_PATTERN = /^[[(|]?(?:[A-H]|Re|RE|Mi|MI|Sol|SOL|La|LA|Si|SI)/;

/** Whether a word may be a chord. Page layout is analyzed before a song's notation is known. */
export type ChordWordTest = (text: string) => boolean;

/** The test memoizes, since a document repeats few chords. */
export function createChordWordTest(): ChordWordTest {
  const isChordName = memoize((text) => isChordInAnyNotation(text.replace(/^[[|]|[\]|].*$/g, '')));
  return (text) => CHORD_START_PATTERN.test(text) && isChordName(text);
}
