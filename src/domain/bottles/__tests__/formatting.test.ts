import { formatMoney } from '../bottleFormat';
import {
  formatLastWearDate,
  formatLastWearAge,
  formatPeakMonths,
} from '../wearFormat';

const TODAY = '2027-10-14';

it.each([
  [0, '£', '.', '£0'],
  [3.75, '€', ',', '€3,75'],
  [100 / 3, 'A$', '.', 'A$33.33'],
  [1250.5, 'kr', ',', 'kr 1.250,50'],
  [1_250_000, '', '.', '1,250,000'],
])(
  'formatMoney(%d, "%s", "%s") returns %s',
  (amount, currency, decimalSeparator, expectedText) => {
    expect(formatMoney(amount, currency, decimalSeparator)).toBe(expectedText);
  },
);

it.each([
  [undefined, 'Never worn'],
  [TODAY, 'Worn today'],
  ['2027-10-11', '3 days ago'],
  ['2027-07-16', '3 months ago'],
  ['2026-10-14', '1 year ago'],
])('formatLastWearAge(%s) returns %s', (date, expectedText) => {
  expect(formatLastWearAge(date, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-10-13', 'Yesterday'],
  ['2027-10-08', 'Fri'],
  ['2027-10-07', '7 Oct'],
  ['2026-10-07', '7 Oct 2026'],
])('formatLastWearDate(%s) returns %s', (date, expectedText) => {
  expect(formatLastWearDate(date, TODAY)).toBe(expectedText);
});

it.each([
  [[0, 0, 0], 'Wear it to find its months'],
  [[0.4, 0.2, 0.4], 'Most at home in January and March'],
  [[0.25, 0.25, 0.25, 0.25], 'No single favourite month'],
])('formatPeakMonths(%j) returns %s', (shares, expectedText) => {
  expect(formatPeakMonths(shares)).toBe(expectedText);
});
