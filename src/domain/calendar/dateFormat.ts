import { getItemAt } from '../collections/arrays';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getYear,
  padTwoDigits,
  parseDate,
  type CalendarDate,
} from './calendarDate';
import { getWeekStart } from './isoWeek';
import { parseTime, type TimeOfDay } from './timestamp';

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** Returns the three-letter form of a month or weekday name. */
export function abbreviateName(name: string): string {
  return name.slice(0, 3);
}

function getMonthName(date: CalendarDate): string {
  return getItemAt(MONTH_NAMES, parseDate(date).month - 1);
}

export function getWeekdayName(date: CalendarDate): string {
  return getItemAt(WEEKDAY_NAMES, getWeekdayIndex(date));
}

/** Example: `14 Oct`. */
function formatDayMonth(date: CalendarDate): string {
  return `${parseDate(date).day} ${abbreviateName(getMonthName(date))}`;
}

/** Example: `14 Oct 2023`. */
export function formatShortDate(date: CalendarDate): string {
  return `${formatDayMonth(date)} ${getYear(date)}`;
}

/** Omits the year when it is the year of today. */
export function formatCompactDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return getYear(date) === getYear(today)
    ? formatDayMonth(date)
    : formatShortDate(date);
}

/** Example: `Sat 14`. */
export function formatWeekdayDay(date: CalendarDate): string {
  return `${abbreviateName(getWeekdayName(date))} ${parseDate(date).day}`;
}

/** Example: `Saturday 14 October`. */
export function formatWeekdayDayMonth(date: CalendarDate): string {
  return `${getWeekdayName(date)} ${parseDate(date).day} ${getMonthName(date)}`;
}

/** Example: `Saturday 14 October 2023`. */
export function formatLongDate(date: CalendarDate): string {
  return `${formatWeekdayDayMonth(date)} ${getYear(date)}`;
}

/** Example: `October 2023`. */
export function formatMonthYear(date: CalendarDate): string {
  return `${getMonthName(date)} ${getYear(date)}`;
}

/** Returns `Yesterday`, `Today` or `Tomorrow`, or else the result of formatOtherDate. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
  formatOtherDate: (date: CalendarDate) => string = formatShortDate,
): string {
  return (
    RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ??
    formatOtherDate(date)
  );
}

/** For use inside a sentence. Examples: `tomorrow`, `2 Oct 2028`. */
export function formatUpcomingDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return (
    RELATIVE_DAY_NAMES.get(countDaysBetween(today, date))?.toLowerCase() ??
    formatShortDate(date)
  );
}

/** Formats the week that contains date. Examples: `11–17 Oct`, `27 Sep–3 Oct`. */
export function formatWeekRange(date: CalendarDate): string {
  const monday = getWeekStart(date);
  const sunday = addDays(monday, DAYS_PER_WEEK - 1);
  const isOneMonth = getMonthName(monday) === getMonthName(sunday);
  return `${isOneMonth ? parseDate(monday).day : formatDayMonth(monday)}–${formatDayMonth(sunday)}`;
}

/** Examples: `17:40`, `5:40 pm`. */
export function formatTime(time: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) {
    return time;
  }
  const { hours, minutes } = parseTime(time);
  return `${hours % 12 || 12}:${padTwoDigits(minutes)} ${hours < 12 ? 'am' : 'pm'}`;
}
