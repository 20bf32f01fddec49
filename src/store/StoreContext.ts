import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppStore, Dependencies, StoreState } from './storeTypes';

export interface StoreContextValue {
  store: AppStore;
  dependencies: Dependencies;
}

export const StoreContext = createContext<StoreContextValue | null>(null);

function useStoreContext(): StoreContextValue {
  const value = useContext(StoreContext);
  if (value === null) {
    throw new Error('StoreContext has no provider above this component');
  }
  return value;
}

export function useAppStore<Selection>(
  selector: (state: StoreState) => Selection,
): Selection {
  return useStore(useStoreContext().store, selector);
}

export function useDependencies(): Dependencies {
  return useStoreContext().dependencies;
}
