import { capitalizeText, joinParts } from '../text/textFormat';
import type { Bottle } from './bottle';

/** Example: `Decant · 7.5 ml`. */
export function formatTypeAndSize(
  { type, sizeMl }: Bottle,
  decimalSeparator: string,
): string {
  return joinParts([
    capitalizeText(type),
    `${String(sizeMl).replace('.', decimalSeparator)} ml`,
  ]);
}
