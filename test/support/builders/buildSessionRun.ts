import { randomUUID } from 'node:crypto';
import * as v from 'valibot';

import {
  sessionRunSchema,
  type Round,
  type SessionRun,
} from '../../../src/domain/training/sessionRun';

const DEFAULT_DATE = '2027-10-01';

/** Builds a hit on Coffee; with `hit: false`, the answer is Cloves. `date` is shorthand for 12:00 UTC. */
export function buildRound({
  date = DEFAULT_DATE,
  target = 'Coffee',
  hit = true,
  ...overrides
}: Partial<Round> & { date?: string } = {}): Round {
  const timestamp = `${date}T12:00:00+00:00`;
  return {
    target,
    answer: hit ? target : 'Cloves',
    hit,
    smelledAt: timestamp,
    recalledAt: timestamp,
    ...overrides,
  };
}

interface SessionRunOptions extends Partial<SessionRun> {
  /** Shorthand for every timestamp at 12:00 UTC. */
  date?: string;
  /** Shorthand for rounds: hitCount hits, then missCount misses. */
  hitCount?: number;
  missCount?: number;
}

/** Builds a completed run of the first blind session: foundations-07, or pantry-01 when shelfId is given. */
export function buildSessionRun({
  date = DEFAULT_DATE,
  hitCount = 0,
  missCount = 0,
  status = 'completed',
  ...overrides
}: SessionRunOptions = {}) {
  const timestamp = `${date}T12:00:00+00:00`;
  return v.parse(sessionRunSchema, {
    id: randomUUID(),
    sessionDefId: overrides.shelfId ? 'pantry-01' : 'foundations-07',
    status,
    startedAt: timestamp,
    finishedAt: status === 'completed' ? timestamp : null,
    rounds: Array.from({ length: hitCount + missCount }, (_, index) =>
      buildRound({ date, hit: index < hitCount }),
    ),
    ...overrides,
  });
}
