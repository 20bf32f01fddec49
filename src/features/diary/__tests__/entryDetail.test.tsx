import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  listStoredEntries,
  openFirstEntry,
} from '../../../../test/support/diaryActions';
import { enterText, pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const tokyoEntry = buildEntry({ occurredAt: '2026-04-06T07:30:00+09:00' });

async function renderDetail(options = {}) {
  const app = await renderApp({
    entries: [tokyoEntry],
    timeZone: 'America/Los_Angeles',
    ...options,
  });
  await openFirstEntry();
  return app;
}

it('shows the date and time as written in another time zone', async () => {
  await renderDetail();

  expect(screen.getByText('Monday 6 April 2026, 07:30')).toBeOnTheScreen();
});

it('follows the 12-hour clock setting', async () => {
  await renderDetail({ regionalSettings: { uses24HourClock: false } });

  expect(screen.getByText('Monday 6 April 2026, 7:30 am')).toBeOnTheScreen();
});

it('changes only the edited field and updatedAt when edited in another time zone', async () => {
  const { database } = await renderDetail();

  await pressButton('Edit');
  await enterText('Place', 'Ueno');
  await pressButton('Save');

  expect(await listStoredEntries(database)).toEqual([
    { ...tokyoEntry, place: 'Ueno', updatedAt: '2027-10-14T02:00:00-07:00' },
  ]);
});

it('returns to the empty list after a confirmed delete', async () => {
  await renderDetail();

  await pressButton('Delete');
  await pressButton('Delete smell');

  expect(screen.getByText('Write your first smell')).toBeOnTheScreen();
});

it('keeps the entry when the delete is cancelled', async () => {
  const { database } = await renderDetail();

  await pressButton('Delete');
  await pressButton('Cancel');

  expect(await listStoredEntries(database)).toEqual([tokyoEntry]);
});

it('reports a failed delete in the confirmation sheet', async () => {
  const { connection } = await renderDetail();
  connection.setFailurePredicate((sql) => sql.startsWith('DELETE'));

  await pressButton('Delete');
  await pressButton('Delete smell');

  expect(screen.getByRole('alert')).toHaveTextContent(/did not work/);
});
