import { formatChord, parseChord, type Chord } from '../music/chord';
import { applyChordFormat, type ChordFormat } from '../music/chordFormat';
import { requireKey, type AccidentalPreference } from '../music/key';
import { formatChordInNotation, type Notation } from '../music/notation';
import { transposeChord } from '../music/transpose';

/** Everything that decides how a stored chord reads on screen and in an export. */
export interface DisplayOptions {
  originalKey: string;
  transposeSteps: number;
  chordFormat: ChordFormat;
  accidentals: AccidentalPreference;
  notation: Notation;
}

export interface DisplayedToken {
  text: string;
  /** The chord in the displayed key and format. Null for a token that is not a chord. */
  chord: Chord | null;
}

export type DisplayToken = (storedToken: string) => DisplayedToken;

/** A possible chord in a remark such as `(or Em7)`. A bare letter counts only after "or": `(part A)` names a section. */
const REMARK_CHORD_PATTERN = /(?<=[( ])[A-G][^\s(),]+(?=[ ,)])|(?<=\bor )[A-G](?=[ ,)])/g;

/** Returns the function from a stored token to its displayed form. It memoizes, since songs repeat few chords. */
export function createTokenDisplay(options: DisplayOptions): DisplayToken {
  const { transposeSteps, chordFormat, accidentals, notation } = options;
  const originalKey = requireKey(options.originalKey);
  const cache = new Map<string, DisplayedToken>();

  /** A remark is prose, so its chords keep English letters in every notation. */
  function convertRemark(remark: string): string {
    return remark.replace(REMARK_CHORD_PATTERN, (word) => {
      const { chord } = convertToken(word);
      return chord ? formatChord(chord) : word;
    });
  }

  function convertToken(storedToken: string): DisplayedToken {
    const storedChord = parseChord(storedToken);
    if (!storedChord) return { text: convertRemark(storedToken), chord: null };
    const formattedChord = applyChordFormat(storedChord, chordFormat, originalKey, notation);
    const chord = transposeChord(formattedChord, { originalKey, steps: transposeSteps, accidentals });
    // Nashville numbers are the same in every key, so they come from the untransposed chord.
    const shownChord = notation === 'nashville' ? formattedChord : chord;
    return { text: formatChordInNotation(shownChord, notation, originalKey), chord };
  }

  return (storedToken) => {
    const displayedToken = cache.get(storedToken) ?? convertToken(storedToken);
    cache.set(storedToken, displayedToken);
    return displayedToken;
  };
}
