import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Backup } from '../../backup/format';
import type { RestoreMode } from '../../backup/planRestore';
import { reloadAllQueries } from '../../hooks/queryClient';
import { useStore } from '../../hooks/StoreContext';
import { showNotice, showSuccess } from '../../hooks/toasts';
import { useServices } from '../../services/ServicesContext';
import { recordBackup } from '../../storage/backup/backupState';
import { createBackup } from '../../storage/backup/createBackup';
import { CancelledError } from '../../storage/backup/progress';
import { readBackupFile } from '../../storage/backup/readBackupFile';
import { previewRestore, restoreBackup, undoRestore, type RestorePreview } from '../../storage/backup/restoreBackup';
import { createInvalidFileFailure, FAILURES, type Failure } from './failures';
import { BACKUP_STATE_QUERY_KEY } from './useBackupState';
import { useTask } from './useTask';

export interface PickedBackup {
  fileName: string;
  backup: Backup;
  preview: RestorePreview;
}

/** The state and the actions of the Backup screen. No action rejects: an error becomes `failure`. */
export function useBackupActions() {
  const { filePicker, fileStorage, shareSheet } = useServices();
  const store = useStore();
  const queryClient = useQueryClient();
  const { task, runTask } = useTask();
  const [pickedBackup, setPickedBackup] = useState<PickedBackup | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [unconfirmedBackupTime, setUnconfirmedBackupTime] = useState<number | null>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(failureOnError: Failure, action: () => Promise<void>): Promise<void> {
    setFailure(null);
    setIsBusy(true);
    try {
      await action();
    } catch (error) {
      if (error instanceof CancelledError) return showNotice('Cancelled. Nothing was changed.');
      console.warn(failureOnError.title, error);
      setFailure(failureOnError);
    } finally {
      setIsBusy(false);
    }
  }

  async function recordSavedBackup(createdAt: number): Promise<void> {
    setUnconfirmedBackupTime(null);
    await recordBackup(store, createdAt);
    await queryClient.invalidateQueries({ queryKey: BACKUP_STATE_QUERY_KEY });
    showSuccess('Backup created');
  }

  /** A backup counts only once it has left the app. */
  async function shareBackup(uri: string, createdAt: number): Promise<void> {
    const outcome = await shareSheet.shareFile(uri, { mimeType: 'application/json', dialogTitle: 'Save your backup' });
    if (outcome === 'shared') await recordSavedBackup(createdAt);
    else if (outcome === 'cancelled') showNotice('The backup was not saved.');
    else setUnconfirmedBackupTime(createdAt);
  }

  async function backUpLibrary(): Promise<void> {
    const result = await runTask('Creating your backup', (options) => createBackup(store, fileStorage, options));
    if (result.ok) await runAction(FAILURES.share, () => shareBackup(result.uri, result.createdAt));
    else setFailure(FAILURES.libraryTooLarge);
  }

  async function pickBackup(): Promise<void> {
    // Mail and chat apps change a file's type and extension, so the picker offers every file.
    const [file] = await filePicker.pickFiles({ type: 'any', multiple: false });
    if (!file) return;
    const result = await runTask('Checking the file', (options) => readBackupFile(fileStorage, file, options)).finally(
      () => fileStorage.discardFile(file.uri),
    );
    if (!result.ok) return setFailure(createInvalidFileFailure(result.problem));
    const { backup } = result;
    setPickedBackup({ fileName: file.name, backup, preview: await previewRestore(store, backup) });
  }

  async function restoreLibrary(backup: Backup, mode: RestoreMode): Promise<void> {
    await runTask('Restoring your songs', async (options) => {
      await restoreBackup(store, backup, mode, options);
      await reloadAllQueries(queryClient);
    });
    setPickedBackup(null);
    showSuccess('Backup restored');
  }

  async function exchangeLibrary(successMessage: string): Promise<void> {
    await runTask('Bringing your library back', async (options) => {
      await undoRestore(store, options);
      await reloadAllQueries(queryClient);
    });
    showSuccess(successMessage);
  }

  return {
    task,
    failure,
    pickedBackup,
    isBusy,
    unconfirmedBackupTime,
    confirmBackup: (createdAt: number) => void runAction(FAILURES.share, () => recordSavedBackup(createdAt)),
    dismissUnconfirmedBackup: () => setUnconfirmedBackupTime(null),
    dismissFailure: () => setFailure(null),
    discardPickedBackup: () => setPickedBackup(null),
    startBackup: () => void runAction(FAILURES.create, backUpLibrary),
    startPicking: () => void runAction(FAILURES.read, pickBackup),
    startRestore: (backup: Backup, mode: RestoreMode) =>
      void runAction(FAILURES.restore, () => restoreLibrary(backup, mode)),
    startUndo: (successMessage: string) => void runAction(FAILURES.undo, () => exchangeLibrary(successMessage)),
  };
}
