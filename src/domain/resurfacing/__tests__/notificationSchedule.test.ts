import { buildNotificationSchedule } from '../notificationSchedule';

function buildSchedule(
  entryDates: string[],
  now: string,
  { timeZone = 'UTC', isNotificationAnniversaryOnly = false } = {},
) {
  return buildNotificationSchedule({
    dateCounts: entryDates.map((entryDate) => ({ entryDate, entryCount: 1 })),
    settings: { notificationTime: '09:00', isNotificationAnniversaryOnly },
    nowEpochMs: Date.parse(now),
    timeZone,
  });
}

it('keeps 09:00 local time across a daylight saving change', () => {
  const schedule = buildSchedule(['2026-03-04'], '2027-03-13T06:00:00Z', {
    timeZone: 'America/New_York',
  });

  expect(
    schedule.slice(0, 2).map(({ epochMs }) => new Date(epochMs).toISOString()),
  ).toEqual(['2027-03-13T14:00:00.000Z', '2027-03-14T13:00:00.000Z']);
});

it('includes an anniversary in the next calendar year', () => {
  expect(buildSchedule(['2025-01-01'], '2025-12-31T08:00:00Z')).toContainEqual(
    expect.objectContaining({
      date: '2026-01-01',
      title: 'Returning today',
      body: 'A smell from 1 year ago today',
    }),
  );
});

it.each([
  ['08:59:59', '2025-06-10'],
  ['09:00:00', '2025-06-11'],
])('built on 2025-06-10 at %s, starts on %s', (time, expected) => {
  expect(buildSchedule(['2024-06-10'], `2025-06-10T${time}Z`)[0].date).toBe(
    expected,
  );
});

it('schedules 48 days however far away they are', () => {
  expect(buildSchedule(['2024-06-10'], '2024-06-10T12:00:00Z')).toHaveLength(
    48,
  );
});

it('omits same-week days when isNotificationAnniversaryOnly is true', () => {
  const schedule = buildSchedule(['2024-02-29'], '2026-06-01T12:00:00Z', {
    isNotificationAnniversaryOnly: true,
  });

  expect(schedule.slice(0, 3).map(({ date }) => date)).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2029-02-28',
  ]);
});

it('is empty when there are no entries', () => {
  expect(buildSchedule([], '2025-06-10T08:00:00Z')).toEqual([]);
});

it.each([
  [
    'A smell from 3 years ago today, and 2 more from this week',
    ['2024-10-14', '2025-10-08', '2026-10-06'],
  ],
  ['2 smells from up to 5 years ago today', ['2024-10-14', '2022-10-14']],
  ['2 smells from 2 years ago this week', ['2025-10-08', '2025-10-09']],
])('has the body "%s"', (expected, entryDates) => {
  expect(buildSchedule(entryDates, '2027-10-14T08:00:00Z')[0].body).toBe(
    expected,
  );
});
