import * as fc from 'fast-check';
import * as v from 'valibot';

import { assertProperty } from '../../../../test/support/properties';
import { toTimestamp } from '../../calendar/timeZone';
import { applyRunEvent, createRun, type RunEvent } from '../runEvents';
import { getRunStep, type RunnerState } from '../runStep';
import {
  FOUNDATIONS_ITEMS,
  getRoundCount,
  SESSION_DEFINITIONS,
} from '../sessionDefinitions';
import { sessionRunSchema, type SessionRun } from '../sessionRun';
import { countCompletedSessions, listSessionStates } from '../sessionStates';

const START_EPOCH_MS = Date.parse('2027-10-14T10:00:00Z');
const HIT: RunEvent = { type: 'markRound', hit: true };
const MISS: RunEvent = { type: 'markRound', hit: false };
const SNIFF: RunEvent = { type: 'sniffJar' };
const RECALL: RunEvent = { type: 'startRecall' };
const UNDO: RunEvent = { type: 'undoRound' };
const FINISH: RunEvent = { type: 'finishRun' };
const RESTART: RunEvent = { type: 'restartSniffing' };
const ANSWER_MINT: RunEvent = { type: 'selectAnswer', answer: 'Mint' };
const ANSWER_NULL: RunEvent = { type: 'selectAnswer', answer: null };
const TARGET_LEMON: RunEvent = { type: 'selectTarget', target: 'Lemon' };

/** Applies inputs to a new run. A number advances the clock by that many seconds. */
function simulateRun(sessionDefId: string, inputs: (RunEvent | number)[]) {
  let epochMs = START_EPOCH_MS;
  const getNow = () => toTimestamp(epochMs, 'UTC');
  const run = createRun({
    id: sessionDefId,
    sessionDefId,
    shelfId: null,
    items: FOUNDATIONS_ITEMS,
    startedAt: getNow(),
  });
  let state: RunnerState = { run, draft: null };
  for (const input of inputs) {
    if (typeof input === 'number') {
      epochMs += input * 1000;
    } else {
      state = applyRunEvent(state, input, getNow());
    }
  }
  return { ...state, step: getRunStep(state, epochMs) };
}

it('runs every definition to completion, each unlocking the next', () => {
  const runs: SessionRun[] = [];
  for (const definition of SESSION_DEFINITIONS) {
    const nextState = listSessionStates(runs).find(
      (state) => state.isUnlocked && !state.isCompleted,
    );
    const { run } = simulateRun(definition.id, [
      ...definition.sniffPrompts.map(() => SNIFF),
      ...(definition.delayMinutes === null
        ? []
        : [definition.delayMinutes * 60, RECALL]),
      ...definition.prompts.flatMap(() => [ANSWER_MINT, HIT]),
      FINISH,
    ]);
    runs.push(run);

    expect(nextState?.definition).toBe(definition);
    expect(run.status).toBe('completed');
  }

  expect(countCompletedSessions(listSessionStates(runs))).toBe(38);
});

it('keeps the run valid and within its round count for any inputs', () => {
  const inputArbitrary = fc.constantFrom<RunEvent | number>(
    HIT,
    MISS,
    SNIFF,
    RECALL,
    UNDO,
    RESTART,
    ANSWER_MINT,
    ANSWER_NULL,
    TARGET_LEMON,
    130,
    700,
  );
  assertProperty(
    fc.property(
      fc.constantFrom(...SESSION_DEFINITIONS),
      fc.array(inputArbitrary, { minLength: 60 }),
      (definition, inputs) => {
        const { run } = simulateRun(definition.id, inputs);

        expect(v.parse(sessionRunSchema, run)).toEqual(run);
        expect(
          run.rounds.length + run.pendingSniffTimestamps.length,
        ).toBeLessThanOrEqual(getRoundCount(definition));
      },
    ),
  );
});

it('ignores finishRun while rounds remain', () => {
  expect(simulateRun('foundations-01', [HIT, FINISH]).run.status).toBe(
    'inProgress',
  );
});

