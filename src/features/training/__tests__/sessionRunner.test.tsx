import { fireEvent, screen } from '@testing-library/react-native';

import backup from '../../../../test/fixtures/backup-v1.json';
import {
  pressButton,
  pressByRole,
  pressElement,
} from '../../../../test/support/interactions';
import {
  pressButtonsWithDelay,
  recordHit,
  recordMiss,
  renderRunner,
} from '../../../../test/support/trainingActions';

it('stores the answer and the target of a miss', async () => {
  const { listStoredRuns } = await renderRunner();

  await recordMiss('Lemon', 'Mint');

  const [run] = await listStoredRuns();
  expect(run.rounds).toMatchObject([
    { answer: 'Lemon', target: 'Mint', hit: false },
  ]);
});

it('states that the app cannot smell', async () => {
  await renderRunner();

  expect(screen.getByText(/Redolent cannot smell/)).toBeVisible();
});

it.each(['Hit', 'Miss'])(
  'disables %s until an answer is selected',
  async (name) => {
    await renderRunner();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

it('keeps Hit disabled after "Can’t tell"', async () => {
  await renderRunner();

  await pressByRole('radio', 'Can’t tell');

  expect(screen.getByRole('button', { name: 'Hit' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Miss' })).toBeEnabled();
});

it('stores the neighbouring word chosen in a description round', async () => {
  const { listStoredRuns } = await renderRunner({
    sessionDefId: 'foundations-04',
  });

  await pressButtonsWithDelay('Toast', 'Hit');

  const [run] = await listStoredRuns();
  expect(run.rounds).toMatchObject([{ target: 'Coffee', answer: 'Toast' }]);
});

describe('a double tap', () => {
  it('records one round when both taps precede the write', async () => {
    const { listStoredRuns } = await renderRunner({
      sessionDefId: 'foundations-02',
    });
    const hitButton = screen.getByRole('button', { name: 'Hit' });

    fireEvent.press(hitButton);
    await pressElement(hitButton);

    expect((await listStoredRuns())[0].rounds).toHaveLength(1);
  });

  it('records one round when the next round renders between the taps', async () => {
    const { listStoredRuns } = await renderRunner({
      sessionDefId: 'foundations-02',
    });

    await pressButton('Hit');
    await pressButton('Hit');

    expect((await listStoredRuns())[0].rounds).toHaveLength(1);
  });

  it('does not press the control that replaces Miss', async () => {
    await renderRunner();
    await pressByRole('radio', 'Lemon');

    await pressButton('Miss');
    await pressButton('Back to my answer');

    expect(screen.getByText('What was it?')).toBeVisible();
  });

  it('undoes one round', async () => {
    const { listStoredRuns } = await renderRunner({ hitCount: 3 });

    await pressButton('Undo last round');
    await pressButton('Undo last round');

    expect((await listStoredRuns())[0].rounds).toHaveLength(2);
  });
});

describe('a failed write', () => {
  async function renderFailedRound() {
    const app = await renderRunner();
    app.connection.setFailurePredicate((sql) => sql.includes('sessionRuns'));
    await recordHit('Mint');
    app.connection.setFailurePredicate(null);
    return app;
  }

  it('keeps the round and its answer on screen', async () => {
    await renderFailedRound();

    expect(screen.getByText('Round 1 of 4')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Mint' })).toBeChecked();
  });

  it('records the round on Retry', async () => {
    const { listStoredRuns } = await renderFailedRound();

    await pressButtonsWithDelay('Retry');

    expect((await listStoredRuns())[0].rounds).toMatchObject([
      { target: 'Mint', hit: true },
    ]);
  });
});

it.each([
  ['inProgress', ['Close']],
  ['inProgress', ['Discard', 'Keep going']],
  ['abandoned', ['Discard', 'Discard session']],
])('leaves the run %s after pressing %j', async (status, buttonNames) => {
  const { listStoredRuns } = await renderRunner({ hitCount: 1 });

  await pressButtonsWithDelay(...buttonNames);

  expect(await listStoredRuns()).toMatchObject([
    { status, rounds: [{ hit: true }] },
  ]);
});

describe('an imported run', () => {
  it('offers the items of its shelf when it has none', async () => {
    await renderRunner(backup.sessionRuns[0], backup.shelves);

    await recordHit('Cardamom');

    expect(screen.getByText('Round 3 of 6')).toBeVisible();
  });

  it('continues once its empty shelf is filled', async () => {
    await renderRunner({
      sessionDefId: 'pantry-01',
      shelfId: null,
      hitCount: 1,
    });

    await pressButtonsWithDelay(
      'Add items to this shelf',
      'Add Basil',
      'Add Mint',
      'Add Dill',
      'Save',
    );

    expect(screen.getByText('Round 2 of 6')).toBeVisible();
  });

  it('finishes when it has more rounds than its definition', async () => {
    await renderRunner({ shelfId: 1, hitCount: 9 });

    await pressButtonsWithDelay('Finish');

    expect(screen.getByText('9 of 9 named')).toBeVisible();
  });
});
