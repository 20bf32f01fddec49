import type { StoreApi } from 'zustand';

import type { Database } from '../db/database';
import type { Services } from '../services/services';
import type { PersistedState } from './loadPersistedState';
import type { BackupSlice } from './slices/backupSlice';
import type { BottleSlice } from './slices/bottleSlice';
import type { DeviceSlice } from './slices/deviceSlice';
import type { EntrySlice } from './slices/entrySlice';
import type { NotificationSlice } from './slices/notificationSlice';
import type { QuerySlice } from './slices/querySlice';
import type { SheetSlice } from './slices/sheetSlice';
import type { SnackbarSlice } from './slices/snackbarSlice';
import type { TrainingSlice } from './slices/trainingSlice';
import type { UserSettingsSlice } from './slices/userSettingsSlice';

export interface Dependencies extends Omit<Services, 'openDatabase'> {
  database: Database;
}

export type StoreState = PersistedState &
  BackupSlice &
  BottleSlice &
  DeviceSlice &
  TrainingSlice &
  EntrySlice &
  NotificationSlice &
  QuerySlice &
  SheetSlice &
  UserSettingsSlice &
  SnackbarSlice;

export type AppStore = StoreApi<StoreState>;

/** The argument of every slice factory. */
export type SliceContext = Dependencies &
  Pick<AppStore, 'getState' | 'setState'>;
