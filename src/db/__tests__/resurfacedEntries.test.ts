import * as fc from 'fast-check';

import { generateEntries } from '../../../dev/generatedData/generateEntries';
import {
  assertProperty,
  createDateArbitrary,
} from '../../../test/support/properties';
import { openTestDatabase } from '../../../test/support/sqliteConnection';
import { createSeededRandom } from '../../domain/art/seededRandom';
import { getLocalDate } from '../../domain/calendar/timestamp';
import { matchEntryDate } from '../../domain/resurfacing/matchEntryDate';
import { listResurfacedEntries } from '../queries/resurfacedEntries';
import { upsertEntries } from '../repositories/entryRepository';

const entries = generateEntries(
  createSeededRandom('resurfacing'),
  '2028-06-01',
  3000,
);

function filterAllEntries(today: string) {
  const items = entries
    .map((entry) => ({
      entry,
      match: matchEntryDate(getLocalDate(entry.occurredAt), today),
    }))
    .filter(({ entry, match }) => entry.isResurfacingEnabled && match !== null)
    .sort((first, second) =>
      second.entry.occurredAt.localeCompare(first.entry.occurredAt),
    );
  return ['anniversary', 'sameWeek'].flatMap((kind) =>
    items.filter(({ match }) => match.kind === kind),
  );
}

it('returns the same page as applying matchEntryDate to every entry', async () => {
  const { database } = await openTestDatabase();
  await upsertEntries(database, entries);
  const todayArbitrary = fc.oneof(
    createDateArbitrary('2019-01-01', '2033-12-31'),
    fc.constantFrom(
      '2027-02-28',
      '2028-02-28',
      '2028-02-29',
      '2027-01-01',
      '2025-12-30',
      '2032-12-31',
    ),
  );

  await assertProperty(
    fc.asyncProperty(
      todayArbitrary,
      fc.nat(20),
      fc.nat(80),
      async (today, offset, limit) => {
        const { items } = await listResurfacedEntries(database, today, {
          offset,
          limit,
        });
        expect(items).toEqual(
          filterAllEntries(today).slice(offset, offset + limit),
        );
      },
    ),
    50,
  );
});

it('never scans the entries table', async () => {
  const { connection, database } = await openTestDatabase();
  await upsertEntries(database, entries);
  connection.statementLog.length = 0;

  await listResurfacedEntries(database, '2027-10-14', { offset: 0, limit: 40 });

  const plans = await Promise.all(
    [...connection.statementLog].map(({ sql, parameters }) =>
      database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );
  const accessMethods = JSON.stringify(plans).match(/(SCAN|SEARCH) entries/g);
  expect(new Set(accessMethods)).toEqual(new Set(['SEARCH entries']));
});
