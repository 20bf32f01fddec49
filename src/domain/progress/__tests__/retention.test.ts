import {
  buildRound,
  buildSessionRun,
} from '../../../../test/support/builders/buildSessionRun';
import type { Round } from '../../training/sessionRun';
import { findLongestRetention } from '../retention';

function buildMemoryRun(overrides: Partial<Round>) {
  return buildSessionRun({
    sessionDefId: 'foundations-11',
    rounds: [buildRound({ smelledAt: '2027-10-09T12:00:00Z', ...overrides })],
  });
}

it('subtracts smelledAt from recalledAt on a hit', () => {
  const run = buildMemoryRun({
    target: 'Cloves',
    recalledAt: '2027-10-09T12:03:20Z',
  });

  expect(findLongestRetention([run])).toEqual({
    gapMs: 200_000,
    itemName: 'Cloves',
    date: '2027-10-09',
  });
});

it('returns the longest gap of all runs', () => {
  const runs = ['12:01', '12:04', '12:02'].map((time) =>
    buildMemoryRun({ recalledAt: `2027-10-09T${time}:00Z` }),
  );

  expect(findLongestRetention(runs)?.gapMs).toBe(240_000);
});

it('ignores a longer gap on a miss', () => {
  const runs = [
    buildMemoryRun({ recalledAt: '2027-10-09T12:01:00Z' }),
    buildMemoryRun({ recalledAt: '2027-10-09T12:05:00Z', hit: false }),
  ];

  expect(findLongestRetention(runs)?.gapMs).toBe(60_000);
});

it('keeps the first of two equal gaps', () => {
  const runs = ['Mint', 'Lemon'].map((target) =>
    buildMemoryRun({ target, recalledAt: '2027-10-09T12:01:00Z' }),
  );

  expect(findLongestRetention(runs)?.itemName).toBe('Mint');
});

it('returns null when every hit is blind', () => {
  expect(findLongestRetention([buildSessionRun({ hitCount: 4 })])).toBeNull();
});

it('ignores a hit whose recalledAt precedes its smelledAt', () => {
  expect(
    findLongestRetention([
      buildMemoryRun({ recalledAt: '2027-10-09T11:00:00Z' }),
    ]),
  ).toBeNull();
});

it('measures elapsed time across a clock change', () => {
  const run = buildMemoryRun({
    smelledAt: '2027-03-28T00:59:00+00:00',
    recalledAt: '2027-03-28T02:01:00+01:00',
  });

  expect(findLongestRetention([run])?.gapMs).toBe(120_000);
});

it('dates a gap across midnight by recalledAt', () => {
  const run = buildMemoryRun({
    smelledAt: '2027-10-09T23:59:00+09:00',
    recalledAt: '2027-10-10T00:01:00+09:00',
  });

  expect(findLongestRetention([run])?.date).toBe('2027-10-10');
});
