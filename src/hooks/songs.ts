import {
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Song, SongContent } from '../song/song';
import { searchSongs } from '../storage/searchSongs';
import { replaceSongContent, updateSongContent } from '../storage/songContent';
import { listSongs, type PageCursor, type SongListItem, type SongPage } from '../storage/songList';
import {
  createSongs,
  deleteSong,
  findSongsByTitle,
  getSong,
  getSongViewChanges,
  updateSongView,
  type SongView,
} from '../storage/songs';
import type { Store } from '../storage/store';
import { applyOptimisticUpdate, resolveUpdate, type Update } from './optimisticUpdate';
import { QUERY_KEYS } from './queryClient';
import { useStore } from './StoreContext';
import { useStoreMutation } from './useStoreMutation';

const SUMMARY_QUERY_KEYS = [QUERY_KEYS.songList, QUERY_KEYS.setlist];

function flattenPages({ pages }: InfiniteData<SongPage>): SongListItem[] {
  return pages.flatMap((page) => page.songs);
}

/** `data` is the songs loaded so far: the library, or the matches for `searchText`. `fetchNextPage` loads more. */
export function useSongList(searchText = '') {
  const store = useStore();
  const trimmedText = searchText.trim();
  return useInfiniteQuery({
    queryKey: [...QUERY_KEYS.songList, trimmedText],
    queryFn: ({ pageParam }) =>
      trimmedText ? searchSongs(store, trimmedText, pageParam) : listSongs(store, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Unchanged rows keep their identity, so a refetch does not render them again.
    structuralSharing: true,
  });
}

export function songQuery(store: Store, id: string) {
  return queryOptions({ queryKey: [...QUERY_KEYS.song, id], queryFn: () => getSong(store, id) });
}

/** `data` is null if there is no such song. */
export function useSong(id: string) {
  return useQuery(songQuery(useStore(), id));
}

/** Returns a function that finds the songs with a title, ignoring case and accents. */
export function useFindSongsByTitle() {
  const store = useStore();
  return useCallback((title: string) => findSongsByTitle(store, title), [store]);
}

/** `mutateAsync(contents)` resolves to the new songs. */
export function useCreateSongs() {
  return useStoreMutation(createSongs, [QUERY_KEYS.songList]);
}

function useContentMutation(saveContent: typeof updateSongContent) {
  const queryClient = useQueryClient();
  return useStoreMutation(
    async (store, { id, content }: { id: string; content: SongContent }) => {
      const song = await saveContent(store, id, content);
      queryClient.setQueryData(songQuery(store, id).queryKey, song);
      return song;
    },
    [...SUMMARY_QUERY_KEYS, QUERY_KEYS.setlistList],
  );
}

/** `mutateAsync({ id, content })` saves an edit of the song. */
export function useUpdateSongContent() {
  return useContentMutation(updateSongContent);
}

/** `mutateAsync({ id, content })` replaces the song with an imported chart. Its setlists keep their sounding keys. */
export function useReplaceSongContent() {
  return useContentMutation(replaceSongContent);
}

/** Returns a function that changes how the loaded song `id` is shown, at once, and saves it in the background. */
export function useUpdateSongView(id: string) {
  const store = useStore();
  const queryClient = useQueryClient();
  return useCallback(
    (update: Update<Song, Partial<SongView>>) => {
      const { queryKey } = songQuery(store, id);
      const song = queryClient.getQueryData(queryKey);
      // A gesture may end after its song was deleted.
      if (song === null) return;
      if (!song) throw new Error(`id must identify a song that useSong has loaded, got "${id}"`);
      const changes = getSongViewChanges(song, resolveUpdate(update, song));
      applyOptimisticUpdate(queryClient, {
        queryKey,
        data: { ...song, ...changes },
        save: () => updateSongView(store, id, changes),
        affectedQueryKeys: changes.updatedAt === undefined ? [] : SUMMARY_QUERY_KEYS,
      });
    },
    [id, queryClient, store],
  );
}

/** `mutateAsync(id)` deletes the song and takes it out of its setlists. */
export function useDeleteSong() {
  const queryClient = useQueryClient();
  return useStoreMutation(
    async (store, id: string) => {
      await deleteSong(store, id);
      queryClient.setQueryData(songQuery(store, id).queryKey, null);
    },
    [...SUMMARY_QUERY_KEYS, QUERY_KEYS.setlistList],
  );
}
