import type { RecordCounts } from '../../domain/backup/backup';
import { getItemAt } from '../../domain/collections/arrays';
import type { SqlExecutor } from '../database';

export async function getRecordCounts(
  executor: SqlExecutor,
): Promise<RecordCounts> {
  const rows = await executor.selectRows<RecordCounts>(
    `SELECT
       (SELECT count(*) FROM entries) AS entries,
       (SELECT count(*) FROM entryComments) AS entryComments,
       (SELECT count(*) FROM bottles) AS bottles,
       (SELECT count(*) FROM wears) AS wears,
       (SELECT count(*) FROM pantryShelves) AS shelves,
       (SELECT count(*) FROM sessionRuns) AS sessionRuns`,
  );
  return getItemAt(rows, 0);
}
