import {
  buildDate,
  getYear,
  type CalendarDate,
} from '../../domain/calendar/calendarDate';
import type { Entry } from '../../domain/diary/entry';
import { splitSearchTerms } from '../../domain/text/searchText';
import type { PageRange, SqlExecutor, SqlValue } from '../database';
import { upsertRows } from '../upsertRows';
import { NEWEST_FIRST_SQL, selectEntries, toEntryRow } from './entryRow';

export interface EntryFilter {
  query?: string;
  year?: number;
}

export function upsertEntries(
  executor: SqlExecutor,
  entries: readonly Entry[],
): Promise<void> {
  return upsertRows(executor, 'entries', entries.map(toEntryRow));
}

export function deleteEntry(
  executor: SqlExecutor,
  entryId: string,
): Promise<void> {
  return executor.executeStatement('DELETE FROM entries WHERE id = ?', [
    entryId,
  ]);
}

export async function findEntry(
  executor: SqlExecutor,
  entryId: string,
): Promise<Entry | null> {
  const [entry] = await selectEntries(executor, 'WHERE id = ?', [entryId]);
  return entry ?? null;
}

/** Returns one page of the entries that match filter, newest first. */
export function listEntries(
  executor: SqlExecutor,
  { query = '', year }: EntryFilter,
  { offset, limit }: PageRange,
): Promise<Entry[]> {
  const conditions = ['true'];
  const parameters: SqlValue[] = [];
  if (year !== undefined) {
    conditions.push('entryDate BETWEEN ? AND ?');
    parameters.push(buildDate(year, 1, 1), buildDate(year, 12, 31));
  }
  for (const term of splitSearchTerms(query)) {
    // Unlike LIKE, instr treats % and _ as text.
    conditions.push('instr(searchText, ?) > 0');
    parameters.push(term);
  }
  return selectEntries(
    executor,
    `WHERE ${conditions.join(' AND ')} ${NEWEST_FIRST_SQL} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

/** Returns the number of entries in each `YYYY-MM` of yearMonths. */
export async function countEntriesByMonth(
  executor: SqlExecutor,
  yearMonths: readonly string[],
): Promise<Map<string, number>> {
  const rows = await executor.selectRows<{
    yearMonth: string;
    entryCount: number;
  }>(
    `SELECT value AS yearMonth,
       (SELECT count(*) FROM entries
        WHERE entryDate BETWEEN value || '-01' AND value || '-31') AS entryCount
     FROM json_each(?)`,
    [JSON.stringify(yearMonths)],
  );
  return new Map(rows.map((row) => [row.yearMonth, row.entryCount]));
}

/** Returns the years that have entries, newest first, with one index seek per year. */
export async function listEntryYears(executor: SqlExecutor): Promise<number[]> {
  const rows = await executor.selectRows<{ lastDate: CalendarDate }>(
    `WITH RECURSIVE years (lastDate) AS (
       SELECT max(entryDate) FROM entries
       UNION ALL
       SELECT (SELECT max(entryDate) FROM entries WHERE entryDate < substr(lastDate, 1, 4))
       FROM years WHERE lastDate IS NOT NULL
     )
     SELECT lastDate FROM years WHERE lastDate IS NOT NULL`,
  );
  return rows.map((row) => getYear(row.lastDate));
}
