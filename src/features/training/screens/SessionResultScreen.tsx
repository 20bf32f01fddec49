import type { ReactNode } from 'react';

import {
  EmptyState,
  NoResultsIllustration,
  Screen,
  StackHeader,
  type ScreenProps,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { RunSummary } from '../components/result/RunSummary';

export function SessionResultScreen({
  route,
}: ScreenProps<'SessionResult'>): ReactNode {
  const run = useAppStore((state) =>
    state.sessionRuns.find(({ id }) => id === route.params.runId),
  );
  if (run !== undefined) {
    return <RunSummary run={run} />;
  }
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        illustration={<NoResultsIllustration />}
        title="This result has gone"
        message="It is no longer part of your training history."
      />
    </Screen>
  );
}
