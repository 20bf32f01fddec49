import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { getIsoWeek } from '../../domain/calendar/isoWeek';
import { getLocalDate } from '../../domain/calendar/timestamp';
import { groupBy } from '../../domain/collections/arrays';
import type { Entry } from '../../domain/diary/entry';
import {
  matchCandidates,
  sumEntryCounts,
  type DateMatch,
  type DateMatches,
  type EntryDateCount,
} from '../../domain/resurfacing/dateMatches';
import {
  listAnniversaryMonthDays,
  type MatchKind,
  type ResurfacingMatch,
} from '../../domain/resurfacing/matchEntryDate';
import type { PageRange, SqlExecutor } from '../database';
import { NEWEST_FIRST_SQL, selectEntries } from '../repositories/entryRow';

export interface ResurfacedEntry {
  entry: Entry;
  match: ResurfacingMatch;
}

export interface ResurfacedPage {
  items: ResurfacedEntry[];
  /** The number of matching entries on all pages. */
  totalCounts: Record<MatchKind, number>;
}

/** Narrows the candidates by index; matchCandidates decides which of them resurface. */
async function findDateMatches(
  executor: SqlExecutor,
  date: CalendarDate,
): Promise<DateMatches> {
  const candidates = await executor.selectRows<EntryDateCount>(
    `SELECT entryDate, count(*) AS entryCount FROM entries
     WHERE weekNumber = ? AND isResurfacingEnabled GROUP BY entryDate
     UNION
     SELECT entryDate, count(*) FROM entries
     WHERE monthDay IN (SELECT value FROM json_each(?)) AND isResurfacingEnabled
     GROUP BY monthDay, entryDate`,
    [
      getIsoWeek(date).weekNumber,
      JSON.stringify(listAnniversaryMonthDays(date)),
    ],
  );
  return matchCandidates(candidates, date);
}

/** Returns one page of the entries on entryDates that have resurfacing enabled, newest first. */
export async function listEnabledEntries(
  executor: SqlExecutor,
  entryDates: readonly CalendarDate[],
  { offset, limit }: PageRange,
): Promise<Entry[]> {
  if (entryDates.length === 0 || limit === 0) {
    return [];
  }
  return selectEntries(
    executor,
    `WHERE entryDate IN (SELECT value FROM json_each(?)) AND isResurfacingEnabled
     ${NEWEST_FIRST_SQL} LIMIT ? OFFSET ?`,
    [JSON.stringify(entryDates), limit, offset],
  );
}

async function listMatchedEntries(
  executor: SqlExecutor,
  matches: readonly DateMatch[],
  range: PageRange,
): Promise<ResurfacedEntry[]> {
  const entries = await listEnabledEntries(
    executor,
    matches.map((match) => match.entryDate),
    range,
  );
  const entriesByDate = groupBy(entries, (entry) =>
    getLocalDate(entry.occurredAt),
  );
  return matches.flatMap(({ entryDate, kind, yearsAgo }) =>
    (entriesByDate.get(entryDate) ?? []).map((entry) => ({
      entry,
      match: { kind, yearsAgo },
    })),
  );
}

/** Returns one page of the entries that resurface on date: anniversaries, then same-week entries. */
export async function listResurfacedEntries(
  executor: SqlExecutor,
  date: CalendarDate,
  { offset, limit }: PageRange,
): Promise<ResurfacedPage> {
  const matches = await findDateMatches(executor, date);
  const totalCounts = {
    anniversary: sumEntryCounts(matches.anniversary),
    sameWeek: sumEntryCounts(matches.sameWeek),
  };
  const anniversaryItems = await listMatchedEntries(
    executor,
    matches.anniversary,
    { offset, limit },
  );
  const sameWeekItems = await listMatchedEntries(executor, matches.sameWeek, {
    offset: Math.max(0, offset - totalCounts.anniversary),
    limit: limit - anniversaryItems.length,
  });
  return { items: [...anniversaryItems, ...sameWeekItems], totalCounts };
}

/** Returns one row per distinct entry date, read from a covering index. */
export function listEntryDateCounts(
  executor: SqlExecutor,
): Promise<EntryDateCount[]> {
  return executor.selectRows(
    `SELECT entryDate, count(*) AS entryCount FROM entries
     WHERE isResurfacingEnabled GROUP BY monthDay, entryDate`,
  );
}
