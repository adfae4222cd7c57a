import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SetlistNameSheet } from '../../components/setlist/SetlistNameSheet';
import { TabHeader } from '../../components/TabHeader';
import { useCreateSetlist, useSetlists } from '../../hooks/setlists';
import { useSongList } from '../../hooks/songs';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { AddSongMenu } from './AddSongMenu';
import { SetlistsSegment } from './SetlistsSegment';
import { SongsSegment } from './SongsSegment';

const SEGMENTS = [
  { value: 'songs', title: 'Songs' },
  { value: 'setlists', title: 'Setlists' },
] as const;
const SEGMENT_TEXTS = {
  songs: { addLabel: 'Add song', searchLabel: 'Search songs', placeholder: 'Title, artist or lyrics' },
  setlists: { addLabel: 'New setlist', searchLabel: 'Search setlists', placeholder: 'Setlist name' },
};

export function LibraryScreen() {
  const [segment, setSegment] = useState<'songs' | 'setlists'>('songs');
  const [searchText, setSearchText] = useState('');
  const [openSheet, setOpenSheet] = useState<'addSong' | 'newSetlist' | null>(null);
  const createSetlist = useCreateSetlist();
  const songCount = useSongList().data?.length ?? 0;
  const setlistCount = useSetlists().data?.length ?? 0;
  const hasControls = songCount + setlistCount > 0 || segment === 'setlists' || searchText !== '';
  const { addLabel, searchLabel, placeholder } = SEGMENT_TEXTS[segment];

  async function createAndOpenSetlist(name: string) {
    const { id } = await createSetlist.mutateAsync(name);
    router.navigate({ pathname: '/setlist/[id]', params: { id } });
  }

  return (
    <Screen>
      <TabHeader title="Library">
        <IconButton
          icon={Plus}
          variant="primary"
          label={addLabel}
          onPress={() => setOpenSheet(segment === 'songs' ? 'addSong' : 'newSetlist')}
        />
      </TabHeader>
      {hasControls && (
        <View style={styles.controls}>
          <View style={styles.control}>
            <SearchField label={searchLabel} placeholder={placeholder} value={searchText} onChange={setSearchText} />
          </View>
          <SegmentedControl
            label="Show"
            options={SEGMENTS}
            value={segment}
            onChange={(value) => {
              setSegment(value);
              setSearchText('');
            }}
            style={styles.control}
          />
        </View>
      )}
      {segment === 'songs' ? (
        <SongsSegment searchText={searchText} />
      ) : (
        <SetlistsSegment searchText={searchText} onCreate={() => setOpenSheet('newSetlist')} />
      )}
      {openSheet === 'addSong' && <AddSongMenu onClose={() => setOpenSheet(null)} />}
      {openSheet === 'newSetlist' && (
        <SetlistNameSheet
          title="New setlist"
          submitTitle="Create"
          onSubmit={createAndOpenSetlist}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  // The controls stack on a phone and stand side by side on a wide screen.
  control: { flexGrow: 1, flexBasis: 260 },
});
