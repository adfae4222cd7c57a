import { createContext, useContext } from 'react';
import type { Store } from '../storage/store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useStore requires a StoreContext provider');
  return store;
}
