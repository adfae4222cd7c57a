import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import type { Printer } from '../services/files';
import { getChildFile, getOutputDirectory } from './cacheFiles';

const PAGE_OPTIONS = {
  /** In points. iOS takes its margins from here; Android takes the same 16 mm and 18 mm from the `@page` rule. */
  margins: { top: 45, bottom: 45, left: 51, right: 51 },
  /** In percent. Android would otherwise scale the printed text by the system's font size. */
  textZoom: 100,
};

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...PAGE_OPTIONS });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELED_ERROR_CODE) throw error;
    }
  },

  async renderPdf(html, fileName) {
    const directory = getOutputDirectory('exports');
    directory.create({ idempotent: true });
    const file = getChildFile(directory, fileName);
    const { uri } = await printToFileAsync({ html, ...PAGE_OPTIONS });
    await new File(uri).move(file, { overwrite: true });
    return file.uri;
  },
};
