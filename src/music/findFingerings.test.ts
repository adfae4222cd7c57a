import { Chord as TonalChord, Note as TonalNote } from 'tonal';
import { parseChord } from './chord';
import { spellChord } from './chordNotes';
import { findFingerings } from './findFingerings';
import { formatFingering, getFingerPlacements } from './fingering';

const ROOTS = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const OPEN_STRINGS = { guitar: ['E2', 'A2', 'D3', 'G3', 'B3', 'E4'], ukulele: ['G4', 'C4', 'E4', 'A4'] };
const CIRCLE_SUFFIXES = ['', 'm', 'dim', 'aug', 'sus2', 'sus4', '7', 'maj7', 'm7', 'mM7', 'm7b5', 'dim7', 'maj7#5'];

function listFrets(symbol, instrument) {
  return findFingerings(spellChord(parseChord(symbol)), instrument).map((fingering) =>
    formatFingering(fingering, instrument),
  );
}

/** The pitch classes that `frets` sound, lowest note first. */
function listSoundingChromas(frets, instrument) {
  return frets
    .split(' ')
    .flatMap((fret, index) => (fret === 'x' ? [] : TonalNote.midi(OPEN_STRINGS[instrument][index]) + Number(fret)))
    .sort((a, b) => a - b)
    .map((midi) => midi % 12);
}

test.each([
  ['C', 'guitar', 'x 3 2 0 1 0'],
  ['F', 'guitar', '1 3 3 2 1 1'],
  ['Bm', 'guitar', 'x 2 4 4 3 2'],
  ['Cb', 'guitar', 'x 2 4 4 4 2'],
  ['CΔ7', 'guitar', 'x 3 2 0 0 0'],
  ['G/B', 'guitar', 'x 2 0 0 0 3'],
  ['D/F#', 'guitar', '2 0 0 2 3 2'],
  ['A5', 'guitar', 'x 0 2 2 x x'],
  ['C', 'ukulele', '0 0 0 3'],
  ['G7', 'ukulele', '0 2 1 2'],
])('the first fingering of %s on a %s is %s', (symbol, instrument, expected) => {
  expect(listFrets(symbol, instrument)[0]).toBe(expected);
});

describe.each(['guitar', 'ukulele'])('on a %s', (instrument) => {
  test.each(CIRCLE_SUFFIXES)('every root with the suffix "%s" has a fingering', (suffix) => {
    expect(ROOTS.filter((root) => listFrets(root + suffix, instrument).length === 0)).toEqual([]);
  });

  test.each([...CIRCLE_SUFFIXES, '6', 'm6', 'add9', '7sus4'])(
    'a fingering with the suffix "%s" sounds the notes of its chord, except perhaps the fifth',
    (suffix) => {
      for (const root of ROOTS) {
        const fifth = TonalNote.chroma(TonalNote.transpose(root, '5P'));
        const expected = TonalChord.getChord(suffix || 'M', root).notes.map(TonalNote.chroma);
        const optional = expected.length > 3 && expected.includes(fifth) ? [fifth] : [];
        for (const frets of listFrets(root + suffix, instrument)) {
          expect(new Set([...listSoundingChromas(frets, instrument), ...optional])).toEqual(new Set(expected));
        }
      }
    },
  );

  test('a fingering of a slash chord has its bass as the lowest note', () => {
    const wrongShapes = ROOTS.flatMap((root) =>
      ROOTS.flatMap((bass) =>
        listFrets(`${root}/${bass}`, instrument).filter(
          (frets) => listSoundingChromas(frets, instrument)[0] !== TonalNote.chroma(bass),
        ),
      ),
    );
    expect(wrongShapes).toEqual([]);
  });

  test('a chord that is not on record has no fingering', () => {
    expect(listFrets('Cm(maj7)b9/F#', instrument)).toEqual([]);
  });
});

test('a guitar fingering has the root as its lowest note, so C never shows C/E', () => {
  expect(new Set(listFrets('C', 'guitar').map((frets) => listSoundingChromas(frets, 'guitar')[0]))).toEqual(
    new Set([0]),
  );
});

test('a finger on several strings is one barre', () => {
  const [fingering] = findFingerings(spellChord(parseChord('F')), 'guitar');
  expect(getFingerPlacements(fingering)[0]).toEqual({ finger: 1, fret: 1, firstStringIndex: 0, lastStringIndex: 5 });
});
