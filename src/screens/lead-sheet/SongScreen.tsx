import { useLocalSearchParams } from 'expo-router';
import { Screen } from '../../components/Screen';
import { UnavailableView } from '../../components/UnavailableView';
import { useSong, useUpdateSongView } from '../../hooks/songs';
import { LeadSheet } from './LeadSheet';
import { useKeepAwake } from './useKeepAwake';
import { useStageMode } from './useStageMode';

export function SongScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSong(id);
  const updateView = useUpdateSongView(id);
  const stageMode = useStageMode();
  useKeepAwake();
  return (
    <Screen isWide>
      {query.data ? (
        <LeadSheet key={id} song={query.data} stageMode={stageMode} onKeyChange={updateView} />
      ) : (
        <UnavailableView subject="song" query={query} />
      )}
    </Screen>
  );
}
