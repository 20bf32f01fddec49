import type { SqlExecutor } from '../database';

interface SchemaObject {
  type: 'table' | 'index' | 'trigger';
  name: string;
  sql: string;
}

/** Does the work of the insertEntryTags trigger for all entries, in key order. */
const INSERT_ALL_ENTRY_TAGS_SQL = `
  INSERT INTO entryTags (cardId, occurredAt, entryId)
  SELECT value, occurredAt, entries.id FROM entries, json_each(tagIds)
  ORDER BY value, occurredAt, entries.id`;

/** Does the work of the insertWearTotals trigger for all wears. */
const INSERT_ALL_WEAR_TOTALS_SQL = `
  INSERT INTO wearTotals (bottleId, wearCount, firstWornOn, lastWornOn)
  SELECT bottleId, count(*), min(wornOn), max(wornOn) FROM wears GROUP BY bottleId`;

function joinStatements(objects: readonly SchemaObject[]): string {
  return objects.map(({ sql }) => `${sql};`).join('\n');
}

/**
 * Empties every table, then calls insertRows. It drops and recreates the
 * tables, because DELETE runs triggers and foreign key actions for each row,
 * and it creates the indexes and triggers last, because one sort is faster
 * than an insertion at a random position for each row.
 */
export async function replaceTables(
  transaction: SqlExecutor,
  insertRows?: () => Promise<void>,
): Promise<void> {
  const objects = await transaction.selectRows<SchemaObject>(
    `SELECT type, name, sql FROM sqlite_schema
     WHERE name NOT GLOB 'sqlite_*' ORDER BY rowid`,
  );
  const tables = objects.filter(({ type }) => type === 'table');
  // Children first: dropping a table that is still referenced deletes row by row.
  const dropStatements = tables
    .map(({ name }) => `DROP TABLE ${name};`)
    .reverse();
  await transaction.executeScript(dropStatements.join('\n'));
  await transaction.executeScript(joinStatements(tables));
  await insertRows?.();
  await transaction.executeScript(INSERT_ALL_ENTRY_TAGS_SQL);
  await transaction.executeScript(INSERT_ALL_WEAR_TOTALS_SQL);
  await transaction.executeScript(
    joinStatements(objects.filter(({ type }) => type !== 'table')),
  );
}
