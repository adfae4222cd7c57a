import ListMusic from 'lucide-react-native/icons/list-music';
import { toast } from 'sonner-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { useAddSongToSetlist, useSetlists } from '../../../hooks/setlists';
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
        toast.success(`Added to ${setlist.name}`);
      },
      onError: (error) => {
        console.warn(`Adding song "${songId}" to setlist "${setlist.id}" failed`, error);
        toast.error("Couldn't add the song", { description: 'Check that your phone has free space, then try again.' });
      },
    });
  }

  return (
    <ListRow
      icon={ListMusic}
      title={setlist.name}
      description={setlist.songCount === 1 ? '1 song' : `${setlist.songCount} songs`}
      disabled={addition.isPending}
      onPress={addSong}
    />
  );
}
