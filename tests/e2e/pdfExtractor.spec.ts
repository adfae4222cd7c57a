import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  beginText,
  endText,
  moveText,
  setFontAndSize,
  showText,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFString,
} from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import { extractGlyphsInNode } from '../../dev/node/extractGlyphsInNode';
import { CHUNK_BYTE_COUNT } from '../../src/services/pdfExtractor/protocol';
import { EXTRACTOR_URL, extractInPage } from '../support/extractInPage';
import { createPdf, createTextPdf } from '../support/pdfGenerator';

const SAMPLE_BYTES = new Uint8Array(readFileSync('assets/sample.pdf'));

const joinText = (result) => result.pages.flatMap((page) => page.glyphs.map((glyph) => glyph.text)).join('');

/** The font is not embedded and has no ToUnicode map, so its text is readable only through pdf.js's CMaps. */
async function createKoreanPdf(text: string) {
  const document = await PDFDocument.create();
  const font = { Type: 'Font', BaseFont: 'HYSMyeongJo-Medium' };
  const descendantFont = {
    ...font,
    Subtype: 'CIDFontType0',
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Korea1'), Supplement: 1 },
    FontDescriptor: { Type: 'FontDescriptor', FontName: font.BaseFont, Flags: 6 },
  };
  const compositeFont = { ...font, Subtype: 'Type0', Encoding: 'UniKS-UCS2-H', DescendantFonts: [descendantFont] };
  const page = document.addPage();
  page.node.setFontDictionary(PDFName.of('Korean'), document.context.register(document.context.obj(compositeFont)));
  const hexText = PDFHexString.of(Buffer.from(text, 'utf16le').swap16().toString('hex'));
  page.pushOperators(beginText(), setFontAndSize('Korean', 12), moveText(50, 700), showText(hexText), endText());
  return document.save();
}

for (const platform of ['ios', 'android']) {
  test(`the glyphs that pass the ${platform} bridge equal those extracted in Node`, async ({ page }) => {
    expect(await extractInPage(page, SAMPLE_BYTES, { platform })).toEqual(await extractGlyphsInNode(SAMPLE_BYTES));
  });
}

const APIS_NEWER_THAN_IOS_16_4 = [
  'AbortSignal.any',
  'ArrayBuffer.prototype.transfer',
  'ArrayBuffer.prototype.transferToFixedLength',
  'Float16Array',
  'ImageDecoder',
  'Iterator.prototype.some',
  'Iterator.prototype.filter',
  'Iterator.prototype.map',
  'Iterator.prototype.toArray',
  'Iterator',
  'Map.groupBy',
  'Map.prototype.getOrInsert',
  'Map.prototype.getOrInsertComputed',
  'Math.sumPrecise',
  'Object.groupBy',
  'Promise.try',
  'Promise.withResolvers',
  'ReadableStream.prototype[Symbol.asyncIterator]',
  'Response.prototype.bytes',
  'Set.prototype.difference',
  'Set.prototype.intersection',
  'Set.prototype.union',
  'URL.parse',
  'Uint8Array.fromBase64',
  'Uint8Array.prototype.toBase64',
  'Uint8Array.prototype.toHex',
];

test('the page works without the APIs that the oldest supported iOS lacks', async ({ page }) => {
  await page.addInitScript(APIS_NEWER_THAN_IOS_16_4.map((api) => `delete globalThis.${api};`).join(''));
  expect(await extractInPage(page, SAMPLE_BYTES)).toEqual(await extractGlyphsInNode(SAMPLE_BYTES));
});

test('a file of several chunks arrives whole', async ({ page }) => {
  const document = await PDFDocument.load(await createTextPdf('Morning'));
  await document.attach(randomBytes(3 * CHUNK_BYTE_COUNT), 'padding.bin');
  expect(joinText(await extractInPage(page, await document.save()))).toBe('Morning');
});

test('progress is reported for each page', async ({ page }) => {
  const completedPageCounts = [];
  const onProgress = (progress) => completedPageCounts.push(progress.completedPageCount);
  await extractInPage(page, await createPdf([{}, {}, {}]), { onProgress });
  expect(completedPageCounts).toEqual([1, 2, 3]);
});

test('Korean text is decoded with the inlined CMaps', async ({ page }) => {
  expect(joinText(await extractInPage(page, await createKoreanPdf('아리랑')))).toBe('아리랑');
});

test('an extraction attempts no request and starts no worker', async ({ page }) => {
  const events = [];
  page.on('request', (request) => events.push(request.url()));
  page.on('worker', (worker) => events.push(worker.url()));
  // A request that the content security policy blocks appears only as a console error.
  page.on('console', (message) => events.push(message.text()));
  await extractInPage(page, SAMPLE_BYTES);
  expect(events).toEqual([EXTRACTOR_URL]);
});

test('the content security policy blocks a request', async ({ page }) => {
  await extractInPage(page, SAMPLE_BYTES);
  await expect(page.evaluate(() => fetch('data:,text'))).rejects.toThrow('Failed to fetch');
});

const REFUSED_FILES = [
  ['an empty file', 'notPdf', async () => new Uint8Array()],
  ['a text file', 'notPdf', async () => new TextEncoder().encode('G C D')],
  ['a truncated file', 'damaged', async () => SAMPLE_BYTES.slice(0, 200)],
  ['an encrypted file', 'passwordRequired', () => createPdf([{}], { userPassword: 'user', ownerPassword: 'owner' })],
  ['a file of 51 pages', 'tooManyPages', () => createPdf(Array.from({ length: 51 }, () => ({})))],
];

for (const [description, failure, createBytes] of REFUSED_FILES) {
  test(`${description} is refused as ${failure}`, async ({ page }) => {
    expect(await extractInPage(page, await createBytes())).toEqual({ ok: false, failure });
  });
}

test('an exception in the page ends the extraction as extractorFailed', async ({ page }) => {
  await page.addInitScript(() => {
    const value = JSON.stringify({ fileByteCount: -1, base64: '' });
    window.addEventListener('message', (event) => Object.defineProperty(event, 'data', { value }), true);
  });
  expect(await extractInPage(page, SAMPLE_BYTES)).toEqual({ ok: false, failure: 'extractorFailed' });
});
