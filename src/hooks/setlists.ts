import { queryOptions, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { SetlistEntryWithSong, SetlistWithSongs } from '../song/setlist';
import type { KeySetting } from '../song/song';
import {
  addSongToSetlist,
  createSetlist,
  deleteSetlist,
  duplicateSetlist,
  getSetlist,
  getSetlistNamesForSong,
  listSetlists,
  removeSetlistEntry,
  renameSetlist,
  reorderSetlist,
  sortEntries,
  updateEntryKey,
} from '../storage/setlists';
import type { Store } from '../storage/store';
import { applyOptimisticUpdate, resolveUpdate, type Update } from './optimisticUpdate';
import { QUERY_KEYS } from './queryClient';
import { useStore } from './StoreContext';
import { useStoreMutation } from './useStoreMutation';

const SETLIST_QUERY_KEYS = [QUERY_KEYS.setlist, QUERY_KEYS.setlistList, QUERY_KEYS.setlistNames];

export function useSetlists() {
  const store = useStore();
  return useQuery({ queryKey: QUERY_KEYS.setlistList, queryFn: () => listSetlists(store) });
}

function setlistQuery(store: Store, id: string) {
  return queryOptions({
    queryKey: [...QUERY_KEYS.setlist, id],
    queryFn: () => getSetlist(store, id),
    structuralSharing: true,
  });
}

/** `data` is null if there is no such setlist. */
export function useSetlist(id: string) {
  return useQuery(setlistQuery(useStore(), id));
}

/** `data` is the names of the setlists that hold the song. */
export function useSetlistNamesForSong(songId: string) {
  const store = useStore();
  return useQuery({
    queryKey: [...QUERY_KEYS.setlistNames, songId],
    queryFn: () => getSetlistNamesForSong(store, songId),
  });
}

/** `mutateAsync(name)` resolves to the new setlist. */
export function useCreateSetlist() {
  return useStoreMutation(createSetlist, SETLIST_QUERY_KEYS);
}

export function useRenameSetlist() {
  return useStoreMutation(
    (store, { id, name }: { id: string; name: string }) => renameSetlist(store, id, name),
    SETLIST_QUERY_KEYS,
  );
}

/** `mutateAsync({ id, name })` resolves to the copy, which is called `name`. */
export function useDuplicateSetlist() {
  return useStoreMutation(
    (store, { id, name }: { id: string; name: string }) => duplicateSetlist(store, id, name),
    SETLIST_QUERY_KEYS,
  );
}

export function useDeleteSetlist() {
  return useStoreMutation(deleteSetlist, SETLIST_QUERY_KEYS);
}

export function useAddSongToSetlist(setlistId: string) {
  return useStoreMutation((store, songId: string) => addSongToSetlist(store, setlistId, songId), SETLIST_QUERY_KEYS);
}

export function useRemoveSetlistEntry(setlistId: string) {
  return useStoreMutation(
    (store, entryId: string) => removeSetlistEntry(store, setlistId, entryId),
    SETLIST_QUERY_KEYS,
  );
}

function getLoadedSetlist(queryClient: QueryClient, store: Store, id: string): SetlistWithSongs {
  const setlist = queryClient.getQueryData(setlistQuery(store, id).queryKey);
  if (!setlist) throw new Error(`id must identify a setlist that useSetlist has loaded, got "${id}"`);
  return setlist;
}

/** Returns a function that takes the entry ids in their new order, applies it at once and saves it in the background. */
export function useReorderSetlist(setlistId: string) {
  const store = useStore();
  const queryClient = useQueryClient();
  return useCallback(
    (update: Update<string[], string[]>) => {
      const setlist = getLoadedSetlist(queryClient, store, setlistId);
      const currentEntryIds = setlist.entries.map((entry) => entry.id);
      const entryIds = resolveUpdate(update, currentEntryIds);
      applyOptimisticUpdate(queryClient, {
        queryKey: setlistQuery(store, setlistId).queryKey,
        data: { ...setlist, entries: sortEntries(setlist.entries, entryIds) },
        save: () => reorderSetlist(store, setlistId, entryIds),
        affectedQueryKeys: [QUERY_KEYS.setlistList],
      });
    },
    [queryClient, setlistId, store],
  );
}

/** Returns a function that changes an entry's key and capo at once and saves them in the background. */
export function useUpdateEntryKey(setlistId: string) {
  const store = useStore();
  const queryClient = useQueryClient();
  return useCallback(
    (entryId: string, update: Update<SetlistEntryWithSong, KeySetting>) => {
      const setlist = getLoadedSetlist(queryClient, store, setlistId);
      const entry = setlist.entries.find(({ id }) => id === entryId);
      if (!entry) throw new Error(`entryId must identify an entry of setlist "${setlistId}", got "${entryId}"`);
      const { transposeSteps, capo } = resolveUpdate(update, entry);
      const entries = setlist.entries.map((other) => (other === entry ? { ...entry, transposeSteps, capo } : other));
      applyOptimisticUpdate(queryClient, {
        queryKey: setlistQuery(store, setlistId).queryKey,
        data: { ...setlist, entries },
        save: () => updateEntryKey(store, setlistId, entryId, { transposeSteps, capo }),
        affectedQueryKeys: [QUERY_KEYS.setlistList],
      });
    },
    [queryClient, setlistId, store],
  );
}
