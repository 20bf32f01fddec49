import { useEffect } from 'react';

import { useForegroundEffect } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';

/** Lets the queries of the visible screen run first, and merges rapid changes. */
const REBUILD_DEBOUNCE_MS = 250;

/** Rebuilds the notification schedule at launch, on foregrounding and when an input changes. */
export function useScheduleRebuild(): void {
  const rebuildSchedule = useAppStore(
    (state) => state.rebuildNotificationSchedule,
  );
  const entryRevision = useAppStore((state) => state.queryRevisions.entries);
  const settings = useAppStore((state) => state.settings);
  const timeZone = useAppStore((state) => state.timeZone);
  const today = useAppStore((state) => state.today);

  useForegroundEffect(rebuildSchedule);

  useEffect(() => {
    const timeoutId = setTimeout(rebuildSchedule, REBUILD_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [rebuildSchedule, entryRevision, settings, timeZone, today]);
}
