import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const renderedFile = new File(Paths.cache, 'rendered.pdf');

printToFileAsync.mockImplementation(async ({ html }) => {
  await renderedFile.write(html);
  return { uri: renderedFile.uri };
});

test('a canceled print dialog is no error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printHtml('Song')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.printHtml('Song')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('a rendered PDF moves to the exports directory under its name', async () => {
  expect(await printer.renderPdf('Song', 'My Song.pdf')).toBe('file:///mock/cache/exports/My%20Song.pdf');
  expect(renderedFile.exists).toBe(false);
});

test('a rendered PDF replaces an earlier one of the same name', async () => {
  await printer.renderPdf('In G', 'Song.pdf');
  expect(await new File(await printer.renderPdf('In A', 'Song.pdf')).text()).toBe('In A');
});
