import { createStore, type StoreApi } from 'zustand';

import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import type { ScheduledNotification } from '../../src/domain/resurfacing/notificationSchedule';
import type { Clock } from '../../src/services/clock';
import { createBufferedEmitter } from '../../src/services/createBufferedEmitter';
import type {
  NotificationScheduler,
  PermissionStatus,
} from '../../src/services/notificationScheduler';

const ANDROID_MAX_PENDING_COUNT = 50;

interface FakeSchedulerState {
  permissionStatus: PermissionStatus;
  pendingNotifications: readonly ScheduledNotification[];
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  store: StoreApi<FakeSchedulerState>;
  pressNotification: (date: CalendarDate) => void;
}

export function createFakeNotificationScheduler(
  clock: Clock,
  permissionStatus: PermissionStatus,
): FakeNotificationScheduler {
  const store = createStore<FakeSchedulerState>(() => ({
    permissionStatus,
    pendingNotifications: [],
  }));
  const pressEmitter = createBufferedEmitter<CalendarDate>();

  return {
    store,
    pressNotification: pressEmitter.emit,
    subscribeToPresses: pressEmitter.subscribe,
    getPermissionStatus: async () => store.getState().permissionStatus,

    async requestPermission() {
      if (store.getState().permissionStatus === 'undetermined') {
        store.setState({ permissionStatus: 'granted' });
      }
      return store.getState().permissionStatus;
    },

    /** Simulates a user who grants the permission there. */
    async openSystemSettings() {
      store.setState({ permissionStatus: 'granted' });
    },

    async replaceSchedule(notifications) {
      if (notifications.length > ANDROID_MAX_PENDING_COUNT) {
        throw new RangeError(
          `notifications.length ${notifications.length} exceeds ${ANDROID_MAX_PENDING_COUNT}`,
        );
      }
      const pastNotification = notifications.find(
        ({ epochMs }) => epochMs <= clock.getEpochMs(),
      );
      if (pastNotification !== undefined) {
        throw new RangeError(
          `epochMs ${pastNotification.epochMs} is not in the future`,
        );
      }
      store.setState({ pendingNotifications: notifications });
    },
  };
}
