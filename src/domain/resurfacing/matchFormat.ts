import {
  getMonthDay,
  getYear,
  type CalendarDate,
} from '../calendar/calendarDate';
import { formatCount } from '../text/textFormat';
import {
  sumEntryCounts,
  type DateMatch,
  type DateMatches,
} from './dateMatches';
import { matchEntryDate, type ResurfacingMatch } from './matchEntryDate';

export function formatYearsAgo(yearsAgo: number): string {
  return `${formatCount(yearsAgo, 'year')} ago`;
}

/** Examples: `3 years ago today`, `This week, 2 years ago`. */
export function formatMatch({ kind, yearsAgo }: ResurfacingMatch): string {
  const age = formatYearsAgo(yearsAgo);
  return kind === 'anniversary' ? `${age} today` : `This week, ${age}`;
}

/** Examples: `A smell from 3 years ago`, `4 smells from up to 6 years ago`. */
function formatMatchGroup(matches: readonly DateMatch[]): string {
  const entryCount = sumEntryCounts(matches);
  const ages = new Set(matches.map((match) => match.yearsAgo));
  const subject =
    entryCount === 1 ? 'A smell' : formatCount(entryCount, 'smell');
  return `${subject} from ${ages.size > 1 ? 'up to ' : ''}${formatYearsAgo(Math.max(...ages))}`;
}

/** Uses only counts and ages, because a notification is visible on the lock screen. */
export function formatNotificationBody({
  anniversary,
  sameWeek,
}: DateMatches): string {
  if (anniversary.length === 0) {
    return `${formatMatchGroup(sameWeek)} this week`;
  }
  const anniversaryText = `${formatMatchGroup(anniversary)} today`;
  return sameWeek.length === 0
    ? anniversaryText
    : `${anniversaryText}, and ${sumEntryCounts(sameWeek)} more from this week`;
}

/**
 * Returns the entry's age on date, such as `3 years on`, or null within its
 * first year. On a resurfacing date it agrees with the carousel's yearsAgo.
 */
export function formatEntryAge(
  entryDate: CalendarDate,
  date: CalendarDate,
): string | null {
  const isBeforeAnniversary = getMonthDay(date) < getMonthDay(entryDate);
  const elapsedYears =
    getYear(date) - getYear(entryDate) - Number(isBeforeAnniversary);
  const yearCount = matchEntryDate(entryDate, date)?.yearsAgo ?? elapsedYears;
  return yearCount > 0 ? `${formatCount(yearCount, 'year')} on` : null;
}
