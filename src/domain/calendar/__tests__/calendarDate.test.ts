import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import {
  assertProperty,
  createDateArbitrary,
} from '../../../../test/support/properties';
import { addDays, countDaysBetween, isValidDate } from '../calendarDate';
import { getIsoWeek } from '../isoWeek';

const dateArbitrary = createDateArbitrary('1900-01-01', '2400-12-31');

it('getIsoWeek agrees with Temporal', () => {
  assertProperty(
    fc.property(dateArbitrary, (date) => {
      const { yearOfWeek, weekOfYear } = Temporal.PlainDate.from(date);
      expect(getIsoWeek(date)).toEqual({
        weekYear: yearOfWeek,
        weekNumber: weekOfYear,
      });
    }),
    3000,
  );
});

it.each([
  ['2020-12-31', 2020, 53],
  ['2021-01-03', 2020, 53],
  ['2021-01-04', 2021, 1],
  ['2024-12-30', 2025, 1],
  ['2028-01-02', 2027, 52],
])('getIsoWeek(%s) is %i-W%i', (date, weekYear, weekNumber) => {
  expect(getIsoWeek(date)).toEqual({ weekYear, weekNumber });
});

it('addDays agrees with Temporal', () => {
  assertProperty(
    fc.property(
      dateArbitrary,
      fc.integer({ min: -4000, max: 4000 }),
      (date, days) => {
        expect(addDays(date, days)).toBe(
          Temporal.PlainDate.from(date).add({ days }).toString(),
        );
      },
    ),
  );
});

it('countDaysBetween is the inverse of addDays', () => {
  assertProperty(
    fc.property(dateArbitrary, dateArbitrary, (startDate, endDate) => {
      expect(addDays(startDate, countDaysBetween(startDate, endDate))).toBe(
        endDate,
      );
    }),
  );
});

it('isValidDate accepts 29 February in a leap year', () => {
  expect(isValidDate('2024-02-29')).toBe(true);
});

it.each([
  '2025-02-29',
  '2100-02-29',
  '2025-04-31',
  '2025-13-01',
  '2025-00-10',
  '0099-01-01',
  '2025-1-1',
  '',
])('isValidDate rejects "%s"', (text) => {
  expect(isValidDate(text)).toBe(false);
});
