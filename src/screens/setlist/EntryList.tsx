import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Text } from '../../components/Text';
import { useReorderSetlist } from '../../hooks/setlists';
import { useServices } from '../../services/ServicesContext';
import type { SetlistWithSongs } from '../../song/setlist';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { EntryMenu } from './EntryMenu';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  setlist: SetlistWithSongs;
  onPlay: (index: number) => void;
}

export function EntryList({ setlist, onPlay }: EntryListProps) {
  const { haptics } = useServices();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const reorderSetlist = useReorderSetlist(setlist.id);
  const [menuEntryId, setMenuEntryId] = useState<string | null>(null);
  const menuEntry = setlist.entries.find(({ id }) => id === menuEntryId);

  return (
    <>
      <Animated.ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <Sortable.Grid
          data={setlist.entries}
          keyExtractor={(entry) => entry.id}
          renderItem={({ item, index }) => (
            <EntryRow
              entry={item}
              index={index}
              onPlay={() => onPlay(index)}
              onOpenMenu={() => setMenuEntryId(item.id)}
            />
          )}
          rowGap={8}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          overDrag="vertical"
          scrollableRef={scrollView}
          onOrderChange={() => haptics.playTick()}
          onDragEnd={({ data }) => reorderSetlist(data.map(({ id }) => id))}
        />
        <Text variant="caption" color="textMuted" style={styles.hint}>
          A key or capo you set here leaves the song in your library unchanged.
        </Text>
      </Animated.ScrollView>
      {menuEntry && <EntryMenu setlist={setlist} entry={menuEntry} onClose={() => setMenuEntryId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingVertical: 8, paddingHorizontal: SCREEN_MARGIN },
  hint: { paddingHorizontal: 16 },
});
