import { getItemAt } from '../../domain/collections/arrays';
import type { Entry } from '../../domain/diary/entry';
import type { PageRange, SqlExecutor } from '../database';
import { NEWEST_FIRST_SQL, selectEntries } from '../repositories/entryRow';

export interface BottleReferenceCounts {
  wearCount: number;
  entryCount: number;
}

/** Returns one page of the entries that link to bottleId, newest first. */
export function listBottleEntries(
  executor: SqlExecutor,
  bottleId: string,
  { offset, limit }: PageRange,
): Promise<Entry[]> {
  return selectEntries(
    executor,
    `WHERE bottleId = ? ${NEWEST_FIRST_SQL} LIMIT ? OFFSET ?`,
    [bottleId, limit, offset],
  );
}

/** Counts the rows that deleting bottleId affects, future wears included. */
export async function countBottleReferences(
  executor: SqlExecutor,
  bottleId: string,
): Promise<BottleReferenceCounts> {
  const rows = await executor.selectRows<BottleReferenceCounts>(
    `SELECT (SELECT count(*) FROM wears WHERE bottleId = ?) AS wearCount,
            (SELECT count(*) FROM entries WHERE bottleId = ?) AS entryCount`,
    [bottleId, bottleId],
  );
  return getItemAt(rows, 0);
}
