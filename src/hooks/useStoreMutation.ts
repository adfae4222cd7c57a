import { useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import type { Store } from '../storage/store';
import { invalidateQueries } from './queryClient';
import { useStore } from './StoreContext';

/**
 * A write that a screen awaits with `mutateAsync`. It resolves once the affected queries on screen show the change,
 * and rejects on a failure, which the screen reports while keeping its draft.
 */
export function useStoreMutation<Variables, Result>(
  write: (store: Store, variables: Variables) => Promise<Result>,
  affectedQueryKeys: QueryKey[],
) {
  const store = useStore();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => write(store, variables),
    onSuccess: () => invalidateQueries(queryClient, affectedQueryKeys),
  });
}
