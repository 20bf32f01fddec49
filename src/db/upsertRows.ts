import type { SqlExecutor, SqlValue } from './database';

const BATCH_ROW_COUNT = 2000;

function buildUpsertSql(tableName: string, columnNames: string[]): string {
  const values = columnNames.map((_, index) => `value ->> ${index}`);
  const assignments = columnNames
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  // Without a WHERE clause, SQLite parses ON as a join constraint.
  return `INSERT INTO ${tableName} (${columnNames.join(', ')})
    SELECT ${values.join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

/**
 * Inserts rows, or updates those whose id exists, with one statement per
 * BATCH_ROW_COUNT rows. tableName and the row keys must not be user input.
 */
export async function upsertRows(
  executor: SqlExecutor,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
): Promise<void> {
  const columnNames = Object.keys(rows[0] ?? {});
  const sql = buildUpsertSql(tableName, columnNames);
  for (let offset = 0; offset < rows.length; offset += BATCH_ROW_COUNT) {
    const batch = rows
      .slice(offset, offset + BATCH_ROW_COUNT)
      .map((row) => columnNames.map((name) => row[name]));
    await executor.executeStatement(sql, [JSON.stringify(batch)]);
  }
}
