import { screen } from '@testing-library/react-native';

import { buildSessionRun } from '../../../../test/support/builders/buildSessionRun';
import { pressByRole } from '../../../../test/support/interactions';
import {
  pressButtonsWithDelay,
  recordMiss,
  renderRunner,
  renderTrainTab,
} from '../../../../test/support/trainingActions';

async function finishBlindRun() {
  await renderRunner({ hitCount: 3 });
  await recordMiss('Lemon', 'Mint');
  await pressButtonsWithDelay('Finish');
}

it.each([
  ['the score', '3 of 4 named'],
  ['each round', 'Round 4 · Miss, you said Lemon'],
  ['what an item was mistaken for', 'Taken for Lemon'],
])('shows %s', async (_description, expectedText) => {
  await finishBlindRun();

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('opens the session that the run unlocked', async () => {
  await finishBlindRun();

  await pressButtonsWithDelay(/Now unlocked: Back in the mix/, 'Begin');

  expect(screen.getByText('Round 1 of 6')).toBeVisible();
});

it('returns to an updated Train tab', async () => {
  await finishBlindRun();

  await pressButtonsWithDelay('Back to Train');

  expect(screen.getByText('1 of 38 sessions done')).toBeVisible();
});

it('shows no score for an attention run', async () => {
  await renderRunner({ sessionDefId: 'foundations-01' });

  await pressButtonsWithDelay('Hit', 'Miss', 'Finish');

  expect(screen.getByText('No score for this one')).toBeVisible();
});

it('opens from Progress for a run without finishedAt', async () => {
  await renderTrainTab({
    runs: [buildSessionRun({ hitCount: 4, finishedAt: null })],
  });

  await pressByRole('tab', 'Progress');
  await pressButtonsWithDelay(/Eyes closed/);

  expect(screen.getByText('Foundations · 1 Oct 2027')).toBeVisible();
});
