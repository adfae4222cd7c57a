import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { extractGlyphsInNode } from '../dev/node/extractGlyphsInNode';
import { createPdf, createTextPdf, measureText } from '../tests/support/pdfGenerator';

async function extractFirstPage(page) {
  const { pages } = await extractGlyphsInNode(await createPdf([page]));
  return pages[0];
}

/** Extracts a page with the content stream `content`, whose font F1 is the dictionary that `createFont` returns. */
async function extractContent(content, createFont = () => ({ Subtype: 'Type1', BaseFont: 'Helvetica' })) {
  const document = await PDFDocument.create();
  const { context } = document;
  const { node } = document.addPage([595, 842]);
  node.setFontDictionary(PDFName.of('F1'), context.register(context.obj({ Type: 'Font', ...createFont(context) })));
  node.addContentStream(context.register(context.stream(content)));
  return (await extractGlyphsInNode(await document.save())).pages[0];
}

const joinText = (page) => page.glyphs.map((glyph) => glyph.text).join('');

test('each glyph has its own position and width', async () => {
  const { glyphs } = await extractFirstPage({ runs: [{ text: 'Wim', x: 50, y: 100 }] });
  expect(glyphs[2].x).toBeCloseTo(50 + measureText('Wi'));
  expect(glyphs[2].y).toBeCloseTo(100);
  expect(glyphs[2].width).toBeCloseTo(measureText('m'));
});

test('a glyph has its font, size and color', async () => {
  const page = await extractFirstPage({ runs: [{ text: 'G', x: 50, y: 100, font: 'bold', size: 9, color: 0xff0000 }] });
  expect(page.glyphs[0]).toMatchObject({
    fontSize: 9,
    color: 0xff0000,
    font: { name: 'Helvetica-Bold', isBold: true, isItalic: false },
  });
});

test.each([90, 180, 270])('a page rotated by %d degrees is returned upright', async (rotation) => {
  const page = await extractFirstPage({ rotation, runs: [{ text: 'Song', x: 50, y: 100 }] });
  expect(page).toMatchObject({ width: 595, height: 842 });
  expect(page.glyphs[0]).toMatchObject({ x: expect.closeTo(50), y: expect.closeTo(100) });
});

test('text that runs up the page is returned upright', async () => {
  const page = await extractFirstPage({ runs: [{ text: 'Song', x: 100, y: 792, angle: 90 }] });
  expect(page).toMatchObject({ width: 842, height: 595 });
  expect(page.glyphs[0]).toMatchObject({ x: expect.closeTo(50), y: expect.closeTo(100) });
});

test('a diagonal watermark is dropped', async () => {
  const runs = [
    { text: 'Song', x: 50, y: 100 },
    { text: 'Preview only', x: 100, y: 600, angle: 45 },
  ];
  expect(joinText(await extractFirstPage({ runs }))).toBe('Song');
});

test('text outside the page is dropped', async () => {
  const runs = [
    { text: 'Song', x: 50, y: 100 },
    { text: 'Overflow', x: 50, y: 900 },
  ];
  expect(joinText(await extractFirstPage({ runs }))).toBe('Song');
});

test('text in a scaled form XObject has its position on the page', async () => {
  const document = await PDFDocument.create();
  const [form] = await document.embedPdf(await createPdf([{ runs: [{ text: 'Song', x: 50, y: 100 }] }]));
  document.addPage([595, 842]).drawPage(form, { x: 10, y: 421, xScale: 0.5, yScale: 0.5 });
  const { pages } = await extractGlyphsInNode(await document.save());
  expect(pages[0].glyphs[0]).toMatchObject({ x: 35, y: 50, fontSize: 6 });
});

test('character spacing, kerning and horizontal scaling move the next glyph', async () => {
  const { glyphs } = await extractContent('BT /F1 12 Tf 2 Tc 50 Tz 50 742 Td [(W) -1000 (i)] TJ ET');
  expect(glyphs[1].x).toBeCloseTo(50 + (measureText('W') + 2 + 12) / 2);
});

test('clipped text is dropped', async () => {
  const page = await extractContent('0 700 595 100 re W n BT /F1 12 Tf 50 742 Td (Song) Tj 0 -100 Td (Hidden) Tj ET');
  expect(joinText(page)).toBe('Song');
});

test('the invisible text layer of a scan is read', async () => {
  expect(joinText(await extractContent('BT /F1 12 Tf 3 Tr 50 742 Td (Song) Tj ET'))).toBe('Song');
});

test('a Type 3 font in its own unit has its visible size and width', async () => {
  const page = await extractContent('BT /F1 0.1 Tf 50 742 Td (GG) Tj ET', (context) => ({
    Subtype: 'Type3',
    FontMatrix: [1, 0, 0, 1, 0, 0],
    FontBBox: [0, -20, 80, 100],
    FirstChar: 71,
    LastChar: 71,
    Widths: [80],
    Encoding: { Differences: [71, 'G'] },
    CharProcs: { G: context.register(context.stream('80 0 0 0 80 100 d1 0 0 80 100 re f')) },
  }));
  expect(page.glyphs[1]).toMatchObject({ text: 'G', x: expect.closeTo(58), fontSize: expect.closeTo(12) });
});

test('Korean text with a predefined CMap is decoded', async () => {
  const page = await extractContent('BT /F1 12 Tf 50 742 Td <B178B798> Tj ET', () => ({
    Subtype: 'Type0',
    BaseFont: 'HYSMyeongJo-Medium',
    Encoding: 'UniKS-UCS2-H',
    DescendantFonts: [
      {
        Type: 'Font',
        Subtype: 'CIDFontType0',
        BaseFont: 'HYSMyeongJo-Medium',
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Korea1'), Supplement: 1 },
        FontDescriptor: { Type: 'FontDescriptor', FontName: 'HYSMyeongJo-Medium', Flags: 6 },
      },
    ],
  }));
  expect(joinText(page)).toBe('노래');
});

test('an image-only page has no glyphs', async () => {
  expect((await extractFirstPage({ hasImage: true })).glyphs).toEqual([]);
});

test('progress is reported for each page', async () => {
  const onProgress = jest.fn();
  await extractGlyphsInNode(await createPdf([{}, {}]), { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([
    { completedPageCount: 1, pageCount: 2 },
    { completedPageCount: 2, pageCount: 2 },
  ]);
});

test('an aborted extraction rejects', async () => {
  await expect(extractGlyphsInNode(await createTextPdf('Song'), { signal: AbortSignal.abort() })).rejects.toThrow();
});

test('a file with only an owner password is read', async () => {
  const bytes = await createPdf([{ runs: [{ text: 'Song', x: 50, y: 100 }] }], { ownerPassword: 'owner' });
  expect(joinText((await extractGlyphsInNode(bytes)).pages[0])).toBe('Song');
});

test.each([
  ['notPdf', async () => new TextEncoder().encode('G C D')],
  ['damaged', async () => (await createTextPdf('Song')).slice(0, 200)],
  ['passwordRequired', () => createPdf([{}], { userPassword: 'user', ownerPassword: 'owner' })],
  ['tooManyPages', () => createPdf(Array.from({ length: 51 }, () => ({})))],
])('the failure %s is reported', async (failure, createBytes) => {
  expect(await extractGlyphsInNode(await createBytes())).toEqual({ ok: false, failure });
});
