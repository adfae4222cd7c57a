import { Key as TonalKey, Scale as TonalScale } from 'tonal';
import { ACCIDENTAL_PREFERENCES, formatKey, getCircleIndex, requireKey, spellKey } from './key';
import { getKeySignature, getSignatureNotes } from './keySignature';
import { formatNote, getPitchClass } from './note';
import {
  getScaleNotes,
  getScaleRelativeKey,
  getScaleSignature,
  getTonicKey,
  SCALE_TYPES,
  SCALES,
  spellScale,
} from './scale';

const CIRCLE_INDEXES = Array.from({ length: 12 }, (_, index) => index);

function listScales(type) {
  return ACCIDENTAL_PREFERENCES.flatMap((accidentals) =>
    CIRCLE_INDEXES.map((index) => spellScale(index, type, accidentals)),
  );
}

function listKeyNames(mode, accidentals) {
  return CIRCLE_INDEXES.map((index) => formatKey(getTonicKey(spellScale(index, mode, accidentals)))).join(' ');
}

test.each([
  ['major', 'auto', 'C G D A E B Gb Db Ab Eb Bb F'],
  ['major', 'sharp', 'C G D A E B F# C# Ab Eb Bb F'],
  ['major', 'flat', 'C G D A E Cb Gb Db Ab Eb Bb F'],
  ['minor', 'auto', 'Am Em Bm F#m C#m G#m Ebm Bbm Fm Cm Gm Dm'],
  ['minor', 'sharp', 'Am Em Bm F#m C#m G#m D#m A#m Fm Cm Gm Dm'],
  ['minor', 'flat', 'Am Em Bm F#m C#m Abm Ebm Bbm Fm Cm Gm Dm'],
])('the %s keys under %s are %s', (mode, accidentals, expected) => {
  expect(listKeyNames(mode, accidentals)).toBe(expected);
});

test.each(['major', 'minor'])('Auto names the %s keys as a lead sheet does', (mode) => {
  const keys = CIRCLE_INDEXES.map((index) => getTonicKey(spellScale(index, mode, 'auto')));
  expect(keys).toEqual(keys.map((key) => spellKey(getPitchClass(key.tonic), mode)));
});

test.each([
  ['Gb', 'mixolydian', 'F#'],
  ['B', 'lydian', 'B'],
  ['Fm', 'locrian', 'F'],
  ['Ebm', 'locrian', 'D#'],
])('Auto names the tonic of %s %s %s', (keyName, type, expected) => {
  expect(formatNote(spellScale(getCircleIndex(requireKey(keyName)), type, 'auto').tonic)).toBe(expected);
});

describe.each(SCALE_TYPES)('every %s scale', (type) => {
  test('has the notes that tonal gives', () => {
    for (const scale of listScales(type)) {
      const expected = TonalScale.get(`${formatNote(scale.tonic)} ${SCALES[type].name.toLowerCase()}`).notes;
      expect(getScaleNotes(scale).map(formatNote)).toEqual(expected);
    }
  });

  test('has its tonic at the requested circle index', () => {
    const indexes = listScales(type).map((scale) => getCircleIndex(getTonicKey(scale)));
    expect(indexes).toEqual(ACCIDENTAL_PREFERENCES.flatMap(() => CIRCLE_INDEXES));
  });

  test('shares its signature with its relative key', () => {
    for (const scale of listScales(type))
      expect(getKeySignature(getScaleRelativeKey(scale))).toBe(getScaleSignature(scale));
  });

  test('has the altered notes of its mode in its signature', () => {
    const modeName = type.endsWith('Minor') ? 'minor' : type;
    for (const scale of listScales(type)) {
      const alteredNotes = TonalScale.get(`${formatNote(scale.tonic)} ${modeName}`).notes.filter(
        (note) => note.length > 1,
      );
      expect(getSignatureNotes(getScaleSignature(scale)).map(formatNote).sort()).toEqual(alteredNotes.sort());
    }
  });
});

test('every major key has the signature and relative minor that tonal gives', () => {
  for (const scale of listScales('major')) {
    const { alteration, minorRelative } = TonalKey.majorKey(formatNote(scale.tonic));
    expect([getScaleSignature(scale), formatKey(getScaleRelativeKey(scale))]).toEqual([
      alteration,
      `${minorRelative}m`,
    ]);
  }
});

test.each([
  [7, 'F# C# G# D# A# E# B#'],
  [-7, 'Bb Eb Ab Db Gb Cb Fb'],
])('the signature %d is written in the order %s', (signature, expected) => {
  expect(getSignatureNotes(signature).map(formatNote).join(' ')).toBe(expected);
});
