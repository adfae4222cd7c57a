import type { PdfGlyphExtractor } from '../PdfGlyphExtractor';
import { runExtraction, type ExtractorContainer } from './runExtraction';

/** Returns an `extractGlyphs` whose calls run in sequence, so that at most one extractor page exists. */
export function createExtractorClient(container: ExtractorContainer): PdfGlyphExtractor['extractGlyphs'] {
  let previousExtraction = Promise.resolve();
  return (bytes, options) => {
    const extraction = previousExtraction.then(() => runExtraction(container, bytes, options));
    // The queue keeps neither the glyphs nor the rejection, which belong to the caller.
    previousExtraction = Promise.allSettled([extraction]).then(() => undefined);
    return extraction;
  };
}
