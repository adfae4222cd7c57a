import { useQueries } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { songQuery } from '../../hooks/songs';
import { useStore } from '../../hooks/StoreContext';
import { useServices } from '../../services/ServicesContext';
import type { SetlistWithSongs } from '../../song/setlist';
import type { SetPosition } from './setPosition';

/** The entry that the route's `index` parameter selects, clamped to the set. `setlist` has at least one entry. */
export function useSetPosition(setlist: SetlistWithSongs) {
  const { entries } = setlist;
  const store = useStore();
  const { haptics } = useServices();
  const parameters = useLocalSearchParams<{ index?: string }>();
  const [arrivalStep, setArrivalStep] = useState(0);
  const index = Math.min(entries.length - 1, Math.max(0, Number.parseInt(parameters.index ?? '', 10) || 0));

  // The adjacent songs stay loaded, so that a turn shows no loading state.
  const nearbySongIds = new Set(entries.slice(Math.max(0, index - 1), index + 2).map(({ songId }) => songId));
  useQueries({
    queries: [...nearbySongIds].map((songId) => ({ ...songQuery(store, songId), notifyOnChangeProps: [] })),
  });

  function selectIndex(newIndex: number) {
    if (newIndex === index || !entries[newIndex]) return;
    haptics.playTick();
    setArrivalStep(Math.sign(newIndex - index));
    router.setParams({ index: String(newIndex) });
  }

  const entry = entries[index];
  if (!entry) throw new RangeError(`setlist must have an entry, got none in "${setlist.id}"`);
  const position: SetPosition = {
    setlist,
    index,
    nextEntry: entries[index + 1],
    arrivalStep,
    onStep: (step) => selectIndex(index + step),
    onSelect: selectIndex,
  };
  return { entry, position };
}
