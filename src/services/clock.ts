import type { CalendarDate } from '../domain/calendar/calendarDate';
import { getLocalDate, type Timestamp } from '../domain/calendar/timestamp';
import { toTimestamp } from '../domain/calendar/timeZone';

export interface Clock {
  getEpochMs: () => number;
  /** Returns an IANA name, such as `Europe/London`. */
  getTimeZone: () => string;
}

export function getCurrentTimestamp(clock: Clock): Timestamp {
  return toTimestamp(clock.getEpochMs(), clock.getTimeZone());
}

export function getCurrentDate(clock: Clock): CalendarDate {
  return getLocalDate(getCurrentTimestamp(clock));
}
