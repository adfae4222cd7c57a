import { parseChord, type Chord } from './chord';
import { LATIN_NAMES, type Notation } from './notation';
import { LETTERS } from './note';

const LATIN_NOTE_PATTERN = /(^\(?|\/)(d[oó]|r[eé]|mi|f[aá]|sol|l[aá]|si)/gi;
// `As` and `Es` must not take the first letter of `sus`.
const GERMAN_NOTE_PATTERN = /(^\(?|\/(?!add))([a-h])(is|es|s(?!us)|[#b♯♭])?/gi;
const MINOR_SUFFIX_PATTERN = /^(m(?!aj)|dim|[-°ºø])/;

function parseLatinChord(token: string): Chord | null {
  const englishToken = token.replace(LATIN_NOTE_PATTERN, (_, prefix: string, name: string) => {
    const plainName = name.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
    return prefix + LETTERS.find((letter) => LATIN_NAMES[letter].toLowerCase() === plainName);
  });
  const chord = parseChord(englishToken);
  return chord && { ...chord, suffix: chord.suffix.replace(/^[-–−]/, 'm') };
}

function translateGermanNote(letter: string, sign: string): string {
  const accidental = { is: '#', es: 'b', s: 'b' }[sign.toLowerCase()] ?? sign;
  if (letter === 'H') return `B${accidental}`;
  return letter === 'B' && accidental === '' ? 'Bb' : letter + accidental;
}

function parseGermanChord(token: string): Chord | null {
  const englishToken = token.replace(
    GERMAN_NOTE_PATTERN,
    (_, prefix: string, letter: string, sign: string | undefined) =>
      prefix + translateGermanNote(letter.toUpperCase(), sign ?? ''),
  );
  const chord = parseChord(englishToken);
  const isLowercaseMinor = chord && /^\(?[a-h]/.test(token) && !MINOR_SUFFIX_PATTERN.test(chord.suffix);
  return isLowercaseMinor ? { ...chord, suffix: `m${chord.suffix}` } : chord;
}

/** Parses a chord as a chart in `notation` prints it. English letters are accepted in every notation. */
export function parseNotatedChord(token: string, notation: Notation): Chord | null {
  if (notation === 'german') return parseGermanChord(token);
  return (notation === 'latin' ? parseLatinChord(token) : null) ?? parseChord(token);
}
