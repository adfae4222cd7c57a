import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createMemoryFileStorage } from '../../dev/createMemoryFileStorage';
import { openNodeDatabase } from '../../dev/node/openNodeDatabase';

async function extractGlyphs(bytes, { onProgress }) {
  const script = require.resolve('./extractGlyphsProcess.ts');
  const output = execFileSync(process.execPath, ['--import=tsx', script], { input: bytes, maxBuffer: Infinity });
  const result = JSON.parse(output.toString().split('\n').at(-1));
  result.pages?.forEach((_, index) => onProgress({ completedPageCount: index + 1, pageCount: result.pages.length }));
  return result;
}

/** Real SQLite at `databasePath` and the real PDF extraction. Every other service is a mock function. */
export function createTestServices(databasePath) {
  const fileStorage = createMemoryFileStorage(async () => new Uint8Array(readFileSync('assets/sample.pdf')));
  const pageTurnListeners = new Set();
  return {
    openDatabase: () => openNodeDatabase(databasePath),
    generateId: randomUUID,
    fileStorage,
    filePicker: { pickFiles: jest.fn(async () => []) },
    shareSheet: { shareFile: jest.fn(async () => 'shared') },
    printer: {
      printHtml: jest.fn(async () => {}),
      renderPdf: jest.fn(async (html, fileName) => fileStorage.addFile(fileName, Buffer.from(html)).uri),
    },
    pdfGlyphExtractor: { Host: () => null, extractGlyphs: jest.fn(extractGlyphs) },
    haptics: { playTick: jest.fn() },
    keepAwake: { acquire: jest.fn(() => jest.fn()) },
    audioPlayer: { playWav: jest.fn(async () => {}), stop: jest.fn() },
    pageTurner: {
      subscribe(listener) {
        pageTurnListeners.add(listener);
        return () => pageTurnListeners.delete(listener);
      },
      pressPedal: (direction) => [...pageTurnListeners].forEach((listener) => listener(direction)),
    },
    clipboard: { readText: jest.fn(async () => '') },
    splashScreen: { hide: jest.fn() },
  };
}
