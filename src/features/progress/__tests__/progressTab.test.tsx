import { screen } from '@testing-library/react-native';

import { buildBottle } from '../../../../test/support/builders/buildBottle';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  buildRound,
  buildSessionRun,
} from '../../../../test/support/builders/buildSessionRun';
import {
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { renderProgress } from '../../../../test/support/renderProgress';
import { upsertDocuments } from '../../../db/repositories/documentRepository';

const blindRun = buildSessionRun({ hitCount: 4 });

describe('empty state', () => {
  it('remains after an unscored session', async () => {
    await renderProgress([
      buildSessionRun({ sessionDefId: 'foundations-01', hitCount: 2 }),
    ]);

    expect(screen.getByText('Your nose, over time')).toBeOnTheScreen();
  });

  it('ends with the first scored session', async () => {
    await renderProgress([blindRun]);

    expect(screen.getByText('1 scored session')).toBeOnTheScreen();
  });
});

describe('vocabulary', () => {
  const records = {
    entries: [buildEntry({ date: '2027-03-02', tagIds: ['rose', 'quince'] })],
    bottles: [buildBottle({ noteIds: ['rose', 'oud'] })],
  };

  it('counts the distinct cards of entries and bottles', async () => {
    await renderProgress([blindRun], records);

    expect(screen.getByText('3 / 352')).toBeOnTheScreen();
  });

  it('summarises the growth line for a screen reader', async () => {
    await renderProgress([blindRun], records);

    expect(
      screen.getByLabelText('Grown to 3 words since 1 Mar 2027'),
    ).toBeOnTheScreen();
  });

  it('does not count trained items', async () => {
    await renderProgress([blindRun]);

    expect(screen.getByText('0 / 352')).toBeOnTheScreen();
  });

  it('recovers from a failed read on Retry', async () => {
    const { connection } = await renderApp({
      entries: records.entries,
      seedDatabase: (database) =>
        upsertDocuments(database, 'sessionRuns', [blindRun]),
    });
    connection.setFailurePredicate((sql) => sql.includes('entryTags'));
    await pressByRole('tab', 'Progress');

    connection.setFailurePredicate(null);
    await pressButton('Retry');

    expect(screen.getByText('2 / 352')).toBeOnTheScreen();
  });
});

describe('retention', () => {
  const memoryRun = buildSessionRun({
    sessionDefId: 'foundations-11',
    rounds: [
      buildRound({
        date: '2027-10-09',
        target: 'Mint',
        recalledAt: '2027-10-09T12:03:20Z',
      }),
    ],
  });

  it('shows the longest gap with its item and date', async () => {
    await renderProgress([memoryRun]);

    expect(screen.getByTestId('retention-card')).toHaveTextContent(
      /3 min 20 sMint, picked right on 9 Oct/,
    );
  });

  it('shows a dash when the only memory hit is in an abandoned run', async () => {
    await renderProgress([blindRun, { ...memoryRun, status: 'abandoned' }]);

    expect(screen.getByTestId('retention-card')).toHaveTextContent(/—/);
  });
});

describe('accuracy by shelf', () => {
  const shelfRun = buildSessionRun({ shelfId: 3, hitCount: 4, missCount: 2 });

  it('uses the current name of the shelf', async () => {
    await renderProgress([shelfRun], {
      shelves: [{ id: 3, name: 'Baking tin', items: [] }],
    });

    expect(screen.getByLabelText('Baking tin, 67%, 4 of 6')).toBeOnTheScreen();
  });

  it('excludes a run in progress', async () => {
    await renderProgress([
      shelfRun,
      buildSessionRun({ shelfId: 3, status: 'inProgress', missCount: 2 }),
    ]);

    expect(screen.getByTestId('shelf-accuracy-card')).toHaveTextContent(
      /Warm spices67%/,
    );
  });
});
