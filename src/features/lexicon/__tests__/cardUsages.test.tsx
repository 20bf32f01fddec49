import { screen } from '@testing-library/react-native';

import { buildBottle } from '../../../../test/support/builders/buildBottle';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { openFirstEntry } from '../../../../test/support/diaryActions';
import { pressButton } from '../../../../test/support/interactions';
import { openCard } from '../../../../test/support/lexiconActions';
import { renderApp } from '../../../../test/support/renderApp';
import { upsertDocuments } from '../../../db/repositories/documentRepository';
import { createRange } from '../../../domain/collections/arrays';

const EMPTY_TITLE = 'A word still waiting';

function renderWithUsages({ entryCount = 0, bottleCount = 0 }) {
  const bottles = createRange(bottleCount).map(() =>
    buildBottle({ name: 'Fig Season', noteIds: ['quince'] }),
  );
  return renderApp({
    entries: createRange(entryCount).map(() =>
      buildEntry({ tagIds: ['quince'] }),
    ),
    seedDatabase: (database) => upsertDocuments(database, 'bottles', bottles),
  });
}

it('shows the empty state when only other cards are used', async () => {
  await renderWithUsages({ entryCount: 1, bottleCount: 1 });

  await openCard('Pear');

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

it('omits the empty state when only a bottle uses the card', async () => {
  await renderWithUsages({ bottleCount: 1 });

  await openCard('Quince');

  expect(screen.queryByText(EMPTY_TITLE)).not.toBeOnTheScreen();
});

it('shows a bottle without scrolling when the card has 1,000 entries', async () => {
  await renderWithUsages({ entryCount: 1000, bottleCount: 1 });

  await openCard('Quince');

  expect(screen.getByRole('button', { name: /Fig Season/ })).toBeOnTheScreen();
});

it('opens a bottle', async () => {
  await renderWithUsages({ bottleCount: 1 });
  await openCard('Quince');

  await pressButton(/Fig Season/);

  expect(screen.getByRole('heading', { name: 'Fig Season' })).toBeOnTheScreen();
});

it('shows three bottles until the list is expanded', async () => {
  await renderWithUsages({ bottleCount: 5 });

  await openCard('Quince');

  expect(screen.getAllByText('Fig Season')).toHaveLength(3);
});

it('shows every bottle after "Show all"', async () => {
  await renderWithUsages({ bottleCount: 5 });
  await openCard('Quince');

  await pressButton('Show all 5 bottles');

  expect(screen.getAllByText('Fig Season')).toHaveLength(5);
});

it('removes an entry that is deleted from its detail screen', async () => {
  await renderWithUsages({ entryCount: 1 });
  await openCard('Quince');

  await openFirstEntry();
  await pressButton('Delete');
  await pressButton('Delete smell');

  expect(screen.getByText(EMPTY_TITLE)).toBeOnTheScreen();
});

it('recovers from a failed read on Retry', async () => {
  const { connection } = await renderWithUsages({ entryCount: 1 });
  connection.setFailurePredicate((sql) => sql.includes('SELECT entryId'));
  await openCard('Quince');

  connection.setFailurePredicate(null);
  await pressButton('Retry');

  expect(screen.getByTestId('entry-card')).toBeOnTheScreen();
});
