import { createRange, sumBy } from '../collections/arrays';
import { calculateAccuracy, type Score } from '../training/accuracy';

/** With more scores than this, a line through each of them is unreadable at phone width. */
const MAX_UNSMOOTHED_SCORE_COUNT = 24;
const MAX_POINT_COUNT = 48;
const MIN_WINDOW_SIZE = 5;
const WINDOW_RATIO = 0.1;

export interface AccuracyTrend {
  /** The number of consecutive scores that each point averages. */
  windowSize: number;
  points: { scoreIndex: number; accuracy: number }[];
}

/** Weights each score by its roundCount. */
export function calculatePooledAccuracy(scores: readonly Score[]): number {
  return calculateAccuracy({
    hitCount: sumBy(scores, (score) => score.hitCount),
    roundCount: sumBy(scores, (score) => score.roundCount),
  });
}

/** Returns one point per score for a short history, and a centred moving average for a long one. */
export function buildAccuracyTrend(scores: readonly Score[]): AccuracyTrend {
  const windowSize =
    scores.length <= MAX_UNSMOOTHED_SCORE_COUNT
      ? 1
      : Math.max(MIN_WINDOW_SIZE, Math.round(scores.length * WINDOW_RATIO));
  const pointCount = Math.min(scores.length, MAX_POINT_COUNT);
  const indexStep = (scores.length - 1) / Math.max(1, pointCount - 1);
  const maxStartIndex = scores.length - windowSize;

  const points = createRange(pointCount).map((pointIndex) => {
    const scoreIndex = Math.round(pointIndex * indexStep);
    const startIndex = Math.min(
      maxStartIndex,
      Math.max(0, scoreIndex - Math.floor(windowSize / 2)),
    );
    const windowScores = scores.slice(startIndex, startIndex + windowSize);
    return { scoreIndex, accuracy: calculatePooledAccuracy(windowScores) };
  });
  return { windowSize, points };
}
