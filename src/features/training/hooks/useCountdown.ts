import { useEffect } from 'react';

import { MS_PER_SECOND } from '../../../domain/calendar/timestamp';
import { triggerHaptic } from '../../../shared';
import { useCurrentEpochMs } from './useCurrentEpochMs';

/** Returns the seconds left until endEpochMs, and triggers a haptic when they reach 0. */
export function useCountdown(endEpochMs: number): number {
  const remainingMs = endEpochMs - useCurrentEpochMs();
  const remainingSeconds = Math.max(0, Math.floor(remainingMs / MS_PER_SECOND));
  const hasEnded = remainingSeconds === 0;

  useEffect(() => {
    if (hasEnded) {
      triggerHaptic('warning');
    }
  }, [hasEnded]);

  return remainingSeconds;
}
