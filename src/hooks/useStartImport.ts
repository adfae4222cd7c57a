import { useRouter } from 'expo-router';
import { useRef } from 'react';
import type { FileInfo } from '../services/files';
import { useServices } from '../services/ServicesContext';
import { useHandedOverValue, type Handover } from './handover';
import { showError } from './toasts';

/** `pdf` refuses anything else. `any` tells a PDF from text by the file's content. */
export type AcceptedType = 'pdf' | 'any';

export interface PickedFiles {
  files: FileInfo[];
  acceptedType: AcceptedType;
}

const pickedFiles: Handover<PickedFiles> = new Map();

/** The ways to start an import. A cancelled picker leaves the user on the current screen. */
export function useStartImport() {
  const router = useRouter();
  const { filePicker, generateId } = useServices();
  // The system picker rejects a second request while it is open, which a double tap would make.
  const isPickingRef = useRef(false);

  async function pickFiles(acceptedType: AcceptedType) {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const files = await filePicker.pickFiles({ type: acceptedType, multiple: true });
      if (files.length === 0) return;
      const pickId = generateId();
      pickedFiles.set(pickId, { files, acceptedType });
      router.push({ pathname: '/import', params: { pickId } });
    } catch (error) {
      showError('The file could not be opened', 'Save it to this phone first, then try again.', error);
    } finally {
      isPickingRef.current = false;
    }
  }

  return {
    pickPdfFiles: () => void pickFiles('pdf'),
    pickTextFiles: () => void pickFiles('any'),
    pasteText: () => router.navigate({ pathname: '/import', params: { source: 'paste' } }),
    importSample: () => router.navigate({ pathname: '/import', params: { source: 'sample' } }),
  };
}

export function usePickedFiles(pickId: string): PickedFiles | null {
  return useHandedOverValue(pickedFiles, pickId);
}
