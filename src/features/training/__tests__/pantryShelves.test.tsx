import { screen } from '@testing-library/react-native';

import { buildPantryShelf } from '../../../../test/support/builders/buildPantryShelf';
import {
  buildRound,
  buildSessionRun,
} from '../../../../test/support/builders/buildSessionRun';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import {
  pressButtonsWithDelay,
  renderTrainTab,
} from '../../../../test/support/trainingActions';
import type { SessionRun } from '../../../domain/training/sessionRun';

async function renderPantryTrack(
  options?: Parameters<typeof renderTrainTab>[0],
) {
  const app = await renderTrainTab(options);
  await pressByRole('tab', /^Pantry/);
  return app;
}

async function renderShelfEditor(itemCount: number, runs: SessionRun[] = []) {
  const app = await renderPantryTrack({
    shelves: [buildPantryShelf(1, itemCount)],
    runs,
  });
  await pressButtonsWithDelay(/Your shelves/, /^Shelf 1,/);
  return app;
}

it.each([
  [3, 'Needs 1 more item to begin'],
  [4, 'Ready · 2 more items for 6-jar sessions'],
  [7, 'Ready · 1 more item for 8-jar sessions'],
  [8, 'Ready for every session'],
])('describes a shelf of %i items as "%s"', async (itemCount, expectedText) => {
  await renderPantryTrack({ shelves: [buildPantryShelf(1, itemCount)] });

  await pressButtonsWithDelay(/Your shelves/);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('adds a suggestion once on a double tap', async () => {
  const { listStoredShelves } = await renderShelfEditor(0);

  await pressButton('Add Dill');
  await pressButtonsWithDelay('Dill, added', 'Save');

  expect(await listStoredShelves()).toMatchObject([{ items: ['Dill'] }]);
});

it('removes one item on a double tap', async () => {
  const { listStoredShelves } = await renderShelfEditor(2);

  await pressButton('Remove Basil');
  await pressButtonsWithDelay('Remove Mint', 'Save');

  expect(await listStoredShelves()).toMatchObject([{ items: ['Mint'] }]);
});

it('includes a typed item on Save', async () => {
  const { listStoredShelves } = await renderShelfEditor(1);

  await enterText('Add your own', ' Lovage ');
  await pressButtonsWithDelay('Save');

  expect(await listStoredShelves()).toMatchObject([
    { items: ['Basil', 'Lovage'] },
  ]);
});

it.each([
  [1, 'BASIL', 'That item is already on this shelf.'],
  [8, 'Lovage', 'A shelf holds eight items at most.'],
])(
  'with %i items, refuses %s',
  async (itemCount, itemName, expectedMessage) => {
    await renderShelfEditor(itemCount);

    await enterText('Add your own', itemName);
    await pressButtonsWithDelay('Add item');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  },
);

it('refuses an empty name', async () => {
  await renderShelfEditor(1);

  await enterText('Shelf name', ' ');
  await pressButtonsWithDelay('Save');

  expect(screen.getByText('A shelf needs a name.')).toBeVisible();
});

it('lists a renamed shelf', async () => {
  await renderShelfEditor(1);

  await enterText('Shelf name', 'Windowsill');
  await pressButtonsWithDelay('Save');

  expect(
    screen.getByRole('button', { name: /^Shelf 1, Windowsill/ }),
  ).toBeVisible();
});

it('leaves past runs unchanged when an item is removed', async () => {
  const runs = [
    buildSessionRun({ shelfId: 1, rounds: [buildRound({ target: 'Basil' })] }),
  ];
  const { listStoredRuns } = await renderShelfEditor(4, runs);

  await pressButtonsWithDelay('Remove Basil', 'Save');

  expect(await listStoredRuns()).toEqual(runs);
});

it('offers only to add items when no shelf has enough', async () => {
  await renderPantryTrack({ shelves: [buildPantryShelf(1, 3)] });

  await pressButtonsWithDelay(/^Your own kitchen/);

  expect(
    screen.getByRole('button', { name: 'Add items to this shelf' }),
  ).toBeVisible();
  expect(
    screen.queryByRole('button', { name: /Begin|Use another shelf/ }),
  ).toBeNull();
});

it('starts a run on another shelf that has enough items', async () => {
  const shelf = buildPantryShelf(3);
  const { listStoredRuns } = await renderPantryTrack({ shelves: [shelf] });

  await pressButtonsWithDelay(
    /^Your own kitchen/,
    'Use another shelf',
    /Warm spices/,
    'Begin',
  );

  expect(await listStoredRuns()).toMatchObject([
    { sessionDefId: 'pantry-01', shelfId: 3, items: shelf.items },
  ]);
});
