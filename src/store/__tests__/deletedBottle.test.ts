import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeFileService } from '../../../dev/fakes/createFakeFileService';
import { buildBottle } from '../../../test/support/builders/buildBottle';
import { buildEntry } from '../../../test/support/builders/buildEntry';
import { openTestDatabase } from '../../../test/support/sqliteConnection';
import { findEntry } from '../../db/repositories/entryRepository';
import { findSingleton } from '../../db/repositories/singletonRepository';
import { createEmptyDraft } from '../../domain/diary/entryDraft';
import { createAppStore } from '../createAppStore';

const NOW = '2027-10-14T10:00:00+01:00';

const bottle = buildBottle();
const draft = {
  ...createEmptyDraft('draft-id', NOW),
  subject: 'Wet slate',
  bottleId: bottle.id,
};

async function createStoreWithBottle() {
  const { database } = await openTestDatabase();
  const { getState } = await createAppStore({
    database,
    clock: createFakeClock(NOW, 'Europe/London'),
    fileService: createFakeFileService(),
    getRegionalSettings: () => ({}),
  });
  await getState().saveBottle(bottle);
  return { database, getState };
}

it('clears the bottleId of the entry draft', async () => {
  const { database, getState } = await createStoreWithBottle();
  await getState().saveEntryDraft(draft);

  await getState().deleteBottle(bottle.id);

  const expectedDraft = { ...draft, bottleId: null };
  expect(await findSingleton(database, 'entryDraft')).toEqual(expectedDraft);
  expect(getState().entryDraft).toEqual(expectedDraft);
});

it('deletes a draft that held only the bottleId', async () => {
  const { database, getState } = await createStoreWithBottle();
  await getState().saveEntryDraft({ ...draft, subject: '' });

  await getState().deleteBottle(bottle.id);

  expect(await findSingleton(database, 'entryDraft')).toBeNull();
});

it('autosaves a draft without the deleted bottleId', async () => {
  const { database, getState } = await createStoreWithBottle();
  await getState().deleteBottle(bottle.id);

  await getState().saveEntryDraft(draft);

  expect(await findSingleton(database, 'entryDraft')).toEqual({
    ...draft,
    bottleId: null,
  });
});

it('saves an entry without the deleted bottleId', async () => {
  const { database, getState } = await createStoreWithBottle();
  const entry = buildEntry({ bottleId: bottle.id });
  await getState().deleteBottle(bottle.id);

  await getState().saveEntry(entry);

  expect(await findEntry(database, entry.id)).toEqual({
    ...entry,
    bottleId: null,
  });
});
