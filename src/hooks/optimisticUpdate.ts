import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { invalidateQueries } from './queryClient';
import { showSaveError } from './toasts';

/** A value, or a function of the current state. A function sees every earlier update, so fast taps lose no step. */
export type Update<State, Value> = Value | ((state: State) => Value);

export function resolveUpdate<State, Value extends object>(update: Update<State, Value>, state: State): Value {
  return typeof update === 'function' ? update(state) : update;
}

interface OptimisticUpdate {
  queryKey: QueryKey;
  data: unknown;
  /** Must enqueue its write on the store synchronously, so that writes keep the order of the updates. */
  save: () => Promise<void>;
  /** The other queries that the write changes. */
  affectedQueryKeys: QueryKey[];
}

/** Puts `data` in the cache at once and saves it. If the save fails, the query returns to what the database holds. */
export function applyOptimisticUpdate(queryClient: QueryClient, update: OptimisticUpdate): void {
  const { queryKey, data, save, affectedQueryKeys } = update;
  queryClient.setQueryData(queryKey, data);
  save().then(
    () => invalidateQueries(queryClient, affectedQueryKeys),
    (error: unknown) => {
      showSaveError("Couldn't save that change", error);
      return invalidateQueries(queryClient, [queryKey]);
    },
  );
  // A read that was queued before the write would overwrite `data`. This replaces it with one queued after the write.
  if (queryClient.isFetching({ queryKey }) > 0) void queryClient.refetchQueries({ queryKey });
}
