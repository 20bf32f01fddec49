import { isValidDate, padTwoDigits, type CalendarDate } from './calendarDate';

/** Local time with its UTC offset, such as `2026-04-06T07:30:00+09:00`. */
export type Timestamp = string;

/** A 24-hour local time, formatted as `HH:MM`. */
export type TimeOfDay = string;

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;

const TIMESTAMP_PATTERN =
  /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

export function isValidTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && isValidDate(getLocalDate(text));
}

/** Returns the date as written in timestamp, independent of the device's time zone. */
export function getLocalDate(timestamp: Timestamp): CalendarDate {
  return timestamp.slice(0, 10);
}

export function getLocalTime(timestamp: Timestamp): TimeOfDay {
  return timestamp.slice(11, 16);
}

/** Returns the offset of timestamp as `±HH:MM`. */
export function getUtcOffset(timestamp: Timestamp): string {
  return timestamp.endsWith('Z') ? '+00:00' : timestamp.slice(-6);
}

export function buildTime(hours: number, minutes: number): TimeOfDay {
  return `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
}

export function parseTime(time: TimeOfDay): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3, 5)) };
}
