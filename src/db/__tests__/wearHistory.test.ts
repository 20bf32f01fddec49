import * as fc from 'fast-check';

import { buildBottle } from '../../../test/support/builders/buildBottle';
import { buildWear } from '../../../test/support/builders/buildWear';
import {
  assertProperty,
  createDateArbitrary,
} from '../../../test/support/properties';
import { openTestDatabase } from '../../../test/support/sqliteConnection';
import { getWearHistory, getWearSummaries } from '../queries/wearHistory';
import { deleteBottle } from '../repositories/bottleRepository';
import { upsertDocuments } from '../repositories/documentRepository';
import { deleteWear, upsertWears } from '../repositories/wearRepository';
import { replaceTables } from '../userData/replaceTables';

const TODAY = '2027-10-14';
const BOTTLE_IDS = ['first', 'second'];

/** Few distinct ids, so that a sequence inserts, updates and deletes the same wears. */
const writesArbitrary = fc.array(
  fc.record({
    isDelete: fc.boolean(),
    wear: fc.record({
      id: fc.nat(5).map(String),
      bottleId: fc.constantFrom(...BOTTLE_IDS),
      wornOn: createDateArbitrary('2027-10-08', '2027-10-17'),
    }),
  }),
  { maxLength: 30, size: 'max' },
);

async function openDatabaseWithWrites(writes) {
  const { database } = await openTestDatabase();
  await upsertDocuments(
    database,
    'bottles',
    BOTTLE_IDS.map((id) => buildBottle({ id })),
  );
  for (const { isDelete, wear } of writes) {
    await (isDelete
      ? deleteWear(database, wear.id)
      : upsertWears(database, [wear]));
  }
  return database;
}

it('summarises exactly the wears up to today after any sequence of writes', () =>
  assertProperty(
    fc.asyncProperty(writesArbitrary, async (writes) => {
      const database = await openDatabaseWithWrites(writes);
      const expectedRows = await database.selectRows(
        'SELECT bottleId, count(*) AS wearCount, max(wornOn) AS lastWornOn FROM wears WHERE wornOn <= ? GROUP BY bottleId',
        [TODAY],
      );

      expect(await getWearSummaries(database, TODAY)).toEqual(
        new Map(expectedRows.map((row) => [row.bottleId, row])),
      );
    }),
  ));

it('returns the earliest wear of any bottle after any sequence of writes', () =>
  assertProperty(
    fc.asyncProperty(writesArbitrary, async (writes) => {
      const database = await openDatabaseWithWrites(writes);
      const [{ expectedDate }] = await database.selectRows(
        'SELECT min(wornOn) AS expectedDate FROM wears',
      );

      const { firstWearDate } = await getWearHistory(database, 'first');

      expect(firstWearDate).toBe(expectedDate);
    }),
  ));

it('has no summary for a deleted bottle', async () => {
  const database = await openDatabaseWithWrites([
    { wear: buildWear({ bottleId: 'first' }) },
    { wear: buildWear({ bottleId: 'first' }) },
  ]);

  await deleteBottle(database, 'first');

  expect(await getWearSummaries(database, TODAY)).toEqual(new Map());
});

it('summarises the wears inserted by replaceTables', async () => {
  const { database } = await openTestDatabase();

  await database.runTransaction((transaction) =>
    replaceTables(transaction, async () => {
      await upsertDocuments(transaction, 'bottles', [
        buildBottle({ id: 'first' }),
      ]);
      await upsertWears(transaction, [buildWear({ bottleId: 'first' })]);
    }),
  );

  const summaries = await getWearSummaries(database, TODAY);
  expect(summaries.get('first')).toMatchObject({ wearCount: 1 });
});
