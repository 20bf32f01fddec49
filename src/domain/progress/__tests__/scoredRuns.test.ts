import { buildSessionRun } from '../../../../test/support/builders/buildSessionRun';
import { listRunScores, listScoredRuns } from '../scoredRuns';

describe('listScoredRuns', () => {
  it.each([
    ['blind', 'foundations-07'],
    ['memory', 'foundations-11'],
  ])('includes a completed %s run', (_kind, sessionDefId) => {
    const run = buildSessionRun({ sessionDefId, hitCount: 1 });

    expect(listScoredRuns([run])).toEqual([run]);
  });

  it.each([
    ['attention', 'foundations-01'],
    ['description', 'foundations-04'],
  ])('excludes a completed %s run', (_kind, sessionDefId) => {
    expect(
      listScoredRuns([buildSessionRun({ sessionDefId, hitCount: 1 })]),
    ).toEqual([]);
  });

  it.each(['inProgress', 'abandoned'] as const)(
    'excludes a run with status %s',
    (status) => {
      expect(
        listScoredRuns([buildSessionRun({ status, hitCount: 1 })]),
      ).toEqual([]);
    },
  );

  it('excludes a run without rounds', () => {
    expect(listScoredRuns([buildSessionRun({ rounds: [] })])).toEqual([]);
  });
});

describe('listRunScores', () => {
  it('counts the hits and rounds of each run', () => {
    expect(
      listRunScores([buildSessionRun({ hitCount: 3, missCount: 1 })]),
    ).toMatchObject([{ hitCount: 3, roundCount: 4 }]);
  });

  it('orders runs by the instant of finishedAt across time zones', () => {
    const laterRun = buildSessionRun({
      finishedAt: '2027-10-01T20:00:00+00:00',
    });
    const earlierRun = buildSessionRun({
      finishedAt: '2027-10-02T01:00:00+09:00',
    });

    expect(listRunScores([laterRun, earlierRun]).map(({ run }) => run)).toEqual(
      [earlierRun, laterRun],
    );
  });

  it('dates a run by finishedAt as written', () => {
    const run = buildSessionRun({ finishedAt: '2027-10-02T01:00:00+09:00' });

    expect(listRunScores([run])).toMatchObject([{ date: '2027-10-02' }]);
  });

  it('dates a run by startedAt when finishedAt is null', () => {
    const run = buildSessionRun({ date: '2027-03-04', finishedAt: null });

    expect(listRunScores([run])).toMatchObject([{ date: '2027-03-04' }]);
  });
});
