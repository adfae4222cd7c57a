import type { DisplayToken } from '../song/chordDisplay';
import type { Line } from '../song/line';

/** A displayed token and the lyric from its position up to the next token. */
export interface ChordSegment {
  /** Empty for the lyric before the first token. */
  token: string;
  isChord: boolean;
  lyric: string;
  /** Whether the next segment continues this segment's last word. */
  endsInsideWord: boolean;
}

// Scripts that are written without spaces need no hyphen where a chord pushes two characters apart.
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}'’]/u;
export const UNSPACED_SCRIPT_PATTERN = /[\u2e80-\ua4cf\uf900-\ufaff]/;

function isWordCharacter(character = ''): boolean {
  return WORD_CHARACTER_PATTERN.test(character) && !UNSPACED_SCRIPT_PATTERN.test(character);
}

export function splitIntoSegments({ text, chords }: Line, displayToken: DisplayToken): ChordSegment[] {
  const paddedText = text.padEnd(chords.at(-1)?.pos ?? 0);
  const tokens = chords[0]?.pos === 0 ? chords : [{ pos: 0, chord: '' }, ...chords];
  return tokens.map(({ pos, chord }, index) => {
    const endIndex = tokens[index + 1]?.pos ?? paddedText.length;
    const displayedToken = displayToken(chord);
    return {
      token: displayedToken.text,
      isChord: displayedToken.chord !== null,
      lyric: paddedText.slice(pos, endIndex),
      endsInsideWord: isWordCharacter(text[endIndex - 1]) && isWordCharacter(text[endIndex]),
    };
  });
}
