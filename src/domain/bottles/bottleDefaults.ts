import type { Timestamp } from '../calendar/timestamp';
import type { Bottle, BottleType } from './bottle';

export const DEFAULT_SIZES_ML: Record<BottleType, number> = {
  bottle: 50,
  decant: 10,
  sample: 2,
};

/** Returns the currency of the last added bottle that has one, or else deviceCurrency. */
export function getDefaultCurrency(
  bottles: readonly Bottle[],
  deviceCurrency: string,
): string {
  return (
    bottles.findLast(({ currency }) => currency !== '')?.currency ??
    deviceCurrency
  );
}

/** Returns a bottle that is valid once it has a name. */
export function createEmptyBottle(
  id: string,
  currency: string,
  createdAt: Timestamp,
): Bottle {
  return {
    id,
    name: '',
    house: null,
    type: 'bottle',
    sizeMl: DEFAULT_SIZES_ML.bottle,
    pricePaid: null,
    currency,
    noteIds: [],
    seasons: [],
    trail: 2,
    opening: '',
    heart: '',
    drydown: '',
    createdAt,
    archivedAt: null,
  };
}
