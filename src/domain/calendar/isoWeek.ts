import {
  addDays,
  buildDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  getYear,
  type CalendarDate,
} from './calendarDate';

export interface IsoWeek {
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
