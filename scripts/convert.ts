import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { extractGlyphsInNode } from '../dev/node/extractGlyphsInNode';
import { formatChordProSongs } from '../src/export/chordPro';
import {
  MAX_PDF_BYTE_COUNT,
  MAX_PDF_MEGABYTES,
  MAX_TEXT_BYTE_COUNT,
  MAX_TEXT_MEGABYTES,
} from '../src/import/importResult';
import type { ImportFailure, ImportResult } from '../src/import/importResult';
import { hasPdfSignature, MAX_PDF_PAGE_COUNT, PDF_SIGNATURE_SEARCH_BYTE_COUNT } from '../src/import/pdf/glyph';
import { importPdfPages } from '../src/import/pdf/importPdfPages';
import { importTextFile } from '../src/import/text/importText';
import { CHORD_FORMATS } from '../src/music/chordFormat';
import { ACCIDENTAL_PREFERENCES } from '../src/music/key';

const USAGE = `Usage: npm run -s convert -- --output-directory DIR [--steps=N] [--chord-format=F] [--accidentals=A] FILE...
  F: ${CHORD_FORMATS.join(', ')}
  A: ${ACCIDENTAL_PREFERENCES.join(', ')}`;

const FAILURE_MESSAGES: Record<ImportFailure, string> = {
  notPdf: 'not a PDF',
  damaged: 'the PDF is damaged',
  passwordRequired: 'the PDF needs a password',
  tooManyPages: `the PDF has more than ${MAX_PDF_PAGE_COUNT} pages`,
  extractorFailed: 'glyph extraction failed',
  pdfTooLarge: `the PDF is over ${MAX_PDF_MEGABYTES} MB`,
  noReadableText: 'This PDF has no readable text',
  textTooLarge: `the text file is over ${MAX_TEXT_MEGABYTES} MB`,
  notText: 'neither a PDF nor a UTF-8 text file',
  emptyText: 'the file holds no song',
};

const optionsSchema = z.object({
  'output-directory': z.string().min(1),
  steps: z.coerce.number().int().default(0),
  'chord-format': z.enum(CHORD_FORMATS).default('original'),
  accidentals: z.enum(ACCIDENTAL_PREFERENCES).default('auto'),
  FILE: z.array(z.string()).min(1),
});
type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const flag = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': flag, steps: flag, 'chord-format': flag, accidentals: flag },
  });
  return optionsSchema.parse({ ...values, FILE: positionals });
}

/** Reads the size and the signature, so that an oversized file is refused unread. */
async function inspectFile(inputPath: string): Promise<{ byteCount: number; isPdf: boolean }> {
  const file = await open(inputPath);
  try {
    const { buffer } = await file.read(new Uint8Array(PDF_SIGNATURE_SEARCH_BYTE_COUNT));
    return { byteCount: (await file.stat()).size, isPdf: hasPdfSignature(buffer) };
  } finally {
    await file.close();
  }
}

async function importFile(inputPath: string): Promise<ImportResult> {
  const fileName = path.basename(inputPath);
  const { byteCount, isPdf } = await inspectFile(inputPath);
  if (byteCount > (isPdf ? MAX_PDF_BYTE_COUNT : MAX_TEXT_BYTE_COUNT)) {
    return { ok: false, failure: isPdf ? 'pdfTooLarge' : 'textTooLarge' };
  }
  const bytes = await readFile(inputPath);
  if (!isPdf) return importTextFile(bytes, fileName);
  const extraction = await extractGlyphsInNode(bytes);
  return extraction.ok ? importPdfPages(extraction.pages, fileName) : extraction;
}

async function convertFile(inputPath: string, outputPath: string, options: Options): Promise<void> {
  const result = await importFile(inputPath);
  if (!result.ok) throw new Error(FAILURE_MESSAGES[result.failure]);
  const songs = result.songs.map(({ content }) => ({
    content,
    options: {
      originalKey: content.originalKey,
      transposeSteps: options.steps % 12,
      chordFormat: options['chord-format'],
      accidentals: options.accidentals,
      notation: content.notation,
    },
  }));
  await writeFile(outputPath, formatChordProSongs(songs));
  if (result.unreadablePageNumbers.length > 0) {
    console.warn(`${inputPath}: skipped pages without readable text: ${result.unreadablePageNumbers.join(', ')}`);
  }
}

function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}

async function convertFiles(): Promise<void> {
  const options = parseOptions();
  const outputDirectory = options['output-directory'];
  await mkdir(outputDirectory, { recursive: true });
  const inputPathsByOutputPath = new Map(options.FILE.map((inputPath) => [path.resolve(inputPath), inputPath]));
  for (const inputPath of new Set(options.FILE)) {
    const outputPath = path.resolve(outputDirectory, `${path.parse(inputPath).name}.cho`);
    try {
      const otherInputPath = inputPathsByOutputPath.get(outputPath);
      if (otherInputPath) throw new Error(`${outputPath} would overwrite ${otherInputPath} or its output`);
      await convertFile(inputPath, outputPath, options);
      inputPathsByOutputPath.set(outputPath, inputPath);
    } catch (error) {
      console.error(`${inputPath}: ${describeError(error)}`);
      process.exitCode = 1;
    }
  }
}

convertFiles().catch((error: unknown) => {
  console.error(`${describeError(error)}\n${USAGE}`);
  process.exitCode = 2;
});
