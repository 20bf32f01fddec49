/** Returns items[index], and throws a RangeError when index is out of bounds. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(
      `index ${index} is out of bounds for length ${items.length}`,
    );
  }
  return item;
}

/** Returns the integers from 0 to length - 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns a copy of items with item removed if present, or appended if absent. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

/** Returns a copy of records with record replacing the one of the same id, or appended. */
export function upsertById<Item extends { id: unknown }>(
  records: readonly Item[],
  record: Item,
): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];
}

export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Equivalent to Map.groupBy, which Hermes does not implement. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
