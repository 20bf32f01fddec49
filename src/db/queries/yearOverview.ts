import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { listWeekDates } from '../../domain/calendar/isoWeek';
import type { Emotion } from '../../domain/diary/emotion';
import type { Entry } from '../../domain/diary/entry';
import {
  listAnniversaryMonthDays,
  matchEntryDate,
  type ResurfacingMatch,
} from '../../domain/resurfacing/matchEntryDate';
import type { WeekEmotionCount } from '../../domain/resurfacing/weekSpokes';
import type { PageRange, SqlExecutor } from '../database';
import { listEnabledEntries, listResurfacedEntries } from './resurfacedEntries';

export interface OverviewItem {
  entry: Entry;
  /**
   * Null for an entry written in the selected week. totalCount is the number
   * of entries of this kind on all pages.
   */
  match: (ResurfacingMatch & { totalCount: number }) | null;
}

export function listWeekEmotionCounts(
  executor: SqlExecutor,
): Promise<WeekEmotionCount[]> {
  return executor.selectRows(
    `SELECT weekNumber, emotion, count(*) AS entryCount FROM entries
     WHERE isResurfacingEnabled GROUP BY weekNumber, emotion`,
  );
}

/** Maps each of dates that has an anniversary to the emotion of one of its entries. */
export async function getAnniversaryEmotions(
  executor: SqlExecutor,
  dates: readonly CalendarDate[],
): Promise<Map<CalendarDate, Emotion | null>> {
  const candidates = await executor.selectRows<{
    entryDate: CalendarDate;
    emotion: Emotion | null;
  }>(
    `SELECT entryDate, emotion FROM entries
     WHERE monthDay IN (SELECT value FROM json_each(?)) AND isResurfacingEnabled
     GROUP BY monthDay, entryDate`,
    [JSON.stringify(dates.flatMap(listAnniversaryMonthDays))],
  );
  const emotions = new Map<CalendarDate, Emotion | null>();
  for (const date of dates) {
    const newestMatch = candidates.findLast(
      ({ entryDate }) =>
        matchEntryDate(entryDate, date)?.kind === 'anniversary',
    );
    if (newestMatch !== undefined) {
      emotions.set(date, newestMatch.emotion);
    }
  }
  return emotions;
}

/** Returns one page of the entries that resurface on date, followed by those written in its week. */
export async function listOverviewItems(
  executor: SqlExecutor,
  date: CalendarDate,
  range: PageRange,
): Promise<OverviewItem[]> {
  const { items, totalCounts } = await listResurfacedEntries(
    executor,
    date,
    range,
  );
  const writtenEntries = await listEnabledEntries(
    executor,
    listWeekDates(date),
    {
      offset: Math.max(
        0,
        range.offset - totalCounts.anniversary - totalCounts.sameWeek,
      ),
      limit: range.limit - items.length,
    },
  );
  return [
    ...items.map(({ entry, match }) => ({
      entry,
      match: { ...match, totalCount: totalCounts[match.kind] },
    })),
    ...writtenEntries.map((entry) => ({ entry, match: null })),
  ];
}
