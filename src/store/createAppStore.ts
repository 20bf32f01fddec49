import { createStore } from 'zustand';

import { loadPersistedState } from './loadPersistedState';
import { createDeviceSlice } from './slices/deviceSlice';
import { createEntrySlice } from './slices/entrySlice';
import { createNotificationSlice } from './slices/notificationSlice';
import { createQuerySlice } from './slices/querySlice';
import { createUserSettingsSlice } from './slices/userSettingsSlice';
import { createSnackbarSlice } from './slices/snackbarSlice';
import type { AppStore, Dependencies, StoreState } from './storeTypes';

export async function createAppStore(
  dependencies: Dependencies,
): Promise<AppStore> {
  const { database, clock } = dependencies;
  const persistedState = await database.runTransaction((transaction) =>
    loadPersistedState(transaction, clock),
  );
  return createStore<StoreState>()((setState, getState) => {
    const context = { ...dependencies, setState, getState };
    return {
      ...persistedState,
      ...createDeviceSlice(context),
      ...createEntrySlice(context),
      ...createNotificationSlice(context),
      ...createQuerySlice(context),
      ...createUserSettingsSlice(context),
      ...createSnackbarSlice(context),
    };
  });
}
