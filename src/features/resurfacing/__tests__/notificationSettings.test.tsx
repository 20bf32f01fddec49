import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  openFirstEntry,
  startEntry,
} from '../../../../test/support/diaryActions';
import {
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

/** Resurfaces from 11 to 17 October 2027, with its anniversary on the 16th. */
const entries = [buildEntry({ date: '2021-10-16' })];

function renderEnabledApp(options = {}) {
  return renderApp({
    entries,
    settings: { isNotificationEnabled: true },
    permissionStatus: 'granted',
    ...options,
  });
}

function expectNextTrigger(
  { notificationScheduler },
  timestamp: string | undefined,
) {
  return waitFor(() => {
    const [notification] =
      notificationScheduler.store.getState().pendingNotifications;
    expect(notification?.epochMs).toBe(timestamp && Date.parse(timestamp));
  });
}

describe('invitation', () => {
  it('does not request permission at launch', async () => {
    const { notificationScheduler, foregroundApp } = await renderApp({
      entries,
    });
    await foregroundApp();

    expect(await notificationScheduler.getPermissionStatus()).toBe(
      'undetermined',
    );
  });

  it('schedules notifications when accepted', async () => {
    const app = await renderApp({ entries });

    await pressButton('Remind me');

    await expectNextTrigger(app, '2027-10-15T09:00+01:00');
  });

  it('stays dismissed after a relaunch', async () => {
    const { relaunchApp } = await renderApp({ entries });
    await pressButton('Not now');

    await relaunchApp();

    expect(screen.queryByText('Hear when a smell returns')).toBeNull();
  });
});

describe('with a pending schedule', () => {
  let app;

  beforeEach(async () => {
    app = await renderEnabledApp();
    await expectNextTrigger(app, '2027-10-15T09:00+01:00');
  });

  it('shows the next date in Settings', async () => {
    await pressButton('Settings');

    expect(
      screen.getByText('Around 09:00 · next one tomorrow'),
    ).toBeOnTheScreen();
  });

  it('clears the schedule when switched off', async () => {
    await pressButton('Settings');
    await pressByRole('switch', /Tell me when/);

    await expectNextTrigger(app, undefined);
  });

  it('skips to the anniversary when Anniversaries only is switched on', async () => {
    await pressButton('Settings');
    await pressByRole('switch', /Anniversaries only/);

    await expectNextTrigger(app, '2027-10-16T09:00+01:00');
  });

  it('reschedules after a time change', async () => {
    await pressButton('Settings');
    await pressButton(/Time of day/);
    fireEvent(screen.getByText('Done'), 'confirm', { hours: 20, minutes: 30 });

    await expectNextTrigger(app, '2027-10-14T20:30+01:00');
  });

  it('reschedules on foregrounding in another time zone', async () => {
    app.clock.setTimeZone('Asia/Tokyo');
    await app.foregroundApp();

    await expectNextTrigger(app, '2027-10-15T09:00+09:00');
  });

  it('drops an entry whose resurfacing is disabled', async () => {
    await openFirstEntry();
    await pressByRole('switch', /Let this smell return/);

    await expectNextTrigger(app, undefined);
  });

  it('drops a deleted entry', async () => {
    await openFirstEntry();
    await pressButton('Edit');
    await pressButton('Delete');
    await pressButton('Delete smell');

    await expectNextTrigger(app, undefined);
  });

  it('does not start a rebuild while another is pending', async () => {
    const replaceSpy = jest
      .spyOn(app.notificationScheduler, 'replaceSchedule')
      .mockReturnValue(new Promise(jest.fn()));

    await app.foregroundApp();
    await app.foregroundApp();

    expect(replaceSpy).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['never resolves', () => new Promise(jest.fn())],
    ['rejects', () => Promise.reject(new Error('scheduler failed'))],
  ])(
    'saves an entry when the rebuild %s',
    async (_outcome, replaceSchedule) => {
      jest
        .spyOn(app.notificationScheduler, 'replaceSchedule')
        .mockImplementation(replaceSchedule);
      await app.foregroundApp();

      await startEntry('Bonfire');
      await pressButton('Save');

      expect(screen.getByText('Bonfire')).toBeOnTheScreen();
    },
  );

  it('reports a failed rebuild in Settings', async () => {
    jest
      .spyOn(app.notificationScheduler, 'replaceSchedule')
      .mockRejectedValue(new Error('scheduler failed'));
    await app.foregroundApp();

    await pressButton('Settings');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be updated/);
  });
});

it('schedules a newly saved entry', async () => {
  const app = await renderEnabledApp({ entries: [] });

  await startEntry('Bonfire');
  await pressButton('Save');

  await expectNextTrigger(app, '2028-10-09T09:00+01:00');
});

it('shows a note when permission is denied', async () => {
  await renderApp({ permissionStatus: 'denied' });

  await pressButton('Settings');
  await pressByRole('switch', /Tell me when/);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /turned off on this phone/,
  );
});

it('schedules on foregrounding after permission is granted in the system settings', async () => {
  const app = await renderEnabledApp({ permissionStatus: 'denied' });
  await pressButton('Settings');

  await pressButton('Open phone settings');
  await app.foregroundApp();

  await expectNextTrigger(app, '2027-10-15T09:00+01:00');
});
