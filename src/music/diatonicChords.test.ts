import { Chord as TonalChord, Scale as TonalScale } from 'tonal';
import { formatChord } from './chord';
import { spellChord } from './chordNotes';
import { getDiatonicChords } from './diatonicChords';
import { ACCIDENTAL_PREFERENCES } from './key';
import { formatNote, parseNote } from './note';
import { SCALE_TYPES, SCALES, spellScale } from './scale';

/** Pairs each chord of every `type` scale with the notes that tonal stacks in thirds on the same degree. */
function listChordsWithStackedThirds(type, format) {
  const scales = ACCIDENTAL_PREFERENCES.flatMap((accidentals) =>
    Array.from({ length: 12 }, (_, index) => spellScale(index, type, accidentals)),
  );
  return scales.flatMap((scale) => {
    const scaleNotes = TonalScale.get(`${formatNote(scale.tonic)} ${SCALES[type].name.toLowerCase()}`).notes;
    return getDiatonicChords(scale, format).map(({ chord, degreeIndex }) => ({
      notes: spellChord(chord).notes.map(({ note }) => formatNote(note)),
      stackedThirds: [0, 2, 4, 6].map((stepCount) => scaleNotes[(degreeIndex + stepCount) % 7]),
    }));
  });
}

describe.each(SCALE_TYPES)('in every %s scale', (type) => {
  test.each([
    ['original', 3],
    ['triad', 3],
    ['seventh', 4],
  ])("the %s chords are tonal's stacked thirds", (format, noteCount) => {
    for (const { notes, stackedThirds } of listChordsWithStackedThirds(type, format)) {
      expect(notes).toEqual(stackedThirds.slice(0, noteCount));
    }
  });

  test.each(['sus2', 'sus4'])("the %s chords are tonal's, except that diminished triads stay", (format) => {
    for (const { notes, stackedThirds } of listChordsWithStackedThirds(type, format)) {
      const triad = stackedThirds.slice(0, 3);
      const isDiminished = TonalChord.getChord('dim', triad[0]).notes.join() === triad.join();
      expect(notes).toEqual(isDiminished ? triad : TonalChord.getChord(format, triad[0]).notes);
    }
  });
});

test.each([
  ['G', 'major', 'triad', 'G Am Bm C D Em F#°', 'I ii iii IV V vi vii°'],
  ['A', 'minor', 'triad', 'Am B° C Dm Em F G', 'i ii° III iv v VI VII'],
  ['Gb', 'major', 'triad', 'Gb Abm Bbm Cb Db Ebm F°', 'I ii iii IV V vi vii°'],
  ['D', 'dorian', 'triad', 'Dm Em F G Am B° C', 'i ii III IV v vi° VII'],
  ['A', 'melodicMinor', 'triad', 'Am Bm C+ D E F#° G#°', 'i ii III+ IV V vi° vii°'],
  ['C', 'major', 'seventh', 'Cmaj7 Dm7 Em7 Fmaj7 G7 Am7 Bm7b5', 'Imaj7 ii7 iii7 IVmaj7 V7 vi7 viiø7'],
  [
    'A',
    'harmonicMinor',
    'seventh',
    'Am(maj7) Bm7b5 Cmaj7#5 Dm7 E7 Fmaj7 G#°7',
    'i(maj7) iiø7 III+maj7 iv7 V7 VImaj7 vii°7',
  ],
  ['C', 'major', 'sus4', 'Csus4 Dsus4 Esus4 Fsus4 Gsus4 Asus4 B°', 'Isus4 iisus4 iiisus4 IVsus4 Vsus4 visus4 vii°'],
])('%s %s as %s reads %s', (tonic, type, format, names, numerals) => {
  const chords = getDiatonicChords({ tonic: parseNote(tonic), type }, format);
  expect(chords.map(({ chord, numeral }) => [formatChord(chord), numeral])).toEqual(
    names.split(' ').map((name, index) => [name, numerals.split(' ')[index]]),
  );
});
