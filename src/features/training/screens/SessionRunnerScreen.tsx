import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import {
  isMissingItems,
  resolveRunItems,
} from '../../../domain/training/runItems';
import { getSessionDefinition } from '../../../domain/training/sessionDefinitions';
import { findActiveRun } from '../../../domain/training/sessionStates';
import type { ScreenProps } from '../../../shared';
import { DoubleTapGuard } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { RunSummary } from '../components/result/RunSummary';
import { ActiveRun } from '../components/runner/ActiveRun';
import { MissingItemsNotice } from '../components/runner/MissingItemsNotice';
import { FullDisclaimer } from '../components/setup/FullDisclaimer';
import { SessionSetup } from '../components/setup/SessionSetup';

export function SessionRunnerScreen({
  route,
}: ScreenProps<'SessionRunner'>): ReactNode {
  const { sessionDefId, shelfId } = route.params;
  const runs = useAppStore((state) => state.sessionRuns);
  const storedShelves = useAppStore((state) => state.pantryShelves);
  const isDisclaimerSeen = useAppStore(
    (state) => state.settings.disclaimerSeen,
  );
  const [runId] = useState(
    () =>
      findActiveRun(runs.filter((run) => run.sessionDefId === sessionDefId))
        ?.id ?? randomUUID(),
  );
  const storedRun = runs.find((run) => run.id === runId);

  if (storedRun === undefined) {
    return (
      <DoubleTapGuard layoutKey={isDisclaimerSeen ? 'setup' : 'disclaimer'}>
        {isDisclaimerSeen ? (
          <SessionSetup
            runId={runId}
            definition={getSessionDefinition(sessionDefId)}
            initialShelfId={shelfId}
          />
        ) : (
          <FullDisclaimer />
        )}
      </DoubleTapGuard>
    );
  }
  if (storedRun.status === 'completed') {
    return (
      <DoubleTapGuard layoutKey="summary">
        <RunSummary run={storedRun} />
      </DoubleTapGuard>
    );
  }
  const run = resolveRunItems(storedRun, storedShelves);
  return run.shelfId !== null && isMissingItems(run) ? (
    <MissingItemsNotice run={storedRun} shelfId={run.shelfId} />
  ) : (
    <ActiveRun initialRun={run} />
  );
}
