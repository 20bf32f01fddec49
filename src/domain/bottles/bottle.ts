import * as v from 'valibot';

import {
  cardIdsSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas';

export const BOTTLE_TYPES = ['bottle', 'decant', 'sample'] as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const TRAIL_LEVELS = [1, 2, 3, 4] as const;

export type BottleType = (typeof BOTTLE_TYPES)[number];
export type Season = (typeof SEASONS)[number];
export type TrailLevel = (typeof TRAIL_LEVELS)[number];

export const BOTTLE_NAME_MAX_LENGTH = 200;
export const CURRENCY_MAX_LENGTH = 8;
export const REVIEW_LINE_MAX_LENGTH = 280;

const reviewLineSchema = v.nullish(
  createTextSchema(REVIEW_LINE_MAX_LENGTH),
  '',
);

export const bottleSchema = v.object({
  id: idSchema,
  name: createRequiredTextSchema(BOTTLE_NAME_MAX_LENGTH, 'Give it a name.'),
  house: v.nullish(createTextSchema(BOTTLE_NAME_MAX_LENGTH), null),
  type: v.picklist(BOTTLE_TYPES),
  sizeMl: v.pipe(
    v.number('A size must be a number, such as 50 or 7.5.'),
    v.finite(),
    v.gtValue(0, 'A size must be more than 0.'),
  ),
  pricePaid: v.nullish(
    v.pipe(
      v.number('A price must be a number, such as 85 or 12.50.'),
      v.finite(),
      v.minValue(0, 'A price cannot be negative.'),
    ),
    null,
  ),
  currency: v.nullish(createTextSchema(CURRENCY_MAX_LENGTH), ''),
  noteIds: v.nullish(cardIdsSchema, []),
  seasons: v.nullish(v.array(v.picklist(SEASONS)), []),
  trail: v.picklist(TRAIL_LEVELS),
  opening: reviewLineSchema,
  heart: reviewLineSchema,
  drydown: reviewLineSchema,
  createdAt: timestampSchema,
  archivedAt: v.nullish(timestampSchema, null),
});

export type Bottle = v.InferOutput<typeof bottleSchema>;
