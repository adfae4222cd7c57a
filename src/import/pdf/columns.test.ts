import { layOutText } from '../../../tests/support/pdfGenerator';
import { createTitleRun, importLines, importRuns, layOutChords } from '../../../tests/support/pdfSheets';

const FIRST = [
  '[G]Lift the [C]lantern high',
  '[D]Over the [G]water',
  '[Em]Evening is [C]falling',
  '[D]Carry us [G]home',
];
const SECOND = [
  '[Am]Boats in the [D]harbor',
  '[G]Nets on the [C]sand',
  '[Am]Gulls on the [D]rooftops',
  '[C]Rain on the [G]land',
];
const THIRD = [
  '[C]Morning will [G]find us',
  '[D]Under the [Em]hill',
  '[C]Singing of [G]summer',
  '[D]Singing it [G]still',
];

const removeBreaks = (lines) => lines.filter(Boolean);
const sortByRow = (runs) => runs.sort((a, b) => a.y - b.y || a.x - b.x);

test('two columns are read one after the other', async () => {
  const lines = await importLines([...layOutChords(FIRST), ...layOutChords(SECOND, { x: 300 })]);
  expect(removeBreaks(lines)).toEqual([...FIRST, ...SECOND]);
});

test('columns that are drawn row by row are read one after the other', async () => {
  const lines = await importLines(sortByRow([...layOutChords(FIRST), ...layOutChords(SECOND, { x: 300 })]));
  expect(removeBreaks(lines)).toEqual([...FIRST, ...SECOND]);
});

test('columns with interleaved baselines stay apart', async () => {
  const lines = await importLines(sortByRow([...layOutChords(FIRST), ...layOutChords(SECOND, { x: 300, y: 125 })]));
  expect(removeBreaks(lines)).toEqual([...FIRST, ...SECOND]);
});

test('three columns on a landscape page are read from the left', async () => {
  const runs = [...layOutChords(FIRST), ...layOutChords(SECOND, { x: 300 }), ...layOutChords(THIRD, { x: 550 })];
  expect(removeBreaks(await importLines(runs, { width: 842, height: 595 }))).toEqual([...FIRST, ...SECOND, ...THIRD]);
});

test('a rotated page is read like an upright one', async () => {
  expect(await importLines(layOutChords(FIRST), { rotation: 90 })).toEqual(FIRST);
});

test.each([
  ['crosses the gutter', 230],
  ['lies right of the gutter', 310],
])('a title that %s is the title', async (_, x) => {
  const runs = [...layOutChords(FIRST), ...layOutChords(SECOND, { x: 300 }), createTitleRun('Harbor Song', { x })];
  expect((await importRuns(runs)).title).toBe('Harbor Song');
});

test('a line that overruns the gutter stays in its column', async () => {
  const left = [...FIRST, '[G]A line that is much too long for the column that holds it', ...THIRD];
  const lines = await importLines([...layOutChords(left), ...layOutChords(SECOND, { x: 300 })]);
  expect(removeBreaks(lines)).toEqual([...left, ...SECOND]);
});

test('rows below both columns that are drawn last are read last', async () => {
  const runs = [...layOutChords(FIRST), ...layOutChords(SECOND, { x: 300 }), ...layOutChords(THIRD, { y: 260 })];
  expect(removeBreaks(await importLines(runs))).toEqual([...FIRST, ...SECOND, ...THIRD]);
});

test('a right column with only an outro is a column', async () => {
  const lines = await importLines([...layOutChords(FIRST), ...layOutText('Outro\nG  C  G', { x: 300, y: 120 })]);
  expect(removeBreaks(lines)).toEqual([...FIRST, '{section: Outro}', '[G] [C] [G]']);
});

test('a right column with one last lyric is a column', async () => {
  const lines = await importLines([...layOutChords(FIRST), ...layOutChords(['Carry us home again'], { x: 300 })]);
  expect(lines).toEqual([...FIRST, 'Carry us home again']);
});

test('columns of inline chords stay apart above a copyright notice', async () => {
  const runs = [FIRST, [...SECOND, '© Public Domain']].flatMap((lines, index) =>
    layOutText(lines.join('\n'), { x: 50 + 250 * index, font: 'regular' }),
  );
  expect(removeBreaks(await importLines(runs))).toEqual([...FIRST, ...SECOND]);
});

test('chords to the right of their lyrics are no column', async () => {
  const lyrics = layOutText('Lift the lantern high\nOver the water\nEvening is falling');
  const lines = await importLines([...lyrics, ...layOutText('G C\nD G\nEm C', { x: 300 })]);
  expect(lines).toEqual(['Lift the lantern high [G] [C]', 'Over the water [D] [G]', 'Evening is falling [Em] [C]']);
});

test('a stanza break survives at the top of a column', async () => {
  const lines = await importLines([...layOutChords([...FIRST, '', ...SECOND]), ...layOutChords(THIRD, { x: 300 })]);
  expect(lines).toEqual([...FIRST, '', ...SECOND, '', ...THIRD]);
});

test('a line that a narrow page wrapped is joined again', async () => {
  const runs = [
    ...layOutChords(['[G]Lift the lantern high above the [C]sleeping']),
    ...layOutChords(['[D]water'], { x: 62, y: 148 }),
  ];
  expect(await importLines(runs, { width: 320 })).toEqual(['[G]Lift the lantern high above the [C]sleeping [D]water']);
});

test('a long line that had room to spare is not joined with the next', async () => {
  const lines = ['[G]Lift the lantern high above the [C]water', '[D]and carry us home', ...SECOND];
  expect(await importLines(layOutChords(lines))).toEqual(lines);
});
