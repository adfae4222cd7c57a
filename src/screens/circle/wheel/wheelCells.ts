import { formatChord } from '../../../music/chord';
import { getDiatonicChords } from '../../../music/diatonicChords';
import { formatKey, getCircleIndex, type AccidentalPreference, type Mode } from '../../../music/key';
import { getScaleRelativeKey, getTonicKey, spellScale, type Scale } from '../../../music/scale';
import { STEP_COUNT } from './wheelGeometry';

export interface WheelCell {
  circleIndex: number;
  ring: Mode;
  name: string;
  /** Null unless the cell is a chord of the selected scale. */
  numeral: string | null;
  isTonic: boolean;
}

function listKeyCells(ring: Mode, accidentals: AccidentalPreference): WheelCell[] {
  return Array.from({ length: STEP_COUNT }, (_, circleIndex) => {
    const name = formatKey(getTonicKey(spellScale(circleIndex, ring, accidentals)));
    return { circleIndex, ring, name, numeral: null, isTonic: false };
  });
}

/** The rings hold major and minor triads only. The diminished tonic of Locrian takes the cell of its minor key. */
function listChordCells(scale: Scale): WheelCell[] {
  return getDiatonicChords(scale, 'triad')
    .filter(({ quality, degreeIndex }) => quality === 'major' || quality === 'minor' || degreeIndex === 0)
    .map(({ chord, numeral, quality, degreeIndex }) => {
      const ring = quality === 'major' ? 'major' : 'minor';
      const circleIndex = getCircleIndex({ tonic: chord.root, mode: ring });
      return { circleIndex, ring, name: formatChord(chord), numeral, isTonic: degreeIndex === 0 };
    });
}

/** The 24 cells. Those of `scale`'s chords take its spelling, so B reads Cb in Gb major. */
export function getWheelCells(scale: Scale, accidentals: AccidentalPreference): WheelCell[] {
  const relativeKey = getScaleRelativeKey(scale);
  // Harmonic and melodic minor leave some of the signature's chords unused. Those keep its spelling inside the frame.
  const signatureCells = listChordCells({ tonic: relativeKey.tonic, type: relativeKey.mode });
  const chordCells = [
    ...listChordCells(scale),
    ...signatureCells.map((cell) => ({ ...cell, numeral: null, isTonic: false })),
  ];
  return [...listKeyCells('major', accidentals), ...listKeyCells('minor', accidentals)].map(
    (cell) =>
      chordCells.find(({ circleIndex, ring }) => circleIndex === cell.circleIndex && ring === cell.ring) ?? cell,
  );
}
