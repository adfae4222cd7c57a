import { usePreventRemove } from 'expo-router';
import { Dialog } from '../../components/Dialog';
import { LoadErrorView } from '../../components/LoadErrorView';
import { LoadingView } from '../../components/LoadingView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { BackupOverview } from './BackupOverview';
import { FailureDialog } from './FailureDialog';
import { RestoreChoice } from './RestoreChoice';
import { TaskOverlay } from './TaskOverlay';
import { useBackupActions } from './useBackupActions';
import { useBackupState } from './useBackupState';

export function BackupScreen() {
  const { data: state, isError, refetch } = useBackupState();
  const actions = useBackupActions();
  const { task, failure, pickedBackup, isBusy, unconfirmedBackupTime } = actions;
  // Going back from the choice of Merge or Replace leads to the overview.
  usePreventRemove(pickedBackup !== null, actions.discardPickedBackup);

  function renderBody() {
    if (pickedBackup) {
      return (
        <RestoreChoice
          pickedBackup={pickedBackup}
          isBusy={isBusy}
          onRestore={(mode) => actions.startRestore(pickedBackup.backup, mode)}
        />
      );
    }
    if (!state)
      return isError ? <LoadErrorView title="Couldn't read your library" onRetry={refetch} /> : <LoadingView />;
    return (
      <BackupOverview
        state={state}
        isBusy={isBusy}
        onBackUp={actions.startBackup}
        onPickFile={actions.startPicking}
        onUndo={actions.startUndo}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={pickedBackup ? 'Restore' : 'Backup and restore'} />
      {renderBody()}
      {task && <TaskOverlay task={task} />}
      {unconfirmedBackupTime !== null && (
        <Dialog
          title="Did you save the backup?"
          message="It protects your songs only if you sent it or saved it outside this app."
          actions={[{ title: 'Yes, I saved it', onPress: () => actions.confirmBackup(unconfirmedBackupTime) }]}
          cancelTitle="Not yet"
          onCancel={actions.dismissUnconfirmedBackup}
        />
      )}
      {failure && (
        <FailureDialog failure={failure} onPickFile={actions.startPicking} onClose={actions.dismissFailure} />
      )}
    </Screen>
  );
}
