import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';

/** Keeps the display on while this screen is the one in front. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  useFocusEffect(useCallback(() => keepAwake.acquire(), [keepAwake]));
}
