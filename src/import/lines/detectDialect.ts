import { memoize } from '../../music/memoize';
import type { Notation } from '../../music/notation';
import { parseNotatedChord } from '../../music/parseNotatedChord';
import { NOTE_START_PATTERN, type ChordDialect } from './chordReader';
import { SIDE_COLUMN_GAP } from './edgeChords';
import { countWhere, flatten } from './statistics';

const WORD_PATTERN = /[^\s|[\]]+/g;
const BRACKETED_PATTERN = /\[[^[\]]{1,40}\]|\([^()\s]{1,12}\)(?=\s?\p{L})/gu;
const LATIN_NAME_PATTERN = /^\(?(d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si)/i;
const GERMAN_NAME_PATTERN = /^\(?(?:[Hh]|[CDFGAcdfga]is|[DGdg]es|[EA]s(?!us))|\/[Hh]$/;
const BARE_LOWERCASE_PATTERN = /^[a-g]#?7?$/;
/** Words and letters of the languages whose musicians write B for B flat. */
const GERMAN_NAMING_LANGUAGE_PATTERN = /\b(?:und|ich|nicht|ist|och|jeg)\b|[ßřěůłżőű]/i;
/** Fewer distinct lowercase names than this are sung syllables, such as `la la la`. */
const MIN_LOWERCASE_NAME_COUNT = 3;
const MAX_OTHER_WORD_SHARE = 0.25;

/** The first notation in which `word` is a chord. */
const findNotation = memoize((word): Notation | null => {
  if (!NOTE_START_PATTERN.test(word)) return null;
  return (['english', 'latin', 'german'] as const).find((notation) => parseNotatedChord(word, notation)) ?? null;
});

export function isChordInAnyNotation(word: string): boolean {
  return findNotation(word) !== null;
}

/** Returns the possible chords of a row that consists of them, or else those beside it or in its brackets. */
function listCandidates(text: string): string[] {
  const words = text.match(WORD_PATTERN) ?? [];
  const chords: string[] = [];
  let otherWordCount = 0;
  for (const word of words) {
    if (isChordInAnyNotation(word)) chords.push(word);
    else if (/[A-Za-z]/.test(word) && !word.endsWith(':')) otherWordCount++;
    if (otherWordCount > words.length * MAX_OTHER_WORD_SHARE) break;
  }
  if (otherWordCount <= (chords.length + otherWordCount) * MAX_OTHER_WORD_SHARE) return chords;
  const sideIndex = text.trimEnd().lastIndexOf(SIDE_COLUMN_GAP);
  const sideWords = sideIndex > 0 ? (text.slice(sideIndex).match(WORD_PATTERN) ?? []) : [];
  if (sideWords.length > 1 && sideWords.every(isChordInAnyNotation)) return sideWords;
  if (!text.includes('[') && !text.includes('(')) return [];
  const bracketedTexts = text.match(BRACKETED_PATTERN) ?? [];
  return bracketedTexts.flatMap((bracketedText) => bracketedText.slice(1, -1).split(' ')).filter(isChordInAnyNotation);
}

function countDistinctLatinNames(chords: string[]): number {
  return new Set(chords.map((chord) => LATIN_NAME_PATTERN.exec(chord)?.[1]?.toLowerCase())).size;
}

/** A B beside F and no sharp chord is a B flat, where the lyrics are in a language that names it so. */
function hasGermanB(chords: string[], texts: string[]): boolean {
  const hasChord = (pattern: RegExp) => chords.some((chord) => pattern.test(chord));
  const isFlatKey = chords.includes('B') && hasChord(/^(?:F7?|Gm7?)$/) && !hasChord(/^(?:Bb|Bm|B7|E7?$|[A-G]#)/);
  return isFlatKey && texts.some((text) => GERMAN_NAMING_LANGUAGE_PATTERN.test(text));
}

function isLowercase(chord: string): boolean {
  return /^\(?[a-z]/.test(chord);
}

function detectLatinDialect(candidates: string[], englishCount: number): ChordDialect | null {
  const latinChords = candidates.filter((chord) => findNotation(chord) === 'latin');
  const allowsLowercase = countDistinctLatinNames(latinChords.filter(isLowercase)) >= MIN_LOWERCASE_NAME_COUNT;
  const chords = allowsLowercase ? latinChords : latinChords.filter((chord) => !isLowercase(chord));
  // One bare name alone may be sung: `La La La`.
  const isCertain = countDistinctLatinNames(chords) > 1 || chords.some((chord) => /[\d#-]/.test(chord));
  return chords.length > englishCount && isCertain ? { notation: 'latin', allowsLowercase } : null;
}

function isGerman(candidatesByRow: string[][], englishChords: string[], texts: string[]): boolean {
  if (candidatesByRow.every((row) => row.every((chord) => findNotation(chord) === 'english')))
    return hasGermanB(englishChords, texts);
  // A lone `a` or `Es` is a word. Beside a certain chord it is a chord.
  const chords = candidatesByRow
    .filter((row) => row.some((chord) => /^\(?[A-H](?![a-z])|^[A-H]m|^[CFGcfg]is/.test(chord)))
    .flat();
  const countMatches = (pattern: RegExp) => countWhere(chords, (chord) => pattern.test(chord));
  // Bm and B7 are common with B natural and rare with B flat, so they outweigh a stray H.
  const hasGermanNames = countMatches(GERMAN_NAME_PATTERN) > countMatches(/^B(?:m(?!aj)|7)/);
  const hasLowercaseMinors = countMatches(BARE_LOWERCASE_PATTERN) > Math.max(1, countMatches(/^[A-Ha-h][#b]?m(?!aj)/));
  return hasGermanNames || hasLowercaseMinors || hasGermanB(englishChords, texts);
}

/** Recognizes how a song names its chords, from the text of all its rows. Chords may be inline, in brackets. */
export function detectDialect(texts: string[]): ChordDialect {
  const candidatesByRow = texts.map(listCandidates);
  const candidates = flatten(candidatesByRow);
  const englishChords = candidates.filter((chord) => findNotation(chord) === 'english');
  const latinDialect = detectLatinDialect(candidates, englishChords.length);
  if (latinDialect) return latinDialect;
  if (isGerman(candidatesByRow, englishChords, texts)) return { notation: 'german', allowsLowercase: true };
  const lowercaseNames = new Set(candidates.filter((chord) => isLowercase(chord) && !LATIN_NAME_PATTERN.test(chord)));
  return {
    notation: 'english',
    allowsLowercase: englishChords.length === 0 && lowercaseNames.size >= MIN_LOWERCASE_NAME_COUNT,
  };
}
