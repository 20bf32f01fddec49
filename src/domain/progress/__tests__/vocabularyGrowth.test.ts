import * as fc from 'fast-check';

import {
  assertProperty,
  createDateArbitrary,
} from '../../../../test/support/properties';
import { buildVocabularyGrowth } from '../vocabularyGrowth';

const TODAY = '2027-10-14';
const datesArbitrary = fc.array(
  createDateArbitrary('2027-10-01', '2027-10-20'),
  { minLength: 1 },
);

function buildGrowth(dates: string[]) {
  return buildVocabularyGrowth(
    new Map(dates.map((date, index) => [`card-${index}`, date])),
    TODAY,
  );
}

it('returns no point when no card is used', () => {
  expect(buildGrowth([])).toEqual([]);
});

it('starts at 0 on the day before the first use', () => {
  expect(buildGrowth([TODAY])).toEqual([
    { date: '2027-10-13', cardCount: 0 },
    { date: TODAY, cardCount: 1 },
  ]);
});

it('accumulates the cards of each date', () => {
  expect(buildGrowth([TODAY, '2027-03-01', '2027-03-01']).slice(1)).toEqual([
    { date: '2027-03-01', cardCount: 2 },
    { date: TODAY, cardCount: 3 },
  ]);
});

it('extends the last count to today', () => {
  expect(buildGrowth(['2027-03-01']).at(-1)).toEqual({
    date: TODAY,
    cardCount: 1,
  });
});

it('ends at the vocabulary size, future dates included', () => {
  assertProperty(
    fc.property(datesArbitrary, (dates) => {
      expect(buildGrowth(dates).at(-1)?.cardCount).toBe(dates.length);
    }),
  );
});

it('returns distinct dates in ascending order', () => {
  assertProperty(
    fc.property(datesArbitrary, (dates) => {
      const pointDates = buildGrowth(dates).map((point) => point.date);

      expect(pointDates).toEqual([...new Set(pointDates)].sort());
    }),
  );
});
