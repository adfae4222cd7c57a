import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListX from 'lucide-react-native/icons/list-x';
import Music from 'lucide-react-native/icons/music';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { KeySheet } from '../../components/key-sheet/KeySheet';
import { ListRow } from '../../components/ListRow';
import { useRemoveSetlistEntry, useReorderSetlist, useUpdateEntryKey } from '../../hooks/setlists';
import { useSong } from '../../hooks/songs';
import { showSaveError } from '../../hooks/toasts';
import type { SetlistEntryWithSong, SetlistWithSongs } from '../../song/setlist';

interface EntryMenuProps {
  setlist: SetlistWithSongs;
  entry: SetlistEntryWithSong;
  onClose: () => void;
}

export function EntryMenu({ setlist, entry, onClose }: EntryMenuProps) {
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  const { data: song } = useSong(entry.songId);
  const updateEntryKey = useUpdateEntryKey(setlist.id);
  const reorderSetlist = useReorderSetlist(setlist.id);
  const removeEntry = useRemoveSetlistEntry(setlist.id);
  const index = setlist.entries.indexOf(entry);

  function moveEntry(targetIndex: number) {
    const otherIds = setlist.entries.map(({ id }) => id).filter((id) => id !== entry.id);
    reorderSetlist([...otherIds.slice(0, targetIndex), entry.id, ...otherIds.slice(targetIndex)]);
    onClose();
  }

  function removeFromSetlist() {
    removeEntry.mutateAsync(entry.id).catch((error: unknown) => showSaveError("Couldn't remove the song", error));
    onClose();
  }

  if (isKeySheetOpen && song) {
    return (
      <KeySheet
        title={song.title}
        song={song}
        setting={entry}
        onChange={(update) => updateEntryKey(entry.id, update)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={entry.song.title} onClose={onClose} hasRows>
      <ListRow icon={Music} title="Key and capo" disabled={!song} onPress={() => setIsKeySheetOpen(true)} />
      {index > 0 && <ListRow icon={ArrowUp} title="Move up" onPress={() => moveEntry(index - 1)} />}
      {index < setlist.entries.length - 1 && (
        <ListRow icon={ArrowDown} title="Move down" onPress={() => moveEntry(index + 1)} />
      )}
      <ListRow icon={ListX} title="Remove from setlist" isDestructive onPress={removeFromSetlist} />
    </BottomSheet>
  );
}
