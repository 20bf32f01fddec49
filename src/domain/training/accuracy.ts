import { getSessionDefinition, isScoredSession } from './sessionDefinitions';
import type { Round, SessionRun } from './sessionRun';

export interface Score {
  hitCount: number;
  roundCount: number;
}

/** Returns the rounds of a blind or memory run, whatever its status, and none for other kinds. */
export function listScoredRounds(run: SessionRun): Round[] {
  return isScoredSession(getSessionDefinition(run.sessionDefId))
    ? run.rounds
    : [];
}

export function calculateScore(rounds: readonly Round[]): Score {
  return {
    hitCount: rounds.filter((round) => round.hit).length,
    roundCount: rounds.length,
  };
}

/** Returns a ratio from 0 to 1, and 0 when roundCount is 0. */
export function calculateAccuracy({ hitCount, roundCount }: Score): number {
  return roundCount === 0 ? 0 : hitCount / roundCount;
}
