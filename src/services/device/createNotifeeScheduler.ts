import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { ScheduledNotification } from '../../domain/resurfacing/notificationSchedule';
import { createBufferedEmitter } from '../createBufferedEmitter';
import type {
  NotificationScheduler,
  PermissionStatus,
} from '../notificationScheduler';

const CHANNEL = {
  id: 'resurfacing',
  name: 'Returning smells',
  importance: AndroidImportance.DEFAULT,
};

/** The drawable that plugins/withNotificationIcon.js adds. */
const SMALL_ICON_NAME = 'notification_icon';

function getNotificationId({ epochMs }: ScheduledNotification): string {
  return `resurfacing-${epochMs}`;
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  const isDenied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(CHANNEL.id));
  return isDenied ? 'denied' : 'granted';
}

async function createTrigger(
  notification: ScheduledNotification,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id: getNotificationId(notification),
      title: notification.title,
      body: notification.body,
      data: { date: notification.date },
      // Without pressAction, a tap does not open the app.
      android: {
        channelId: CHANNEL.id,
        smallIcon: SMALL_ICON_NAME,
        pressAction: { id: 'default' },
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.epochMs,
      // Inexact, so it needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Overwrites triggers by id instead of cancelling all, so a kill midway leaves the rest pending. */
async function replaceSchedule(
  notifications: readonly ScheduledNotification[],
): Promise<void> {
  const scheduledIds = notifications.map(getNotificationId);
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    pendingIds.filter((id) => !scheduledIds.includes(id)),
  );
  await notifee.createChannel(CHANNEL);
  for (const notification of notifications) {
    // notifee throws if epochMs has passed since the schedule was built.
    if (notification.epochMs > Date.now()) {
      await createTrigger(notification);
    }
  }
}

/** Registers notifee's event handlers, so it must be called once, at module scope of the entry point. */
export function createNotifeeScheduler(): NotificationScheduler {
  const pressEmitter = createBufferedEmitter<CalendarDate>();
  // A cold start reports one press both as an event and as the initial notification.
  const handledIds = new Set<string | undefined>();

  function handlePress(notification: Notification | undefined): void {
    const date = notification?.data?.date;
    if (typeof date === 'string' && !handledIds.has(notification?.id)) {
      handledIds.add(notification?.id);
      pressEmitter.emit(date);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermissionStatus,
    replaceSchedule,

    async requestPermission() {
      await notifee.requestPermission();
      return getPermissionStatus();
    },

    openSystemSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),

    subscribeToPresses(listener) {
      void notifee
        .getInitialNotification()
        .then((initial) => handlePress(initial?.notification));
      return pressEmitter.subscribe(listener);
    },
  };
}
