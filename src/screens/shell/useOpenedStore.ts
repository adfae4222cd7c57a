import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { settingsQuery } from '../../hooks/settings';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';
import { openStore, type OpenStoreResult } from '../../storage/store';

async function openStoreWithSettings(services: Services, queryClient: QueryClient): Promise<OpenStoreResult> {
  const result = await openStore(services);
  if (!result.ok) return result;
  try {
    await queryClient.fetchQuery(settingsQuery(result.store));
    return result;
  } catch (error) {
    await result.store.close();
    return { ok: false, failure: { reason: 'cannotOpen', error } };
  }
}

/** Opens the store and caches the settings in `queryClient`. `result` is null while that runs. */
export function useOpenedStore(queryClient: QueryClient) {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<OpenStoreResult | null>(null);

  useEffect(() => {
    const opening = openStoreWithSettings(services, queryClient);
    void opening.then(setResult);
    return () => void opening.then((opened) => (opened.ok ? opened.store.close() : undefined));
  }, [services, queryClient, attemptCount]);

  return { result, retry: () => setAttemptCount((count) => count + 1) };
}
