/** A date without a time zone, formatted as `YYYY-MM-DD`. */
export type CalendarDate = string;

interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
export const DAYS_PER_WEEK = 7;

const MS_PER_UTC_DAY = 86_400_000;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function buildDate(
  year: number,
  month: number,
  day: number,
): CalendarDate {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function parseDate(date: CalendarDate): DateParts {
  return {
    year: getYear(date),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** Returns `YYYY-MM`. */
export function getYearMonth(date: CalendarDate): string {
  return date.slice(0, 7);
}

/** Returns `MM-DD`. */
export function getMonthDay(date: CalendarDate): string {
  return date.slice(5, 10);
}

/** Returns the days since 1970-01-01. UTC has no daylight saving, so the division is exact. */
function toEpochDay(date: CalendarDate): number {
  const { year, month, day } = parseDate(date);
  return Date.UTC(year, month - 1, day) / MS_PER_UTC_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  const result = new Date((toEpochDay(date) + dayCount) * MS_PER_UTC_DAY);
  return buildDate(
    result.getUTCFullYear(),
    result.getUTCMonth() + 1,
    result.getUTCDate(),
  );
}

/** Maps 29 February to the 28th when the target year is not a leap year. */
export function addYears(date: CalendarDate, yearCount: number): CalendarDate {
  const year = getYear(date) + yearCount;
  const monthDay = getMonthDay(date);
  return `${year}-${monthDay === '02-29' && !isLeapYear(year) ? '02-28' : monthDay}`;
}

/** Returns a negative count when endDate is before startDate. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  const remainder = (toEpochDay(date) + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK;
  // The remainder is negative before 1970.
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** Returns true when text is an existing date from MIN_YEAR to MAX_YEAR. */
export function isValidDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) {
    return false;
  }
  const year = getYear(text);
  // addDays rolls a nonexistent day, such as 30 February, into the next month.
  return year >= MIN_YEAR && year <= MAX_YEAR && addDays(text, 0) === text;
}
