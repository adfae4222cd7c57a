import { parseNotatedChord } from '../../../music/parseNotatedChord';
import { isUnrecognizedToken } from '../../../song/marker';
import type { ChordText } from './chordText';

export type ChordInput = { ok: true; tokens: string[] } | { ok: false; explanation: string };

const NOTE_RANGES = { english: 'A to G', nashville: 'A to G', german: 'A to H', latin: 'Do to Si' };
const MAX_ROOT_LENGTH = 3;

function explainToken(token: string, { notation, examples }: ChordText): string {
  const prefixes = Array.from({ length: MAX_ROOT_LENGTH }, (_, index) => token.slice(0, index + 1));
  const startsWithNote = prefixes.some((prefix) =>
    parseNotatedChord(prefix.charAt(0).toUpperCase() + prefix.slice(1), notation),
  );
  return startsWithNote
    ? `“${token}” isn’t a chord the app knows, so it can’t change key. Write it like ${examples}.`
    : `A chord starts with a note from ${NOTE_RANGES[notation]}. To keep “${token}” as a remark, put it in parentheses.`;
}

/** Reads what the user typed for one place in a line: chords, bar lines, repeats and remarks. */
export function readChordInput(text: string, chordText: ChordText): ChordInput {
  const tokens = chordText.parse(text).map(({ chord }) => chord);
  const unrecognizedToken = tokens.find(isUnrecognizedToken);
  if (unrecognizedToken === undefined) return { ok: true, tokens };
  return { ok: false, explanation: explainToken(unrecognizedToken, chordText) };
}
