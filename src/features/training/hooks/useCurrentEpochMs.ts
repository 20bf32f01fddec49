import { useSyncExternalStore } from 'react';

import { MS_PER_SECOND } from '../../../domain/calendar/timestamp';
import { useDependencies } from '../../../store/StoreContext';

const POLL_INTERVAL_MS = 250;

function subscribeToInterval(callback: () => void): () => void {
  const intervalId = setInterval(callback, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the time truncated to seconds, like a Timestamp, and rerenders when it changes. */
export function useCurrentEpochMs(): number {
  const { clock } = useDependencies();
  return useSyncExternalStore(
    subscribeToInterval,
    () => Math.floor(clock.getEpochMs() / MS_PER_SECOND) * MS_PER_SECOND,
  );
}
