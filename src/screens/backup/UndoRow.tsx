import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { formatCount } from '../../components/formatCount';
import { ListRow } from '../../components/ListRow';
import type { SnapshotSummary } from '../../storage/backup/backupState';
import { formatDayAndTime } from './backupTexts';

/** By the operation that set the snapshot's library aside. */
const TEXTS = {
  restore: { icon: Undo2, verb: 'Undo', inverseVerb: 'Redo', event: 'Restored', successMessage: 'Restore undone' },
  undo: { icon: Redo2, verb: 'Redo', inverseVerb: 'Undo', event: 'Undone', successMessage: 'Restore redone' },
};

interface UndoRowProps {
  snapshot: SnapshotSummary;
  disabled: boolean;
  onUndo: (successMessage: string) => void;
}

export function UndoRow({ snapshot, disabled, onUndo }: UndoRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, verb, inverseVerb, event, successMessage } = TEXTS[snapshot.operation];
  const songs = formatCount(snapshot.songCount, 'song');

  function confirmUndo() {
    setIsConfirming(false);
    onUndo(successMessage);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={`${verb} last restore`}
        description={`${event}: ${formatDayAndTime(snapshot.createdAt)}`}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          title={`${verb} the restore?`}
          message={
            `Your library goes back to how it was before the ${snapshot.operation}, with ${songs}. ` +
            `Your later changes are set aside, and ${inverseVerb} brings them back.`
          }
          actions={[{ title: `${verb} restore`, onPress: confirmUndo }]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
