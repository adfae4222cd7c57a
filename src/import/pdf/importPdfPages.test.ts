import fc from 'fast-check';
import { extractGlyphsInNode } from '../../../dev/node/extractGlyphsInNode';
import { createPdf } from '../../../tests/support/pdfGenerator';
import {
  createGlyphPage,
  createTitleRun,
  formatLine,
  importGeneratedPdf,
  importLines,
  importRuns,
  layOutChords,
} from '../../../tests/support/pdfSheets';
import { importPdfPages } from './importPdfPages';

const VERSE = ['[G]Lift the [C]lantern', '[D]Over the [G]water'];
const CHORUS = ['[Am]Boats in the [D]harbor', '[C]Rain on the [G]land'];

const createSongPage = (title, lines) => ({ runs: [createTitleRun(title), ...layOutChords(lines)] });
const listTitles = ({ songs }) => songs.map(({ content }) => content.title);
const listLines = ({ songs }) => songs[0].content.lines.map(formatLine).filter(Boolean);

describe('header', () => {
  test('the title, the artist and the key at the top right become fields', async () => {
    const header = [
      createTitleRun('Harbor Song'),
      { text: 'Key of G', x: 480, y: 56 },
      { text: 'Isaac Watts', x: 50, y: 80 },
    ];
    const content = await importRuns([...header, ...layOutChords(VERSE)]);
    expect(content).toMatchObject({ title: 'Harbor Song', artist: 'Isaac Watts', originalKey: 'G' });
  });

  test.each([
    ['harbor-song.pdf', { title: 'Harbor Song', artist: 'Isaac Watts' }],
    ['scan.pdf', { title: 'Isaac Watts', artist: 'Harbor Song' }],
  ])('of two equally large headings in %s, the title is the named one or else the first', async (fileName, fields) => {
    const runs = [createTitleRun('Isaac Watts'), createTitleRun('Harbor Song', { y: 88 }), ...layOutChords(VERSE)];
    const { pages } = await extractGlyphsInNode(await createPdf([{ runs }]));
    const result = importPdfPages(pages, fileName);
    expect(result.songs[0].content).toMatchObject(fields);
    expect(listLines(result)).toEqual(VERSE);
  });

  test('a wrapped title is joined', async () => {
    const header = [createTitleRun('The Night the Harbor Lanterns'), createTitleRun('Went Out', { y: 84 })];
    expect((await importRuns([...header, ...layOutChords(VERSE)])).title).toBe(
      'The Night the Harbor Lanterns Went Out',
    );
  });

  test('a song number is not part of the title', async () => {
    expect((await importRuns(createSongPage('12. Harbor Song', VERSE).runs)).title).toBe('Harbor Song');
  });

  test('a copyright notice in the footer becomes a field', async () => {
    const footer = { text: '© Public Domain', x: 200, y: 810, size: 8 };
    expect((await importRuns([...layOutChords(VERSE), footer])).copyright).toBe('© Public Domain');
  });

  test('a label in the margin starts a section', async () => {
    const runs = [{ text: 'Chorus', x: 50, y: 134, font: 'bold' }, ...layOutChords(CHORUS, { x: 120 })];
    expect(await importLines(runs)).toEqual(['{section: Chorus}', ...CHORUS]);
  });
});

describe('page furniture', () => {
  test.each(['2', '- 2 -', 'Page 2 of 3', 'https://example.com/harbor'])('the footer "%s" is dropped', async (text) => {
    expect(await importLines([...layOutChords(VERSE), { text, x: 280, y: 810 }])).toEqual(VERSE);
  });

  test.each(['Outro: G C G', 'Carry us home'])('the last row "%s" stays after a wide gap', async (text) => {
    expect(await importLines([...layOutChords(VERSE), { text, x: 50, y: 790 }])).toHaveLength(VERSE.length + 2);
  });

  test('a running footer is dropped', async () => {
    const footer = { text: 'Songs of the Coast', x: 50, y: 810 };
    const pages = [VERSE, CHORUS].map((lines) => ({ runs: [...layOutChords(lines), footer] }));
    expect(listLines(await importGeneratedPdf(pages))).toEqual([...VERSE, ...CHORUS]);
  });

  test('a title that repeats on the second page does not start a song', async () => {
    const result = await importGeneratedPdf([
      createSongPage('Harbor Song', VERSE),
      createSongPage('Harbor Song (cont.)', CHORUS),
    ]);
    expect(listLines(result)).toEqual([...VERSE, ...CHORUS]);
  });

  test('a refrain that ends two pages stays on both', async () => {
    const page = { runs: layOutChords(VERSE, { y: 750 }) };
    expect(listLines(await importGeneratedPdf([page, page]))).toEqual([...VERSE, ...VERSE]);
  });

  test('chords at the foot of a page belong to the lyric on the next', async () => {
    const [chord, lyric] = layOutChords(['[Em]Evening is falling'], { y: 60 });
    const pages = [{ runs: [...layOutChords(VERSE, { y: 720 }), { ...chord, y: 776 }] }, { runs: [lyric] }];
    expect(listLines(await importGeneratedPdf(pages))).toEqual([...VERSE, '[Em]Evening is falling']);
  });
});

