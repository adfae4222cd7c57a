import type { Chord } from './chord';
import { analyzeSuffix, type ChordQuality } from './chordStructure';
import { spellKey, type Key, type Mode } from './key';
import { memoize } from './memoize';
import { getPitchClass, SEMITONES_PER_OCTAVE, toPitchClass } from './note';

type QualitiesByRoot = Record<Mode, Partial<Record<number, ChordQuality[]>>>;

/** The qualities that fit each root, by semitones above the tonic. The major V fits a minor key. */
const DIATONIC_QUALITIES: QualitiesByRoot = {
  major: { 0: ['major'], 2: ['minor'], 4: ['minor'], 5: ['major'], 7: ['major'], 9: ['minor'], 11: ['diminished'] },
  minor: {
    0: ['minor'],
    2: ['diminished'],
    3: ['major'],
    5: ['minor'],
    7: ['minor', 'major'],
    8: ['major'],
    10: ['major'],
  },
};
/** Common chords from outside the scale: II, III, VI, bVII and iv in major; ii and IV in minor. */
const BORROWED_QUALITIES: QualitiesByRoot = {
  major: { 2: ['major'], 4: ['major'], 5: ['minor'], 9: ['major'], 10: ['major'] },
  minor: { 2: ['minor'], 5: ['major'] },
};
const THIRDLESS_QUALITIES: ChordQuality[] = ['sus2', 'sus4', 'power'];

// A key scores 1 if every chord is diatonic. The other weights are relative to that.

const TONIC_WEIGHT = 0.5;
const FIRST_CHORD_BONUS = 0.15;
const LAST_CHORD_BONUS = 0.1;
/** Relative keys share their chords, and most songs are in the major one. */
const MAJOR_MODE_BONUS = 0.1;
/** A song that dwells on its IV chord resembles the key of that chord, but lacks that key's own IV. */
const SUBDOMINANT_BONUS = 0.05;
const SUBDOMINANT_SEMITONES = 5;

/** One of a song's distinct chords. */
interface ChordUsage {
  pitchClass: number;
  quality: ChordQuality;
  /** A chord over another bass note is a passing chord, not the tonic. */
  isInverted: boolean;
  /** Its share of all the chords. */
  share: number;
  boundaryBonus: number;
}

const getQuality = memoize((suffix) => analyzeSuffix(suffix).quality);
const ALL_KEYS = (['major', 'minor'] as const).flatMap((mode) =>
  Array.from({ length: SEMITONES_PER_OCTAVE }, (_, pitchClass) => spellKey(pitchClass, mode)),
);

function findOrAddUsage(usages: ChordUsage[], { root, suffix, bass }: Chord): ChordUsage {
  const [pitchClass, quality, isInverted] = [getPitchClass(root), getQuality(suffix), bass !== null];
  let usage = usages.find(
    (other) => other.pitchClass === pitchClass && other.quality === quality && other.isInverted === isInverted,
  );
  if (!usage) usages.push((usage = { pitchClass, quality, isInverted, share: 0, boundaryBonus: 0 }));
  return usage;
}

function countUsages(chords: Chord[]): ChordUsage[] {
  const usages: ChordUsage[] = [];
  // Callers pass one object for all the occurrences of a symbol.
  const usagesByChord = new Map<Chord, ChordUsage>();
  chords.forEach((chord, index) => {
    let usage = usagesByChord.get(chord);
    if (!usage) usagesByChord.set(chord, (usage = findOrAddUsage(usages, chord)));
    usage.share += 1 / chords.length;
    if (index === 0) usage.boundaryBonus += FIRST_CHORD_BONUS;
    if (index === chords.length - 1) usage.boundaryBonus += LAST_CHORD_BONUS;
  });
  return usages;
}

function getRole(
  { pitchClass, quality, isInverted }: ChordUsage,
  tonicPitchClass: number,
  mode: Mode,
): 'tonic' | 'diatonic' | 'borrowed' | 'foreign' {
  const semitones = toPitchClass(pitchClass - tonicPitchClass);
  const diatonicQualities = DIATONIC_QUALITIES[mode][semitones];
  if (diatonicQualities && (diatonicQualities.includes(quality) || THIRDLESS_QUALITIES.includes(quality))) {
    return semitones === 0 && !isInverted ? 'tonic' : 'diatonic';
  }
  return BORROWED_QUALITIES[mode][semitones]?.includes(quality) ? 'borrowed' : 'foreign';
}

function scoreKey(usages: ChordUsage[], key: Key): number {
  let score = key.mode === 'major' ? MAJOR_MODE_BONUS : 0;
  const tonicPitchClass = getPitchClass(key.tonic);
  let hasSubdominant = false;
  for (const usage of usages) {
    const role = getRole(usage, tonicPitchClass, key.mode);
    if (role === 'tonic') score += usage.share * (1 + TONIC_WEIGHT) + usage.boundaryBonus;
    else if (role === 'diatonic') {
      score += usage.share;
      hasSubdominant ||= toPitchClass(usage.pitchClass - tonicPitchClass) === SUBDOMINANT_SEMITONES;
    }
  }
  return hasSubdominant ? score + SUBDOMINANT_BONUS : score;
}

/** Returns the candidate that `chords` fit best. A tie goes to the earlier candidate. */
export function chooseKey(chords: Chord[], firstCandidate: Key, otherCandidates: Key[]): Key {
  const usages = countUsages(chords);
  let bestKey = firstCandidate;
  let bestScore = scoreKey(usages, bestKey);
  for (const key of otherCandidates) {
    const score = scoreKey(usages, key);
    if (score > bestScore) [bestKey, bestScore] = [key, score];
  }
  return bestKey;
}

/** Returns the best fit among the 24 keys, spelled as `chords` spell its tonic. A tie goes to the major key. */
export function detectKey(chords: Chord[]): Key {
  const bestKey = chooseKey(chords, spellKey(0, 'major'), ALL_KEYS);
  const tonicChord = chords.find((chord) => getPitchClass(chord.root) === getPitchClass(bestKey.tonic));
  return { tonic: tonicChord?.root ?? bestKey.tonic, mode: bestKey.mode };
}

/** The share of `chords`, from 0 to 1, that are neither diatonic to `key` nor commonly borrowed in it. */
export function getForeignChordShare(chords: Chord[], key: Key): number {
  return countUsages(chords).reduce(
    (share, usage) => share + (getRole(usage, getPitchClass(key.tonic), key.mode) === 'foreign' ? usage.share : 0),
    0,
  );
}
