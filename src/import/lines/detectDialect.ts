import { parseChord } from '../../music/chord';
import { parseNotatedChord } from '../../music/parseNotatedChord';
import type { ChordDialect } from './chordReader';
import { countWhere } from './statistics';

const ENGLISH: ChordDialect = { notation: 'english', allowsLowercase: false };
const WORD_SEPARATOR_PATTERN = /[\s|[\]]+/;
const BRACKETED_PATTERN = /\[([^[\]]{1,40})\]|(?<=\p{L}\s?)\((\S{1,12}?)\)(?=\s?\p{L})/gu;
const NOTE_START_PATTERN = /^\(?(?:[a-h]|r[eé]|mi|sol|l[aá]|si)/i;
const LATIN_NAME_PATTERN = /^\(?(d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si)/i;
const GERMAN_NAME_PATTERN = /^\(?(?:[Hh]|[CDFGAcdfga]is|[DGdg]es|[EA]s(?!us))|\/[Hh]$/;
const BARE_LOWERCASE_PATTERN = /^[a-g]#?7?$/;
/** Words and letters of the languages whose musicians write B for B flat. */
const GERMAN_NAMING_LANGUAGE_PATTERN = /\b(?:und|ich|nicht|ist|och|jeg)\b|[ßřěůłżőű]/i;
/** Fewer distinct lowercase names than this are sung syllables, such as `la la la`. */
const MIN_LOWERCASE_NAME_COUNT = 3;
const MIN_CANDIDATE_SHARE = 0.7;

/** Whether `word` is a chord in some notation. */
export function isChordInAnyNotation(word: string): boolean {
  return (
    NOTE_START_PATTERN.test(word) && Boolean(parseNotatedChord(word, 'latin') ?? parseNotatedChord(word, 'german'))
  );
}

/** Returns the possible chords of a row that consists of them, or else those in its brackets. */
function listCandidates(text: string): string[] {
  const words = text.split(WORD_SEPARATOR_PATTERN).filter((word) => /[A-Za-z]/.test(word) && !word.endsWith(':'));
  const noteWords = words.filter((word) => NOTE_START_PATTERN.test(word));
  const minCount = words.length * MIN_CANDIDATE_SHARE;
  const chords = noteWords.length >= minCount ? noteWords.filter(isChordInAnyNotation) : [];
  if (chords.length >= minCount) return chords;
  const bracketedWords = [...text.matchAll(BRACKETED_PATTERN)].flatMap((match) =>
    (match[1] ?? match[2] ?? '').split(' '),
  );
  return bracketedWords.filter(isChordInAnyNotation);
}

function countDistinctLatinNames(chords: string[]): number {
  return new Set(chords.map((chord) => LATIN_NAME_PATTERN.exec(chord)?.[1]?.toLowerCase())).size;
}

/** A B beside F and no sharp chord is a B flat, where the lyrics are in a language that names it so. */
function hasGermanB(chords: string[], texts: string[]): boolean {
  const hasChord = (pattern: RegExp) => chords.some((chord) => pattern.test(chord));
  const isFlatKey = hasChord(/^(?:F7?|Gm7?)$/) && !hasChord(/^(?:Bb|Bm|B7|E7?$|[A-G]#)/);
  return hasChord(/^B$/) && isFlatKey && texts.some((text) => GERMAN_NAMING_LANGUAGE_PATTERN.test(text));
}

/** Recognizes how a song names its chords, from the text of all its rows. Chords may be inline, in brackets. */
export function detectDialect(texts: string[]): ChordDialect {
  const candidatesByRow = texts.map(listCandidates);
  const candidates = candidatesByRow.flat();
  const isLowercase = (chord: string) => /^\(?[a-z]/.test(chord);
  const english = candidates.filter((chord) => parseChord(chord));
  const latin = candidates.filter((chord) => !parseChord(chord) && parseNotatedChord(chord, 'latin'));

  const allowsLowercase = countDistinctLatinNames(latin.filter(isLowercase)) >= MIN_LOWERCASE_NAME_COUNT;
  const latinChords = allowsLowercase ? latin : latin.filter((chord) => !isLowercase(chord));
  if (latinChords.length > english.length && countDistinctLatinNames(latinChords) > 1) {
    return { notation: 'latin', allowsLowercase };
  }

  // A lone `a` or `Es` is a word. Beside another chord it is a chord.
  const accompanied = candidatesByRow
    .filter((row) => row.some((chord) => /^\(?[A-H](?![a-z])|^[A-H]m/.test(chord)))
    .flat();
  const lowercaseMinors = accompanied.filter((chord) => BARE_LOWERCASE_PATTERN.test(chord));
  const usesLowercaseMinors =
    lowercaseMinors.length >
    Math.max(
      1,
      countWhere(english, (chord) => /^.[#b]?m(?!aj)/.test(chord)),
    );
  if (
    accompanied.some((chord) => GERMAN_NAME_PATTERN.test(chord)) ||
    usesLowercaseMinors ||
    hasGermanB(english, texts)
  ) {
    return { notation: 'german', allowsLowercase: true };
  }

  const lowercaseNames = new Set(candidates.filter((chord) => isLowercase(chord) && !LATIN_NAME_PATTERN.test(chord)));
  return english.length === 0 && lowercaseNames.size >= MIN_LOWERCASE_NAME_COUNT
    ? { ...ENGLISH, allowsLowercase: true }
    : ENGLISH;
}
