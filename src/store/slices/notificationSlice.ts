import { listEntryDateCounts } from '../../db/queries/resurfacedEntries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { createTaskQueue } from '../../domain/collections/taskQueue';
import { buildNotificationSchedule } from '../../domain/resurfacing/notificationSchedule';
import type { PermissionStatus } from '../../services/notificationScheduler';
import type { SliceContext } from '../storeTypes';

export interface NotificationSlice {
  /** Null until it has been read. */
  notificationPermission: PermissionStatus | null;
  nextNotificationDate: CalendarDate | null;
  hasScheduleRebuildFailed: boolean;
  /** Stores the setting even without permission, so that a later grant takes effect. */
  enableNotifications: () => Promise<PermissionStatus>;
  /** Calls never overlap or reject; a failure sets hasScheduleRebuildFailed. */
  rebuildNotificationSchedule: () => Promise<void>;
}

export function createNotificationSlice({
  database,
  clock,
  notificationScheduler,
  getState,
  setState,
}: SliceContext): NotificationSlice {
  const enqueueTask = createTaskQueue();

  async function rebuildSchedule(): Promise<void> {
    const notificationPermission =
      await notificationScheduler.getPermissionStatus();
    const { settings } = getState();
    const isActive =
      settings.isNotificationEnabled && notificationPermission === 'granted';
    const schedule = buildNotificationSchedule({
      dateCounts: isActive ? await listEntryDateCounts(database) : [],
      settings,
      nowEpochMs: clock.getEpochMs(),
      timeZone: clock.getTimeZone(),
    });
    await notificationScheduler.replaceSchedule(schedule);
    setState({
      notificationPermission,
      nextNotificationDate: schedule[0]?.date ?? null,
      hasScheduleRebuildFailed: false,
    });
  }

  return {
    notificationPermission: null,
    nextNotificationDate: null,
    hasScheduleRebuildFailed: false,

    async enableNotifications() {
      const notificationPermission =
        await notificationScheduler.requestPermission();
      setState({ notificationPermission });
      await getState().updateSettings({
        isNotificationEnabled: true,
        isNotificationInvitationDismissed: true,
      });
      return notificationPermission;
    },

    rebuildNotificationSchedule: () =>
      enqueueTask(rebuildSchedule).catch(() =>
        setState({ hasScheduleRebuildFailed: true }),
      ),
  };
}
