import type { CalendarDate } from '../domain/calendar/calendarDate';
import type { ScheduledNotification } from '../domain/resurfacing/notificationSchedule';

export type PermissionStatus = 'undetermined' | 'denied' | 'granted';

export interface NotificationScheduler {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  openSystemSettings: () => Promise<void>;
  /** Makes notifications the only pending ones. */
  replaceSchedule: (
    notifications: readonly ScheduledNotification[],
  ) => Promise<void>;
  /**
   * Calls listener with the date of each pressed notification, including one
   * pressed before the subscription. Returns the unsubscribe function.
   */
  subscribeToPresses: (listener: (date: CalendarDate) => void) => () => void;
}
