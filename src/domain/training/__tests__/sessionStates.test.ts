import { buildSessionRun } from '../../../../test/support/builders/buildSessionRun';
import {
  calculateAccuracy,
  calculateScore,
  listScoredRounds,
} from '../accuracy';
import type { SessionRun } from '../sessionRun';
import { findUnlockedSession, listSessionStates } from '../sessionStates';

function listUnlockedIds(runs: SessionRun[]) {
  return listSessionStates(runs)
    .filter((state) => state.isUnlocked)
    .map((state) => state.definition.id);
}

function getBestScore(runs: SessionRun[]) {
  return listSessionStates(runs).find(
    ({ definition }) => definition.id === 'foundations-07',
  )?.bestScore;
}

describe('unlocking', () => {
  it('starts with the first session of each track', () => {
    expect(listUnlockedIds([])).toEqual(['foundations-01', 'pantry-01']);
  });

  it('unlocks only the next session of the same track', () => {
    expect(
      listUnlockedIds([buildSessionRun({ sessionDefId: 'pantry-01' })]),
    ).toEqual(['foundations-01', 'pantry-01', 'pantry-02']);
  });

  it.each(['inProgress', 'abandoned'] as const)(
    'ignores an %s run',
    (status) => {
      expect(
        listUnlockedIds([
          buildSessionRun({ sessionDefId: 'pantry-01', status }),
        ]),
      ).not.toContain('pantry-02');
    },
  );

  it('attributes the unlock to the earlier instant, whatever its offset', () => {
    const runs = [
      buildSessionRun({ finishedAt: '2027-10-01T10:00:00+00:00' }),
      buildSessionRun({ finishedAt: '2027-10-01T18:00:00+09:00' }),
    ];

    expect(runs.map((run) => findUnlockedSession(run, runs)?.id)).toEqual([
      undefined,
      'foundations-08',
    ]);
  });

  it('unlocks nothing at the end of a track', () => {
    const run = buildSessionRun({ sessionDefId: 'foundations-14' });

    expect(findUnlockedSession(run, [run])).toBeNull();
  });
});

describe('accuracy', () => {
  it('divides hits by scored rounds', () => {
    const { rounds } = buildSessionRun({ hitCount: 7, missCount: 1 });

    expect(calculateAccuracy(calculateScore(rounds))).toBe(0.875);
  });

  it.each([
    ['attention', 'foundations-01', 0],
    ['description', 'foundations-04', 0],
    ['blind', 'foundations-07', 2],
    ['memory', 'foundations-12', 2],
  ])(
    'of two %s rounds in %s, scores %i',
    (_kind, sessionDefId, expectedCount) => {
      expect(
        listScoredRounds(buildSessionRun({ sessionDefId, hitCount: 2 })),
      ).toHaveLength(expectedCount);
    },
  );
});

describe('bestScore', () => {
  it('is the highest accuracy among completed runs', () => {
    expect(
      getBestScore([
        buildSessionRun({ hitCount: 1, missCount: 3 }),
        buildSessionRun({ hitCount: 3, missCount: 1 }),
        buildSessionRun({ hitCount: 2, missCount: 2 }),
        buildSessionRun({ hitCount: 4, status: 'abandoned' }),
        buildSessionRun({ hitCount: 2, status: 'inProgress' }),
      ]),
    ).toEqual({ hitCount: 3, roundCount: 4 });
  });

  it('is null for a completed run without rounds', () => {
    expect(getBestScore([buildSessionRun({ finishedAt: null })])).toBeNull();
  });
});
