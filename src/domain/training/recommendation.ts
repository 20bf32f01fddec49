import type { CalendarDate } from '../calendar/calendarDate';
import { getItemAt } from '../collections/arrays';
import { calculateAccuracy } from './accuracy';
import { findMostMissedShelf, type ShelfMisses } from './missWeighting';
import { getPantryShelf, type PantryShelf } from './pantryShelf';
import { getDefaultShelfId, isScoredSession } from './sessionDefinitions';
import type { SessionRun } from './sessionRun';
import { listSessionStates, type SessionState } from './sessionStates';

export type TrainingRecommendation =
  | {
      reason: 'misses';
      session: SessionState;
      shelf: PantryShelf;
      misses: ShelfMisses;
    }
  | { reason: 'nextSession' | 'replay'; session: SessionState };

/**
 * Prefers a run in progress on shelf, then the latest of its own sessions that
 * it can fill, then any Pantry session that it can fill.
 */
function findShelfSession(
  shelf: PantryShelf,
  states: readonly SessionState[],
): SessionState {
  const pantryStates = states.filter(
    ({ definition }) => definition.track === 'pantry',
  );
  const startableStates = pantryStates
    .filter(
      ({ definition, isUnlocked, activeRun }) =>
        isUnlocked &&
        activeRun === null &&
        definition.jarCount <= shelf.items.length,
    )
    .reverse();
  return (
    pantryStates.find(({ activeRun }) => activeRun?.shelfId === shelf.id) ??
    startableStates.find(
      ({ definition }) => getDefaultShelfId(definition) === shelf.id,
    ) ??
    startableStates[0] ??
    pantryStates.find(
      ({ isUnlocked, activeRun }) => isUnlocked && activeRun === null,
    ) ??
    getItemAt(pantryStates, 0)
  );
}

function findLowestScoringSession(
  states: readonly SessionState[],
): SessionState {
  const getBestAccuracy = ({ bestScore }: SessionState): number =>
    bestScore === null ? 0 : calculateAccuracy(bestScore);
  const scoredStates = states
    .filter(({ definition }) => isScoredSession(definition))
    .sort((first, second) => getBestAccuracy(first) - getBestAccuracy(second));
  return getItemAt(scoredStates, 0);
}

export function getTrainingRecommendation(
  runs: readonly SessionRun[],
  storedShelves: readonly PantryShelf[],
  today: CalendarDate,
): TrainingRecommendation {
  const states = listSessionStates(runs);
  const misses = findMostMissedShelf(runs, today);
  if (misses !== null) {
    const shelf = getPantryShelf(storedShelves, misses.shelfId);
    return {
      reason: 'misses',
      session: findShelfSession(shelf, states),
      shelf,
      misses,
    };
  }
  const nextSession = states.find(
    (state) => state.isUnlocked && !state.isCompleted,
  );
  return nextSession
    ? { reason: 'nextSession', session: nextSession }
    : { reason: 'replay', session: findLowestScoringSession(states) };
}
