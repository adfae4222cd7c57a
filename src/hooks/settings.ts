import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Settings } from '../song/settings';
import { getSettings, updateSettings } from '../storage/settings';
import type { Store } from '../storage/store';
import { applyOptimisticUpdate, resolveUpdate, type Update } from './optimisticUpdate';
import { QUERY_KEYS } from './queryClient';
import { useStore } from './StoreContext';

/** The root provider fetches this before the first screen, and it stays cached. */
export function settingsQuery(store: Store) {
  return queryOptions({ queryKey: QUERY_KEYS.settings, queryFn: () => getSettings(store), gcTime: Infinity });
}

function requireSettings(settings: Settings | undefined): Settings {
  if (!settings) throw new Error('settingsQuery must be fetched before the settings are used');
  return settings;
}

export function useSettings(): Settings {
  return requireSettings(useQuery(settingsQuery(useStore())).data);
}

/** Returns a function that changes settings at once and saves them in the background. */
export function useUpdateSettings() {
  const store = useStore();
  const queryClient = useQueryClient();
  return useCallback(
    (update: Update<Settings, Partial<Settings>>) => {
      const { queryKey } = settingsQuery(store);
      const settings = requireSettings(queryClient.getQueryData(queryKey));
      const changes = resolveUpdate(update, settings);
      applyOptimisticUpdate(queryClient, {
        queryKey,
        data: { ...settings, ...changes },
        save: () => updateSettings(store, changes),
        affectedQueryKeys: [],
      });
    },
    [queryClient, store],
  );
}
