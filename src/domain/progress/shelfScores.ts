import { groupBy } from '../collections/arrays';
import { calculateScore, type Score } from '../training/accuracy';
import type { PantryShelf } from '../training/pantryShelf';
import type { SessionRun } from '../training/sessionRun';

export interface ShelfScore extends Score {
  shelf: PantryShelf;
}

/** Returns the score over all rounds of each shelf that has a run, in the order of shelves. */
export function listShelfScores(
  scoredRuns: readonly SessionRun[],
  shelves: readonly PantryShelf[],
): ShelfScore[] {
  const runsByShelfId = groupBy(scoredRuns, (run) => run.shelfId);
  return shelves.flatMap((shelf) => {
    const rounds = runsByShelfId.get(shelf.id)?.flatMap((run) => run.rounds);
    return rounds === undefined ? [] : { shelf, ...calculateScore(rounds) };
  });
}
