import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { openTestDatabase } from '../../../../test/support/sqliteConnection';
import { UnsupportedSchemaVersionError } from '../../../db/initializeDatabase';
import { upsertEntries } from '../../../db/repositories/entryRepository';

it('opens the app when Retry succeeds after a database failure', async () => {
  const { database } = await openTestDatabase();
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(database);
  await renderApp({ serviceOverrides: { openDatabase } });
  expect(screen.getByText('Your diary would not open')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Write your first smell')).toBeOnTheScreen();
});

it('asks for an update when the database has a newer schema version', async () => {
  await renderApp({
    serviceOverrides: {
      openDatabase: () => Promise.reject(new UnsupportedSchemaVersionError(99)),
    },
  });

  expect(
    screen.getByText('This diary needs a newer Redolent'),
  ).toBeOnTheScreen();
});

it('recovers from a render error through Retry', async () => {
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  const entry = buildEntry();
  const { database } = await renderApp({
    entries: [entry],
    seedDatabase: ({ executeScript }) =>
      executeScript(`UPDATE entries SET tagIds = '["unknown-card"]'`),
  });
  expect(screen.getByText('Something spilled')).toBeOnTheScreen();
  consoleErrorSpy.mockRestore();

  await upsertEntries(database, [entry]);
  await pressButton('Retry');

  expect(screen.getByText('Wet slate')).toBeOnTheScreen();
});
