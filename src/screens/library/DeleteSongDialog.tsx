import { Dialog } from '../../components/Dialog';
import { formatCount } from '../../components/formatCount';
import { useSetlistNamesForSong } from '../../hooks/setlists';
import { useDeleteSong } from '../../hooks/songs';
import { showSaveError } from '../../hooks/toasts';
import type { SongSummary } from '../../song/song';

function describeConsequences(setlistNames: string[]): string {
  if (setlistNames.length === 0) return "This can't be undone.";
  const quotedNames = setlistNames.map((name) => `“${name}”`).join(', ');
  return `It will also be removed from ${formatCount(setlistNames.length, 'setlist')}: ${quotedNames}. This can't be undone.`;
}

export function DeleteSongDialog({ song, onClose }: { song: SongSummary; onClose: () => void }) {
  const deleteSong = useDeleteSong();
  const setlistNames = useSetlistNamesForSong(song.id);
  if (setlistNames.isFetching) return null;

  function confirmDeletion() {
    deleteSong.mutateAsync(song.id).catch((error: unknown) => showSaveError("Couldn't delete the song", error));
    onClose();
  }

  return (
    <Dialog
      title={`Delete “${song.title}”?`}
      message={
        setlistNames.data
          ? describeConsequences(setlistNames.data)
          : "It will also be removed from any setlist that holds it. This can't be undone."
      }
      actions={[{ title: 'Delete song', variant: 'danger', onPress: confirmDeletion }]}
      onCancel={onClose}
    />
  );
}
