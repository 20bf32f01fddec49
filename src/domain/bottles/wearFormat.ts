import {
  countDaysBetween,
  DAYS_PER_WEEK,
  type CalendarDate,
} from '../calendar/calendarDate';
import {
  abbreviateName,
  formatCompactDate,
  formatRelativeDate,
  getWeekdayName,
  MONTH_NAMES,
} from '../calendar/dateFormat';
import { getItemAt } from '../collections/arrays';
import { formatCount, formatPercentage, joinParts } from '../text/textFormat';

const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;
const MAX_PEAK_MONTH_COUNT = 2;

function formatElapsedDays(dayCount: number): string {
  if (dayCount < DAYS_PER_MONTH) {
    return formatCount(dayCount, 'day');
  }
  return dayCount < DAYS_PER_YEAR
    ? formatCount(Math.floor(dayCount / DAYS_PER_MONTH), 'month')
    : formatCount(Math.floor(dayCount / DAYS_PER_YEAR), 'year');
}

/** Examples: `Yesterday`, `5 months ago`. wornOn must not be after today. */
export function formatWearAge(
  wornOn: CalendarDate,
  today: CalendarDate,
): string {
  return formatRelativeDate(
    wornOn,
    today,
    () => `${formatElapsedDays(countDaysBetween(wornOn, today))} ago`,
  );
}

/** Examples: `Worn today`, `5 months ago`, `Never worn`. */
export function formatLastWearAge(
  lastWornOn: CalendarDate | undefined,
  today: CalendarDate,
): string {
  if (lastWornOn === undefined) {
    return 'Never worn';
  }
  return lastWornOn === today ? 'Worn today' : formatWearAge(lastWornOn, today);
}

/** Returns the shortest unambiguous form. Examples: `Today`, `Mon`, `2 Mar`, `2 Mar 2025`. */
export function formatLastWearDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  if (countDaysBetween(date, today) < DAYS_PER_WEEK) {
    return formatRelativeDate(date, today, () =>
      abbreviateName(getWeekdayName(date)),
    );
  }
  return formatCompactDate(date, today);
}

/** Example: `March 75%, April 25%`. */
export function formatMonthlyShares(monthlyShares: readonly number[]): string {
  return joinParts(
    monthlyShares.map((share, index) =>
      share === 0
        ? null
        : `${getItemAt(MONTH_NAMES, index)} ${formatPercentage(share)}`,
    ),
    ', ',
  );
}

/** Example: `Most at home in March and April`. */
export function formatPeakMonths(monthlyShares: readonly number[]): string {
  const maxShare = Math.max(...monthlyShares);
  if (maxShare === 0) {
    return 'Wear it to find its months';
  }
  const monthNames = MONTH_NAMES.filter(
    (_, index) => monthlyShares[index] === maxShare,
  );
  return monthNames.length > MAX_PEAK_MONTH_COUNT
    ? 'No single favourite month'
    : `Most at home in ${monthNames.join(' and ')}`;
}
