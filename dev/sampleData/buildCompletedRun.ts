import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import { MS_PER_MINUTE } from '../../src/domain/calendar/timestamp';
import { createRange } from '../../src/domain/collections/arrays';
import {
  getDefaultShelfId,
  getRoundCount,
  isScoredSession,
  type SessionDefinition,
} from '../../src/domain/training/sessionDefinitions';
import type { Round, SessionRun } from '../../src/domain/training/sessionRun';

const ROUND_DURATION_MS = 25_000;

interface CompletedRunOptions {
  id: string;
  definition: SessionDefinition;
  items: string[];
  date: CalendarDate;
  getOutcome: (roundIndex: number) => Pick<Round, 'target' | 'answer'>;
}

/** Returns a run on the default shelf of definition that starts at 18:00 UTC on date. */
export function buildCompletedRun({
  id,
  definition,
  items,
  date,
  getOutcome,
}: CompletedRunOptions): SessionRun {
  const startEpochMs = Date.parse(`${date}T18:00:00Z`);
  const getTimestamp = (elapsedMs: number): string =>
    `${new Date(startEpochMs + elapsedMs).toISOString().slice(0, 19)}+00:00`;
  const retentionMs =
    definition.delayMinutes === null
      ? 0
      : definition.delayMinutes * MS_PER_MINUTE + ROUND_DURATION_MS;
  const rounds = createRange(getRoundCount(definition)).map((index) => {
    const { target, answer } = getOutcome(index);
    return {
      target,
      answer: isScoredSession(definition) ? answer : null,
      hit: target === answer,
      smelledAt: getTimestamp(index * ROUND_DURATION_MS),
      recalledAt: getTimestamp(index * ROUND_DURATION_MS + retentionMs),
    };
  });
  return {
    id,
    sessionDefId: definition.id,
    shelfId: getDefaultShelfId(definition),
    status: 'completed',
    startedAt: getTimestamp(0),
    finishedAt: getTimestamp(rounds.length * ROUND_DURATION_MS + retentionMs),
    rounds,
    items,
    pendingSniffTimestamps: [],
    recallStartedAt: null,
  };
}
