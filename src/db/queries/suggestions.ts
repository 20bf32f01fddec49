import { removeDuplicates } from '../../domain/collections/arrays';
import type { SqlExecutor } from '../database';
import { listEntries } from '../repositories/entryRepository';

const RECENT_ENTRY_COUNT = 30;
const MAX_RECENT_TAG_COUNT = 6;

async function selectValues(
  executor: SqlExecutor,
  sql: string,
): Promise<string[]> {
  const rows = await executor.selectRows<{ value: string }>(sql);
  return rows.map((row) => row.value);
}

/** Returns the distinct values of Entry.place, most recently used first. */
export function listPlaces(executor: SqlExecutor): Promise<string[]> {
  return selectValues(
    executor,
    `SELECT place AS value FROM entries WHERE place != ''
     GROUP BY place ORDER BY max(occurredAt) DESC`,
  );
}

/** Returns the distinct items of Entry.people, most recently used first. */
export function listPeople(executor: SqlExecutor): Promise<string[]> {
  return selectValues(
    executor,
    `SELECT value FROM entries, json_each(people) WHERE people != '[]'
     GROUP BY value ORDER BY max(occurredAt) DESC`,
  );
}

export async function listRecentTagIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const entries = await listEntries(
    executor,
    {},
    { offset: 0, limit: RECENT_ENTRY_COUNT },
  );
  return removeDuplicates(entries.flatMap((entry) => entry.tagIds)).slice(
    0,
    MAX_RECENT_TAG_COUNT,
  );
}
