import { layOutText, measureText } from '../../../tests/support/pdfGenerator';
import { createGlyphPage, formatLine, importLines, layOutChords, layOutParts } from '../../../tests/support/pdfSheets';
import { importPdfPages } from './importPdfPages';

const LYRIC_RUN = { text: 'Lift the lantern', x: 50, y: 135 };

function importGlyphLines(runs) {
  return importPdfPages([createGlyphPage(runs)], 'sheet.pdf').songs[0].content.lines.map(formatLine);
}

test('a chord in a proportional font lands on its letter', async () => {
  const lines = ['Will ill winds a[G]bide, or [D/F#]mellow [Em]me'];
  expect(await importLines(layOutChords(lines))).toEqual(lines);
});

test('a chord that is aligned with spaces lands on the letter under its left edge', async () => {
  const padding = ' '.repeat(Math.ceil(measureText('Lift the ') / measureText(' ')));
  expect(await importLines([{ text: `${padding}C`, x: 50, y: 120 }, LYRIC_RUN])).toEqual(['Lift the [C]lantern']);
});

test('chords that are centered over their words land on the first letters', async () => {
  const runs = [
    ['G', '', 'Lift'],
    ['C', 'Lift the ', 'lantern'],
    ['D7', 'Lift the lantern ', 'homeward'],
  ].map(([text, before, word]) => ({
    text,
    x: 50 + measureText(before) + (measureText(word) - measureText(text)) / 2,
    y: 120,
  }));
  expect(await importLines([...runs, { ...LYRIC_RUN, text: 'Lift the lantern homeward' }])).toEqual([
    '[G]Lift the [C]lantern [D7]homeward',
  ]);
});

test('the letters of a TeX bitmap font are decoded', () => {
  expect(
    importGlyphLines([
      { texts: ['G'], y: 120 },
      { texts: [...'ve£er'], y: 135, fontName: 'Type3' },
    ]),
  ).toEqual(['[G]večer']);
});

test('a chord row far above a stanza without chords is a line of its own', async () => {
  expect(await importLines([{ text: 'G  C', x: 50, y: 95 }, LYRIC_RUN])).toEqual(['[G] [C]', '', 'Lift the lantern']);
});

test('a chord left of the first word stays before it', async () => {
  const [line] = await importLines([{ text: 'G', x: 30, y: 120 }, LYRIC_RUN]);
  expect(line).toMatch(/^\[G\] +Lift the lantern$/);
});

test.each([
  ['superscript', 4.5],
  ['subscript', -2.5],
])('a %s suffix belongs to its chord', async (_, rise) => {
  const chord = layOutParts([{ text: 'E' }, { text: 'sus4', size: 8, rise }]);
  expect(await importLines([...chord, LYRIC_RUN])).toEqual(['[Esus4]Lift the lantern']);
});

test('a superscript that is drawn after the whole row belongs to its chord', async () => {
  const [root, suffix] = layOutParts([{ text: 'E' }, { text: '7', size: 8, rise: 4.5 }]);
  expect(await importLines([root, LYRIC_RUN, suffix])).toEqual(['[E7]Lift the lantern']);
});

test('a superscript that is set slightly apart belongs to its chord', async () => {
  const [root, suffix] = layOutParts([{ text: 'E' }, { text: '7', size: 8, rise: 4.5 }]);
  expect(await importLines([root, { ...suffix, x: suffix.x + 2.5 }, LYRIC_RUN])).toEqual(['[E7]Lift the lantern']);
});

test('a suffix in another font belongs to its chord', async () => {
  const chord = layOutParts([
    { text: 'F', font: 'bold' },
    { text: '#', font: 'serif' },
    { text: 'm7', font: 'italic' },
  ]);
  expect(await importLines([...chord, LYRIC_RUN])).toEqual(['[F#m7]Lift the lantern']);
});

test('a raised remark leaves its chord transposable', async () => {
  const chord = layOutParts([{ text: 'G' }, { text: 'let ring', size: 7, rise: 4 }]);
  const [line] = await importLines([...chord, LYRIC_RUN]);
  expect(line).toMatch(/^\[G\].*\[let ring\]/);
});

