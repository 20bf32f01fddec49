import type { CalendarDate } from '../calendar/calendarDate';
import { getLocalDate } from '../calendar/timestamp';
import {
  calculateScore,
  listScoredRounds,
  type Score,
} from '../training/accuracy';
import { getRunEndTimestamp, type SessionRun } from '../training/sessionRun';

export interface RunScore extends Score {
  run: SessionRun;
  /** The date on which the run finished. */
  date: CalendarDate;
}

/** Returns the runs that every training figure is based on: completed, with at least one scored round. */
export function listScoredRuns(runs: readonly SessionRun[]): SessionRun[] {
  return runs.filter(
    (run) => run.status === 'completed' && listScoredRounds(run).length > 0,
  );
}

/** Returns the score of each of scoredRuns, in the order that they finished. */
export function listRunScores(scoredRuns: readonly SessionRun[]): RunScore[] {
  return scoredRuns
    .map((run) => {
      const timestamp = getRunEndTimestamp(run);
      return {
        run,
        date: getLocalDate(timestamp),
        epochMs: Date.parse(timestamp),
      };
    })
    .sort((first, second) => first.epochMs - second.epochMs)
    .map(({ run, date }) => ({ run, date, ...calculateScore(run.rounds) }));
}
