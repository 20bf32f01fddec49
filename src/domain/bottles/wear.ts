import * as v from 'valibot';

import { isValidDate, type CalendarDate } from '../calendar/calendarDate';
import { idSchema } from '../validation/fieldSchemas';

export const wearSchema = v.object({
  id: idSchema,
  bottleId: idSchema,
  wornOn: v.pipe(v.string(), v.check(isValidDate, 'This is not a real date.')),
});

export type Wear = v.InferOutput<typeof wearSchema>;

export type WearRejection = 'futureDate' | 'duplicateDate';

export function isFutureWear(
  wornOn: CalendarDate,
  today: CalendarDate,
): boolean {
  return wornOn > today;
}

/** Returns why wear cannot be saved, or null. sameDayWears are the stored wears with its bottleId and wornOn. */
export function findWearRejection(
  wear: Wear,
  sameDayWears: readonly Wear[],
  today: CalendarDate,
): WearRejection | null {
  if (isFutureWear(wear.wornOn, today)) {
    return 'futureDate';
  }
  return sameDayWears.some(({ id }) => id !== wear.id) ? 'duplicateDate' : null;
}
