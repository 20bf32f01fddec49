import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
} from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createNotifeeScheduler } from '../createNotifeeScheduler';

// Replaces only the native module, so that notifee's own argument validation runs.
jest.mock('@notifee/react-native', () => {
  const methodNames = [
    'addListener',
    'removeListeners',
    'cancelAllNotificationsWithIds',
    'cancelTriggerNotificationsWithIds',
    'createChannel',
    'createTriggerNotification',
    'getInitialNotification',
    'getNotificationSettings',
    'getTriggerNotificationIds',
    'isChannelBlocked',
  ];
  jest.requireActual('react-native').NativeModules.NotifeeApiModule =
    Object.fromEntries(
      methodNames.map((name) => [name, jest.fn(async () => null)]),
    );
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const notification = {
  date: '2099-01-01',
  epochMs: Date.parse('2099-01-01T09:00Z'),
  title: 'Returning today',
  body: 'A smell',
};
const pressedNotification = {
  id: 'resurfacing-1',
  data: { date: '2027-10-10' },
};

function emitForegroundEvent(type: EventType) {
  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification: pressedNotification },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getTriggerNotificationIds.mockResolvedValue([]);
  nativeModule.getInitialNotification.mockResolvedValue(null);
});

describe('replaceSchedule', () => {
  it('creates an inexact one-shot timestamp trigger', async () => {
    await createNotifeeScheduler().replaceSchedule([notification]);

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({
      timestamp: notification.epochMs,
      repeatFrequency: RepeatFrequency.NONE,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('passes the content and the options of the platform', async () => {
    await createNotifeeScheduler().replaceSchedule([notification]);

    const [content] = nativeModule.createTriggerNotification.mock.lastCall;
    const android = {
      channelId: nativeModule.createChannel.mock.lastCall?.[0].id,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
    };
    expect(content).toMatchObject({
      title: 'Returning today',
      data: { date: '2099-01-01' },
      ...(Platform.OS === 'android' && { android }),
    });
  });

  it('cancels only the triggers that are no longer scheduled', async () => {
    nativeModule.getTriggerNotificationIds.mockResolvedValue([
      'resurfacing-1',
      `resurfacing-${notification.epochMs}`,
    ]);

    await createNotifeeScheduler().replaceSchedule([notification]);

    const cancelMock =
      Platform.OS === 'android'
        ? nativeModule.cancelAllNotificationsWithIds
        : nativeModule.cancelTriggerNotificationsWithIds;
    expect(cancelMock.mock.lastCall[0]).toEqual(['resurfacing-1']);
  });

  it('skips a notification whose epochMs has passed', async () => {
    await createNotifeeScheduler().replaceSchedule([
      { ...notification, epochMs: 1 },
      notification,
    ]);

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });
});

it.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])(
  'maps authorizationStatus %i to %s',
  async (authorizationStatus, expected) => {
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus,
    });

    expect(await createNotifeeScheduler().getPermissionStatus()).toBe(expected);
  },
);

describe('subscribeToPresses', () => {
  const listener = jest.fn();

  async function subscribeListener(scheduler = createNotifeeScheduler()) {
    const unsubscribe = scheduler.subscribeToPresses(listener);
    await nativeModule.getInitialNotification();
    return unsubscribe;
  }

  it.each([
    [EventType.PRESS, [['2027-10-10']]],
    [EventType.DELIVERED, []],
  ])(
    'maps foreground event type %i to the calls %j',
    async (type, expected) => {
      const unsubscribe = await subscribeListener();

      emitForegroundEvent(type);
      unsubscribe();

      expect(listener.mock.calls).toEqual(expected);
    },
  );

  it('reports a background press that preceded the subscription', async () => {
    const registerSpy = jest.spyOn(notifee, 'onBackgroundEvent');
    const scheduler = createNotifeeScheduler();
    await registerSpy.mock.lastCall[0]({
      type: EventType.PRESS,
      detail: { notification: pressedNotification },
    });

    const unsubscribe = await subscribeListener(scheduler);
    unsubscribe();

    expect(listener.mock.calls).toEqual([['2027-10-10']]);
  });

  it('reports the initial notification once when it also arrives as an event', async () => {
    nativeModule.getInitialNotification.mockResolvedValue({
      notification: pressedNotification,
    });
    const unsubscribe = await subscribeListener();
    expect(listener).toHaveBeenCalledTimes(1);

    emitForegroundEvent(EventType.PRESS);
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
