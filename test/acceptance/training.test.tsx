import { screen, within } from '@testing-library/react-native';

import { buildPantryShelf } from '../support/builders/buildPantryShelf';
import { buildSessionRun } from '../support/builders/buildSessionRun';
import {
  pressButtonsWithDelay,
  recordHit,
  recordMiss,
  renderTrainTab,
} from '../support/trainingActions';

it('check 8: offers Resume with 2 rounds kept after a kill', async () => {
  const { relaunchOnTrainTab } = await renderTrainTab({
    runs: [buildSessionRun({ sessionDefId: 'foundations-06' })],
  });
  await pressButtonsWithDelay(/^Eyes closed/, 'Begin');
  await recordHit('Coffee');
  await recordMiss('Lemon', 'Mint');

  await relaunchOnTrainTab();
  await pressButtonsWithDelay('Resume Eyes closed, 2 of 4 rounds kept');

  expect(screen.getByText('Round 3 of 4')).toBeVisible();
});

it('check 9: suggests shelf 3 when it has the most misses', async () => {
  await renderTrainTab({
    shelves: [1, 2, 3, 4].map((shelfId) => buildPantryShelf(shelfId)),
    runs: [
      buildSessionRun({ shelfId: 1, hitCount: 5, missCount: 1 }),
      buildSessionRun({ shelfId: 2, hitCount: 3, missCount: 3 }),
      buildSessionRun({ shelfId: 3, hitCount: 2, missCount: 4 }),
      buildSessionRun({ shelfId: 4, hitCount: 4, missCount: 2 }),
    ],
  });

  const card = within(screen.getByTestId('training-recommendation'));
  expect(card.getByText('Warm spices')).toBeVisible();
  expect(
    card.getByText('Shelf 3 · missed 4 of 6 in the last 30 days'),
  ).toBeVisible();
});
