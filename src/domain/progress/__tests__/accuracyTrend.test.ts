import * as fc from 'fast-check';

import { assertProperty } from '../../../../test/support/properties';
import { createRange } from '../../collections/arrays';
import { buildAccuracyTrend, calculatePooledAccuracy } from '../accuracyTrend';

/** The accuracy alternates between 0 and 1, starting at 0. */
function buildScores(scoreCount: number) {
  return createRange(scoreCount).map((index) => ({
    hitCount: index % 2,
    roundCount: 1,
  }));
}

it('weights pooled accuracy by roundCount', () => {
  expect(
    calculatePooledAccuracy([
      { hitCount: 1, roundCount: 1 },
      { hitCount: 1, roundCount: 7 },
    ]),
  ).toBe(0.25);
});

it('returns one point for one score', () => {
  expect(buildAccuracyTrend([{ hitCount: 3, roundCount: 4 }]).points).toEqual([
    { scoreIndex: 0, accuracy: 0.75 },
  ]);
});

it('plots each of 24 scores unchanged', () => {
  expect(buildAccuracyTrend(buildScores(24)).points).toEqual(
    createRange(24).map((scoreIndex) => ({
      scoreIndex,
      accuracy: scoreIndex % 2,
    })),
  );
});

it('averages the five scores around each of 25 scores', () => {
  expect(buildAccuracyTrend(buildScores(25)).points.slice(10, 12)).toEqual([
    { scoreIndex: 10, accuracy: 0.4 },
    { scoreIndex: 11, accuracy: 0.6 },
  ]);
});

it('reduces 2,000 scores to 48 points', () => {
  expect(buildAccuracyTrend(buildScores(2000)).points).toHaveLength(48);
});

it('spans from the first score to the last', () => {
  assertProperty(
    fc.property(fc.integer({ min: 1, max: 2000 }), (scoreCount) => {
      const { points } = buildAccuracyTrend(buildScores(scoreCount));

      expect([points.at(0)?.scoreIndex, points.at(-1)?.scoreIndex]).toEqual([
        0,
        scoreCount - 1,
      ]);
    }),
  );
});
