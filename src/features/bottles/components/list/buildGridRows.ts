import type { Bottle } from '../../../../domain/bottles/bottle';
import type { BottleFilter } from '../../../../domain/bottles/bottleFilter';
import { createRange } from '../../../../domain/collections/arrays';

/** The inactive section follows this many tile rows, so its position does not depend on the bottle count. */
const LEADING_ROW_COUNT = 2;

const CATEGORY_TITLES = { inactive: 'Not worn lately', archived: 'Archived' };

export type GridRow =
  | { type: 'heading'; title: string }
  | { type: 'tiles' | 'inactive'; bottles: Bottle[] };

interface GridContent {
  bottles: Bottle[];
  inactiveBottles: Bottle[];
  filter: BottleFilter;
  columnCount: number;
}

export function buildGridRows({
  bottles,
  inactiveBottles,
  filter: { category, query },
  columnCount,
}: GridContent): GridRow[] {
  if (bottles.length === 0) {
    return [];
  }
  const tileRows = createRange(Math.ceil(bottles.length / columnCount)).map(
    (index): GridRow => ({
      type: 'tiles',
      bottles: bottles.slice(index * columnCount, (index + 1) * columnCount),
    }),
  );
  // The chips of these categories can be scrolled out of view.
  if (category === 'inactive' || category === 'archived') {
    return [{ type: 'heading', title: CATEGORY_TITLES[category] }, ...tileRows];
  }
  if (category !== 'all' || query !== '' || inactiveBottles.length === 0) {
    return tileRows;
  }
  const leadingRows: GridRow[] = [
    ...tileRows.slice(0, LEADING_ROW_COUNT),
    { type: 'inactive', bottles: inactiveBottles },
  ];
  const trailingRows = tileRows.slice(LEADING_ROW_COUNT);
  return trailingRows.length === 0
    ? leadingRows
    : [
        ...leadingRows,
        { type: 'heading', title: 'More on your shelf' },
        ...trailingRows,
      ];
}
