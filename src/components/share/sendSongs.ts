import { exportSongs, type ExportedFile, type ExportFormat, type ExportRequest } from '../../export/exportSongs';
import type { Services } from '../../services/Services';

export type ShareAction = ExportFormat | 'print';

async function writeTextFile({ fileStorage }: Services, { fileName, content }: ExportedFile): Promise<string> {
  const writer = await fileStorage.openWriter('exports', fileName);
  try {
    await writer.write(new TextEncoder().encode(content));
  } finally {
    writer.close();
  }
  return fileStorage.getOutputUri('exports', fileName);
}

async function discardExports({ fileStorage }: Services): Promise<void> {
  for (const { uri } of await fileStorage.listFiles('exports')) await fileStorage.discardFile(uri);
}

/**
 * Prints the songs or hands them to the system share sheet. The file stays until the next export, because the
 * receiving app may still be reading it when the share sheet closes.
 */
export async function sendSongs(services: Services, action: ShareAction, request: Omit<ExportRequest, 'format'>) {
  const file = exportSongs({ ...request, format: action === 'print' ? 'pdf' : action });
  if (action === 'print') return services.printer.printHtml(file.content);
  await discardExports(services);
  const uri =
    action === 'pdf'
      ? await services.printer.renderPdf(file.content, file.fileName)
      : await writeTextFile(services, file);
  await services.shareSheet.shareFile(uri, { mimeType: file.mimeType, dialogTitle: request.title });
}
