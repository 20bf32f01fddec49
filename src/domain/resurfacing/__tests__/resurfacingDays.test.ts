import { getNextResurfacingDate } from '../resurfacingDays';

it.each([
  ['2024-06-10', '2024-06-10', '2025-06-09'],
  ['2024-06-10', '2025-06-12', '2025-06-12'],
  ['2024-06-10', '2025-06-16', '2026-06-08'],
  ['2026-12-31', '2027-01-01', '2027-12-31'],
  ['2040-06-11', '2027-01-01', '2041-06-10'],
])('getNextResurfacingDate(%s, %s) is %s', (entryDate, startDate, expected) => {
  expect(getNextResurfacingDate(entryDate, startDate)).toBe(expected);
});
