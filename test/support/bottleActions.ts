import { screen } from '@testing-library/react-native';

import {
  listDocuments,
  upsertDocuments,
} from '../../src/db/repositories/documentRepository';
import { upsertEntries } from '../../src/db/repositories/entryRepository';
import { upsertWears } from '../../src/db/repositories/wearRepository';
import type { Bottle } from '../../src/domain/bottles/bottle';
import { buildWear } from './builders/buildWear';
import { pressButton, pressByRole } from './interactions';
import { renderApp } from './renderApp';

export function buildWears(bottle: Bottle, ...dates: string[]) {
  return dates.map((wornOn) => buildWear({ bottleId: bottle.id, wornOn }));
}

/** Renders the app on the Shelf tab. entries may link to bottles. */
export async function renderBottleList({
  bottles = [],
  wears = [],
  entries = [],
  ...options
} = {}) {
  const app = await renderApp({
    ...options,
    async seedDatabase(database) {
      await upsertDocuments(database, 'bottles', bottles);
      await upsertWears(database, wears);
      await upsertEntries(database, entries);
    },
  });
  await pressByRole('tab', 'Shelf');
  return app;
}

export function openBottle(name: string) {
  return pressButton(new RegExp(`^${name}, `));
}

export async function renderBottleDetail(bottle: Bottle, options = {}) {
  const app = await renderBottleList({ bottles: [bottle], ...options });
  await openBottle(bottle.name);
  return app;
}

export function listStoredBottles(database) {
  return listDocuments(database, 'bottles');
}

export async function listStoredWearDates(database) {
  const rows = await database.selectRows(
    'SELECT wornOn FROM wears ORDER BY wornOn',
  );
  return rows.map((row) => row.wornOn);
}

export function listTileNames() {
  return screen
    .queryAllByTestId('bottle-tile-name')
    .map((element) => element.props.children);
}
