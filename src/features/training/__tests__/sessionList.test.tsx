import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { buildPantryShelf } from '../../../../test/support/builders/buildPantryShelf';
import {
  buildRound,
  buildSessionRun,
} from '../../../../test/support/builders/buildSessionRun';
import {
  pressButtonsWithDelay,
  renderTrainTab,
} from '../../../../test/support/trainingActions';
import disclaimer from '../../../content/disclaimer.json';
import { getCard } from '../../../domain/lexicon/lexicon';

const NUTMEG_RUN = buildSessionRun({
  sessionDefId: 'pantry-03',
  shelfId: 3,
  rounds: [buildRound({ target: 'Nutmeg', hit: false })],
});

it('shows the disclaimer', async () => {
  await renderTrainTab();

  expect(screen.getByText(disclaimer.summary)).toBeVisible();
});

it('lists a locked session without a button', async () => {
  await renderTrainTab();

  expect(screen.getByLabelText(/^Near and far.*Locked$/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Near and far/ })).toBeNull();
});

it('shows the best score of a completed session', async () => {
  await renderTrainTab({
    runs: [buildSessionRun({ hitCount: 3, missCount: 1 })],
  });

  expect(
    screen.getByRole('button', { name: /^Eyes closed.*Best 3 of 4$/ }),
  ).toBeVisible();
});

it('starts a run on the recommended shelf', async () => {
  const { listStoredRuns } = await renderTrainTab({
    runs: [NUTMEG_RUN],
    shelves: [buildPantryShelf(3)],
  });

  await pressButtonsWithDelay('Train this shelf', 'Begin');

  expect((await listStoredRuns())[1]).toMatchObject({
    sessionDefId: 'pantry-03',
    shelfId: 3,
    status: 'inProgress',
  });
});

it('opens the recommended card', async () => {
  await renderTrainTab({ runs: [NUTMEG_RUN] });

  await pressButtonsWithDelay('Read: Nutmeg');

  expect(screen.getByText(getCard('nutmeg').definition)).toBeVisible();
});

it('does not recommend a card that an entry uses', async () => {
  await renderTrainTab({
    runs: [NUTMEG_RUN],
    entries: [buildEntry({ tagIds: ['nutmeg'] })],
  });

  expect(screen.getByRole('button', { name: 'Read: Mace' })).toBeVisible();
});

it('shows the full disclaimer before the first run', async () => {
  await renderTrainTab({ disclaimerSeen: false });

  await pressButtonsWithDelay('Start this session');

  expect(screen.getByText(disclaimer.paragraphs[2])).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Begin' })).toBeNull();
});

it('skips the full disclaimer once it is accepted', async () => {
  const { relaunchOnTrainTab } = await renderTrainTab({
    disclaimerSeen: false,
  });
  await pressButtonsWithDelay('Start this session', 'I understand');

  await relaunchOnTrainTab();
  await pressButtonsWithDelay('Start this session');

  expect(screen.getByRole('button', { name: 'Begin' })).toBeVisible();
});

it('warns about unsafe items in the setup', async () => {
  await renderTrainTab();

  await pressButtonsWithDelay('Start this session');

  expect(screen.getByText(/cleaning products.*chilli.*allergic/)).toBeVisible();
});

it('starts the run on Retry after a failed write', async () => {
  const { connection } = await renderTrainTab();
  connection.setFailurePredicate((sql) => sql.includes('sessionRuns'));
  await pressButtonsWithDelay('Start this session', 'Begin');

  connection.setFailurePredicate(null);
  await pressButtonsWithDelay('Retry');

  expect(screen.getByText('Round 1 of 2')).toBeVisible();
});
