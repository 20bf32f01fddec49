import type { CalendarDate } from './calendarDate';
import {
  buildTime,
  getUtcOffset,
  MS_PER_MINUTE,
  type TimeOfDay,
  type Timestamp,
} from './timestamp';

interface LocalDateTime {
  date: CalendarDate;
  time: TimeOfDay;
}

/** Exceeds every UTC offset, so instants this far apart bracket a clock change. */
const TRANSITION_MARGIN_MS = 24 * 60 * MS_PER_MINUTE;

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterCache.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatterCache.set(timeZone, formatter);
  return formatter;
}

function getOffsetMinutes(epochMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(epochMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const localMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    // Some engines format midnight as hour 24.
    getPart('hour') % 24,
    getPart('minute'),
  );
  return localMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

function formatOffset(offsetMinutes: number): string {
  const sign = offsetMinutes < 0 ? '-' : '+';
  const magnitude = Math.abs(offsetMinutes);
  return sign + buildTime(Math.floor(magnitude / 60), magnitude % 60);
}

/** Returns epochMs as local time in timeZone, truncated to seconds. */
export function toTimestamp(epochMs: number, timeZone: string): Timestamp {
  const offsetMinutes = getOffsetMinutes(epochMs, timeZone);
  const localIsoString = new Date(
    epochMs + offsetMinutes * MS_PER_MINUTE,
  ).toISOString();
  return localIsoString.slice(0, 19) + formatOffset(offsetMinutes);
}

/**
 * Returns the instant of date and time in timeZone. A time that a clock change
 * repeats resolves to its first occurrence; one that it skips moves forward.
 */
export function toEpochMs(
  { date, time }: LocalDateTime,
  timeZone: string,
): number {
  const localMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffset = getOffsetMinutes(
    localMs - TRANSITION_MARGIN_MS,
    timeZone,
  );
  const laterOffset = getOffsetMinutes(
    localMs + TRANSITION_MARGIN_MS,
    timeZone,
  );
  const validOffset = [earlierOffset, laterOffset].find(
    (offset) =>
      getOffsetMinutes(localMs - offset * MS_PER_MINUTE, timeZone) === offset,
  );
  return localMs - (validOffset ?? earlierOffset) * MS_PER_MINUTE;
}

/**
 * Returns timestamp with the date and time of target. A timestamp written
 * outside timeZone keeps its offset; any other takes the offset at target.
 */
export function replaceLocalDateTime(
  timestamp: Timestamp,
  target: LocalDateTime,
  timeZone: string,
): Timestamp {
  const getZoneOffset = (epochMs: number): string =>
    formatOffset(getOffsetMinutes(epochMs, timeZone));
  const originalOffset = getUtcOffset(timestamp);
  const isInTimeZone = originalOffset === getZoneOffset(Date.parse(timestamp));
  const offset = isInTimeZone
    ? getZoneOffset(toEpochMs(target, timeZone))
    : originalOffset;
  return `${target.date}T${target.time}:00${offset}`;
}
