import { MS_PER_MINUTE, type Timestamp } from '../calendar/timestamp';
import { getItemAt } from '../collections/arrays';
import {
  getRoundCount,
  getSessionDefinition,
  isScoredSession,
} from './sessionDefinitions';
import type { SessionRun } from './sessionRun';

/** The inactivity after which the user may smell the jars of a memory run again. */
const MEMORY_TIMEOUT_MS = 10 * MS_PER_MINUTE;

/** The unsaved part of the current round. */
export interface RoundDraft {
  /** Null for "Can't tell". */
  answer: string | null;
  answeredAt: Timestamp;
  isMarkedMiss: boolean;
}

export interface RunnerState {
  run: SessionRun;
  /** Null until an answer is selected. */
  draft: RoundDraft | null;
}

export type RunStep =
  | { type: 'observe'; prompt: string; target: string }
  | { type: 'identify'; prompt: string }
  | { type: 'selectTarget' }
  | { type: 'sniff'; prompt: string; jarIndex: number }
  | { type: 'wait'; endEpochMs: number }
  | { type: 'timedOut' }
  | { type: 'finish' };

function getLatestEpochMs(
  timestamps: readonly (Timestamp | null | undefined)[],
): number {
  return Math.max(
    ...timestamps.flatMap((timestamp) =>
      timestamp ? Date.parse(timestamp) : [],
    ),
  );
}

function hasTimedOut({ run, draft }: RunnerState, nowEpochMs: number): boolean {
  const activityEpochMs = getLatestEpochMs([
    run.pendingSniffTimestamps.at(-1),
    run.recallStartedAt,
    run.rounds.at(-1)?.recalledAt,
    draft?.answeredAt,
  ]);
  // The absolute value also ends a delay after the device clock is set back.
  return Math.abs(nowEpochMs - activityEpochMs) > MEMORY_TIMEOUT_MS;
}

/** Returns the step that precedes recall in a memory run, or null during recall. */
function findMemoryStep(
  state: RunnerState,
  nowEpochMs: number,
): RunStep | null {
  const { sessionDefId, rounds, pendingSniffTimestamps, recallStartedAt } =
    state.run;
  const { sniffPrompts, delayMinutes } = getSessionDefinition(sessionDefId);
  if (delayMinutes === null) {
    return null;
  }
  const hasPendingJars = pendingSniffTimestamps.length > 0;
  if (hasPendingJars && hasTimedOut(state, nowEpochMs)) {
    return { type: 'timedOut' };
  }
  if (hasPendingJars && recallStartedAt !== null) {
    return null;
  }
  const jarIndex = rounds.length + pendingSniffTimestamps.length;
  const prompt = sniffPrompts[jarIndex];
  if (prompt !== undefined) {
    return { type: 'sniff', prompt, jarIndex };
  }
  return {
    type: 'wait',
    endEpochMs:
      getLatestEpochMs(pendingSniffTimestamps) + delayMinutes * MS_PER_MINUTE,
  };
}

/** Derives the step to show. Only `timedOut` depends on nowEpochMs, so time never advances a round. */
export function getRunStep(state: RunnerState, nowEpochMs: number): RunStep {
  const definition = getSessionDefinition(state.run.sessionDefId);
  const roundIndex = state.run.rounds.length;
  if (roundIndex >= getRoundCount(definition)) {
    return { type: 'finish' };
  }
  const prompt = getItemAt(definition.prompts, roundIndex);
  if (!isScoredSession(definition)) {
    const target = getItemAt(definition.targets, roundIndex);
    return { type: 'observe', prompt, target };
  }
  if (state.draft?.isMarkedMiss) {
    return { type: 'selectTarget' };
  }
  return findMemoryStep(state, nowEpochMs) ?? { type: 'identify', prompt };
}
