import * as v from 'valibot';

import { isValidTimestamp } from '../calendar/timestamp';
import { removeDuplicates } from '../collections/arrays';
import { isCardId } from '../lexicon/lexicon';
import { sanitizeText } from '../text/sanitizeText';
import { countCodePoints } from '../text/textLength';

export const idSchema = v.pipe(
  v.string(),
  v.nonEmpty('An id cannot be empty.'),
);

export const timestampSchema = v.pipe(
  v.string(),
  v.check(isValidTimestamp, 'This is not a real date and time.'),
);

export const cardIdsSchema = v.pipe(
  v.array(
    v.pipe(v.string(), v.check(isCardId, 'This note is not in the lexicon.')),
  ),
  v.transform((cardIds) => removeDuplicates(cardIds)),
);

/** Returns a schema for trimmed text of up to maxLength code points. */
export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(sanitizeText),
    v.check(
      (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
      `Use ${maxLength} characters or fewer.`,
    ),
  );
}

/** Like createTextSchema, and reports emptyMessage when the trimmed text is empty. */
export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): v.GenericSchema<string> {
  return v.pipe(createTextSchema(maxLength), v.nonEmpty(emptyMessage));
}
