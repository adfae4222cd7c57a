import { readFile } from 'node:fs/promises';
import { extractGlyphs } from '../../pdf-extractor/extractGlyphs';
import type { ExtractionResult, GlyphPage } from '../../src/import/pdf/glyph';
import type { ExtractionOptions } from '../../src/services/PdfGlyphExtractor';

async function readCMap(name: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(require.resolve(`pdfjs-dist/cmaps/${name}.bcmap`)));
}

/** Runs the app's glyph extraction in this process. Rejects with the signal's reason when aborted. */
export async function extractGlyphsInNode(
  bytes: Uint8Array,
  { onProgress, signal }: Partial<ExtractionOptions> = {},
): Promise<ExtractionResult> {
  const pages: GlyphPage[] = [];
  // pdf.js rejects a Buffer and detaches its input, so it gets a copy.
  const result = await extractGlyphs(new Uint8Array(bytes), {
    readCMap,
    onPage(page, progress) {
      signal?.throwIfAborted();
      pages.push(page);
      onProgress?.(progress);
    },
  });
  return result.ok ? { ok: true, pages } : result;
}
