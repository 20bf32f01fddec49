import type { SqlExecutor } from '../db/database';
import { listDocuments } from '../db/repositories/documentRepository';
import {
  findSingleton,
  upsertSingleton,
} from '../db/repositories/singletonRepository';
import type { Bottle } from '../domain/bottles/bottle';
import type { EntryDraft } from '../domain/diary/entryDraft';
import {
  createDefaultSettings,
  type Settings,
} from '../domain/settings/settings';
import type { PantryShelf } from '../domain/training/pantryShelf';
import type { SessionRun } from '../domain/training/sessionRun';
import { getCurrentTimestamp, type Clock } from '../services/clock';

/** The records that the store mirrors from SQLite. An action changes them only after its commit. */
export interface PersistedState {
  settings: Settings;
  entryDraft: EntryDraft | null;
  bottles: Bottle[];
  /** Only the shelves that the user has edited. */
  pantryShelves: PantryShelf[];
  sessionRuns: SessionRun[];
}

async function findOrCreateSettings(
  executor: SqlExecutor,
  clock: Clock,
): Promise<Settings> {
  const storedSettings = await findSingleton(executor, 'settings');
  if (storedSettings !== null) {
    return storedSettings;
  }
  const settings = createDefaultSettings(getCurrentTimestamp(clock));
  await upsertSingleton(executor, 'settings', settings);
  return settings;
}

export async function loadPersistedState(
  executor: SqlExecutor,
  clock: Clock,
): Promise<PersistedState> {
  return {
    settings: await findOrCreateSettings(executor, clock),
    entryDraft: await findSingleton(executor, 'entryDraft'),
    bottles: await listDocuments(executor, 'bottles'),
    pantryShelves: await listDocuments(executor, 'pantryShelves'),
    sessionRuns: await listDocuments(executor, 'sessionRuns'),
  };
}
