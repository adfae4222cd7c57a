import { formatKey, requireKey } from '../music/key';
import { getOriginalKeySetting, getShapeKey, getSoundingKey, setCapo, transposeToKey } from './keySetting';

const SONG_IN_A = { originalKey: 'G', transposeSteps: 2, capo: 0 };

test('setting a capo keeps the sounding key', () => {
  expect(formatKey(getSoundingKey({ ...SONG_IN_A, ...setCapo(SONG_IN_A, 5) }, 'auto'))).toBe('A');
});

test('setting a capo changes the shapes', () => {
  expect(formatKey(getShapeKey({ ...SONG_IN_A, ...setCapo(SONG_IN_A, 5) }, 'auto'))).toBe('E');
});

test('choosing a sounding key keeps the capo', () => {
  expect(transposeToKey({ ...SONG_IN_A, capo: 2 }, requireKey('C'))).toEqual({ transposeSteps: 3, capo: 2 });
});

test('the original setting has the printed capo', () => {
  expect(getOriginalKeySetting({ originalCapo: 3 })).toEqual({ transposeSteps: 0, capo: 3 });
});
