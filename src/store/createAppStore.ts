import { createStore } from 'zustand';

import { loadPersistedState } from './loadPersistedState';
import { createBackupSlice } from './slices/backupSlice';
import { createBottleSlice } from './slices/bottleSlice';
import { createDeviceSlice } from './slices/deviceSlice';
import { createEntrySlice } from './slices/entrySlice';
import { createNotificationSlice } from './slices/notificationSlice';
import { createQuerySlice } from './slices/querySlice';
import { createSheetSlice } from './slices/sheetSlice';
import { createSnackbarSlice } from './slices/snackbarSlice';
import { createTrainingSlice } from './slices/trainingSlice';
import { createUserSettingsSlice } from './slices/userSettingsSlice';
import type { AppStore, Dependencies, StoreState } from './storeTypes';

export async function createAppStore(
  dependencies: Dependencies,
): Promise<AppStore> {
  const { database, clock, fileService } = dependencies;
  // Exports are kept until now because a receiver can read them after the share
  // sheet has closed. A failed deletion must not prevent the launch.
  await Promise.allSettled([fileService.deleteCachedFiles()]);
  const persistedState = await database.runTransaction((transaction) =>
    loadPersistedState(transaction, clock),
  );
  return createStore<StoreState>()((setState, getState) => {
    const context = { ...dependencies, setState, getState };
    return {
      ...persistedState,
      ...createBackupSlice(context),
      ...createBottleSlice(context),
      ...createTrainingSlice(context),
      ...createDeviceSlice(context),
      ...createEntrySlice(context),
      ...createNotificationSlice(context),
      ...createQuerySlice(context),
      ...createUserSettingsSlice(context),
      ...createSheetSlice(context),
      ...createSnackbarSlice(context),
    };
  });
}
