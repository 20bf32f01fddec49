import { countRecords, type UserData } from '../../domain/backup/backup';
import {
  createProgressCounter,
  ignoreProgress,
  mapBatches,
} from '../../domain/backup/progress';
import type { SqlExecutor } from '../database';
import { upsertDocuments } from '../repositories/documentRepository';
import { upsertEntryComments } from '../repositories/entryCommentRepository';
import { upsertEntries } from '../repositories/entryRepository';
import { upsertSingleton } from '../repositories/singletonRepository';
import { upsertWears } from '../repositories/wearRepository';
import { replaceTables } from './replaceTables';

/** Makes data the only content of the database. */
export function replaceUserData(
  transaction: SqlExecutor,
  data: UserData,
  onProgress = ignoreProgress,
): Promise<void> {
  const advanceProgress = createProgressCounter(countRecords(data), onProgress);
  return replaceTables(transaction, async () => {
    // Each table follows the tables that its foreign keys refer to.
    await mapBatches(data.bottles, advanceProgress, (bottles) =>
      upsertDocuments(transaction, 'bottles', bottles),
    );
    await mapBatches(data.wears, advanceProgress, (wears) =>
      upsertWears(transaction, wears),
    );
    await mapBatches(data.entries, advanceProgress, (entries) =>
      upsertEntries(transaction, entries),
    );
    await mapBatches(data.entryComments, advanceProgress, (comments) =>
      upsertEntryComments(transaction, comments),
    );
    await mapBatches(data.shelves, advanceProgress, (shelves) =>
      upsertDocuments(transaction, 'pantryShelves', shelves),
    );
    await mapBatches(data.sessionRuns, advanceProgress, (runs) =>
      upsertDocuments(transaction, 'sessionRuns', runs),
    );
    await upsertSingleton(transaction, 'settings', data.settings);
  });
}
