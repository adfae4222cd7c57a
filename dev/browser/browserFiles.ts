import type { FilePicker, Printer, ShareSheet } from '../../src/services/files';
import type { MemoryFileStorage } from '../createMemoryFileStorage';

export function createObjectUrl(bytes: Uint8Array, mimeType: string): string {
  return URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
}

export function createBrowserFilePicker(fileStorage: MemoryFileStorage): FilePicker {
  return {
    async pickFiles({ type, multiple }) {
      const accept = type === 'pdf' ? 'application/pdf' : '';
      const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
      await new Promise((resolve) => {
        input.onchange = input.oncancel = resolve;
        input.click();
      });
      const files = Array.from(input.files ?? []);
      return Promise.all(files.map(async (file) => fileStorage.addFile(file.name, await file.bytes())));
    },
  };
}

/** Downloads the file. */
export function createBrowserShareSheet(fileStorage: MemoryFileStorage): ShareSheet {
  return {
    async shareFile(uri, { mimeType }) {
      const { name } = await fileStorage.getFileInfo(uri);
      const href = createObjectUrl(await fileStorage.readBytes(uri), mimeType);
      Object.assign(document.createElement('a'), { href, download: name }).click();
      return 'shared';
    },
  };
}

export function createBrowserPrinter(fileStorage: MemoryFileStorage): Printer {
  return {
    async printHtml(html) {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    },
    // A page cannot render a PDF, so the stand-in hands over the HTML that a phone would render.
    renderPdf: async (html, fileName) => fileStorage.addFile(`${fileName}.html`, new TextEncoder().encode(html)).uri,
  };
}
