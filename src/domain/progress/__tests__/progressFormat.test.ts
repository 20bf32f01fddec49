import { formatDuration } from '../progressFormat';

it.each([
  [45, '45 s'],
  [59.6, '1 min'],
  [200, '3 min 20 s'],
  [3600, '1 h'],
  [3930, '1 h 5 min'],
  [104_400, '1 day 5 h'],
  [172_800, '2 days'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds * 1000)).toBe(expectedText);
});
