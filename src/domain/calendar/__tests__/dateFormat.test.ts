import {
  formatCompactDate,
  formatLongDate,
  formatRelativeDate,
  formatTime,
} from '../dateFormat';

it.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['17:40', '5:40 pm'],
])('formats %s as %s on a 12-hour clock', (time, expected) => {
  expect(formatTime(time, false)).toBe(expected);
});

it('formats a long date in British order', () => {
  expect(formatLongDate('2023-10-14')).toBe('Saturday 14 October 2023');
});

it.each([
  ['2026-12-31', 'Yesterday'],
  ['2027-01-02', 'Tomorrow'],
  ['2026-12-30', '30 Dec 2026'],
])('formats %s relative to 2027-01-01 as %s', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-01')).toBe(expected);
});

it.each([
  ['2027-01-09', '9 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s as %s in 2027', (date, expectedText) => {
  expect(formatCompactDate(date, '2027-10-14')).toBe(expectedText);
});
