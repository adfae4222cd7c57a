import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

type ImportRequest = { uri?: string; pickId?: string; source?: string };

/**
 * Returns the parameters that the screen was opened with. A link to the route that is already on top only changes its
 * parameters, which would drop unsaved songs, so an "Open with" that arrives that way is given a screen of its own.
 */
export function useImportRequest(): ImportRequest {
  const params = useLocalSearchParams<ImportRequest>();
  const [request] = useState(params);
  const laterUri = params.uri === request.uri ? undefined : params.uri;
  useEffect(() => {
    if (laterUri === undefined) return;
    router.setParams({ uri: undefined });
    // `useLocalSearchParams` decodes once more than the router encodes.
    router.push({ pathname: '/import', params: { uri: encodeURIComponent(laterUri) } });
  }, [laterUri]);
  return request;
}