test('bold by overprinting is read once', async () => {
  const chord = { text: 'Am', x: 50, y: 120 };
  expect(await importLines([chord, { ...chord, x: 50.4 }, LYRIC_RUN])).toEqual(['[Am]Lift the lantern']);
});

test('a letter-spaced heading is one word', async () => {
  const letters = [...'BRIDGE'].map((text, index) => ({ text, x: 50 + index * 10, y: 100, font: 'monospace' }));
  expect((await importLines([...letters, ...layOutChords(['[G]Lift the lantern'])]))[0]).toBe('{section: BRIDGE}');
});

test('raised chords within the lyrics are inline chords', async () => {
  const raise = (text) => ({ text, font: 'bold', size: 8, rise: 4 });
  const runs = layOutParts([
    raise('G'),
    { text: 'Lift the ' },
    raise('C'),
    { text: 'lantern a' },
    raise('D7'),
    { text: 'bove us' },
  ]);
  expect(await importLines(runs)).toEqual(['[G]Lift the [C]lantern a[D7]bove us']);
});

test('a gap without a space character is inside a word', async () => {
  const runs = [
    ...layOutChords(['[G]Lift the [C]lantern [D]high', '[Cmaj7]be']),
    { text: 'G', x: 90, y: 148, font: 'bold', size: 11 },
    { text: 'low', x: 90, y: 162 },
  ];
  expect((await importLines(runs))[1]).toBe('[Cmaj7]be[G]low');
});

test('a single row in another color is a comment', async () => {
  const runs = [
    { text: 'Softly, piano only', x: 50, y: 148, color: 0x808080 },
    ...layOutChords(['[G]Lift the lantern', '', '[C]Over the water']),
  ];
  expect(await importLines(runs)).toContain('{comment: Softly, piano only}');
});

test('tablature keeps its columns', async () => {
  const rows = ['e|--0--2--|--3--|', 'B|--1--3--|--0--|'];
  expect(await importLines(layOutText(rows.join('\n')))).toEqual(rows.map((row) => `{tab: ${row}}`));
});

test('a chord lands on the second letter of a ligature', () => {
  const runs = [
    { texts: ['G'], x: 53, y: 120 },
    { texts: ['ﬁ', 'e', 'l', 'd'], y: 135 },
  ];
  expect(importGlyphLines(runs)).toEqual(['f[G]ield']);
});

test.each([
  ['a combining accent', [{ texts: ['m', 'i', '\u0301'], y: 135 }]],
  [
    'an accent that is drawn before its letter',
    [
      { texts: ['m', '´'], y: 135 },
      { texts: ['ı'], x: 56, y: 135 },
    ],
  ],
])('%s is joined to its letter', (_, lyricRuns) => {
  expect(importGlyphLines([{ texts: ['G'], y: 120 }, ...lyricRuns])).toEqual(['[G]mí']);
});

test.each([
  ['CMMI10', '['],
  ['Bravura', '\ue260'],
  ['Opus', 'b'],
  ['TeXMUSIX11-Regular', '2'],
])('the flat sign of the font %s is a flat', (fontName, sign) => {
  const runs = [
    { texts: ['B'], y: 120 },
    { texts: [sign], x: 56, y: 118, fontName },
    { texts: [...'lantern'], y: 135 },
  ];
  expect(importGlyphLines(runs)).toEqual(['[Bb]lantern']);
});

test('a space that its font maps to punctuation is a space', () => {
  const runs = [
    { texts: ['G'], y: 120 },
    { texts: [...'Lift!the!lamp!up'], y: 135, width: 3 },
  ];
  expect(importGlyphLines(runs)).toEqual(['[G]Lift the lamp up']);
});

test('a sentence in the style of the section labels is a comment', async () => {
  const createLabelRun = (text, y) => ({ text, x: 50, y, font: 'bold', size: 12 });
  const lines = await importLines([
    createLabelRun('Verse 1', 104),
    ...layOutChords(['[G]Lift the [C]lantern', '[D]Over the [G]water']),
    createLabelRun('The way to play it is:', 200),
  ]);
  expect(lines.at(-1)).toBe('{comment: The way to play it is:}');
});
