import type { Timestamp } from '../calendar/timestamp';
import { getRunStep, type RunnerState } from './runStep';
import { getSessionDefinition } from './sessionDefinitions';
import type { SessionRun } from './sessionRun';

export type RunEvent =
  | { type: 'selectAnswer'; answer: string | null }
  | { type: 'markRound'; hit: boolean }
  | { type: 'selectTarget'; target: string }
  | { type: 'cancelMiss' }
  | { type: 'undoRound' }
  | { type: 'sniffJar' }
  | { type: 'startRecall' }
  | { type: 'restartSniffing' }
  | { type: 'finishRun' };

export function createRun(
  fields: Pick<
    SessionRun,
    'id' | 'sessionDefId' | 'shelfId' | 'items' | 'startedAt'
  >,
): SessionRun {
  return {
    ...fields,
    status: 'inProgress',
    finishedAt: null,
    rounds: [],
    pendingSniffTimestamps: [],
    recallStartedAt: null,
  };
}

export function abandonRun(run: SessionRun, now: Timestamp): SessionRun {
  return { ...run, status: 'abandoned', finishedAt: now };
}

function updateRun(run: SessionRun, changes: Partial<SessionRun>): RunnerState {
  return { run: { ...run, ...changes }, draft: null };
}

function recordRound(
  { run, draft }: RunnerState,
  target: string,
  hit: boolean,
  now: Timestamp,
): RunnerState {
  const answer = draft?.answer ?? null;
  const recalledAt = draft?.answeredAt ?? now;
  const [smelledAt = recalledAt, ...pendingSniffTimestamps] =
    run.pendingSniffTimestamps;
  return updateRun(run, {
    rounds: [...run.rounds, { target, answer, hit, smelledAt, recalledAt }],
    pendingSniffTimestamps,
  });
}

function markRound(
  state: RunnerState,
  hit: boolean,
  now: Timestamp,
): RunnerState {
  const { run, draft } = state;
  const step = getRunStep(state, Date.parse(now));
  if (step.type === 'observe') {
    return recordRound(state, step.target, hit, now);
  }
  if (step.type !== 'identify' || draft === null) {
    return state;
  }
  if (hit && draft.answer !== null) {
    return recordRound(state, draft.answer, true, now);
  }
  return { run, draft: { ...draft, isMarkedMiss: true } };
}

function undoRound(state: RunnerState, now: Timestamp): RunnerState {
  const { run } = state;
  const lastRound = run.rounds.at(-1);
  if (lastRound === undefined) {
    return state;
  }
  const rounds = run.rounds.slice(0, -1);
  if (getSessionDefinition(run.sessionDefId).kind !== 'memory') {
    return updateRun(run, { rounds });
  }
  return updateRun(run, {
    rounds,
    pendingSniffTimestamps: [
      lastRound.smelledAt,
      ...run.pendingSniffTimestamps,
    ],
    recallStartedAt: now,
  });
}

/** Returns the state after event, or state itself when event does not apply to the current step. */
export function applyRunEvent(
  state: RunnerState,
  event: RunEvent,
  now: Timestamp,
): RunnerState {
  const { run, draft } = state;
  const nowEpochMs = Date.parse(now);
  const step = getRunStep(state, nowEpochMs);
  switch (event.type) {
    case 'selectAnswer':
      return step.type === 'identify' || step.type === 'observe'
        ? {
            run,
            draft: {
              answer: event.answer,
              answeredAt: now,
              isMarkedMiss: false,
            },
          }
        : state;
    case 'markRound':
      return markRound(state, event.hit, now);
    case 'selectTarget':
      return step.type === 'selectTarget'
        ? recordRound(state, event.target, false, now)
        : state;
    case 'cancelMiss':
      return draft ? { run, draft: { ...draft, isMarkedMiss: false } } : state;
    case 'undoRound':
      return undoRound(state, now);
    case 'sniffJar':
      return step.type === 'sniff'
        ? updateRun(run, {
            pendingSniffTimestamps: [...run.pendingSniffTimestamps, now],
            recallStartedAt: null,
          })
        : state;
    case 'startRecall':
      return step.type === 'timedOut' ||
        (step.type === 'wait' && nowEpochMs >= step.endEpochMs)
        ? updateRun(run, { recallStartedAt: now })
        : state;
    case 'restartSniffing':
      return step.type === 'timedOut'
        ? updateRun(run, { pendingSniffTimestamps: [], recallStartedAt: null })
        : state;
    case 'finishRun':
      return step.type === 'finish'
        ? updateRun(run, { status: 'completed', finishedAt: now })
        : state;
  }
}
