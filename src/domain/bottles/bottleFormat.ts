import { capitalizeText, formatCount, joinParts } from '../text/textFormat';
import { truncateText } from '../text/textLength';
import {
  BOTTLE_TYPES,
  SEASONS,
  type Bottle,
  type Season,
  type TrailLevel,
} from './bottle';
import { formatDecimal, localizeDecimal } from './decimalText';

export const TRAIL_LABELS: Record<TrailLevel, string> = {
  1: 'Close to the skin',
  2: 'Arm’s length',
  3: 'Leaves a trail',
  4: 'Fills the room',
};

const NO_BREAK_SPACE = '\u00A0';
const SHORT_NAME_MAX_LENGTH = 40;
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+\b)/g;

/** Example: `Decant · 7.5 ml`. */
export function formatTypeAndSize(
  { type, sizeMl }: Bottle,
  decimalSeparator: string,
): string {
  return joinParts([
    capitalizeText(type),
    `${formatDecimal(sizeMl, decimalSeparator)} ml`,
  ]);
}

/** Examples: `£30`, `€3.75`, `CHF 1,250`. */
export function formatMoney(
  amount: number,
  currency: string,
  decimalSeparator: string,
): string {
  const pointText = amount
    .toFixed(Number.isInteger(amount) ? 0 : 2)
    .replace(THOUSANDS_BOUNDARY_PATTERN, ',');
  const prefix =
    /[a-z]/i.test(currency) && !currency.endsWith('$')
      ? `${currency} `
      : currency;
  return prefix + localizeDecimal(pointText, decimalSeparator);
}

/** Example: `Autumn, winter`. */
export function formatSeasons(seasons: readonly Season[]): string {
  const orderedSeasons = SEASONS.filter((season) => seasons.includes(season));
  return orderedSeasons.length === SEASONS.length
    ? 'All year'
    : capitalizeText(orderedSeasons.join(', '));
}

/** Example: `14 bottles, 1 sample`. */
export function formatTypeCounts(bottles: readonly Bottle[]): string {
  const counts = BOTTLE_TYPES.map((type) => {
    const count = bottles.filter((bottle) => bottle.type === type).length;
    return count === 0
      ? null
      : formatCount(count, type).replace(' ', NO_BREAK_SPACE);
  });
  return joinParts(counts, ', ');
}

/** Returns the name truncated for use in a snackbar. */
export function formatShortName({ name }: Bottle): string {
  return truncateText(name, SHORT_NAME_MAX_LENGTH);
}
