import { screen } from '@testing-library/react-native';

import { replaceUserData } from '../../src/db/userData/replaceUserData';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import {
  eraseAllData,
  exportBackup,
  importBackup,
} from '../support/backupActions';
import { BACKUP_V1_TEXT, replaceBackupValue } from '../support/backupFixtures';
import {
  listTileNames,
  openBottle,
  renderBottleList,
} from '../support/bottleActions';
import { buildBottle } from '../support/builders/buildBottle';
import { listStoredEntries } from '../support/diaryActions';
import { pressByRole } from '../support/interactions';
import { openCard } from '../support/lexiconActions';
import { renderApp } from '../support/renderApp';

async function renderWithFixtureData() {
  const { data } = await parseBackup(BACKUP_V1_TEXT);
  return renderApp({
    seedDatabase: (database) => replaceUserData(database, data),
  });
}

it('check 10: export, erase and import return every entry with its bottle link', async () => {
  const { database, fileService } = await renderWithFixtureData();
  const expected = await listStoredEntries(database);

  const { text } = await exportBackup(fileService);
  await eraseAllData();
  await importBackup(fileService, text);

  expect(await listStoredEntries(database)).toEqual(expected);
  await pressByRole('tab', 'Shelf');
  await openBottle('Vesper Smoke');
  expect(screen.getByText('Crème brûlée at the corner café')).toBeOnTheScreen();
});

it('check 12: the Lexicon has all 352 cards, none of them used, after Erase', async () => {
  await renderWithFixtureData();
  await pressByRole('tab', 'Lexicon');
  expect(screen.getByText('3 of 352 words used')).toBeOnTheScreen();

  await eraseAllData();
  await pressByRole('tab', 'Lexicon');

  expect(screen.getByText('0 of 352 words used')).toBeOnTheScreen();
});

it('check 12: a card of an entry and a bottle shows no uses after Erase', async () => {
  await renderWithFixtureData();

  await eraseAllData();
  await openCard('Coffee');

  expect(screen.getByText('A word still waiting')).toBeOnTheScreen();
});

describe('after an import', () => {
  it('the Shelf has only the bottles of the backup', async () => {
    const { fileService } = await renderBottleList({
      bottles: [buildBottle({ name: 'Amber' })],
    });

    await importBackup(fileService);
    await pressByRole('tab', 'Shelf');

    expect(listTileNames()).toEqual(['Vesper Smoke']);
  });

  it('a future wear is kept and not counted', async () => {
    const { fileService } = await renderApp();

    await importBackup(
      fileService,
      replaceBackupValue('wears.0.wornOn', '2030-01-01'),
    );
    await pressByRole('tab', 'Shelf');
    await openBottle('Vesper Smoke');

    expect(
      screen.getByText('In the future, so not counted yet'),
    ).toBeOnTheScreen();
  });

  it('a run in progress offers Resume', async () => {
    const { fileService } = await renderApp();

    await importBackup(fileService);
    await pressByRole('tab', 'Train');

    expect(screen.getByLabelText(/^Resume /)).toBeOnTheScreen();
  });
});
