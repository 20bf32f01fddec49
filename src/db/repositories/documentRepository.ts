import type { Bottle } from '../../domain/bottles/bottle';
import type { PantryShelf } from '../../domain/training/pantryShelf';
import type { SessionRun } from '../../domain/training/sessionRun';
import type { SqlExecutor } from '../database';
import { upsertRows } from '../upsertRows';

/** The store loads these tables whole and SQL never filters them, so each row is one JSON document. */
interface DocumentTables {
  bottles: Bottle;
  pantryShelves: PantryShelf;
  sessionRuns: SessionRun;
}

/** Returns every record of tableName in rowid order. */
export async function listDocuments<Name extends keyof DocumentTables>(
  executor: SqlExecutor,
  tableName: Name,
): Promise<DocumentTables[Name][]> {
  const rows = await executor.selectRows<{ json: string }>(
    `SELECT json FROM ${tableName} ORDER BY rowid`,
  );
  return rows.map((row) => JSON.parse(row.json) as DocumentTables[Name]);
}

export function upsertDocuments<Name extends keyof DocumentTables>(
  executor: SqlExecutor,
  tableName: Name,
  records: readonly DocumentTables[Name][],
): Promise<void> {
  return upsertRows(
    executor,
    tableName,
    records.map((record) => ({ id: record.id, json: JSON.stringify(record) })),
  );
}
