import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { listScoredRuns } from '../../../domain/progress/scoredRuns';
import { formatCount } from '../../../domain/text/textFormat';
import { Screen, TabHeader } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { EmptyProgress } from '../components/EmptyProgress';
import { ProgressCards } from '../components/ProgressCards';

export function ProgressScreen(): ReactNode {
  // Compared item by item, so that saving a round of an unfinished run recalculates nothing.
  const scoredRuns = useAppStore(
    useShallow((state) => listScoredRuns(state.sessionRuns)),
  );
  const isEmpty = scoredRuns.length === 0;
  const subtitle = isEmpty
    ? 'No scored sessions yet'
    : formatCount(scoredRuns.length, 'scored session');

  return (
    <Screen header={<TabHeader title="Progress" subtitle={subtitle} />}>
      {isEmpty ? <EmptyProgress /> : <ProgressCards scoredRuns={scoredRuns} />}
    </Screen>
  );
}
