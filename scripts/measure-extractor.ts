/** Prints the extractor page's peak memory for the sample and for a PDF at both import limits. Needs Linux's /proc. */
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { drawObject, PDFDocument, PDFName, StandardFonts } from '@cantoo/pdf-lib';
import { chromium, type Browser } from '@playwright/test';
import { MAX_PDF_BYTE_COUNT } from '../src/import/importResult';
import { MAX_PDF_PAGE_COUNT } from '../src/import/pdf/glyph';
import { extractInPage } from '../tests/support/extractInPage';
import { findChromium } from './findChromium';

const MEBIBYTE = 1024 * 1024;
const LINE = 'Through many dangers, toils and snares I have already come';
const LINES_PER_PAGE = 60;

/** Each page is full of text and holds an incompressible image, which is what makes a real chart this large. */
async function createLargestPdf(): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = document.embedStandardFont(StandardFonts.Helvetica);
  const side = Math.floor(Math.sqrt((0.995 * MAX_PDF_BYTE_COUNT) / MAX_PDF_PAGE_COUNT));
  const image = { Subtype: 'Image', Width: side, Height: side, BitsPerComponent: 8, ColorSpace: 'DeviceGray' };
  for (let pageIndex = 0; pageIndex < MAX_PDF_PAGE_COUNT; pageIndex++) {
    const page = document.addPage();
    const imageStream = document.context.stream(randomBytes(side * side), image);
    page.node.setXObject(PDFName.of('Image'), document.context.register(imageStream));
    page.pushOperators(drawObject('Image'));
    page.drawText(`${LINE}\n`.repeat(LINES_PER_PAGE), { x: 50, y: 800, font, size: 10, lineHeight: 12 });
  }
  return document.save();
}

/** The high-water mark of the resident set, which includes Chromium's own code and heap. */
async function getPeakRendererByteCount(browser: Browser): Promise<number> {
  const session = await browser.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const peakKibibytes = processInfo
    .filter(({ type }) => type === 'renderer')
    .map(({ id }) => Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${id}/status`, 'utf8'))?.[1]));
  return Math.max(...peakKibibytes) * 1024;
}

async function measureExtraction(name: string, bytes: Uint8Array) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const result = await extractInPage(await browser.newPage(), bytes);
    if (!result.ok) throw new Error(`Extracting ${name} failed with ${result.failure}`);
    return {
      name,
      fileMiB: Number((bytes.length / MEBIBYTE).toFixed(2)),
      pageCount: result.pages.length,
      glyphCount: result.pages.reduce((total, page) => total + page.glyphs.length, 0),
      peakMiB: Math.round((await getPeakRendererByteCount(browser)) / MEBIBYTE),
    };
  } finally {
    await browser.close();
  }
}

async function printMeasurements(): Promise<void> {
  console.table([
    await measureExtraction('sample', readFileSync(path.join(__dirname, '../assets/sample.pdf'))),
    await measureExtraction('largest', await createLargestPdf()),
  ]);
}

void printMeasurements();
