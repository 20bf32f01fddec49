import { getItemAt, groupBy } from '../collections/arrays';
import { normalizeItemName } from './itemNames';
import type { Round } from './sessionRun';

export interface MissedItem {
  itemName: string;
  missCount: number;
  /** The most frequent wrong answer, or null when no miss named another item. */
  mistakenFor: string | null;
}

function findMostFrequentWrongAnswer(
  misses: readonly Round[],
  normalizedTarget: string,
): string | null {
  const answersByItem = groupBy(
    misses.flatMap((round) => round.answer ?? []),
    normalizeItemName,
  );
  answersByItem.delete(normalizedTarget);
  const [largestGroup] = [...answersByItem.values()].sort(
    (first, second) => second.length - first.length,
  );
  return largestGroup?.[0] ?? null;
}

/** Returns every missed target of rounds, most missed first. Ties keep the order of their first miss. */
export function listMostMissedItems(rounds: readonly Round[]): MissedItem[] {
  const missesByTarget = groupBy(
    rounds.filter((round) => !round.hit),
    (round) => normalizeItemName(round.target),
  );
  return [...missesByTarget]
    .map(([normalizedTarget, misses]) => ({
      itemName: getItemAt(misses, 0).target,
      missCount: misses.length,
      mistakenFor: findMostFrequentWrongAnswer(misses, normalizedTarget),
    }))
    .sort((first, second) => second.missCount - first.missCount);
}
