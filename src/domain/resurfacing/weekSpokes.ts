import { countIsoWeeks } from '../calendar/isoWeek';
import { createRange, groupBy } from '../collections/arrays';
import type { Emotion } from '../diary/emotion';
import { sumEntryCounts } from './dateMatches';

const MAX_DOT_COUNT = 5;

export interface WeekEmotionCount {
  weekNumber: number;
  emotion: Emotion | null;
  entryCount: number;
}

export interface WeekSpoke {
  weekNumber: number;
  entryCount: number;
  dotEmotions: (Emotion | null)[];
}

/** Divides dotCount dots between the emotions in proportion to their entryCount. */
function allocateDots(
  counts: readonly WeekEmotionCount[],
  dotCount: number,
): (Emotion | null)[] {
  const totalCount = sumEntryCounts(counts);
  const dotEmotions: (Emotion | null)[] = [];
  let cumulativeCount = 0;
  for (const { emotion, entryCount } of counts) {
    cumulativeCount += entryCount;
    while (
      dotEmotions.length < Math.round((cumulativeCount * dotCount) / totalCount)
    ) {
      dotEmotions.push(emotion);
    }
  }
  return dotEmotions;
}

/**
 * Returns a spoke per ISO week, including week 53 when weekYear or any entry
 * has it. A dot is one entry until some week exceeds MAX_DOT_COUNT entries.
 */
export function buildWeekSpokes(
  counts: readonly WeekEmotionCount[],
  weekYear: number,
): WeekSpoke[] {
  const countsByWeek = groupBy(counts, (count) => count.weekNumber);
  const weekCount = Math.max(countIsoWeeks(weekYear), ...countsByWeek.keys());
  const fullSpokeEntryCount = Math.max(
    MAX_DOT_COUNT,
    ...[...countsByWeek.values()].map(sumEntryCounts),
  );
  return createRange(weekCount).map((index) => {
    const weekNumber = index + 1;
    const weekCounts = countsByWeek.get(weekNumber) ?? [];
    const entryCount = sumEntryCounts(weekCounts);
    const dotCount = Math.ceil(
      (entryCount * MAX_DOT_COUNT) / fullSpokeEntryCount,
    );
    return {
      weekNumber,
      entryCount,
      dotEmotions: allocateDots(weekCounts, dotCount),
    };
  });
}
