import { groupBy } from '../collections/arrays';
import {
  calculateAccuracy,
  calculateScore,
  listScoredRounds,
  type Score,
} from './accuracy';
import {
  getSessionDefinition,
  SESSION_DEFINITIONS,
  type SessionDefinition,
} from './sessionDefinitions';
import { getRunEndTimestamp, type SessionRun } from './sessionRun';

export interface SessionState {
  definition: SessionDefinition;
  isUnlocked: boolean;
  isCompleted: boolean;
  /** The most recently started run that is in progress. */
  activeRun: SessionRun | null;
  /** Null until a completed run has scored rounds. */
  bestScore: Score | null;
}

function findAdjacentDefinition(
  { track, index }: SessionDefinition,
  offset: 1 | -1,
): SessionDefinition | null {
  return (
    SESSION_DEFINITIONS.find(
      (other) => other.track === track && other.index === index + offset,
    ) ?? null
  );
}

function findBestScore(runs: readonly SessionRun[]): Score | null {
  const [bestScore = null] = runs
    .map((run) => calculateScore(listScoredRounds(run)))
    .filter(({ roundCount }) => roundCount > 0)
    .sort(
      (first, second) => calculateAccuracy(second) - calculateAccuracy(first),
    );
  return bestScore;
}

/** Returns the most recently started of the runs that are in progress, or null. */
export function findActiveRun(runs: readonly SessionRun[]): SessionRun | null {
  const [activeRun = null] = runs
    .filter((run) => run.status === 'inProgress')
    .sort(
      (first, second) =>
        Date.parse(second.startedAt) - Date.parse(first.startedAt),
    );
  return activeRun;
}

/** Returns one state for each of SESSION_DEFINITIONS, in the same order. */
export function listSessionStates(runs: readonly SessionRun[]): SessionState[] {
  const runsBySessionId = groupBy(runs, (run) => run.sessionDefId);
  const listRuns = ({ id }: SessionDefinition): SessionRun[] =>
    runsBySessionId.get(id) ?? [];
  const listCompletedRuns = (definition: SessionDefinition): SessionRun[] =>
    listRuns(definition).filter((run) => run.status === 'completed');

  return SESSION_DEFINITIONS.map((definition) => {
    const completedRuns = listCompletedRuns(definition);
    const isCompleted = completedRuns.length > 0;
    const previous = findAdjacentDefinition(definition, -1);
    return {
      definition,
      isUnlocked:
        isCompleted ||
        previous === null ||
        listCompletedRuns(previous).length > 0,
      isCompleted,
      activeRun: findActiveRun(listRuns(definition)),
      bestScore: findBestScore(completedRuns),
    };
  });
}

export function countCompletedSessions(
  states: readonly SessionState[],
): number {
  return states.filter((state) => state.isCompleted).length;
}

function getEndEpochMs(run: SessionRun): number {
  return Date.parse(getRunEndTimestamp(run));
}

/** Returns the session that completedRun unlocked, or null when it is a replay or ends its track. */
export function findUnlockedSession(
  completedRun: SessionRun,
  runs: readonly SessionRun[],
): SessionDefinition | null {
  const isReplay = runs.some(
    (run) =>
      run.sessionDefId === completedRun.sessionDefId &&
      run.status === 'completed' &&
      getEndEpochMs(run) < getEndEpochMs(completedRun),
  );
  return isReplay
    ? null
    : findAdjacentDefinition(
        getSessionDefinition(completedRun.sessionDefId),
        1,
      );
}
