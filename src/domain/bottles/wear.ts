import * as v from 'valibot';

import { isValidDate } from '../calendar/calendarDate';
import { idSchema } from '../validation/fieldSchemas';

export const wearSchema = v.object({
  id: idSchema,
  bottleId: idSchema,
  wornOn: v.pipe(v.string(), v.check(isValidDate, 'This is not a real date.')),
});

export type Wear = v.InferOutput<typeof wearSchema>;
