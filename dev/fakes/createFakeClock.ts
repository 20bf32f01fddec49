import type { Clock } from '../../src/services/clock';

interface FakeClock extends Clock {
  setTime: (timestamp: string) => void;
  setTimeZone: (timeZone: string) => void;
}

export function createFakeClock(
  initialTimestamp: string,
  initialTimeZone: string,
): FakeClock {
  let epochMs = Date.parse(initialTimestamp);
  let currentTimeZone = initialTimeZone;
  return {
    getEpochMs: () => epochMs,
    getTimeZone: () => currentTimeZone,
    setTime(timestamp) {
      epochMs = Date.parse(timestamp);
    },
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}
