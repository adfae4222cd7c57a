import { Key as TonalKey, Note as TonalNote } from 'tonal';
import { formatChord, parseChord } from './chord';
import { formatKey, requireKey, transposeKey } from './key';
import { formatNote, LETTERS, parseNote } from './note';
import { transposeChord, transposeNote, wrapSteps } from './transpose';

const NOTE_NAMES = LETTERS.flatMap((letter) => [letter, `${letter}#`, `${letter}b`]);
const KEY_NAMES = NOTE_NAMES.flatMap((name) => [name, `${name}m`]);
const STEP_COUNTS = Array.from({ length: 23 }, (_, index) => index - 11);

function transposeChords(chords, keyName, steps, accidentals = 'auto') {
  const transposition = { originalKey: requireKey(keyName), steps, accidentals };
  return chords.replace(/\S+/g, (token) => formatChord(transposeChord(parseChord(token), transposition)));
}

function listTransposedNotes(accidentals) {
  return KEY_NAMES.flatMap((keyName) =>
    STEP_COUNTS.flatMap((steps) =>
      NOTE_NAMES.map((name) => {
        const note = transposeNote(parseNote(name), { originalKey: requireKey(keyName), steps, accidentals });
        return { keyName, steps, name, result: formatNote(note) };
      }),
    ),
  );
}

function getScale(key) {
  const tonic = formatNote(key.tonic);
  return key.mode === 'major' ? TonalKey.majorKey(tonic).scale : TonalKey.minorKey(tonic).natural.scale;
}

test.each([
  ['G D/F#', 'G', 2, 'A E/G#'],
  ['C F', 'C', -2, 'Bb Eb'],
  ['D C G', 'D', -2, 'C Bb F'],
  ['Am E/G# F', 'Am', 5, 'Dm A/C# Bb'],
  ['E A B', 'E', 2, 'Gb B Db'],
  ['F#m C#/E#', 'F#m', -2, 'Em B/D#'],
  ['F A#', 'F', 5, 'Bb Eb'],
  ['(G) G* F6/9/A', 'G', 2, '(A) A* G6/9/B'],
])('%s in %s moved by %i is %s', (chords, keyName, steps, expected) => {
  expect(transposeChords(chords, keyName, steps)).toBe(expected);
});

test.each(['auto', 'sharp', 'flat'])('under %s every note moves by exactly the steps', (accidentals) => {
  const wrongNotes = listTransposedNotes(accidentals).filter(
    ({ name, steps, result }) => TonalNote.chroma(result) !== (TonalNote.chroma(name) + steps + 12) % 12,
  );
  expect(wrongNotes).toEqual([]);
});

test('under Auto, zero steps keep every note as written', () => {
  expect(listTransposedNotes('auto').filter(({ steps, name, result }) => steps === 0 && name !== result)).toEqual([]);
});

test('a transposed note has no double accidental and is never Cb, Fb, E# or B#', () => {
  const transposedNotes = listTransposedNotes('auto').filter(({ steps }) => steps !== 0);
  expect(transposedNotes.filter(({ result }) => /##|bb|Cb|Fb|E#|B#/.test(result))).toEqual([]);
});

test.each([
  ['sharp', 'b'],
  ['flat', '#'],
])('forced %ss leave no %s, at zero steps too', (accidentals, sign) => {
  expect(listTransposedNotes(accidentals).filter(({ result }) => result.includes(sign))).toEqual([]);
});

test.each(KEY_NAMES)('the scale of %s becomes the scale of each target key', (keyName) => {
  const originalKey = requireKey(keyName);
  const scale = getScale(originalKey).map(TonalNote.simplify).join(' ');
  for (const steps of STEP_COUNTS.filter(Boolean)) {
    const expected = getScale(transposeKey(originalKey, steps)).map(TonalNote.simplify).join(' ');
    expect(transposeChords(scale, keyName, steps)).toBe(expected);
  }
});

test.each([
  ['B', 'C Db D Eb E F Gb G Ab A Bb'],
  ['Bm', 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm'],
])('the keys above %s are named %s', (keyName, expected) => {
  const keys = STEP_COUNTS.filter((steps) => steps > 0).map((steps) => transposeKey(requireKey(keyName), steps));
  expect(keys.map((key) => formatKey(key)).join(' ')).toBe(expected);
});

test.each([
  [12, 0],
  [-12, 0],
  [13, 1],
  [-11, -11],
])('%i steps wrap to %i', (steps, expected) => {
  expect(wrapSteps(steps)).toBe(expected);
});
