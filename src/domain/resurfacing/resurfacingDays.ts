import {
  addDays,
  getMonthDay,
  type CalendarDate,
} from '../calendar/calendarDate';
import { getIsoWeek } from '../calendar/isoWeek';
import { getItemAt, groupBy, removeDuplicates } from '../collections/arrays';
import {
  matchCandidates,
  type DateMatches,
  type EntryDateCount,
} from './dateMatches';
import { listAnniversaryMonthDays } from './matchEntryDate';

interface ResurfacingDay {
  date: CalendarDate;
  matches: DateMatches;
}

interface SearchOptions {
  startDate: CalendarDate;
  dayCount: number;
  isAnniversaryOnly?: boolean;
}

/** Returns a function that narrows dateCounts to those that can match a date. */
function createCandidateIndex(
  dateCounts: readonly EntryDateCount[],
): (date: CalendarDate) => EntryDateCount[] {
  const byWeekNumber = groupBy(
    dateCounts,
    ({ entryDate }) => getIsoWeek(entryDate).weekNumber,
  );
  const byMonthDay = groupBy(dateCounts, ({ entryDate }) =>
    getMonthDay(entryDate),
  );
  return (date) =>
    removeDuplicates([
      ...(byWeekNumber.get(getIsoWeek(date).weekNumber) ?? []),
      ...listAnniversaryMonthDays(date).flatMap(
        (monthDay) => byMonthDay.get(monthDay) ?? [],
      ),
    ]);
}

/** Returns the first dayCount days, from startDate inclusive, on which an entry resurfaces. */
export function listResurfacingDays(
  dateCounts: readonly EntryDateCount[],
  { startDate, dayCount, isAnniversaryOnly = false }: SearchOptions,
): ResurfacingDay[] {
  if (dateCounts.length === 0) {
    return [];
  }
  const listCandidates = createCandidateIndex(dateCounts);
  const days: ResurfacingDay[] = [];
  // Terminates because every entry has an anniversary in every later year.
  for (let date = startDate; days.length < dayCount; date = addDays(date, 1)) {
    const matches = matchCandidates(listCandidates(date), date);
    if (
      matches.anniversary.length > 0 ||
      (!isAnniversaryOnly && matches.sameWeek.length > 0)
    ) {
      days.push({ date, matches });
    }
  }
  return days;
}

/** Returns the first date, from startDate inclusive, on which an entry of entryDate resurfaces. */
export function getNextResurfacingDate(
  entryDate: CalendarDate,
  startDate: CalendarDate,
): CalendarDate {
  const days = listResurfacingDays([{ entryDate, entryCount: 1 }], {
    startDate: entryDate > startDate ? entryDate : startDate,
    dayCount: 1,
  });
  return getItemAt(days, 0).date;
}
