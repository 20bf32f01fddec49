import type { CalendarDate } from '../calendar/calendarDate';
import type { Bottle } from './bottle';
import type { WearSummaries, WearSummary } from './wearSummary';

export type BottleOrder = 'name' | 'lastWorn' | 'mostWorn';

const nameCollator = new Intl.Collator('en-GB', { numeric: true });

export function sortBottlesByName(bottles: readonly Bottle[]): Bottle[] {
  return [...bottles].sort((first, second) =>
    nameCollator.compare(first.name, second.name),
  );
}

function getSortKey(
  summary: WearSummary | undefined,
  order: Exclude<BottleOrder, 'name'>,
): number {
  if (summary === undefined) {
    return Number.MIN_SAFE_INTEGER;
  }
  return order === 'mostWorn'
    ? summary.wearCount
    : Date.parse(summary.lastWornOn);
}

/** Reorders the result of sortBottlesByName. The sort is stable, so ties stay in name order. */
export function applyBottleOrder(
  bottlesByName: Bottle[],
  order: BottleOrder,
  summaries: WearSummaries,
): Bottle[] {
  if (order === 'name') {
    return bottlesByName;
  }
  return bottlesByName
    .map((bottle) => ({
      bottle,
      sortKey: getSortKey(summaries.get(bottle.id), order),
    }))
    .sort((first, second) => second.sortKey - first.sortKey)
    .map(({ bottle }) => bottle);
}

/** Reorders the result of sortBottlesByName: bottles worn today first, archived bottles last. */
export function applyPickerOrder(
  bottlesByName: readonly Bottle[],
  summaries: WearSummaries,
  today: CalendarDate,
): Bottle[] {
  function getRank({ id, archivedAt }: Bottle): number {
    if (summaries.get(id)?.lastWornOn === today) {
      return 0;
    }
    return archivedAt === null ? 1 : 2;
  }
  return [...bottlesByName].sort(
    (first, second) => getRank(first) - getRank(second),
  );
}
