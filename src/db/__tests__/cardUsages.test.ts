import { buildEntry } from '../../../test/support/builders/buildEntry';
import { openTestDatabase } from '../../../test/support/sqliteConnection';
import { createRange } from '../../domain/collections/arrays';
import type { Entry } from '../../domain/diary/entry';
import { getFirstTagDates, listCardUsages } from '../queries/cardUsages';
import { deleteEntry, upsertEntries } from '../repositories/entryRepository';

const FIRST_PAGE = { offset: 0, limit: 40 };

const olderEntry = buildEntry({ date: '2024-03-01', tagIds: ['rose'] });
const newerEntry = buildEntry({
  date: '2026-05-02',
  tagIds: ['rose', 'quince'],
});

async function createDatabase(entries: Entry[]) {
  const { database } = await openTestDatabase();
  await upsertEntries(database, entries);
  return database;
}

async function listAccessMethods(runQuery) {
  const { connection, database } = await openTestDatabase();
  await runQuery(database);
  const { sql, parameters } = connection.statementLog.at(-1);
  const plan = await database.selectRows(
    `EXPLAIN QUERY PLAN ${sql}`,
    parameters,
  );
  return JSON.stringify(plan).match(/(SCAN|SEARCH) (entries|entryTags)/g);
}

describe('getFirstTagDates', () => {
  it('maps each tag to the date of its earliest entry', async () => {
    const database = await createDatabase([newerEntry, olderEntry]);

    expect(Object.fromEntries(await getFirstTagDates(database))).toEqual({
      rose: '2024-03-01',
      quince: '2026-05-02',
    });
  });

  it('drops a tag when its last entry is deleted', async () => {
    const database = await createDatabase([newerEntry, olderEntry]);

    await deleteEntry(database, newerEntry.id);

    expect([...(await getFirstTagDates(database)).keys()]).toEqual(['rose']);
  });

  it('follows an edit of the tags', async () => {
    const database = await createDatabase([olderEntry]);

    await upsertEntries(database, [{ ...olderEntry, tagIds: ['pear'] }]);

    expect([...(await getFirstTagDates(database)).keys()]).toEqual(['pear']);
  });

  it('seeks the tag index and reads no entry', async () => {
    expect(await listAccessMethods(getFirstTagDates)).toEqual([
      'SEARCH entryTags',
    ]);
  });
});

describe('listCardUsages', () => {
  it('returns only the entries tagged with cardId', async () => {
    const database = await createDatabase([olderEntry, newerEntry]);

    expect(await listCardUsages(database, 'quince', FIRST_PAGE)).toEqual([
      newerEntry,
    ]);
  });

  it('returns the newest entry first', async () => {
    const database = await createDatabase([olderEntry, newerEntry]);

    expect(await listCardUsages(database, 'rose', FIRST_PAGE)).toEqual([
      newerEntry,
      olderEntry,
    ]);
  });

  it('pages entries of equal occurredAt without a gap or a duplicate', async () => {
    const database = await createDatabase(
      createRange(7).map(() => buildEntry({ tagIds: ['rose'] })),
    );

    const pages = await Promise.all(
      [0, 3, 6].map((offset) =>
        listCardUsages(database, 'rose', { offset, limit: 3 }),
      ),
    );

    expect(pages.flat()).toEqual(
      await listCardUsages(database, 'rose', FIRST_PAGE),
    );
  });

  it('scans neither table', async () => {
    expect(
      await listAccessMethods((database) =>
        listCardUsages(database, 'rose', FIRST_PAGE),
      ),
    ).toEqual(['SEARCH entries', 'SEARCH entryTags']);
  });
});
