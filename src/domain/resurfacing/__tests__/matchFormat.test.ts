import { formatEntryAge } from '../matchFormat';

it.each([
  ['2024-05-01', null],
  ['2025-05-01', '1 year on'],
  ['2025-10-09', '2 years on'],
])('formatEntryAge(2023-10-14, %s) is %s', (date, expected) => {
  expect(formatEntryAge('2023-10-14', date)).toBe(expected);
});
