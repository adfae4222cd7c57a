import { usePreventRemove } from 'expo-router';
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
  const { task, failure, pickedBackup, isBusy } = actions;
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
      {failure && (
        <FailureDialog failure={failure} onPickFile={actions.startPicking} onClose={actions.dismissFailure} />
      )}
    </Screen>
  );
}
