import * as v from 'valibot';

import { idSchema, timestampSchema } from '../validation/fieldSchemas';
import { itemNameSchema, shelfIdSchema } from './pantryShelf';

const roundSchema = v.object({
  target: itemNameSchema,
  answer: v.nullish(itemNameSchema, null),
  hit: v.boolean(),
  smelledAt: timestampSchema,
  recalledAt: timestampSchema,
});

export const sessionRunSchema = v.object({
  id: idSchema,
  sessionDefId: idSchema,
  shelfId: v.nullish(shelfIdSchema, null),
  status: v.picklist(['inProgress', 'completed', 'abandoned']),
  startedAt: timestampSchema,
  finishedAt: v.nullish(timestampSchema, null),
  rounds: v.nullish(v.array(roundSchema), []),
});

export type Round = v.InferOutput<typeof roundSchema>;
export type SessionRun = v.InferOutput<typeof sessionRunSchema>;
