import { Redirect } from 'expo-router';
import { useCallback } from 'react';
import { Screen } from '../../components/Screen';
import { usePickedFiles, type PickedFiles } from '../../hooks/useStartImport';
import { ImportOutcome } from './ImportOutcome';
import { PasteForm } from './PasteForm';
import { ProgressView } from './ProgressView';
import { useFileImport, type LoadFiles } from './useFileImport';
import { useImportRequest } from './useImportRequest';

const loadSample: LoadFiles = async ({ fileStorage }) => ({
  files: [await fileStorage.getSampleFile()],
  acceptedType: 'pdf',
});

export function ImportScreen() {
  const { uri, pickId, source } = useImportRequest();
  if (uri !== undefined) return <OpenedFileImport uri={uri} />;
  if (source === 'paste') return <PasteForm />;
  if (source === 'sample') return <FileImport loadFiles={loadSample} />;
  return <PickedFileImport pickId={pickId ?? ''} />;
}

/** "Open with" can arrive over any screen, so closing it does not always lead to the library. */
function OpenedFileImport({ uri }: { uri: string }) {
  const loadFiles = useCallback<LoadFiles>(
    async ({ fileStorage }) => ({ files: [await fileStorage.getFileInfo(uri)], acceptedType: 'any' }),
    [uri],
  );
  return <FileImport loadFiles={loadFiles} closeTitle="Close" />;
}

function PickedFileImport({ pickId }: { pickId: string }) {
  const pickedFiles = usePickedFiles(pickId);
  return pickedFiles ? <KnownFileImport pickedFiles={pickedFiles} /> : <Redirect href="/" />;
}

function KnownFileImport({ pickedFiles }: { pickedFiles: PickedFiles }) {
  return <FileImport loadFiles={useCallback(async () => pickedFiles, [pickedFiles])} />;
}

function FileImport({ loadFiles, closeTitle }: { loadFiles: LoadFiles; closeTitle?: string }) {
  const { progress, outcomes } = useFileImport(loadFiles);
  return (
    <Screen>
      {outcomes ? <ImportOutcome outcomes={outcomes} closeTitle={closeTitle} /> : <ProgressView progress={progress} />}
    </Screen>
  );
}
