import { upsertSingleton } from '../../db/repositories/singletonRepository';
import { createTaskQueue } from '../../domain/collections/taskQueue';
import type { Settings } from '../../domain/settings/settings';
import type { SliceContext } from '../storeTypes';

export interface UserSettingsSlice {
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function createUserSettingsSlice({
  database,
  getState,
  setState,
}: SliceContext): UserSettingsSlice {
  // Each update must read the result of the previous one.
  const enqueueTask = createTaskQueue();

  return {
    updateSettings: (changes) =>
      enqueueTask(async () => {
        const settings = { ...getState().settings, ...changes };
        await upsertSingleton(database, 'settings', settings);
        setState({ settings });
      }),
  };
}
