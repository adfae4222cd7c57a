import { router } from 'expo-router';
import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { formatCount } from '../../components/formatCount';
import { Icon } from '../../components/Icon';
import { LoadErrorView } from '../../components/LoadErrorView';
import { LoadingView } from '../../components/LoadingView';
import { MessageView } from '../../components/MessageView';
import { NoResultsView } from '../../components/NoResultsView';
import { DeleteSetlistDialog } from '../../components/setlist/DeleteSetlistDialog';
import { SummaryRow } from '../../components/SummaryRow';
import { SwipeableRow } from '../../components/SwipeableRow';
import { useSetlists } from '../../hooks/setlists';
import type { SetlistSummary } from '../../song/setlist';
import { foldText } from '../../storage/foldText';
import { RADII } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';
import { DayLabel } from './DayLabel';

function SetlistRow({ setlist, onDelete }: { setlist: SetlistSummary; onDelete: () => void }) {
  const styles = useStyles();
  const songCountText = formatCount(setlist.songCount, 'song');
  return (
    <SwipeableRow
      label={`${setlist.name}, ${songCountText}`}
      onDelete={onDelete}
      onPress={() => router.navigate({ pathname: '/setlist/[id]', params: { id: setlist.id } })}
    >
      <SummaryRow
        leading={
          <View style={styles.badge}>
            <Icon icon={ListMusic} color="accent" />
          </View>
        }
        title={setlist.name}
        subtitle={songCountText}
        trailing={<DayLabel timestamp={setlist.updatedAt} />}
      />
    </SwipeableRow>
  );
}

export function SetlistsSegment({ searchText, onCreate }: { searchText: string; onCreate: () => void }) {
  const { data: setlists, isError, refetch } = useSetlists();
  const [setlistToDelete, setSetlistToDelete] = useState<SetlistSummary | null>(null);
  if (isError) return <LoadErrorView title="Couldn't load your setlists" onRetry={refetch} />;
  if (!setlists) return <LoadingView />;
  if (setlists.length === 0) {
    return (
      <MessageView
        icon={ListMusic}
        tone="welcome"
        title="No setlists yet"
        message="Line up songs for a gig or a service, each in the key you need that day."
      >
        <Button title="Create a setlist" icon={Plus} onPress={onCreate} />
      </MessageView>
    );
  }

  const matches = setlists.filter(({ name }) => foldText(name).includes(foldText(searchText)));
  if (matches.length === 0) return <NoResultsView title="No setlists found" searchText={searchText} />;
  return (
    <>
      <CardList
        testID="setlist-list"
        items={matches}
        scrollResetKey={searchText}
        renderRow={(setlist) => <SetlistRow setlist={setlist} onDelete={() => setSetlistToDelete(setlist)} />}
      />
      {setlistToDelete && <DeleteSetlistDialog setlist={setlistToDelete} onClose={() => setSetlistToDelete(null)} />}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  badge: { padding: 11, borderRadius: RADII.control, backgroundColor: colors.accentSoft },
}));
