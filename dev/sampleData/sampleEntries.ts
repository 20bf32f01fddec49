import * as v from 'valibot';

import { createSeededRandom } from '../../src/domain/art/seededRandom';
import {
  addDays,
  addYears,
  getMonthDay,
  getYear,
  type CalendarDate,
} from '../../src/domain/calendar/calendarDate';
import { getIsoWeek, getIsoWeekStart } from '../../src/domain/calendar/isoWeek';
import { buildTime } from '../../src/domain/calendar/timestamp';
import { entrySchema, type Entry } from '../../src/domain/diary/entry';
import templates from './entries.json';

const YEAR_COUNT = 5;

function buildSampleEntry(
  template: { subject: string },
  date: CalendarDate,
): Entry {
  const { getInteger } = createSeededRandom(template.subject);
  const timestamp = `${date}T${buildTime(getInteger(8, 19), getInteger(0, 11) * 5)}:00+00:00`;
  return v.parse(entrySchema, {
    ...template,
    id: `sample:${template.subject}`,
    occurredAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
}

/** Returns a date in today's ISO week, yearsAgo years earlier, that is not an anniversary. */
function getSameWeekDate(today: CalendarDate, yearsAgo: number): CalendarDate {
  const { weekYear, weekNumber } = getIsoWeek(today);
  // Few earlier years have a week 53.
  const monday = getIsoWeekStart(weekYear - yearsAgo, Math.min(weekNumber, 52));
  return getMonthDay(monday) === getMonthDay(today)
    ? addDays(monday, 1)
    : monday;
}

/** Returns the most recent monthDay before today, moved yearsAgo years back. */
function getSeasonalDate(
  today: CalendarDate,
  monthDay: string,
  yearsAgo: number,
): CalendarDate {
  const latestYear = getYear(today) - (monthDay < getMonthDay(today) ? 0 : 1);
  return `${latestYear - yearsAgo}-${monthDay}`;
}

/** Returns a five-year diary that is dated so that some entries resurface today. */
export function buildSampleEntries(today: CalendarDate): Entry[] {
  return [
    ...templates.anniversary.map((template) =>
      buildSampleEntry(template, addYears(today, -template.yearsAgo)),
    ),
    ...templates.sameWeek.map((template) =>
      buildSampleEntry(template, getSameWeekDate(today, template.yearsAgo)),
    ),
    ...templates.recent.map((template) =>
      buildSampleEntry(template, addDays(today, -template.daysAgo)),
    ),
    ...templates.seasonal.map((template, index) =>
      buildSampleEntry(
        template,
        getSeasonalDate(today, template.monthDay, index % YEAR_COUNT),
      ),
    ),
  ];
}
