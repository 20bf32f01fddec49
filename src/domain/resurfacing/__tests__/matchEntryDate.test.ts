import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import {
  assertProperty,
  createDateArbitrary,
} from '../../../../test/support/properties';
import { addDays } from '../../calendar/calendarDate';
import { matchEntryDate } from '../matchEntryDate';

const yearCountArbitrary = fc.integer({ min: 1, max: 60 });

it.each([
  ['2024-06-10', '2025-06-10', 'anniversary', 1],
  ['2024-06-10', '2025-06-12', 'sameWeek', 1],
  ['2027-01-10', '2028-01-09', 'sameWeek', 1],
  ['2027-01-10', '2028-01-10', 'anniversary', 1],
  ['2024-02-29', '2025-02-28', 'anniversary', 1],
  ['2024-02-29', '2028-02-28', 'sameWeek', 4],
  ['2024-02-29', '2028-02-29', 'anniversary', 4],
  ['2025-01-02', '2025-12-29', 'sameWeek', 1],
  ['2020-01-01', '2025-12-30', 'sameWeek', 6],
  ['2026-01-01', '2027-01-01', 'anniversary', 1],
  ['2020-12-30', '2027-01-02', 'sameWeek', 6],
])(
  'matches %s on %s as %s with yearsAgo %i',
  (entryDate, today, kind, yearsAgo) => {
    expect(matchEntryDate(entryDate, today)).toEqual({ kind, yearsAgo });
  },
);

it.each([
  ['2024-06-10', '2025-06-16'],
  ['2024-12-31', '2024-12-31'],
  ['2026-12-31', '2027-01-01'],
  ['2026-12-31', '2027-12-28'],
])('returns null for %s on %s', (entryDate, today) => {
  expect(matchEntryDate(entryDate, today)).toBeNull();
});

it('returns null when entryDate is today or later', () => {
  assertProperty(
    fc.property(createDateArbitrary(), fc.nat(800), (today, dayCount) => {
      expect(matchEntryDate(addDays(today, dayCount), today)).toBeNull();
    }),
  );
});

it('returns an anniversary on every whole number of years after entryDate', () => {
  assertProperty(
    fc.property(
      createDateArbitrary(),
      yearCountArbitrary,
      (entryDate, years) => {
        const today = Temporal.PlainDate.from(entryDate)
          .add({ years })
          .toString();
        expect(matchEntryDate(entryDate, today)).toEqual({
          kind: 'anniversary',
          yearsAgo: years,
        });
      },
    ),
  );
});

it('returns sameWeek near an anniversary exactly when the Temporal week numbers are equal', () => {
  const dayOffsetArbitrary = fc
    .integer({ min: -14, max: 14 })
    .filter((days) => days !== 0);
  assertProperty(
    fc.property(
      createDateArbitrary(),
      yearCountArbitrary,
      dayOffsetArbitrary,
      (entryDate, years, days) => {
        const entryDay = Temporal.PlainDate.from(entryDate);
        const today = entryDay.add({ years }).add({ days });
        const expected =
          today.weekOfYear === entryDay.weekOfYear
            ? {
                kind: 'sameWeek',
                yearsAgo: today.yearOfWeek - entryDay.yearOfWeek,
              }
            : null;
        expect(matchEntryDate(entryDate, today.toString())).toEqual(expected);
      },
    ),
    2000,
  );
});
