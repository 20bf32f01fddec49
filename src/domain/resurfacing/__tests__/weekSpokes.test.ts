import { buildWeekSpokes } from '../weekSpokes';

const buildCount = (weekNumber, entryCount, emotion = 'joy') => ({
  weekNumber,
  entryCount,
  emotion,
});

it.each([
  [2026, 53],
  [2027, 52],
])('gives weekYear %i %i spokes', (weekYear, expected) => {
  expect(buildWeekSpokes([], weekYear)).toHaveLength(expected);
});

it('adds week 53 to a 52-week year when an entry is in it', () => {
  expect(buildWeekSpokes([buildCount(53, 1)], 2027)).toHaveLength(53);
});

it('has one dot per entry while no week exceeds five', () => {
  const [spoke] = buildWeekSpokes(
    [buildCount(1, 2), buildCount(1, 1, null)],
    2027,
  );

  expect(spoke.dotEmotions).toEqual(['joy', 'joy', null]);
});

it('scales the spokes to the largest week', () => {
  const spokes = buildWeekSpokes(
    [buildCount(1, 500), buildCount(2, 200), buildCount(3, 1)],
    2027,
  );

  expect(spokes.slice(0, 4).map((spoke) => spoke.dotEmotions.length)).toEqual([
    5, 2, 1, 0,
  ]);
});

it('divides scaled dots between emotions in proportion', () => {
  const [spoke] = buildWeekSpokes(
    [buildCount(1, 60), buildCount(1, 40, 'fear')],
    2027,
  );

  expect(spoke.dotEmotions).toEqual(['joy', 'joy', 'joy', 'fear', 'fear']);
});
