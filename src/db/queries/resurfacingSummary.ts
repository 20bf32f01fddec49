import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { Entry } from '../../domain/diary/entry';
import {
  getNextResurfacingDate,
  listResurfacingDays,
} from '../../domain/resurfacing/resurfacingDays';
import type { SqlExecutor } from '../database';
import {
  listEntryDateCounts,
  listResurfacedEntries,
  type ResurfacedPage,
} from './resurfacedEntries';

const MAX_CAROUSEL_ENTRY_COUNT = 12;

export interface NextResurfacing {
  date: CalendarDate;
  entry: Entry;
  /** True when no entry is old enough to have resurfaced yet. */
  isFirstResurfacing: boolean;
}

export interface ResurfacingSummary {
  page: ResurfacedPage;
  /** Null when page has items, or when no entry has resurfacing enabled. */
  next: NextResurfacing | null;
}

async function findNextResurfacing(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<NextResurfacing | null> {
  const dateCounts = await listEntryDateCounts(executor);
  const [day] = listResurfacingDays(dateCounts, {
    startDate: today,
    dayCount: 1,
  });
  if (day === undefined) {
    return null;
  }
  const { items } = await listResurfacedEntries(executor, day.date, {
    offset: 0,
    limit: 1,
  });
  const [earliestDate = today] = dateCounts
    .map((count) => count.entryDate)
    .sort();
  const isFirstResurfacing =
    getNextResurfacingDate(earliestDate, earliestDate) > today;
  return items[0]
    ? { date: day.date, entry: items[0].entry, isFirstResurfacing }
    : null;
}

export async function getResurfacingSummary(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<ResurfacingSummary> {
  const page = await listResurfacedEntries(executor, today, {
    offset: 0,
    limit: MAX_CAROUSEL_ENTRY_COUNT,
  });
  return {
    page,
    next:
      page.items.length > 0 ? null : await findNextResurfacing(executor, today),
  };
}
