import { createRange } from '../collections/arrays';
import {
  addDays,
  buildDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getYear,
  type CalendarDate,
} from './calendarDate';

interface IsoWeek {
  weekYear: number;
  weekNumber: number;
}

const THURSDAY_INDEX = 3;

/** An ISO 8601 week starts on Monday and belongs to the year of its Thursday. */
export function getIsoWeek(date: CalendarDate): IsoWeek {
  const thursday = addDays(date, THURSDAY_INDEX - getWeekdayIndex(date));
  const weekYear = getYear(thursday);
  const dayIndex = countDaysBetween(buildDate(weekYear, 1, 1), thursday);
  return { weekYear, weekNumber: Math.floor(dayIndex / DAYS_PER_WEEK) + 1 };
}

/** Returns 52 or 53. The last week of a week-year always contains 28 December. */
export function countIsoWeeks(weekYear: number): number {
  return getIsoWeek(buildDate(weekYear, 12, 28)).weekNumber;
}

export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns Monday to Sunday of the week that contains date. */
export function listWeekDates(date: CalendarDate): CalendarDate[] {
  const monday = getWeekStart(date);
  return createRange(DAYS_PER_WEEK).map((index) => addDays(monday, index));
}

/** Returns the Monday of weekNumber (1 to 53) in the first week-year from minWeekYear that has it. */
export function getIsoWeekStart(
  minWeekYear: number,
  weekNumber: number,
): CalendarDate {
  let weekYear = minWeekYear;
  while (weekNumber === 53 && countIsoWeeks(weekYear) < 53) {
    weekYear += 1;
  }
  // Week 1 always contains 4 January.
  return addDays(
    getWeekStart(buildDate(weekYear, 1, 4)),
    (weekNumber - 1) * DAYS_PER_WEEK,
  );
}
