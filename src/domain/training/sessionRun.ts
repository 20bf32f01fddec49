import * as v from 'valibot';

import type { Timestamp } from '../calendar/timestamp';
import { idSchema, timestampSchema } from '../validation/fieldSchemas';
import { itemNameSchema, itemNamesSchema, shelfIdSchema } from './pantryShelf';
import { isSessionDefinitionId } from './sessionDefinitions';

const roundSchema = v.object({
  target: itemNameSchema,
  answer: v.nullish(itemNameSchema, null),
  hit: v.boolean(),
  smelledAt: timestampSchema,
  recalledAt: timestampSchema,
});

export const sessionRunSchema = v.object({
  id: idSchema,
  sessionDefId: v.pipe(
    v.string(),
    v.check(isSessionDefinitionId, 'This is not one of the training sessions.'),
  ),
  shelfId: v.nullish(shelfIdSchema, null),
  status: v.picklist(['inProgress', 'completed', 'abandoned']),
  startedAt: timestampSchema,
  finishedAt: v.nullish(timestampSchema, null),
  rounds: v.nullish(v.array(roundSchema), []),
  /** The jars, copied at the start so that editing the shelf does not change the run. */
  items: v.nullish(itemNamesSchema, []),
  /** Memory only: the smelledAt of each jar that is set aside and not yet answered, in order. */
  pendingSniffTimestamps: v.nullish(v.array(timestampSchema), []),
  /** Memory only: null until the user ends the delay. */
  recallStartedAt: v.nullish(timestampSchema, null),
});

export type Round = v.InferOutput<typeof roundSchema>;
export type SessionRun = v.InferOutput<typeof sessionRunSchema>;

/** An imported run can be completed without a finishedAt. */
export function getRunEndTimestamp(run: SessionRun): Timestamp {
  return run.finishedAt ?? run.startedAt;
}
