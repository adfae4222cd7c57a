import { useLocalSearchParams } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { navigateBack, StackHeader } from '../../components/StackHeader';
import { UnavailableView } from '../../components/UnavailableView';
import { useSetlist, useUpdateEntryKey } from '../../hooks/setlists';
import { useSong } from '../../hooks/songs';
import type { SetlistWithSongs } from '../../song/setlist';
import { LeadSheet } from './LeadSheet';
import { useKeepAwake } from './useKeepAwake';
import { useSetPosition } from './useSetPosition';
import { useStageMode } from './useStageMode';

export function SetPlayerScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSetlist(id);
  const setlist = query.data;
  useKeepAwake();
  return (
    <Screen isWide>
      {!setlist && <UnavailableView subject="setlist" query={query} />}
      {setlist && (setlist.entries.length === 0 ? <EmptySet name={setlist.name} /> : <SetPlayer setlist={setlist} />)}
    </Screen>
  );
}

function EmptySet({ name }: { name: string }) {
  return (
    <>
      <StackHeader title={name} />
      <MessageView icon={ListMusic} title="No songs in this set" message="Add some, then press Play.">
        <Button title="Go back" onPress={navigateBack} />
      </MessageView>
    </>
  );
}

/** Shows each song in its entry's key and capo. Stage mode lives here, so that it lasts from song to song. */
function SetPlayer({ setlist }: { setlist: SetlistWithSongs }) {
  const { entry, position } = useSetPosition(setlist);
  const query = useSong(entry.songId);
  const updateEntryKey = useUpdateEntryKey(setlist.id);
  const stageMode = useStageMode();
  if (!query.data) return <UnavailableView subject="song" query={query} />;
  return (
    <LeadSheet
      key={entry.id}
      song={{ ...query.data, transposeSteps: entry.transposeSteps, capo: entry.capo }}
      set={position}
      stageMode={stageMode}
      onKeyChange={(update) => updateEntryKey(entry.id, update)}
    />
  );
}
