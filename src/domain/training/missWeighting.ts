import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { getLocalDate } from '../calendar/timestamp';
import { groupBy } from '../collections/arrays';
import { getCard, listFamilyCards, type LexiconCard } from '../lexicon/lexicon';
import { listScoredRounds } from './accuracy';
import { findItemCard } from './findItemCard';
import { listMostMissedItems } from './missedItems';
import type { Round, SessionRun } from './sessionRun';

export const MISS_WINDOW_DAY_COUNT = 30;

export interface ShelfMisses {
  shelfId: number;
  missCount: number;
  attemptCount: number;
  lastTrainedEpochMs: number;
}

/** Returns the scored rounds of the MISS_WINDOW_DAY_COUNT days that end on today, except those of abandoned runs. */
export function listRecentRounds(
  runs: readonly SessionRun[],
  today: CalendarDate,
): Round[] {
  const startDate = addDays(today, 1 - MISS_WINDOW_DAY_COUNT);
  function isRecent(round: Round): boolean {
    const date = getLocalDate(round.recalledAt);
    return date >= startDate && date <= today;
  }
  return runs
    .filter((run) => run.status !== 'abandoned')
    .flatMap((run) => listScoredRounds(run).filter(isRecent));
}

function summarizeShelfRounds(
  shelfId: number,
  rounds: readonly Round[],
): ShelfMisses {
  return {
    shelfId,
    missCount: rounds.filter((round) => !round.hit).length,
    attemptCount: rounds.length,
    lastTrainedEpochMs: rounds.reduce(
      (latest, round) => Math.max(latest, Date.parse(round.recalledAt)),
      0,
    ),
  };
}

function calculateMissWeight({ missCount, attemptCount }: ShelfMisses): number {
  return missCount / (attemptCount + 1);
}

/**
 * Returns the shelf with the highest miss weight, or null when no shelf has a
 * recent miss. Ties go to the least recently trained shelf, then the lowest id.
 */
export function findMostMissedShelf(
  runs: readonly SessionRun[],
  today: CalendarDate,
): ShelfMisses | null {
  const [mostMissedShelf = null] = [...groupBy(runs, (run) => run.shelfId)]
    .flatMap(([shelfId, shelfRuns]) =>
      shelfId === null
        ? []
        : summarizeShelfRounds(shelfId, listRecentRounds(shelfRuns, today)),
    )
    .filter(({ missCount }) => missCount > 0)
    .sort(
      (first, second) =>
        calculateMissWeight(second) - calculateMissWeight(first) ||
        first.lastTrainedEpochMs - second.lastTrainedEpochMs ||
        first.shelfId - second.shelfId,
    );
  return mostMissedShelf;
}

/** Returns card, its neighbours in its family, then the whole family. */
function listRelatedCards(card: LexiconCard): LexiconCard[] {
  const neighbours = card.nearbyIds
    .map(getCard)
    .filter(({ familyId }) => familyId === card.familyId);
  return [card, ...neighbours, ...listFamilyCards(card.familyId)];
}

/** Returns an unused card from the family of the most missed item that has one, or null. */
export function findRecommendedCard(
  runs: readonly SessionRun[],
  today: CalendarDate,
  isCardUsed: (cardId: string) => boolean,
): LexiconCard | null {
  const candidates = listMostMissedItems(listRecentRounds(runs, today))
    .flatMap(({ itemName }) => findItemCard(itemName) ?? [])
    .flatMap(listRelatedCards);
  return candidates.find((card) => !isCardUsed(card.id)) ?? null;
}
