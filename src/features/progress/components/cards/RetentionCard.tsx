import type { ReactNode } from 'react';

import { formatCompactDate } from '../../../../domain/calendar/dateFormat';
import { formatDuration } from '../../../../domain/progress/progressFormat';
import { findLongestRetention } from '../../../../domain/progress/retention';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { AppText } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { StatCard } from './StatCard';

export function RetentionCard({
  scoredRuns,
}: {
  scoredRuns: readonly SessionRun[];
}): ReactNode {
  const today = useAppStore((state) => state.today);
  const retention = findLongestRetention(scoredRuns);
  return (
    <StatCard label="Longest memory" testID="retention-card">
      <AppText variant="cardTitle">
        {retention === null ? '—' : formatDuration(retention.gapMs)}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {retention === null
          ? 'Starts with your first hit in a memory session'
          : `${retention.itemName}, picked right on ${formatCompactDate(retention.date, today)}`}
      </AppText>
    </StatCard>
  );
}
