import * as fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import {
  assertProperty,
  createDateArbitrary,
  timeZoneArbitrary,
} from '../../../../test/support/properties';
import { replaceLocalDateTime, toEpochMs, toTimestamp } from '../timeZone';

describe('toTimestamp', () => {
  it('agrees with Temporal', () => {
    assertProperty(
      fc.property(
        fc.noBias(fc.integer({ min: 1e9, max: 2.1e9 })),
        timeZoneArbitrary,
        (epochSeconds, timeZone) => {
          const epochMs = epochSeconds * 1000;
          expect(toTimestamp(epochMs, timeZone)).toBe(
            Temporal.Instant.fromEpochMilliseconds(epochMs).toString({
              timeZone,
            }),
          );
        },
      ),
    );
  });
});

describe('toEpochMs', () => {
  it('agrees with Temporal', () => {
    assertProperty(
      fc.property(
        createDateArbitrary(),
        fc.constantFrom('00:00', '02:30', '23:59'),
        timeZoneArbitrary,
        (date, time, timeZone) => {
          const expected = Temporal.ZonedDateTime.from(
            `${date}T${time}[${timeZone}]`,
          );
          expect(toEpochMs({ date, time }, timeZone)).toBe(
            expected.epochMilliseconds,
          );
        },
      ),
    );
  });

  it('moves a skipped time forward', () => {
    expect(
      toEpochMs({ date: '2027-03-14', time: '02:30' }, 'America/New_York'),
    ).toBe(Date.parse('2027-03-14T03:30:00-04:00'));
  });

  it('returns the first occurrence of a repeated time', () => {
    expect(
      toEpochMs({ date: '2027-11-07', time: '01:30' }, 'America/New_York'),
    ).toBe(Date.parse('2027-11-07T01:30:00-04:00'));
  });
});

describe('replaceLocalDateTime', () => {
  const target = { date: '2026-01-05', time: '08:15' };

  it('uses the offset of timeZone on the target date', () => {
    expect(
      replaceLocalDateTime(
        '2026-07-01T10:00:00+01:00',
        target,
        'Europe/London',
      ),
    ).toBe('2026-01-05T08:15:00+00:00');
  });

  it('keeps the offset of a timestamp from another time zone', () => {
    expect(
      replaceLocalDateTime(
        '2026-04-06T07:30:00+09:00',
        target,
        'Europe/London',
      ),
    ).toBe('2026-01-05T08:15:00+09:00');
  });
});
