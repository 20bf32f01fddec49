import * as v from 'valibot';

import {
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '../validation/fieldSchemas';

export const COMMENT_MAX_LENGTH = 280;

export const entryCommentSchema = v.object({
  id: idSchema,
  entryId: idSchema,
  text: createRequiredTextSchema(
    COMMENT_MAX_LENGTH,
    'Write a few words first.',
  ),
  createdAt: timestampSchema,
});

export type EntryComment = v.InferOutput<typeof entryCommentSchema>;
