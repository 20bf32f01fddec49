import * as v from 'valibot';

import { createRequiredTextSchema } from '../validation/fieldSchemas';

export const SHELF_COUNT = 8;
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

export const pantryShelfSchema = v.object({
  id: shelfIdSchema,
  name: createRequiredTextSchema(
    PANTRY_NAME_MAX_LENGTH,
    'A shelf needs a name.',
  ),
  items: v.nullish(
    v.pipe(
      v.array(itemNameSchema),
      v.maxLength(MAX_SHELF_ITEM_COUNT, 'A shelf holds eight items at most.'),
    ),
    [],
  ),
});

export type PantryShelf = v.InferOutput<typeof pantryShelfSchema>;
