import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  assertProperty,
  createDateArbitrary,
  timeZoneArbitrary,
} from '../../../../test/support/properties';
import { openTestDatabase } from '../../../../test/support/sqliteConnection';
import {
  listEntryDateCounts,
  listResurfacedEntries,
} from '../../../db/queries/resurfacedEntries';
import { upsertEntries } from '../../../db/repositories/entryRepository';
import { addDays } from '../../../domain/calendar/calendarDate';
import { buildNotificationSchedule } from '../../../domain/resurfacing/notificationSchedule';

// Spans a 53-week year and a leap year.
const START_DATE = '2026-01-01';
const END_DATE = '2029-01-01';

async function listCarouselDates(database) {
  const dates = [];
  for (let date = START_DATE; date < END_DATE; date = addDays(date, 1)) {
    const { items } = await listResurfacedEntries(database, date, {
      offset: 0,
      limit: 1,
    });
    dates.push(...items.map(() => date));
  }
  return dates;
}

/** Simulates a user who opens the app only when the last pending notification fires. */
function listDeliveryTimes(dateCounts, notificationTime, timeZone) {
  const settings = { notificationTime, isNotificationAnniversaryOnly: false };
  const getStartEpochMs = (date) =>
    Temporal.PlainDate.from(date).toZonedDateTime(timeZone).epochMilliseconds;
  const deliveries = [];
  let nowEpochMs = getStartEpochMs(START_DATE) - 1;
  while (nowEpochMs < getStartEpochMs(END_DATE)) {
    deliveries.push(
      ...buildNotificationSchedule({
        dateCounts,
        settings,
        nowEpochMs,
        timeZone,
      }),
    );
    nowEpochMs = deliveries.at(-1)?.epochMs ?? Infinity;
  }
  return deliveries
    .map(({ epochMs }) =>
      Temporal.Instant.fromEpochMilliseconds(epochMs)
        .toString({ timeZone })
        .slice(0, 16),
    )
    .filter((localTime) => localTime < END_DATE);
}

it('delivers at the chosen local time on exactly the days whose carousel is not empty', async () => {
  const entryArbitrary = fc.record({
    date: fc.oneof(
      createDateArbitrary('2015-01-01', '2028-06-01'),
      fc.constantFrom('2024-02-29', '2020-12-31', '2021-01-02', '2024-12-30'),
    ),
    isResurfacingEnabled: fc.constantFrom(true, true, false),
  });

  await assertProperty(
    fc.asyncProperty(
      fc.array(entryArbitrary, { minLength: 1 }),
      fc.constantFrom('03:00', '09:00', '23:59'),
      timeZoneArbitrary,
      async (entries, time, timeZone) => {
        const { database } = await openTestDatabase();
        await upsertEntries(database, entries.map(buildEntry));

        const expected = (await listCarouselDates(database)).map(
          (date) => `${date}T${time}`,
        );

        expect(
          listDeliveryTimes(
            await listEntryDateCounts(database),
            time,
            timeZone,
          ),
        ).toEqual(expected);
      },
    ),
    20,
  );
});
