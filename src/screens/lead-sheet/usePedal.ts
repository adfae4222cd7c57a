import { useEffect, useEffectEvent } from 'react';
import type { PageDirection } from '../../services/Services';
import { useServices } from '../../services/ServicesContext';

/** Reports a page-turner pedal while `isEnabled`. */
export function usePedal(isEnabled: boolean, onTurnPage: (direction: PageDirection) => void): void {
  const { pageTurner } = useServices();
  const handlePageTurn = useEffectEvent(onTurnPage);
  useEffect(() => {
    if (isEnabled) return pageTurner.subscribe((direction) => handlePageTurn(direction));
  }, [isEnabled, pageTurner]);
}
