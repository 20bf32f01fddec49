import { screen, waitFor } from '@testing-library/react-native';

import {
  eraseAllData,
  exportBackup,
} from '../../../../test/support/backupActions';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  listStoredEntries,
  startEntry,
} from '../../../../test/support/diaryActions';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const entries = [buildEntry()];

it('returns to the empty Stream', async () => {
  await renderApp({ entries });

  await eraseAllData();

  expect(screen.getByText('Write your first smell')).toBeOnTheScreen();
});

it('keeps the entries on Cancel', async () => {
  const { database } = await renderApp({ entries });
  await pressButton('Settings');
  await pressButton(/^Erase/);

  await pressButton('Cancel');

  expect(await listStoredEntries(database)).toEqual(entries);
});

it('deletes cached exports', async () => {
  const { fileService } = await renderApp({ entries });
  await exportBackup(fileService);

  await eraseAllData();

  expect(fileService.cachedFiles.size).toBe(0);
});

it('cancels the scheduled notifications', async () => {
  const { notificationScheduler } = await renderApp({
    entries,
    settings: { isNotificationEnabled: true },
    permissionStatus: 'granted',
  });
  const listPendingNotifications = () =>
    notificationScheduler.store.getState().pendingNotifications;
  await waitFor(() => expect(listPendingNotifications()).not.toEqual([]));

  await eraseAllData();

  expect(listPendingNotifications()).toEqual([]);
});

it('saves a new entry afterwards', async () => {
  const { database } = await renderApp({ entries });
  await eraseAllData();

  await startEntry('Fresh paint');
  await pressButton('Save');

  expect(await listStoredEntries(database)).toMatchObject([
    { subject: 'Fresh paint' },
  ]);
});

it.each(['DROP', 'VACUUM'])('offers Retry when %s fails', async (keyword) => {
  const { connection } = await renderApp({ entries });
  connection.setFailurePredicate((sql) => sql.startsWith(keyword));
  await pressButton('Settings');
  await pressButton(/^Erase/);
  await pressButton('Erase everything');
  await screen.findByText(/^Erasing did not finish/);
  connection.setFailurePredicate(null);

  await pressButton('Retry');

  expect(await screen.findByText('Write your first smell')).toBeOnTheScreen();
});
