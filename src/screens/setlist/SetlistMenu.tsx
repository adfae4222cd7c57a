import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { DeleteSetlistDialog } from '../../components/setlist/DeleteSetlistDialog';
import { SetlistNameSheet } from '../../components/setlist/SetlistNameSheet';
import { ShareSheet } from '../../components/share/ShareSheet';
import { navigateBack } from '../../components/StackHeader';
import { useDuplicateSetlist, useRenameSetlist } from '../../hooks/setlists';
import { MAX_SETLIST_NAME_LENGTH, type SetlistWithSongs } from '../../song/setlist';

/** The options of a setlist, and the sheet or dialog that each one leads to. */
export function SetlistMenu({ setlist, onClose }: { setlist: SetlistWithSongs; onClose: () => void }) {
  const [step, setStep] = useState<'menu' | 'share' | 'rename' | 'duplicate' | 'delete'>('menu');
  const renameSetlist = useRenameSetlist();
  const duplicateSetlist = useDuplicateSetlist();
  const { id, name } = setlist;

  async function duplicateAndOpen(copyName: string) {
    const copy = await duplicateSetlist.mutateAsync({ id, name: copyName });
    router.replace({ pathname: '/setlist/[id]', params: { id: copy.id } });
  }

  switch (step) {
    case 'menu':
      return (
        <BottomSheet title={name} onClose={onClose} hasRows>
          {setlist.entries.length > 0 && (
            <ListRow icon={Share} title="Share or print" onPress={() => setStep('share')} />
          )}
          <ListRow icon={Pencil} title="Rename" onPress={() => setStep('rename')} />
          <ListRow icon={Copy} title="Duplicate" onPress={() => setStep('duplicate')} />
          <ListRow icon={Trash} title="Delete" isDestructive onPress={() => setStep('delete')} />
        </BottomSheet>
      );
    case 'share':
      return <ShareSheet title={name} entries={setlist.entries} onClose={onClose} />;
    case 'rename':
      return (
        <SetlistNameSheet
          title="Rename setlist"
          submitTitle="Save"
          initialName={name}
          onSubmit={(newName) => renameSetlist.mutateAsync({ id, name: newName })}
          onClose={onClose}
        />
      );
    case 'duplicate':
      return (
        <SetlistNameSheet
          title="Duplicate setlist"
          submitTitle="Create copy"
          initialName={`${name} copy`.slice(0, MAX_SETLIST_NAME_LENGTH)}
          onSubmit={duplicateAndOpen}
          onClose={onClose}
        />
      );
    case 'delete':
      return <DeleteSetlistDialog setlist={setlist} onConfirm={navigateBack} onClose={onClose} />;
  }
}
