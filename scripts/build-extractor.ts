/** Builds the PDF extractor page, with pdf.js and its CMaps, into one HTML file that makes no request. */
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const CMAP_DIRECTORY = path.join(path.dirname(require.resolve('pdfjs-dist/package.json')), 'cmaps');
/** The phone loads the first as an asset; the development server serves the second. */
const OUTPUT_DIRECTORIES = ['assets/generated', 'dev/public/generated'];

function bundleScript(): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(PROJECT_DIRECTORY, 'pdf-extractor/page.ts')],
    bundle: true,
    format: 'esm',
    // iOS 16.4 is the app's minimum; Android's WebView updates apart from the system.
    target: ['safari16.4', 'chrome110'],
    minify: true,
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

function createCMapBlocks(): string[] {
  return readdirSync(CMAP_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.bcmap'))
    .map((fileName) => {
      const base64 = readFileSync(path.join(CMAP_DIRECTORY, fileName), 'base64');
      return `<script type="text/plain" id="cmap-${path.basename(fileName, '.bcmap')}">${base64}</script>`;
    });
}

function createHtml(script: string): string {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  return [
    '<!doctype html>',
    '<meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'sha256-${scriptHash}'">`,
    '<title>PDF extractor</title>',
    ...createCMapBlocks(),
    `<script type="module">${script}</script>`,
  ].join('\n');
}

const html = createHtml(bundleScript());
for (const directory of OUTPUT_DIRECTORIES) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, directory);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'pdf-extractor.html'), html);
}
