import { getCalendars } from 'expo-localization';

import type { Clock } from '../clock';

const resolvedTimeZones = new Map<string | undefined, string>();

function getSupportedTimeZone(timeZone: string | undefined): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    // Hermes on iOS throws a RangeError for some aliases, such as US/Pacific.
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}

function resolveTimeZone(timeZone: string | undefined): string {
  const resolvedTimeZone =
    resolvedTimeZones.get(timeZone) ?? getSupportedTimeZone(timeZone);
  resolvedTimeZones.set(timeZone, resolvedTimeZone);
  return resolvedTimeZone;
}

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),
  // Hermes's Date keeps the time zone that the process started in.
  getTimeZone: () => resolveTimeZone(getCalendars()[0].timeZone ?? undefined),
};
