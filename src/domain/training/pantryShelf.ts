import * as v from 'valibot';

import shelfDefaults from '../../content/pantryShelves.json';
import { getItemAt } from '../collections/arrays';
import { createRequiredTextSchema } from '../validation/fieldSchemas';
import { removeDuplicateItems } from './itemNames';

export const SHELF_COUNT = 8;
export const MIN_JAR_COUNT = 4;
export const MAX_SHELF_ITEM_COUNT = 8;
export const PANTRY_NAME_MAX_LENGTH = 40;

export const shelfIdSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(SHELF_COUNT),
);

export const itemNameSchema = createRequiredTextSchema(
  PANTRY_NAME_MAX_LENGTH,
  'An item needs a name.',
);

export const itemNamesSchema = v.pipe(
  v.array(itemNameSchema),
  v.maxLength(MAX_SHELF_ITEM_COUNT, 'A shelf holds eight items at most.'),
  v.check(
    (items) => removeDuplicateItems(items).length === items.length,
    'That item is already on this shelf.',
  ),
);

export const pantryShelfSchema = v.object({
  id: shelfIdSchema,
  name: createRequiredTextSchema(
    PANTRY_NAME_MAX_LENGTH,
    'A shelf needs a name.',
  ),
  items: v.nullish(itemNamesSchema, []),
});

export type PantryShelf = v.InferOutput<typeof pantryShelfSchema>;

/** Returns all eight shelves in id order. One that is not in storedShelves has its default name and no items. */
export function listPantryShelves(
  storedShelves: readonly PantryShelf[],
): PantryShelf[] {
  return shelfDefaults.map(
    ({ id, name }) =>
      storedShelves.find((shelf) => shelf.id === id) ?? { id, name, items: [] },
  );
}

export function getPantryShelf(
  storedShelves: readonly PantryShelf[],
  shelfId: number,
): PantryShelf {
  return getItemAt(listPantryShelves(storedShelves), shelfId - 1);
}

/** Returns the shelves that have at least jarCount items, in id order. */
export function listStockedShelves(
  storedShelves: readonly PantryShelf[],
  jarCount: number,
): PantryShelf[] {
  return listPantryShelves(storedShelves).filter(
    (shelf) => shelf.items.length >= jarCount,
  );
}

export function listSuggestedItems(shelfId: number): string[] {
  return getItemAt(shelfDefaults, shelfId - 1).suggestions;
}
