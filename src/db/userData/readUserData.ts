import type { UserData } from '../../domain/backup/backup';
import {
  BATCH_RECORD_COUNT,
  createProgressCounter,
  ignoreProgress,
  type AdvanceProgress,
} from '../../domain/backup/progress';
import type { Wear } from '../../domain/bottles/wear';
import type { EntryComment } from '../../domain/diary/entryComment';
import type { Database, SqlValue } from '../database';
import { getRecordCounts } from '../queries/recordCounts';
import { listDocuments } from '../repositories/documentRepository';
import { selectEntries } from '../repositories/entryRow';
import { findSingleton } from '../repositories/singletonRepository';

/** Reads in rowid order. Each page starts after the last id, because OFFSET rescans the earlier rows. */
async function readPages<Row extends { id: string }>(
  tableName: string,
  advanceProgress: AdvanceProgress,
  selectPage: (clausesSql: string, parameters: SqlValue[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  while (true) {
    const page = await selectPage(
      `WHERE rowid > coalesce((SELECT rowid FROM ${tableName} WHERE id = ?), 0)
       ORDER BY rowid LIMIT ?`,
      [rows.at(-1)?.id ?? null, BATCH_RECORD_COUNT],
    );
    if (page.length === 0) {
      return rows;
    }
    rows.push(...page);
    await advanceProgress(page.length);
  }
}

/** Reads in one transaction, so the result is a consistent snapshot. */
export function readUserData(
  database: Database,
  onProgress = ignoreProgress,
): Promise<UserData> {
  return database.runTransaction(async (transaction) => {
    const settings = await findSingleton(transaction, 'settings');
    if (settings === null) {
      throw new Error('singletons has no row with id "settings"');
    }
    const counts = await getRecordCounts(transaction);
    const advanceProgress = createProgressCounter(
      counts.entries + counts.entryComments + counts.wears,
      onProgress,
    );
    const readTable = <Row extends { id: string }>(
      tableName: string,
    ): Promise<Row[]> =>
      readPages(tableName, advanceProgress, (clausesSql, parameters) =>
        transaction.selectRows<Row>(
          `SELECT * FROM ${tableName} ${clausesSql}`,
          parameters,
        ),
      );

    return {
      entries: await readPages(
        'entries',
        advanceProgress,
        (clausesSql, parameters) =>
          selectEntries(transaction, clausesSql, parameters),
      ),
      entryComments: await readTable<EntryComment>('entryComments'),
      bottles: await listDocuments(transaction, 'bottles'),
      wears: await readTable<Wear>('wears'),
      shelves: await listDocuments(transaction, 'pantryShelves'),
      sessionRuns: await listDocuments(transaction, 'sessionRuns'),
      settings,
    };
  });
}
