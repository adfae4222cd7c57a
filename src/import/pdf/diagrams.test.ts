import { layOutText, measureText } from '../../../tests/support/pdfGenerator';
import { importLines, importRuns, layOutChords } from '../../../tests/support/pdfSheets';

const SONG = ['[G]Lift the [Cmaj7]lantern', '[D7]Over the [G]water'];
const NAMES = ['G', 'Cmaj7', 'D7'];

function centerName(text, center, y) {
  return { text, x: center - measureText(text, { size: 10 }) / 2, y, size: 10 };
}

function layOutFretDigits(center, nameY) {
  return ['3', '2', '1'].map((text, index) => ({ text, x: center - 10 + index * 8, y: nameY + 40, size: 6 }));
}

test('diagrams with fret digits are dropped with their names', async () => {
  const diagrams = NAMES.flatMap((name, index) => [
    centerName(name, 70 + index * 60, 60),
    ...layOutFretDigits(70 + index * 60, 60),
  ]);
  expect(await importLines([...diagrams, ...layOutChords(SONG)])).toEqual(SONG);
});

test('the names of a row of diagrams without text are dropped', async () => {
  const names = NAMES.map((name, index) => centerName(name, 70 + index * 60, 700));
  expect(await importLines([...layOutChords(SONG), ...names])).toEqual(SONG);
});

test('the names of a column of diagrams beside the song are dropped', async () => {
  const names = NAMES.map((name, index) => centerName(name, 540, 120 + index * 60));
  expect(await importLines([...layOutChords(SONG), ...names])).toEqual(SONG);
});

test('chords that each have a diagram above the lyric stay', async () => {
  const runs = [100, 170].flatMap((y) => [
    ...[65, 107].flatMap((center, index) => [centerName(['G', 'C'][index], center, y), ...layOutFretDigits(center, y)]),
    { text: 'Lift the lantern', x: 50, y: y + 55 },
  ]);
  expect(await importLines(runs)).toEqual(['[G]Lift the [C]lantern', '[G]Lift the [C]lantern']);
});

test('an evenly spaced intro before an empty line stays', async () => {
  expect((await importLines(layOutText('G     C     D\n\nG        C\nLift the lantern')))[0]).toBe('[G] [C] [D]');
});

test('a chord above the number of a small label stays', async () => {
  const runs = [
    ...layOutChords(SONG),
    { text: 'A', x: 100, y: 190, font: 'bold', size: 11 },
    { text: '* 2', x: 90, y: 218, size: 10 },
  ];
  expect(await importLines(runs)).toContain('[A]');
});

test('the badges of a song map are dropped', async () => {
  const badges = ['I', 'V1', 'C', 'V2', 'C', 'B'].map((text, index) => ({ text, x: 50 + index * 25, y: 90, size: 9 }));
  expect(await importLines([...badges, ...layOutChords(SONG)])).toEqual(SONG);
});

test('a chord name in a sentence above fret digits is kept', async () => {
  const sentence = { text: 'It was first sung in E', x: 50, y: 50 };
  const digits = [75, 85, 95].map((y, index) => ({ text: `${index + 1}`, x: 165, y, size: 7 }));
  const content = await importRuns([sentence, ...digits, ...layOutChords(SONG, { y: 160 })]);
  expect(content.title).toBe(sentence.text);
});
