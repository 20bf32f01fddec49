import { getCalendars } from 'expo-localization';

import { deviceClock } from '../deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function readTimeZone(deviceTimeZone: string | null) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: deviceTimeZone }]);
  return deviceClock.getTimeZone();
}

it('follows a change of the device time zone', () => {
  expect(['Asia/Tokyo', 'Europe/Lisbon'].map(readTimeZone)).toEqual([
    'Asia/Tokyo',
    'Europe/Lisbon',
  ]);
});

it.each(['Unknown/Zone', null])(
  'returns the process time zone when the device reports %s',
  (deviceTimeZone) => {
    expect(readTimeZone(deviceTimeZone)).toBe(
      new Intl.DateTimeFormat().resolvedOptions().timeZone,
    );
  },
);
