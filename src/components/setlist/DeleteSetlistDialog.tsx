import { useDeleteSetlist } from '../../hooks/setlists';
import { showSaveError } from '../../hooks/toasts';
import type { Setlist } from '../../song/setlist';
import { Dialog } from '../Dialog';

interface DeleteSetlistDialogProps {
  setlist: Pick<Setlist, 'id' | 'name'>;
  onConfirm?: () => void;
  onClose: () => void;
}

export function DeleteSetlistDialog({ setlist, onConfirm, onClose }: DeleteSetlistDialogProps) {
  const deleteSetlist = useDeleteSetlist();

  function confirmDeletion() {
    deleteSetlist
      .mutateAsync(setlist.id)
      .catch((error: unknown) => showSaveError("Couldn't delete the setlist", error));
    onClose();
    onConfirm?.();
  }

  return (
    <Dialog
      title={`Delete “${setlist.name}”?`}
      message="Its songs stay in your library. This can't be undone."
      actions={[{ title: 'Delete setlist', variant: 'danger', onPress: confirmDeletion }]}
      onCancel={onClose}
    />
  );
}
