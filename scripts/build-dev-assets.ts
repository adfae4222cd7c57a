// Writes the files that the browser stand-ins load by URL.
import { buildSync } from 'esbuild';
import { copyFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dev/public/generated';

buildSync({ entryPoints: ['dev/browser/databaseWorker.ts'], outdir: OUTPUT_DIRECTORY, bundle: true, format: 'esm' });
copyFileSync('node_modules/@sqlite.org/sqlite-wasm/dist/sqlite3.wasm', `${OUTPUT_DIRECTORY}/sqlite3.wasm`);
copyFileSync('assets/sample.pdf', `${OUTPUT_DIRECTORY}/sample.pdf`);
