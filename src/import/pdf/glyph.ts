export const MAX_PDF_PAGE_COUNT = 50;

export interface GlyphFont {
  /** The PostScript name without its subset prefix. */
  name: string;
  isBold: boolean;
  isItalic: boolean;
}

/** One drawn character, in points on the upright page: the origin is top left and y grows downwards. */
export interface Glyph {
  /** More than one character for a ligature. */
  text: string;
  /** Left edge. */
  x: number;
  /** Baseline. */
  y: number;
  /** Advance width. */
  width: number;
  fontSize: number;
  font: GlyphFont;
  /** Fill color as 0xRRGGBB. */
  color: number;
}

export interface GlyphPage {
  /** Starts at 1. */
  pageNumber: number;
  width: number;
  height: number;
  /** In drawing order. */
  glyphs: Glyph[];
}

export type ExtractionFailure = 'notPdf' | 'damaged' | 'passwordRequired' | 'tooManyPages' | 'extractorFailed';

export type ExtractionResult = { ok: true; pages: GlyphPage[] } | { ok: false; failure: ExtractionFailure };

export interface ExtractionProgress {
  completedPageCount: number;
  pageCount: number;
}

/** Readers accept a PDF whose signature starts anywhere in this many leading bytes. */
export const PDF_SIGNATURE_SEARCH_BYTE_COUNT = 1024;

export function hasPdfSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE_SEARCH_BYTE_COUNT)).includes('%PDF-');
}