it('undoes the final round', () => {
  expect(simulateRun('foundations-01', [HIT, HIT, UNDO]).step).toMatchObject({
    type: 'observe',
    target: 'Lemon',
  });
});

describe('a blind round', () => {
  const listRounds = (...inputs: (RunEvent | number)[]) =>
    simulateRun('foundations-07', inputs).run.rounds;

  it('uses the answer as the target of a hit', () => {
    expect(listRounds(ANSWER_MINT, HIT)).toMatchObject([
      { target: 'Mint', answer: 'Mint', hit: true },
    ]);
  });

  it.each([HIT, MISS])(
    'records a null answer as a miss after %j',
    (markEvent) => {
      expect(listRounds(ANSWER_NULL, markEvent, TARGET_LEMON)).toMatchObject([
        { target: 'Lemon', answer: null, hit: false },
      ]);
    },
  );

  it('ignores a mark without an answer', () => {
    expect(listRounds(HIT)).toEqual([]);
  });

  it('keeps the answer when a miss is cancelled', () => {
    expect(
      listRounds(ANSWER_MINT, MISS, { type: 'cancelMiss' }, HIT),
    ).toMatchObject([{ target: 'Mint', hit: true }]);
  });

  it('has equal smelledAt and recalledAt', () => {
    const [round] = listRounds(10, ANSWER_MINT, 10, HIT);

    expect(round.smelledAt).toBe(round.recalledAt);
  });
});

describe('a memory run with two jars and a one-minute delay', () => {
  it.each([
    ['sniff', 'one jar', [SNIFF]],
    ['wait', 'both jars', [SNIFF, SNIFF]],
    [
      'wait',
      'a recall 59 seconds after the last jar',
      [SNIFF, 30, SNIFF, 59, RECALL],
    ],
    ['wait', 'the delay alone', [SNIFF, SNIFF, 600]],
    [
      'identify',
      'a recall at the end of the delay',
      [SNIFF, SNIFF, 60, RECALL],
    ],
    [
      'identify',
      'the first answer',
      [SNIFF, SNIFF, 60, RECALL, ANSWER_MINT, HIT],
    ],
    ['timedOut', 'over ten minutes', [SNIFF, SNIFF, 601]],
    ['timedOut', 'the clock is set back', [SNIFF, SNIFF, -3600]],
    ['identify', 'a timeout and a recall', [SNIFF, SNIFF, 601, RECALL]],
    ['sniff', 'a timeout and a restart', [SNIFF, SNIFF, 601, RESTART]],
    [
      'sniff',
      'answering the only jar smelled',
      [SNIFF, 601, RECALL, ANSWER_MINT, HIT],
    ],
  ])('is at the %s step after %s', (expectedType, _description, inputs) => {
    expect(simulateRun('foundations-12', inputs).step.type).toBe(expectedType);
  });

  it('records when each jar was smelled and when its answer was selected', () => {
    const { run } = simulateRun('foundations-12', [
      SNIFF,
      10,
      SNIFF,
      60,
      RECALL,
      ANSWER_MINT,
      5,
      HIT,
      ANSWER_MINT,
      HIT,
    ]);

    expect(run.rounds).toMatchObject([
      {
        smelledAt: '2027-10-14T10:00:00+00:00',
        recalledAt: '2027-10-14T10:01:10+00:00',
      },
      {
        smelledAt: '2027-10-14T10:00:10+00:00',
        recalledAt: '2027-10-14T10:01:15+00:00',
      },
    ]);
  });

  it('keeps smelledAt when a round is undone and answered again', () => {
    const { run } = simulateRun('foundations-12', [
      SNIFF,
      10,
      SNIFF,
      60,
      RECALL,
      ANSWER_MINT,
      HIT,
      UNDO,
      ANSWER_MINT,
      HIT,
    ]);

    expect(run.rounds).toMatchObject([
      { smelledAt: '2027-10-14T10:00:00+00:00' },
    ]);
  });
});
