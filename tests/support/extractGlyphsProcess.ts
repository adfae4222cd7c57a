// Reads a PDF from stdin and prints its ExtractionResult. pdf.js cannot load inside Jest's phone presets.
import { buffer } from 'node:stream/consumers';
import { extractGlyphsInNode } from '../../dev/node/extractGlyphsInNode';

buffer(process.stdin)
  .then(extractGlyphsInNode)
  .then((result) => process.stdout.write(`\n${JSON.stringify(result)}`));
