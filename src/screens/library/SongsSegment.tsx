import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { formatDay } from '../../components/formatDay';
import { SongList } from '../../components/song-list/SongList';
import { describeSong, SongRow } from '../../components/song-list/SongRow';
import { SwipeableRow } from '../../components/SwipeableRow';
import { useSettings } from '../../hooks/settings';
import type { SongListItem } from '../../storage/songList';
import { DayLabel } from './DayLabel';
import { DeleteSongDialog } from './DeleteSongDialog';
import { EmptyLibraryView } from './EmptyLibraryView';

function openSong(id: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/song/[id]', params: { id } });
}

export function SongsSegment({ searchText }: { searchText: string }) {
  const { accidentals } = useSettings();
  const [songToDelete, setSongToDelete] = useState<SongListItem | null>(null);
  const renderRow = useCallback(
    (song: SongListItem) => (
      <SwipeableRow
        testID={`song-row-${song.id}`}
        label={`${describeSong(song, accidentals)}, ${formatDay(song.updatedAt)}`}
        onDelete={() => setSongToDelete(song)}
        onPress={() => openSong(song.id)}
      >
        <SongRow song={song} accidentals={accidentals} trailing={<DayLabel timestamp={song.updatedAt} />} />
      </SwipeableRow>
    ),
    [accidentals],
  );
  return (
    <>
      <SongList testID="song-list" searchText={searchText} renderRow={renderRow} emptyView={<EmptyLibraryView />} />
      {songToDelete && <DeleteSongDialog song={songToDelete} onClose={() => setSongToDelete(null)} />}
    </>
  );
}
