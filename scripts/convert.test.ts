import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_PDF_BYTE_COUNT } from '../src/import/importResult';
import { createPdf } from '../tests/support/pdfGenerator';
import { createTitleRun, layOutChords } from '../tests/support/pdfSheets';

const directory = mkdtempSync(path.join(tmpdir(), 'convert-'));
const getPath = (name) => path.join(directory, name);
const readOutput = (name) => readFileSync(getPath(`output/${name}.cho`), 'utf8');
let run;

function runConvert(...commandArguments) {
  const scriptArguments = ['--import', 'tsx', path.join(__dirname, 'convert.ts'), ...commandArguments];
  return spawnSync(process.execPath, scriptArguments, { encoding: 'utf8' });
}

beforeAll(async () => {
  const pages = ['Harbor Song', 'Rain Song'].map((title) => ({
    runs: [createTitleRun(title), ...layOutChords(['[G]Lift the [C]lamp'])],
  }));
  writeFileSync(getPath('book.txt'), await createPdf(pages));
  writeFileSync(getPath('sheet.txt'), 'G        Am7\nlift the lamp\n');
  writeFileSync(getPath('sheet.cho'), '[D]another song');
  writeFileSync(getPath('large.pdf'), '%PDF-1.7');
  truncateSync(getPath('large.pdf'), MAX_PDF_BYTE_COUNT + 1);
  const inputPaths = ['large.pdf', 'book.txt', 'sheet.txt', 'sheet.cho'].map(getPath);
  run = runConvert(
    '--output-directory',
    getPath('output'),
    '--steps=1',
    '--chord-format=triad',
    '--accidentals=sharp',
    ...inputPaths,
  );
});

afterAll(() => rmSync(directory, { recursive: true }));

test('the display flags apply to the output', () => {
  expect(readOutput('sheet')).toContain('[G#]lift the [A#m]lamp');
});

test('a PDF is recognized by its content, and its songs are separated', () => {
  expect(readOutput('book').split('{new_song}')).toHaveLength(2);
});

test('a file that fails gets a line on stderr and no output', () => {
  expect(run.stderr).toContain('large.pdf: the PDF is over 20 MB');
  expect(existsSync(getPath('output/large.cho'))).toBe(false);
});

test('a second file with the same name does not overwrite the first', () => {
  expect(run.stderr).toContain('sheet.cho would overwrite');
});

test('a failed file sets the exit status 1', () => {
  expect(run.status).toBe(1);
});

test('an invalid flag prints the usage', () => {
  expect(runConvert('--output-directory', directory, '--steps=up', 'sheet.txt').stderr).toContain('Usage:');
});
