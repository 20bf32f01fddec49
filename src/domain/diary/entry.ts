import * as v from 'valibot';

import { replaceLineBreaks } from '../text/sanitizeText';
import {
  cardIdsSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas';
import { EMOTIONS, INTENSITIES } from './emotion';

export const SUBJECT_MAX_LENGTH = 200;
export const ANCHOR_MAX_LENGTH = 140;
export const PLACE_MAX_LENGTH = 200;
export const PERSON_MAX_LENGTH = 80;

export const entrySchema = v.object({
  id: idSchema,
  subject: createRequiredTextSchema(
    SUBJECT_MAX_LENGTH,
    'Say what you smelled, even in a word.',
  ),
  anchor: v.nullish(
    v.pipe(
      v.string(),
      v.transform(replaceLineBreaks),
      createTextSchema(ANCHOR_MAX_LENGTH),
    ),
    '',
  ),
  emotion: v.nullish(v.picklist(EMOTIONS), null),
  intensity: v.nullish(v.picklist(INTENSITIES), null),
  place: v.nullish(createTextSchema(PLACE_MAX_LENGTH), ''),
  people: v.nullish(
    v.array(
      createRequiredTextSchema(PERSON_MAX_LENGTH, 'A name cannot be empty.'),
    ),
    [],
  ),
  bottleId: v.nullish(idSchema, null),
  tagIds: v.nullish(cardIdsSchema, []),
  isResurfacingEnabled: v.nullish(v.boolean(), true),
  occurredAt: timestampSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Entry = v.InferOutput<typeof entrySchema>;
