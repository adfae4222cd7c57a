import type { ReactNode } from 'react';
import { useSongList } from '../../hooks/songs';
import type { SongListItem } from '../../storage/songList';
import { CardList } from '../CardList';
import { LoadErrorView } from '../LoadErrorView';
import { LoadingView } from '../LoadingView';
import { NoResultsView } from '../NoResultsView';

interface SongListProps {
  testID: string;
  searchText: string;
  renderRow: (song: SongListItem) => ReactNode;
  /** Shown when the library has no song at all. */
  emptyView: ReactNode;
}

/** The library's songs that match `searchText`, loaded page by page. */
export function SongList({ testID, searchText, renderRow, emptyView }: SongListProps) {
  const {
    data: songs,
    isError,
    isPlaceholderData,
    hasNextPage,
    isFetching,
    fetchNextPage,
    refetch,
  } = useSongList(searchText);
  if (isError) return <LoadErrorView title="Couldn't load your songs" onRetry={refetch} />;
  if (!songs) return <LoadingView />;
  if (songs.length === 0) {
    if (searchText.trim() !== '') return <NoResultsView title="No songs found" searchText={searchText} />;
    return isPlaceholderData ? <LoadingView /> : emptyView;
  }
  return (
    <CardList
      testID={testID}
      items={songs}
      renderRow={renderRow}
      scrollResetKey={searchText}
      onEndReached={hasNextPage && !isFetching ? () => void fetchNextPage() : undefined}
    />
  );
}
