import {
  getMonthDay,
  getYear,
  isLeapYear,
  type CalendarDate,
} from '../calendar/calendarDate';
import { getIsoWeek } from '../calendar/isoWeek';

export type MatchKind = 'anniversary' | 'sameWeek';

export interface ResurfacingMatch {
  kind: MatchKind;
  yearsAgo: number;
}

/** Returns each `MM-DD` whose anniversary is date. In a common year, 28 February includes the 29th. */
export function listAnniversaryMonthDays(date: CalendarDate): string[] {
  const monthDay = getMonthDay(date);
  const includesLeapDay = monthDay === '02-28' && !isLeapYear(getYear(date));
  return includesLeapDay ? [monthDay, '02-29'] : [monthDay];
}

/** Returns why an entry of entryDate resurfaces today, or null when it does not. */
export function matchEntryDate(
  entryDate: CalendarDate,
  today: CalendarDate,
): ResurfacingMatch | null {
  const calendarYearsAgo = getYear(today) - getYear(entryDate);
  if (
    calendarYearsAgo > 0 &&
    listAnniversaryMonthDays(today).includes(getMonthDay(entryDate))
  ) {
    return { kind: 'anniversary', yearsAgo: calendarYearsAgo };
  }

  // Comparing calendar years here would resurface 31 December 2026 the next day.
  const entryWeek = getIsoWeek(entryDate);
  const currentWeek = getIsoWeek(today);
  const weekYearsAgo = currentWeek.weekYear - entryWeek.weekYear;
  if (weekYearsAgo > 0 && entryWeek.weekNumber === currentWeek.weekNumber) {
    return { kind: 'sameWeek', yearsAgo: weekYearsAgo };
  }

  return null;
}
