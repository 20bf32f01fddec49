import { getMonthDay } from '../../domain/calendar/calendarDate';
import { getIsoWeek } from '../../domain/calendar/isoWeek';
import { getLocalDate } from '../../domain/calendar/timestamp';
import type { Entry } from '../../domain/diary/entry';
import { buildEntrySearchText } from '../../domain/diary/entrySearchText';
import type { SqlExecutor, SqlValue } from '../database';

interface EntryRow extends Omit<
  Entry,
  'people' | 'tagIds' | 'isResurfacingEnabled'
> {
  people: string;
  tagIds: string;
  isResurfacingEnabled: number;
}

/** Matches the entriesByDate index, so SQLite does not sort. */
export const NEWEST_FIRST_SQL =
  'ORDER BY entryDate DESC, occurredAt DESC, rowid DESC';

export function toEntryRow(entry: Entry): Record<string, SqlValue> {
  const entryDate = getLocalDate(entry.occurredAt);
  return {
    ...entry,
    people: JSON.stringify(entry.people),
    tagIds: JSON.stringify(entry.tagIds),
    isResurfacingEnabled: Number(entry.isResurfacingEnabled),
    entryDate,
    monthDay: getMonthDay(entryDate),
    weekNumber: getIsoWeek(entryDate).weekNumber,
    searchText: buildEntrySearchText(entry),
  };
}

function toEntry(row: EntryRow): Entry {
  return {
    ...row,
    people: JSON.parse(row.people) as string[],
    tagIds: JSON.parse(row.tagIds) as string[],
    isResurfacingEnabled: row.isResurfacingEnabled === 1,
  };
}

/** Runs `SELECT … FROM entries` followed by clausesSql. */
export async function selectEntries(
  executor: SqlExecutor,
  clausesSql: string,
  parameters: SqlValue[],
): Promise<Entry[]> {
  const rows = await executor.selectRows<EntryRow>(
    `SELECT id, subject, anchor, emotion, intensity, place, people, bottleId, tagIds,
       isResurfacingEnabled, entries.occurredAt AS occurredAt, createdAt, updatedAt
     FROM entries ${clausesSql}`,
    parameters,
  );
  return rows.map(toEntry);
}
