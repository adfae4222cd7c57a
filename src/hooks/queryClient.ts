import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** The first element of every query key. */
export const QUERY_KEYS = {
  settings: ['settings'],
  song: ['song'],
  songList: ['songList'],
  setlist: ['setlist'],
  setlistList: ['setlistList'],
  setlistNames: ['setlistNames'],
} as const;

/** All data is local and changes only through these hooks, so nothing waits for a network, retries or goes stale. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Structural sharing would walk every line of a song on each tap.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, structuralSharing: false },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** Marks the queries under `queryKeys` stale, and resolves when those on screen have been read again. */
export async function invalidateQueries(queryClient: QueryClient, queryKeys: QueryKey[]): Promise<void> {
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** After the whole library changed: reads the queries on screen again, and drops the others so that none shows old data. */
export function reloadAllQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  return queryClient.invalidateQueries();
}
