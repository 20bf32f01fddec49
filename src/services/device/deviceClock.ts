import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  // Hermes's Date keeps the time zone that the process started in.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
