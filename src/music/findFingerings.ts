import type { ChordNote, SpelledChord } from './chordNotes';
import {
  formatFingering,
  getFretRange,
  isPlayable,
  TUNINGS,
  type Fingering,
  type FrettedInstrument,
} from './fingering';
import { listRecordedFingerings } from './fingeringDatabase';
import { getPitchClass, toPitchClass, type Note } from './note';

const MAX_FINGERING_COUNT = 6;
const TRIAD_NOTE_COUNT = 3;
const POWER_CHORD_STRING_COUNT = 3;
const MIN_STRUMMED_STRING_COUNT = 4;

/** The tones that players leave out of a chord with more notes than they have strings or fingers. */
function isOptional(
  { degree, alteration }: ChordNote,
  { notes }: SpelledChord,
  instrument: FrettedInstrument,
): boolean {
  const hasDegree = (otherDegree: number) => notes.some((note) => note.degree === otherDegree);
  const hasNaturalEleventh = notes.some((note) => note.degree === 11 && note.alteration === 0);
  if (alteration !== 0 || notes.length <= TRIAD_NOTE_COUNT) return false;
  if (degree === 1) return instrument === 'ukulele' && notes.length > TUNINGS.ukulele.length;
  if (degree === 3) return hasDegree(7) && hasNaturalEleventh;
  if (degree === 9) return hasDegree(7) && (hasDegree(11) || hasDegree(13));
  return degree === 5;
}

function hasLowestNote(fingering: Fingering, note: Note): boolean {
  return toPitchClass(Math.min(...fingering.map(({ midi }) => midi))) === getPitchClass(note);
}

/** Returns the test that a shape sounds every required note of `chord`, no other note, and its bass lowest. */
function createChordMatcher(chord: SpelledChord, instrument: FrettedInstrument): (fingering: Fingering) => boolean {
  const { root, bass, notes } = chord;
  // A ukulele has no bass strings, so its usual shapes are inversions.
  const lowestNote = instrument === 'guitar' ? (bass ?? root) : bass;
  const allowedPitchClasses = new Set([bass ?? root, ...notes.map(({ note }) => note)].map(getPitchClass));
  const requiredPitchClasses = notes
    .filter((note) => !isOptional(note, chord, instrument))
    .map(({ note }) => getPitchClass(note));
  return (fingering) =>
    fingering.every(({ midi }) => allowedPitchClasses.has(toPitchClass(midi))) &&
    requiredPitchClasses.every((pitchClass) => fingering.some(({ midi }) => toPitchClass(midi) === pitchClass)) &&
    (!lowestNote || hasLowestNote(fingering, lowestNote));
}

/** Shifts the finger numbers down until the index finger is in use. */
function renumberFingers(fingering: Fingering): Fingering {
  const lowestFinger = Math.min(...fingering.map(({ finger }) => finger).filter((finger) => finger > 0));
  return fingering.map((string) =>
    string.finger > 0 ? { ...string, finger: string.finger - lowestFinger + 1 } : string,
  );
}

/** Mutes the strings of a guitar shape that are below `bass`, which turns a recorded C/G into C and G into G/B. */
function muteStringsBelow(bass: Note, fingering: Fingering): Fingering {
  const bassIndex = fingering.findIndex(({ midi }) => toPitchClass(midi) === getPitchClass(bass));
  if (bassIndex < 0) return [];
  return bassIndex === 0 ? fingering : renumberFingers(fingering.slice(bassIndex));
}

/** The database has few slash chords and no power chords, so a guitar also plays part of a recorded shape. */
function listCandidates({ root, bass, notes }: SpelledChord, instrument: FrettedInstrument): Fingering[] {
  const recorded = (bass ? [root, bass] : [root]).flatMap((note) => listRecordedFingerings(note, instrument));
  if (instrument === 'ukulele') return recorded;
  const shapes = recorded
    .map((shape) => muteStringsBelow(bass ?? root, shape))
    .filter((shape) => shape.length >= MIN_STRUMMED_STRING_COUNT);
  return notes.length < TRIAD_NOTE_COUNT ? shapes.map((shape) => shape.slice(0, POWER_CHORD_STRING_COUNT)) : shapes;
}

/** The verified fingerings of `chord`, nearest to the nut first. Empty if none is on record. */
export function findFingerings(chord: SpelledChord, instrument: FrettedInstrument): Fingering[] {
  const matches = listCandidates(chord, instrument).filter(createChordMatcher(chord, instrument)).filter(isPlayable);
  const matchesByFrets = new Map<string, Fingering>();
  for (const fingering of matches) {
    // The first record wins, because the plain chords come first and have the usual finger numbers.
    const frets = formatFingering(fingering, instrument);
    if (!matchesByFrets.has(frets)) matchesByFrets.set(frets, fingering);
  }
  return [...matchesByFrets.values()]
    .sort((a, b) => getFretRange(a).highestFret - getFretRange(b).highestFret)
    .slice(0, MAX_FINGERING_COUNT);
}
