import * as fc from 'fast-check';

import { buildBottle } from '../../../../test/support/builders/buildBottle';
import {
  assertProperty,
  createDateArbitrary,
} from '../../../../test/support/properties';
import { addDays } from '../../calendar/calendarDate';
import { listInactiveBottles } from '../bottleFilter';
import { calculateWearStats } from '../wearStats';

const TODAY = '2027-03-18';

function buildHistory(wearDates: string[], otherBottleDates: string[] = []) {
  const [firstWearDate = null] = [...wearDates, ...otherBottleDates].sort();
  return { wearDates: [...wearDates].sort(), firstWearDate };
}

/** Offsets are days from today. */
function calculateFromOffsets(
  today: string,
  offsets: number[],
  otherBottleOffsets: number[] = [],
) {
  const toDate = (offset: number) => addDays(today, offset);
  return calculateWearStats(
    buildHistory(offsets.map(toDate), otherBottleOffsets.map(toDate)),
    120,
    today,
  );
}

describe('calculateWearStats', () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -120, max: 10 }), {
    maxLength: 200,
    size: 'max',
  });
  const futureOffsetsArbitrary = fc.array(fc.integer({ min: 1, max: 800 }), {
    minLength: 1,
  });

  it('gives a cost of 30 and 4 of 18 days for wears on 1–4 March', () => {
    const history = buildHistory([
      '2027-03-01',
      '2027-03-02',
      '2027-03-03',
      '2027-03-04',
    ]);

    expect(calculateWearStats(history, 120, TODAY)).toMatchObject({
      costPerWear: 30,
      wearRate: { wornDayCount: 4, windowDayCount: 18 },
    });
  });

  it.each([
    [['2027-03-01'], '2027-03-14', 1],
    [['2027-03-01'], '2027-03-15', 0],
    [[], '2027-03-15', 14],
    [['2027-04-01'], '2027-03-15', 14],
  ])(
    'with wears %j on %s, has daysUntilStats %i',
    (dates, today, expectedDayCount) => {
      expect(
        calculateWearStats(buildHistory(dates), null, today).daysUntilStats,
      ).toBe(expectedDayCount);
    },
  );

  it.each([
    [0, [TODAY], 0],
    [null, [TODAY], null],
    [120, [], null],
  ])(
    'with pricePaid %j and wears %j, has costPerWear %j',
    (pricePaid, dates, expectedCost) => {
      expect(
        calculateWearStats(buildHistory(dates), pricePaid, TODAY).costPerWear,
      ).toBe(expectedCost);
    },
  );

  it('limits the wear rate to 90 days, today included', () => {
    expect(calculateFromOffsets(TODAY, [-90, -89, 0]).wearRate).toMatchObject({
      wornDayCount: 2,
      windowDayCount: 90,
    });
  });

  it('counts duplicates once in the wear rate and each in the cost', () => {
    expect(calculateFromOffsets(TODAY, [-1, -1])).toMatchObject({
      costPerWear: 60,
      wearRate: { wornDayCount: 1 },
    });
  });

  it('combines the same month of different years', () => {
    const history = buildHistory([
      '2025-01-31',
      '2026-01-01',
      '2026-12-31',
      '2027-01-15',
    ]);

    expect(calculateWearStats(history, null, TODAY).monthlyShares).toEqual([
      0.75, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0.25,
    ]);
  });

  it('changes no figure when future wears are added', () => {
    assertProperty(
      fc.property(
        createDateArbitrary(),
        offsetsArbitrary,
        futureOffsetsArbitrary,
        futureOffsetsArbitrary,
        (today, offsets, futureOffsets, otherBottleOffsets) => {
          expect(
            calculateFromOffsets(
              today,
              [...offsets, ...futureOffsets],
              otherBottleOffsets,
            ),
          ).toEqual(calculateFromOffsets(today, offsets));
        },
      ),
    );
  });

  it('keeps the wear rate within 0–100%', () => {
    assertProperty(
      fc.property(
        createDateArbitrary(),
        offsetsArbitrary,
        offsetsArbitrary,
        (today, offsets, otherBottleOffsets) => {
          const { ratio } = calculateFromOffsets(
            today,
            offsets,
            otherBottleOffsets,
          ).wearRate;
          expect(ratio).toBeGreaterThanOrEqual(0);
          expect(ratio).toBeLessThanOrEqual(1);
        },
      ),
    );
  });

  it('gives a wear rate of 100% for a wear on every day', () => {
    expect(calculateFromOffsets(TODAY, [-2, -1, 0]).wearRate.ratio).toBe(1);
  });
});

describe('listInactiveBottles', () => {
  const getPastTimestamp = (daysAgo: number) =>
    `${addDays(TODAY, -daysAgo)}T23:30:00-08:00`;

  it.each([
    [89, 0],
    [90, 1],
  ])('with a last wear %i days ago, lists %i', (daysAgo, expectedCount) => {
    const bottle = buildBottle({ createdAt: getPastTimestamp(400) });
    const summaries = new Map([
      [
        bottle.id,
        {
          bottleId: bottle.id,
          wearCount: 1,
          lastWornOn: addDays(TODAY, -daysAgo),
        },
      ],
    ]);

    expect(listInactiveBottles([bottle], summaries, TODAY)).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    [89, 0],
    [90, 1],
  ])(
    'with an unworn bottle %i days old, lists %i',
    (daysAgo, expectedCount) => {
      const bottle = buildBottle({ createdAt: getPastTimestamp(daysAgo) });

      expect(listInactiveBottles([bottle], new Map(), TODAY)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('excludes archived bottles', () => {
    const bottle = buildBottle({
      createdAt: getPastTimestamp(400),
      archivedAt: getPastTimestamp(1),
    });

    expect(listInactiveBottles([bottle], new Map(), TODAY)).toEqual([]);
  });
});
