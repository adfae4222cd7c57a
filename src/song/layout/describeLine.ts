import type { Notation } from '../../music/notation';
import { describeChord } from '../../music/speech';
import type { DisplayedToken, DisplayToken } from '../chordDisplay';
import type { Line } from '../line';
import { splitIntoCells } from './cells';

export function describeToken({ chord, text }: DisplayedToken, notation: Notation): string {
  return chord && notation !== 'nashville' ? describeChord(chord, notation) : text;
}

/** The screen reader's text for `line`. Each chord comes before the word that it falls on, so words stay whole. */
export function describeLine(line: Line, displayToken: DisplayToken, notation: Notation): string {
  let description = '';
  let word = '';
  for (const { token, lyric, gap, startsWord } of splitIntoCells(line, displayToken)) {
    if (startsWord) {
      description += word;
      word = '';
    }
    if (token) description = `${description.trimEnd()} (${describeToken(token, notation)}) `;
    word += gap > 0 && lyric !== '' ? `${lyric} ` : lyric;
  }
  return (description + word).trim();
}
