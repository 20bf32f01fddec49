import type { Bottle } from '../../../../domain/bottles/bottle';
import type { Entry } from '../../../../domain/diary/entry';

const COLLAPSED_BOTTLE_COUNT = 3;

export type UsageRow =
  | { type: 'bottle'; key: string; bottle: Bottle }
  | { type: 'expandButton'; key: string }
  | { type: 'entry'; key: string; entry: Entry };

/** Bottles come first and start collapsed, so both kinds of record begin near the top at any count. */
export function buildUsageRows(
  bottles: readonly Bottle[],
  entries: readonly Entry[],
  areBottlesExpanded: boolean,
): UsageRow[] {
  const bottleRows = bottles.map((bottle): UsageRow => ({
    type: 'bottle',
    key: `bottle:${bottle.id}`,
    bottle,
  }));
  const entryRows = entries.map((entry): UsageRow => ({
    type: 'entry',
    key: `entry:${entry.id}`,
    entry,
  }));
  if (areBottlesExpanded || bottles.length <= COLLAPSED_BOTTLE_COUNT) {
    return [...bottleRows, ...entryRows];
  }
  return [
    ...bottleRows.slice(0, COLLAPSED_BOTTLE_COUNT),
    { type: 'expandButton', key: 'expandButton' },
    ...entryRows,
  ];
}
