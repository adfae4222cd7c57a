import type { ComponentType } from 'react';
import type { ExtractionProgress, ExtractionResult } from '../import/pdf/glyph';

export interface ExtractionOptions {
  onProgress: (progress: ExtractionProgress) => void;
  signal: AbortSignal;
}

export interface PdfGlyphExtractor {
  /** Mounted once at the app's root. It loads pdf.js only while an extraction runs. */
  Host: ComponentType;
  /** Always settles: a hung or terminated extractor is the failure `extractorFailed`. Rejects only when aborted. */
  extractGlyphs(bytes: Uint8Array, options: ExtractionOptions): Promise<ExtractionResult>;
}
