import { useState } from 'react';

import {
  applyRunEvent,
  type RunEvent,
} from '../../../domain/training/runEvents';
import {
  getRunStep,
  type RunnerState,
  type RunStep,
} from '../../../domain/training/runStep';
import type { SessionRun } from '../../../domain/training/sessionRun';
import { getCurrentTimestamp } from '../../../services/clock';
import { triggerHaptic, useAsyncAction } from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';
import { useCurrentEpochMs } from './useCurrentEpochMs';

export type DispatchRunEvent = (event: RunEvent) => void;

interface Runner extends RunnerState {
  step: RunStep;
  dispatch: DispatchRunEvent;
  /** Null unless the last write failed. */
  retrySave: (() => void) | null;
}

function triggerTransitionHaptic(
  previousRun: SessionRun,
  nextRun: SessionRun,
): void {
  const recordedRound = nextRun.rounds[previousRun.rounds.length];
  if (recordedRound === undefined) {
    triggerHaptic('selection');
  } else {
    triggerHaptic(recordedRound.hit ? 'success' : 'warning');
  }
}

/** Runs the state machine from initialRun. A state that changes the run is shown only after it is saved. */
export function useRunner(initialRun: SessionRun): Runner {
  const { clock } = useDependencies();
  const saveSessionRun = useAppStore((state) => state.saveSessionRun);
  const nowEpochMs = useCurrentEpochMs();
  const [state, setState] = useState<RunnerState>({
    run: initialRun,
    draft: null,
  });
  const [attemptedState, setAttemptedState] = useState(state);

  const commitAction = useAsyncAction(async (nextState: RunnerState) => {
    setAttemptedState(nextState);
    if (nextState.run !== state.run) {
      await saveSessionRun(nextState.run);
    }
    triggerTransitionHaptic(state.run, nextState.run);
    setState(nextState);
  }, null);

  return {
    ...state,
    step: getRunStep(state, nowEpochMs),
    dispatch: (event) =>
      commitAction.run(applyRunEvent(state, event, getCurrentTimestamp(clock))),
    retrySave: commitAction.hasFailed
      ? () => commitAction.run(attemptedState)
      : null,
  };
}
