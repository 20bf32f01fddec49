import { screen } from '@testing-library/react-native';

import {
  buildWears,
  listStoredBottles,
  listStoredWearDates,
  openBottle,
  renderBottleDetail,
} from '../../../../test/support/bottleActions';
import { buildBottle } from '../../../../test/support/builders/buildBottle';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { listStoredEntries } from '../../../../test/support/diaryActions';
import { pressButton } from '../../../../test/support/interactions';

const bottle = buildBottle();
const entry = buildEntry({ bottleId: bottle.id });

async function renderRemovalSheet() {
  const app = await renderBottleDetail(bottle, {
    wears: buildWears(bottle, '2027-10-01', '2027-10-02'),
    entries: [entry],
  });
  await pressButton('Archive or delete');
  return app;
}

it('states how many wears and entry links a delete removes', async () => {
  await renderRemovalSheet();

  expect(screen.getByText(/2 wears and 1 diary link\./)).toBeOnTheScreen();
});

it('deletes the wears and unlinks the entries of a deleted bottle', async () => {
  const { database } = await renderRemovalSheet();

  await pressButton('Delete bottle');

  expect(screen.getByText('Room for a first bottle')).toBeOnTheScreen();
  expect(await listStoredWearDates(database)).toEqual([]);
  expect(await listStoredEntries(database)).toEqual([
    { ...entry, bottleId: null },
  ]);
});

it('changes nothing when the delete fails to commit', async () => {
  const { connection, database } = await renderRemovalSheet();
  connection.setFailurePredicate((sql) => sql === 'COMMIT');

  await pressButton('Delete bottle');

  expect(screen.getByText('That did not work. Try again.')).toBeOnTheScreen();
  expect(await listStoredWearDates(database)).toHaveLength(2);
  expect(await listStoredEntries(database)).toEqual([entry]);
});

it('keeps the wears and entry links of an archived bottle', async () => {
  const { database } = await renderRemovalSheet();

  await pressButton('Archive');

  expect(screen.getByText('Everything is archived')).toBeOnTheScreen();
  expect(await listStoredWearDates(database)).toHaveLength(2);
  expect(await listStoredEntries(database)).toEqual([entry]);
});

it('restores an archived bottle', async () => {
  const { database } = await renderRemovalSheet();
  await pressButton('Archive');
  await pressButton('Open the archive');
  await openBottle(bottle.name);

  await pressButton('Restore');

  expect(await listStoredBottles(database)).toEqual([bottle]);
});
