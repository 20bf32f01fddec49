import { useEffect } from 'react';

import { MS_PER_MINUTE } from '../../domain/calendar/timestamp';
import { useAppStore, useDependencies } from '../../store/StoreContext';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Refreshes today, the time zone and the regional settings on foregrounding
 * and on each minute boundary, which covers midnight in every time zone.
 */
export function useDeviceStateSync(): void {
  const { clock } = useDependencies();
  const refreshDeviceState = useAppStore((state) => state.refreshDeviceState);

  useForegroundEffect(refreshDeviceState);

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function scheduleRefresh(): void {
      const delayMs = MS_PER_MINUTE - (clock.getEpochMs() % MS_PER_MINUTE);
      timeoutId = setTimeout(() => {
        refreshDeviceState();
        scheduleRefresh();
      }, delayMs);
    }
    scheduleRefresh();
    return () => clearTimeout(timeoutId);
  }, [clock, refreshDeviceState]);
}
