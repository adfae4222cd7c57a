import { router, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMusic from 'lucide-react-native/icons/list-music';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { formatCount } from '../../components/formatCount';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { UnavailableView } from '../../components/UnavailableView';
import { useSetlist } from '../../hooks/setlists';
import type { SetlistWithSongs } from '../../song/setlist';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { EntryList } from './EntryList';
import { SetlistMenu } from './SetlistMenu';

export function SetlistScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSetlist(id);
  if (query.data) return <SetlistEditor setlist={query.data} />;
  return (
    <Screen>
      <UnavailableView subject="setlist" query={query} />
    </Screen>
  );
}

function SetlistEditor({ setlist }: { setlist: SetlistWithSongs }) {
  const { bottom } = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id, name, entries } = setlist;
  const addSongs = () => router.navigate({ pathname: '/setlist/[id]/add', params: { id } });
  const playFrom = (index: number) => router.navigate({ pathname: '/setlist/[id]/play', params: { id, index } });

  return (
    <Screen>
      <StackHeader title={name} subtitle={formatCount(entries.length, 'song')}>
        <IconButton icon={Ellipsis} label="Setlist options" onPress={() => setIsMenuOpen(true)} />
      </StackHeader>
      {entries.length === 0 ? (
        <MessageView
          icon={ListMusic}
          title="No songs in this setlist"
          message="Add songs from your library. A key or capo you set here stays in this setlist."
        >
          <Button title="Add songs" icon={Plus} onPress={addSongs} />
        </MessageView>
      ) : (
        <>
          <EntryList setlist={setlist} onPlay={playFrom} />
          <View style={[styles.actions, { paddingBottom: Math.max(bottom, SCREEN_MARGIN) }]}>
            <Button title="Add songs" icon={Plus} variant="secondary" onPress={addSongs} style={styles.action} />
            <Button title="Play set" icon={Play} onPress={() => playFrom(0)} style={styles.action} />
          </View>
        </>
      )}
      {isMenuOpen && <SetlistMenu setlist={setlist} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
  action: { flexGrow: 1, paddingHorizontal: 12 },
});
