import { getItemAt, groupBy } from '../collections/arrays';
import { splitSearchTerms } from '../text/searchText';

/** Folds case, accents and spacing. Names with equal results are the same item. */
export function normalizeItemName(itemName: string): string {
  return splitSearchTerms(itemName).join(' ');
}

export function isSameItem(firstName: string, secondName: string): boolean {
  return normalizeItemName(firstName) === normalizeItemName(secondName);
}

/** Keeps the first spelling of each item. */
export function removeDuplicateItems(itemNames: readonly string[]): string[] {
  return [...groupBy(itemNames, normalizeItemName).values()].map((spellings) =>
    getItemAt(spellings, 0),
  );
}
