import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { getLocalDate } from '../calendar/timestamp';
import { toEpochMs, toTimestamp } from '../calendar/timeZone';
import type { Settings } from '../settings/settings';
import type { EntryDateCount } from './dateMatches';
import { formatNotificationBody } from './matchFormat';
import { listResurfacingDays } from './resurfacingDays';

/** Android allows 50 pending triggers, and iOS 64. */
const SCHEDULED_DAY_COUNT = 48;

export interface ScheduledNotification {
  date: CalendarDate;
  epochMs: number;
  title: string;
  body: string;
}

interface ScheduleInput {
  dateCounts: readonly EntryDateCount[];
  settings: Pick<
    Settings,
    'notificationTime' | 'isNotificationAnniversaryOnly'
  >;
  nowEpochMs: number;
  timeZone: string;
}

export function buildNotificationSchedule({
  dateCounts,
  settings,
  nowEpochMs,
  timeZone,
}: ScheduleInput): ScheduledNotification[] {
  const getTriggerEpochMs = (date: CalendarDate): number =>
    toEpochMs({ date, time: settings.notificationTime }, timeZone);
  const today = getLocalDate(toTimestamp(nowEpochMs, timeZone));
  const days = listResurfacingDays(dateCounts, {
    startDate:
      getTriggerEpochMs(today) > nowEpochMs ? today : addDays(today, 1),
    dayCount: SCHEDULED_DAY_COUNT,
    isAnniversaryOnly: settings.isNotificationAnniversaryOnly,
  });
  return days.map(({ date, matches }) => ({
    date,
    epochMs: getTriggerEpochMs(date),
    title: 'Returning today',
    body: formatNotificationBody(matches),
  }));
}
