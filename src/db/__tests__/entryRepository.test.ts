import * as fc from 'fast-check';

import { buildEntry } from '../../../test/support/builders/buildEntry';
import { assertProperty } from '../../../test/support/properties';
import { openTestDatabase } from '../../../test/support/sqliteConnection';
import {
  deleteEntry,
  findEntry,
  listEntries,
  listEntryYears,
  upsertEntries,
} from '../repositories/entryRepository';

const FIRST_PAGE = { offset: 0, limit: 40 };

let database;

beforeEach(async () => {
  ({ database } = await openTestDatabase());
});

it('round-trips any text that entrySchema accepts', async () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('\0', '\uD83C', "'", '"', '\\', '\n', '1'),
  );
  await assertProperty(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      const entry = buildEntry({
        subject: `1${text}`,
        anchor: text,
        place: text,
        people: [`0${text}`],
      });
      await upsertEntries(database, [entry]);
      expect(await findEntry(database, entry.id)).toEqual(entry);
    }),
  );
});

it('lists each year that has entries, newest first', async () => {
  await upsertEntries(
    database,
    ['2019-01-01', '2027-03-01', '2019-12-31'].map((date) =>
      buildEntry({ date }),
    ),
  );

  expect(await listEntryYears(database)).toEqual([2027, 2019]);
});

describe('search', () => {
  const entry = buildEntry({
    subject: 'Crème brûlée',
    anchor: '100% Gran’s bonfire',
    place: 'Tromsø',
    people: ['Zoë'],
    tagIds: ['vanilla'],
  });

  beforeEach(() => upsertEntries(database, [entry, buildEntry()]));

  it.each([
    'CREME',
    'brulee creme',
    'bonfire',
    'tromso',
    'zoe',
    'vanilla',
    '%',
    "gran's",
  ])('matches "%s"', async (query) => {
    expect(await listEntries(database, { query }, FIRST_PAGE)).toEqual([entry]);
  });

  it.each(['_', 'creme slate', "' OR 1=1 --"])(
    'does not match "%s"',
    async (query) => {
      expect(await listEntries(database, { query }, FIRST_PAGE)).toEqual([]);
    },
  );
});

describe('entryTags', () => {
  const entry = buildEntry({ tagIds: ['rose', 'mint'] });
  const selectTagRows = () =>
    database.selectRows('SELECT cardId FROM entryTags');

  beforeEach(() => upsertEntries(database, [entry]));

  it('follows an update of tagIds', async () => {
    await upsertEntries(database, [{ ...entry, tagIds: ['clove'] }]);

    expect(await selectTagRows()).toEqual([{ cardId: 'clove' }]);
  });

  it('is empty after the entry is deleted', async () => {
    await deleteEntry(database, entry.id);

    expect(await selectTagRows()).toEqual([]);
  });
});
