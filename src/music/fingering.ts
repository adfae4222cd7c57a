import type { Voicing } from './voicing';

/** MIDI notes of the open strings, in diagram order. The ukulele's G string is above its C string. */
export const TUNINGS = { guitar: [40, 45, 50, 55, 59, 64], ukulele: [67, 60, 64, 69] };
export type FrettedInstrument = keyof typeof TUNINGS;

export interface PlayedString {
  /** 0 is the leftmost string of a diagram. */
  stringIndex: number;
  /** Counted from the nut; 0 is the open string. */
  fret: number;
  /** 1 is the index finger; 0 is none. */
  finger: number;
  midi: number;
}

/** The strings that sound, by `stringIndex`. The others are muted. */
export type Fingering = PlayedString[];

/** Where one finger lies. It is a barre if it spans several strings. */
export interface FingerPlacement {
  finger: number;
  fret: number;
  firstStringIndex: number;
  lastStringIndex: number;
}

export function getFingeringVoicing(fingering: Fingering): Voicing {
  return fingering.map(({ midi }) => midi).sort((a, b) => a - b);
}

export function getFingerPlacements(fingering: Fingering): FingerPlacement[] {
  const placements: FingerPlacement[] = [];
  for (const { stringIndex, fret, finger } of fingering) {
    if (fret === 0) continue;
    const barre = placements.find((placement) => placement.finger === finger && placement.fret === fret);
    if (barre) barre.lastStringIndex = stringIndex;
    else placements.push({ finger, fret, firstStringIndex: stringIndex, lastStringIndex: stringIndex });
  }
  return placements;
}

/** Every fretted string has a finger, each finger lies on one fret, and no barre covers a lower note. */
export function isPlayable(fingering: Fingering): boolean {
  const placements = getFingerPlacements(fingering);
  const fingers = new Set(placements.map(({ finger }) => finger));
  const coversLowerNote = ({ fret, firstStringIndex, lastStringIndex }: FingerPlacement) =>
    fingering.some(
      (other) => other.stringIndex > firstStringIndex && other.stringIndex < lastStringIndex && other.fret < fret,
    );
  return !fingers.has(0) && fingers.size === placements.length && !placements.some(coversLowerNote);
}

/** Both are 0 if every string is open. */
export function getFretRange(fingering: Fingering): { lowestFret: number; highestFret: number } {
  const frets = fingering.map(({ fret }) => fret).filter((fret) => fret > 0);
  const highestFret = Math.max(0, ...frets);
  return { lowestFret: Math.min(highestFret, ...frets), highestFret };
}

/** The fret of each string, with `x` for a muted one, as in `x 3 2 0 1 0`. */
export function formatFingering(fingering: Fingering, instrument: FrettedInstrument): string {
  return TUNINGS[instrument]
    .map((_, index) => fingering.find(({ stringIndex }) => stringIndex === index)?.fret ?? 'x')
    .join(' ');
}
