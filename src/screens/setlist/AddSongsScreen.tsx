import { useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Music from 'lucide-react-native/icons/music';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { formatCount } from '../../components/formatCount';
import { Icon } from '../../components/Icon';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SongList } from '../../components/song-list/SongList';
import { describeSong, SongRow } from '../../components/song-list/SongRow';
import { navigateBack, StackHeader } from '../../components/StackHeader';
import { Touchable } from '../../components/Touchable';
import { useAddSongToSetlist, useRemoveSetlistEntry, useSetlist } from '../../hooks/setlists';
import { useSettings } from '../../hooks/settings';
import { showSaveError } from '../../hooks/toasts';
import type { SongListItem } from '../../storage/songList';
import { RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createStyles } from '../../theme/useTheme';

export function AddSongsScreen() {
  const styles = useStyles();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { accidentals } = useSettings();
  const { data: setlist } = useSetlist(id);
  const addSong = useAddSongToSetlist(id);
  const removeEntry = useRemoveSetlistEntry(id);
  const [searchText, setSearchText] = useState('');
  const entries = setlist?.entries ?? [];

  // A second tap takes back only what this visit added. Earlier entries keep their keys, and a song can be reprised.
  const [earlierEntryCount, setEarlierEntryCount] = useState<number | null>(null);
  if (setlist && earlierEntryCount === null) setEarlierEntryCount(entries.length);
  const addedEntries = entries.slice(earlierEntryCount ?? entries.length);

  function renderRow(song: SongListItem) {
    const addedEntry = addedEntries.find(({ songId }) => songId === song.id);
    const isAlreadyInSet = entries.some((entry) => entry.songId === song.id && entry !== addedEntry);
    const shownSong = isAlreadyInSet ? { ...song, artist: 'Already in this setlist' } : song;
    const toggleSong = () => (addedEntry ? removeEntry.mutateAsync(addedEntry.id) : addSong.mutateAsync(song.id));
    return (
      <Touchable
        role="checkbox"
        aria-checked={addedEntry !== undefined}
        label={describeSong(shownSong, accidentals)}
        onPress={() => void toggleSong().catch((error: unknown) => showSaveError("Couldn't change the setlist", error))}
      >
        <SongRow
          song={shownSong}
          accidentals={accidentals}
          trailing={
            <View style={[styles.mark, addedEntry && styles.checkedMark]}>
              <Icon icon={addedEntry ? Check : Plus} size={18} color={addedEntry ? 'onAccent' : 'text'} />
            </View>
          }
        />
      </Touchable>
    );
  }

  return (
    <Screen>
      <StackHeader
        title="Add songs"
        subtitle={setlist ? `${formatCount(entries.length, 'song')} in ${setlist.name}` : undefined}
      >
        <Button title="Done" shape="pill" onPress={navigateBack} style={styles.done} />
      </StackHeader>
      <View style={styles.search}>
        <SearchField
          label="Search your library"
          placeholder="Title, artist or lyrics"
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <SongList
        testID="add-song-list"
        searchText={searchText}
        renderRow={renderRow}
        emptyView={
          <MessageView
            icon={Music}
            title="Your library is empty"
            message="Import or write a song first, then add it here."
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  done: { marginRight: 8 },
  search: { paddingTop: 4, paddingBottom: 12, paddingHorizontal: SCREEN_MARGIN },
  mark: { padding: 7, borderRadius: RADII.pill, backgroundColor: colors.control },
  checkedMark: { backgroundColor: colors.accent },
}));
