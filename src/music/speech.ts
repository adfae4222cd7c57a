import type { Chord } from './chord';
import { analyzeSuffix, type ChordQuality, type ChordTone } from './chordStructure';
import type { Key } from './key';
import type { Notation } from './notation';
import type { Note } from './note';

const ACCIDENTAL_WORDS: Record<number, string> = { '-2': 'double flat', '-1': 'flat', 1: 'sharp', 2: 'double sharp' };
const QUALITY_WORDS: Record<ChordQuality, string> = {
  major: '',
  minor: 'minor',
  diminished: 'diminished',
  augmented: 'augmented',
  sus2: 'suspended 2',
  sus4: 'suspended 4',
  power: '5',
};

function joinWords(words: (string | undefined)[]): string {
  return words.filter(Boolean).join(' ');
}

/** The screen reader's text for `note`, such as "F sharp". */
export function describeNote(note: Note): string {
  return joinWords([note.letter, ACCIDENTAL_WORDS[note.accidental]]);
}

export function describeKey(key: Key): string {
  return `${describeNote(key.tonic)} ${key.mode}`;
}

function describeTone({ degree, alteration }: ChordTone): string {
  if (degree === 7) return alteration === 0 ? 'major 7' : '7';
  return joinWords([ACCIDENTAL_WORDS[alteration], String(degree)]);
}

function isImpliedByQuality({ degree, alteration }: ChordTone, quality: ChordQuality): boolean {
  if (degree === 5) return alteration === 0 || quality === 'diminished' || quality === 'augmented';
  return degree === 1 || degree === 3 || quality === `sus${degree}`;
}

/** The screen reader's text for `chord`, such as "F sharp minor 7 over A". */
export function describeChord(chord: Chord, notation?: Notation): string {
  const { quality, tones } = analyzeSuffix(chord.suffix, notation);
  const extensions = tones.filter((tone) => !isImpliedByQuality(tone, quality));
  const isHalfDiminished =
    quality === 'diminished' && tones.some((tone) => tone.degree === 7 && tone.alteration === -1);
  return joinWords([
    describeNote(chord.root),
    isHalfDiminished ? 'half diminished' : QUALITY_WORDS[quality],
    ...extensions.map(describeTone),
    chord.bass ? `over ${describeNote(chord.bass)}` : undefined,
  ]);
}
