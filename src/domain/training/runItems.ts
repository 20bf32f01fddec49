import type { CalendarDate } from '../calendar/calendarDate';
import { isSameItem, removeDuplicateItems } from './itemNames';
import { listMostMissedItems } from './missedItems';
import { listRecentRounds } from './missWeighting';
import { getPantryShelf, type PantryShelf } from './pantryShelf';
import {
  FOUNDATIONS_ITEMS,
  getDefaultShelfId,
  getRoundCount,
  getSessionDefinition,
} from './sessionDefinitions';
import type { SessionRun } from './sessionRun';

/** Returns up to jarCount items of shelf in shelf order, preferring those with the most recent misses on it. */
export function selectJarItems(
  shelf: PantryShelf,
  jarCount: number,
  runs: readonly SessionRun[],
  today: CalendarDate,
): string[] {
  const shelfRuns = runs.filter((run) => run.shelfId === shelf.id);
  const missedItems = listMostMissedItems(listRecentRounds(shelfRuns, today));
  const getMissCount = (item: string): number =>
    missedItems.find(({ itemName }) => isSameItem(itemName, item))?.missCount ??
    0;
  const selectedItems = [...shelf.items]
    .sort((first, second) => getMissCount(second) - getMissCount(first))
    .slice(0, jarCount);
  return shelf.items.filter((item) => selectedItems.includes(item));
}

/** Fills in the shelfId and items that an imported run may lack, from its definition, rounds and shelf. */
export function resolveRunItems(
  run: SessionRun,
  storedShelves: readonly PantryShelf[],
): SessionRun {
  const definition = getSessionDefinition(run.sessionDefId);
  const defaultShelfId = getDefaultShelfId(definition);
  if (defaultShelfId === null) {
    return { ...run, shelfId: null, items: FOUNDATIONS_ITEMS };
  }
  const shelf = getPantryShelf(storedShelves, run.shelfId ?? defaultShelfId);
  const items = removeDuplicateItems([
    ...run.items,
    ...run.rounds.flatMap(({ target, answer }) => [target, answer ?? target]),
    ...shelf.items,
  ]).slice(0, definition.jarCount);
  return { ...run, shelfId: shelf.id, items };
}

/** Returns true when run has rounds left and fewer items than jars. */
export function isMissingItems(run: SessionRun): boolean {
  const definition = getSessionDefinition(run.sessionDefId);
  return (
    run.rounds.length < getRoundCount(definition) &&
    run.items.length < definition.jarCount
  );
}
