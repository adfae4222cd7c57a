import type { AcceptedType } from '../../hooks/useStartImport';
import {
  MAX_PDF_BYTE_COUNT,
  MAX_TEXT_BYTE_COUNT,
  type ImportFailure,
  type ImportResult,
} from '../../import/importResult';
import { hasPdfSignature, PDF_SIGNATURE_SEARCH_BYTE_COUNT } from '../../import/pdf/glyph';
import { importPdfPages } from '../../import/pdf/importPdfPages';
import { importTextFile } from '../../import/text/importText';
import type { FileInfo, FileStorage } from '../../services/files';
import type { ExtractionOptions } from '../../services/PdfGlyphExtractor';
import type { Services } from '../../services/Services';

export type FileFailure = ImportFailure | 'unreadableFile' | 'unexpectedError';
export type FileImportResult = ImportResult | { ok: false; failure: FileFailure };

async function startsAsPdf(fileStorage: FileStorage, file: FileInfo): Promise<boolean> {
  const reader = await fileStorage.openReader(file.uri);
  try {
    return hasPdfSignature(await reader.read(PDF_SIGNATURE_SEARCH_BYTE_COUNT));
  } finally {
    reader.close();
  }
}

/** Imports one file. Rejects only when `options.signal` aborts, or on a defect. */
export async function importFile(
  { fileStorage, pdfGlyphExtractor }: Pick<Services, 'fileStorage' | 'pdfGlyphExtractor'>,
  file: FileInfo,
  acceptedType: AcceptedType,
  options: ExtractionOptions,
): Promise<FileImportResult> {
  // The name only selects the message for a file that is refused unread or has no PDF signature.
  const isExpectedPdf = acceptedType === 'pdf' || /\.pdf$/i.test(file.name);
  if (file.byteCount > MAX_PDF_BYTE_COUNT)
    return { ok: false, failure: isExpectedPdf ? 'pdfTooLarge' : 'textTooLarge' };

  let bytes: Uint8Array;
  try {
    const isOversizedText =
      !isExpectedPdf && file.byteCount > MAX_TEXT_BYTE_COUNT && !(await startsAsPdf(fileStorage, file));
    if (isOversizedText) return { ok: false, failure: 'textTooLarge' };
    bytes = await fileStorage.readBytes(file.uri);
  } catch (error) {
    console.warn(`Reading the file at uri ${file.uri} failed`, error);
    return { ok: false, failure: 'unreadableFile' };
  }

  if (hasPdfSignature(bytes)) {
    const extraction = await pdfGlyphExtractor.extractGlyphs(bytes, options);
    return extraction.ok ? importPdfPages(extraction.pages, file.name) : extraction;
  }
  if (acceptedType === 'pdf') return { ok: false, failure: 'notPdf' };
  const result = importTextFile(bytes, file.name);
  return !result.ok && isExpectedPdf ? { ok: false, failure: 'notPdf' } : result;
}