describe('songbooks', () => {
  test('each title starts a song', async () => {
    const result = await importGeneratedPdf([
      createSongPage('Harbor Song', VERSE),
      createSongPage('Rain Song', CHORUS),
    ]);
    expect(listTitles(result)).toEqual(['Harbor Song', 'Rain Song']);
  });

  test('a title in the middle of a page starts a song', async () => {
    const runs = [
      ...createSongPage('Harbor Song', VERSE).runs,
      createTitleRun('Rain Song', { y: 300 }),
      ...layOutChords(CHORUS, { y: 340 }),
    ];
    expect(listTitles(await importGeneratedPdf([{ runs }]))).toEqual(['Harbor Song', 'Rain Song']);
  });

  test('a set of files with different title fonts is split', async () => {
    const secondPage = {
      runs: [{ text: 'Rain Song', x: 50, y: 60, font: 'serif', size: 17 }, ...layOutChords(CHORUS)],
    };
    expect(listTitles(await importGeneratedPdf([createSongPage('Harbor Song', VERSE), secondPage]))).toEqual([
      'Harbor Song',
      'Rain Song',
    ]);
  });

  test('numbered titles under a larger chapter heading start the songs', async () => {
    const runs = [
      { text: 'Shanties', x: 50, y: 60, size: 30 },
      createTitleRun('1.  Harbor Song', { y: 100 }),
      ...layOutChords(VERSE, { y: 130 }),
      createTitleRun('2.  Rain Song', { y: 300 }),
      ...layOutChords(CHORUS, { y: 330 }),
    ];
    expect(listTitles(await importGeneratedPdf([{ runs }]))).toEqual(['Harbor Song', 'Rain Song']);
  });

  test('the cover and the contents are dropped', async () => {
    const cover = { runs: [{ text: 'Songs of the Coast', x: 100, y: 300, size: 36 }] };
    const contents = createSongPage('Contents', ['Harbor Song ..... 3', 'Rain Song ..... 4', 'Gull Song ..... 5']);
    const result = await importGeneratedPdf([
      cover,
      contents,
      createSongPage('Harbor Song', VERSE),
      createSongPage('Rain Song', CHORUS),
    ]);
    expect(listTitles(result)).toEqual(['Harbor Song', 'Rain Song']);
  });
});

describe('unreadable pages', () => {
  test('an image-only PDF has no readable text', async () => {
    expect(await importGeneratedPdf([{ hasImage: true }])).toEqual({ ok: false, failure: 'noReadableText' });
  });

  test('a scanned page among readable ones is reported', async () => {
    const result = await importGeneratedPdf([createSongPage('Harbor Song', VERSE), { hasImage: true }]);
    expect(result.unreadablePageNumbers).toEqual([2]);
  });

  test.each([
    ['unmapped characters', (character) => (character === 'e' ? 'e' : '\0')],
    ['glyph indexes', (character) => String.fromCharCode(character.charCodeAt(0) - 29)],
    [
      'subset codes',
      (character, index, text) => (character === ' ' ? ' ' : String.fromCharCode(33 + text.indexOf(character))),
    ],
  ])('a text layer of %s is no readable text', (_, garble) => {
    const texts = [...'Lift the lantern over the water while the evening falls around the harbor boats'].map(garble);
    const page = createGlyphPage([100, 120, 140].map((y) => ({ texts, y })));
    expect(importPdfPages([page], 'sheet.pdf')).toEqual({ ok: false, failure: 'noReadableText' });
  });
});

test('any glyphs give sorted chords or a failure', () => {
  const fonts = ['Serif', 'Serif-Bold', 'ZapfDingbats', 'CMMI10'].map((name) => ({
    name,
    isBold: false,
    isItalic: false,
  }));
  const coordinate = fc.oneof(
    { weight: 30, arbitrary: fc.integer({ min: 0, max: 60 }).map((step) => step * 6) },
    { weight: 1, arbitrary: fc.double() },
  );
  const run = fc.record({
    text: fc.oneof(
      fc.constantFrom('G', 'Am7', '[C]', 'Do', 'Verse 1', 'lift the lantern', '1.', '- ', '´', '•', 'Key: G'),
      fc.string({ unit: 'binary' }),
    ),
    x: coordinate,
    y: coordinate,
    fontSize: fc.constantFrom(0, 1e-9, 6, 12, 12, 12, 20, 1e9),
    font: fc.constantFrom(...fonts),
  });
  fc.assert(
    fc.property(fc.array(fc.array(run, { maxLength: 60, size: 'max' }), { maxLength: 3 }), (runsByPage) => {
      const pages = runsByPage.map((runs, index) => ({
        pageNumber: index + 1,
        width: 400,
        height: 400,
        glyphs: runs.flatMap((run) =>
          [...run.text].map((text, offset) => ({ ...run, text, x: run.x + offset * 6, width: 6, color: 0 })),
        ),
      }));
      const result = importPdfPages(pages, 'sheet.pdf');
      for (const { chords } of result.ok ? result.songs.flatMap(({ content }) => content.lines) : []) {
        expect(chords.every(({ pos }, index) => Number.isInteger(pos) && pos >= (chords[index - 1]?.pos ?? 0))).toBe(
          true,
        );
      }
    }),
  );
});
