import type { SqlExecutor } from '../database';

interface SchemaObject {
  type: 'table' | 'index' | 'trigger';
  name: string;
  sql: string;
}

function joinStatements(objects: readonly SchemaObject[]): string {
  return objects.map(({ sql }) => `${sql};`).join('\n');
}

/**
 * Empties every table, then calls insertRows. It drops and recreates the
 * tables, because DELETE runs triggers and foreign key actions for each row,
 * and it builds the indexes last, because one sort beats random insertions.
 */
export async function replaceTables(
  transaction: SqlExecutor,
  insertRows?: () => Promise<void>,
): Promise<void> {
  const objects = await transaction.selectRows<SchemaObject>(
    `SELECT type, name, sql FROM sqlite_schema
     WHERE name NOT GLOB 'sqlite_*' ORDER BY rowid`,
  );
  // Children first: dropping a table that is still referenced deletes row by row.
  const dropStatements = objects
    .filter(({ type }) => type === 'table')
    .map(({ name }) => `DROP TABLE ${name};`)
    .reverse();
  await transaction.executeScript(dropStatements.join('\n'));
  await transaction.executeScript(
    joinStatements(objects.filter(({ type }) => type !== 'index')),
  );
  await insertRows?.();
  await transaction.executeScript(
    joinStatements(objects.filter(({ type }) => type === 'index')),
  );
}
