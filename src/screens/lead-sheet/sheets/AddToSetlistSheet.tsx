import ListMusic from 'lucide-react-native/icons/list-music';
import { BottomSheet } from '../../../components/BottomSheet';
import { formatCount } from '../../../components/formatCount';
import { ListRow } from '../../../components/ListRow';
import { useAddSongToSetlist, useSetlists } from '../../../hooks/setlists';
import { showSaveError, showSuccess } from '../../../hooks/toasts';
import type { SetlistSummary } from '../../../song/setlist';

interface AddToSetlistSheetProps {
  songId: string;
  onClose: () => void;
}

export function AddToSetlistSheet({ songId, onClose }: AddToSetlistSheetProps) {
  const { data: setlists = [] } = useSetlists();
  return (
    <BottomSheet title="Add to a setlist" onClose={onClose} hasRows>
      {setlists.map((setlist) => (
        <SetlistRow key={setlist.id} setlist={setlist} songId={songId} onClose={onClose} />
      ))}
    </BottomSheet>
  );
}

function SetlistRow({ setlist, songId, onClose }: AddToSetlistSheetProps & { setlist: SetlistSummary }) {
  const addition = useAddSongToSetlist(setlist.id);

  function addSong() {
    addition.mutate(songId, {
      onSuccess: () => {
        onClose();
        showSuccess(`Added to ${setlist.name}`);
      },
      onError: (error) => showSaveError("Couldn't add the song", error),
    });
  }

  return (
    <ListRow
      icon={ListMusic}
      title={setlist.name}
      description={formatCount(setlist.songCount, 'song')}
      disabled={addition.isPending}
      onPress={addSong}
    />
  );
}
