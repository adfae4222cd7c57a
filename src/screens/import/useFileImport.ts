import { useEffect, useState } from 'react';
import type { PickedFiles } from '../../hooks/useStartImport';
import type { ExtractionProgress } from '../../import/pdf/glyph';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { importFile, type FileImportResult } from './importFile';

export interface FileOutcome {
  fileName: string;
  result: FileImportResult;
}

export interface ImportProgress {
  fileName: string;
  fileIndex: number;
  fileCount: number;
  /** Null until a PDF's first page is read, and for text. */
  pages: ExtractionProgress | null;
}

export type LoadFiles = (services: Services) => Promise<PickedFiles>;

async function importFiles(
  services: Services,
  { files, acceptedType }: PickedFiles,
  signal: AbortSignal,
  setProgress: (progress: ImportProgress) => void,
): Promise<FileOutcome[]> {
  const outcomes: FileOutcome[] = [];
  for (const [fileIndex, file] of files.entries()) {
    const onProgress = (pages: ExtractionProgress | null) =>
      setProgress({ fileName: file.name, fileIndex, fileCount: files.length, pages });
    try {
      if (signal.aborted) continue;
      onProgress(null);
      outcomes.push({
        fileName: file.name,
        result: await importFile(services, file, acceptedType, { onProgress, signal }),
      });
    } catch (error) {
      // A defect that one file triggers must not cost the results of the others.
      if (!signal.aborted) console.error(`importFile failed for file "${file.name}"`, error);
      outcomes.push({ fileName: file.name, result: { ok: false, failure: 'unexpectedError' } });
    } finally {
      await services.fileStorage
        .discardFile(file.uri)
        .catch((error: unknown) => console.warn(`fileStorage.discardFile failed for uri ${file.uri}`, error));
    }
  }
  return outcomes;
}

/** Imports the files of `loadFiles` in sequence, and discards their temporary copies. Unmounting cancels it. */
export function useFileImport(loadFiles: LoadFiles) {
  const services = useServices();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [outcomes, setOutcomes] = useState<FileOutcome[] | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    void loadFiles(services)
      .then(
        (pickedFiles) => importFiles(services, pickedFiles, controller.signal, setProgress),
        (error: unknown): FileOutcome[] => {
          console.warn('loadFiles failed', error);
          return [{ fileName: '', result: { ok: false, failure: 'unreadableFile' } }];
        },
      )
      .then((fileOutcomes) => {
        if (!controller.signal.aborted) setOutcomes(fileOutcomes);
      });
    return () => controller.abort();
  }, [loadFiles, services]);

  return { progress, outcomes };
}
