import { screen, within } from '@testing-library/react-native';

import {
  buildRound,
  buildSessionRun,
} from '../../../../test/support/builders/buildSessionRun';
import { pressButton } from '../../../../test/support/interactions';
import { renderProgress } from '../../../../test/support/renderProgress';

function buildMissedRun(target: string, answer: string | null = 'Cloves') {
  return buildSessionRun({
    shelfId: 3,
    rounds: [buildRound({ target, answer, hit: false })],
  });
}

const getMissedItemsCard = () => screen.getByTestId('missed-items-card');

it('lists the most missed item first, with its most frequent wrong answer', async () => {
  await renderProgress([
    buildMissedRun('Cinnamon'),
    buildMissedRun('Nutmeg'),
    buildMissedRun('Nutmeg', 'Mace'),
    buildMissedRun('Nutmeg', 'Mace'),
  ]);

  expect(getMissedItemsCard()).toHaveTextContent(
    /NutmegMostly taken for Mace3 misses.*Cinnamon/,
  );
});

it('lists five items at most', async () => {
  const targets = ['Mace', 'Dill', 'Sage', 'Lime', 'Pear', 'Basil'];
  await renderProgress(targets.map((target) => buildMissedRun(target)));

  expect(screen.getAllByText('1 miss')).toHaveLength(5);
});

it('describes a miss without an answer', async () => {
  await renderProgress([buildMissedRun('Nutmeg', null)]);

  expect(getMissedItemsCard()).toHaveTextContent(/NutmegYou could not tell/);
});

it('opens the card of an item', async () => {
  await renderProgress([buildMissedRun('Whole nutmeg')]);

  await pressButton(/Whole nutmeg/);

  expect(screen.getByRole('heading', { name: 'Nutmeg' })).toBeOnTheScreen();
});

it('has no button for an item without a card', async () => {
  await renderProgress([buildMissedRun('Mystery blend')]);

  expect(
    within(getMissedItemsCard()).queryByRole('button'),
  ).not.toBeOnTheScreen();
});

it('shows a message when no round was missed', async () => {
  await renderProgress([buildSessionRun({ hitCount: 4 })]);

  expect(getMissedItemsCard()).toHaveTextContent(/Nothing so far/);
});
