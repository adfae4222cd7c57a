import { TUNINGS, type Fingering, type FrettedInstrument } from './fingering';
import { getPitchClass, parseNote, type Note } from './note';

/** A shape of chords-db. `frets` count from `baseFret`, except that 0 is an open string and -1 a muted one. */
interface RecordedShape {
  frets: number[];
  fingers: number[];
  baseFret: number;
}

interface ChordDatabase {
  chords: Record<string, { key: string; positions: RecordedShape[] }[]>;
}

/** Metro evaluates a module at its first `require`, so the data costs nothing at start-up. */
function loadDatabase(instrument: FrettedInstrument): ChordDatabase {
  return instrument === 'guitar'
    ? (require('@tombatossals/chords-db/lib/guitar.json') as ChordDatabase)
    : (require('@tombatossals/chords-db/lib/ukulele.json') as ChordDatabase);
}

/** Pitches come from the frets and the tuning, because the diagram shows the frets. */
function convertShape({ frets, fingers, baseFret }: RecordedShape, instrument: FrettedInstrument): Fingering {
  return TUNINGS[instrument].flatMap((openMidi, stringIndex) => {
    const relativeFret = frets[stringIndex] ?? -1;
    if (relativeFret < 0) return [];
    const fret = relativeFret === 0 ? 0 : baseFret + relativeFret - 1;
    return { stringIndex, fret, finger: fingers[stringIndex] ?? 0, midi: openMidi + fret };
  });
}

/** Every shape on record for any chord on `root`. Chord names are dropped, because some of them are wrong. */
export function listRecordedFingerings(root: Note, instrument: FrettedInstrument): Fingering[] {
  return Object.values(loadDatabase(instrument).chords)
    .flat()
    .filter(({ key }) => {
      const recordedRoot = parseNote(key);
      return recordedRoot !== null && getPitchClass(recordedRoot) === getPitchClass(root);
    })
    .flatMap(({ positions }) => positions.map((shape) => convertShape(shape, instrument)));
}
