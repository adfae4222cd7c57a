import { getDocument, VerbosityLevel, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { hasPdfSignature, MAX_PDF_PAGE_COUNT } from '../src/import/pdf/glyph';
import type { ExtractionFailure, ExtractionProgress, GlyphPage } from '../src/import/pdf/glyph';
import { createUprightPage } from './createUprightPage';
import { loadFonts } from './loadFonts';
import type { Matrix } from './matrix';
import { replayTextOperators } from './replayTextOperators';

export interface ExtractGlyphsOptions {
  /** Returns the content of `pdfjs-dist/cmaps/<name>.bcmap`. CJK fonts without an embedded CMap need it. */
  readCMap: (name: string) => Promise<Uint8Array>;
  /** Called once a page, in order. An error that it throws stops the extraction and rejects `extractGlyphs`. */
  onPage: (page: GlyphPage, progress: ExtractionProgress) => void;
}

export type ExtractGlyphsResult = { ok: true } | { ok: false; failure: ExtractionFailure };

/** The exceptions by which pdf.js reports a file that it cannot read, by name. */
const FAILURES_BY_EXCEPTION_NAME: Partial<Record<string, ExtractionFailure>> = {
  PasswordException: 'passwordRequired',
  InvalidPDFException: 'damaged',
  UnknownErrorException: 'damaged',
};

function getFailure(error: unknown): ExtractionFailure {
  const failure = FAILURES_BY_EXCEPTION_NAME[(error as Partial<Error> | null)?.name ?? ''];
  if (!failure) throw error;
  return failure;
}

async function extractPage(document: PDFDocumentProxy, pageNumber: number): Promise<GlyphPage> {
  const page = await document.getPage(pageNumber);
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const operatorList = await page.getOperatorList();
  const fonts = await loadFonts(page, operatorList);
  const layers = replayTextOperators(operatorList, fonts, transform as unknown as Matrix, [0, 0, width, height]);
  page.cleanup();
  return createUprightPage(pageNumber, width, height, layers);
}

/**
 * Reports the glyphs of each page of the PDF in `bytes`. It runs wherever pdf.js runs; the caller sets up the pdf.js
 * worker. pdf.js takes ownership of `bytes`, which is detached afterwards.
 */
export async function extractGlyphs(bytes: Uint8Array, options: ExtractGlyphsOptions): Promise<ExtractGlyphsResult> {
  if (!hasPdfSignature(bytes)) return { ok: false, failure: 'notPdf' };
  const loadingTask = getDocument({
    data: bytes,
    CMapReaderFactory: class {
      async fetch({ name }: { name: string }) {
        return { cMapData: await options.readCMap(name), isCompressed: true };
      }
    },
    isEvalSupported: false,
    // Nothing is rendered, so images are skipped undecoded and no font is installed or fetched.
    maxImageSize: 0,
    disableFontFace: true,
    useSystemFonts: true,
    useWasm: false,
    useWorkerFetch: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const document = await loadingTask.promise;
    const pageCount = document.numPages;
    if (pageCount > MAX_PDF_PAGE_COUNT) return { ok: false, failure: 'tooManyPages' };
    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      options.onPage(await extractPage(document, pageNumber), { completedPageCount: pageNumber, pageCount });
    }
    return { ok: true };
  } catch (error) {
    return { ok: false, failure: getFailure(error) };
  } finally {
    await loadingTask.destroy();
  }
}
