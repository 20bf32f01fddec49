import {
  getPantryShelf,
  listSuggestedItems,
  type PantryShelf,
} from '../../../src/domain/training/pantryShelf';

/** Builds the default shelf of id with its first itemCount suggestions. */
export function buildPantryShelf(id: number, itemCount = 4): PantryShelf {
  return {
    ...getPantryShelf([], id),
    items: listSuggestedItems(id).slice(0, itemCount),
  };
}
