import { layOutPiano } from './pianoLayout';

function listKeys(voicing) {
  const { whiteKeys, blackKeys } = layOutPiano(voicing);
  return [...whiteKeys, ...blackKeys].map(({ midi }) => midi).sort((a, b) => a - b);
}

test('a triad lies on two octaves from C', () => {
  expect(listKeys([55, 59, 62])).toEqual(Array.from({ length: 24 }, (_, index) => 48 + index));
});

test('a wide voicing extends the keyboard to the white keys around it', () => {
  const keys = listKeys([54, 66, 70, 73, 76, 80, 87]);
  expect([keys[0], keys.at(-1)]).toEqual([53, 88]);
});
