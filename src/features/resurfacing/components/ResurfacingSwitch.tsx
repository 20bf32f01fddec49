import type { ReactNode } from 'react';

import type { CalendarDate } from '../../../domain/calendar/calendarDate';
import { formatShortDate } from '../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../domain/calendar/timestamp';
import type { Entry } from '../../../domain/diary/entry';
import { getNextResurfacingDate } from '../../../domain/resurfacing/resurfacingDays';
import { getCurrentTimestamp } from '../../../services/clock';
import { RowGroup, SwitchRow, useAsyncAction } from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';

function formatStatus(entry: Entry, today: CalendarDate): string {
  if (!entry.isResurfacingEnabled) {
    return 'It stays in your Stream and will not come back';
  }
  const nextDate = getNextResurfacingDate(
    getLocalDate(entry.occurredAt),
    today,
  );
  return nextDate === today
    ? 'Returning today'
    : `Next returns on ${formatShortDate(nextDate)}`;
}

export function ResurfacingSwitch({ entry }: { entry: Entry }): ReactNode {
  const { clock } = useDependencies();
  const today = useAppStore((state) => state.today);
  const saveEntry = useAppStore((state) => state.saveEntry);
  const toggleAction = useAsyncAction((isResurfacingEnabled: boolean) =>
    saveEntry({
      ...entry,
      isResurfacingEnabled,
      updatedAt: getCurrentTimestamp(clock),
    }),
  );

  return (
    <RowGroup>
      <SwitchRow
        title="Let this smell return"
        subtitle={formatStatus(entry, today)}
        value={entry.isResurfacingEnabled}
        onChange={toggleAction.run}
      />
    </RowGroup>
  );
}
