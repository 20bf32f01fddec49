import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { enterText, pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { createRange } from '../../../domain/collections/arrays';

const SEARCH_LABEL = 'A smell, place, person or note';

const entries = [
  buildEntry({ subject: 'Crème brûlée', date: '2025-03-01' }),
  buildEntry({ subject: 'Hand creme', date: '2027-10-13' }),
  buildEntry({ subject: 'Bonfire', date: '2027-10-10' }),
];

describe('entry list', () => {
  it('groups entries by month, newest first', async () => {
    await renderApp({ entries });

    expect(screen.getByTestId('entry-list')).toHaveTextContent(
      /October 2027.*Hand cremeYesterday.*BonfireSun 10.*March 2025.*Crème brûlée/,
    );
  });

  it('counts the entries of a month that spans several pages', async () => {
    await renderApp({ entries: createRange(90).map(() => buildEntry()) });

    expect(screen.getByText('90 smells')).toBeOnTheScreen();
  });

  it('shows at most three tags on a card', async () => {
    await renderApp({
      entries: [buildEntry({ tagIds: ['rose', 'mint', 'clove', 'lemon'] })],
    });

    expect(screen.getByTestId('entry-card')).toHaveTextContent(
      /RoseMintClove$/,
    );
  });

  it('loads through Retry after a failed read', async () => {
    const { connection, relaunchApp } = await renderApp({ entries });
    connection.setFailurePredicate((sql) => sql.includes('FROM entries'));
    await relaunchApp();

    connection.setFailurePredicate(null);
    await pressButton('Retry');

    expect(screen.getByText('Bonfire')).toBeOnTheScreen();
  });
});

describe('entry search', () => {
  beforeEach(async () => {
    await renderApp({ entries });
    await pressButton('Search your smells');
    await enterText(SEARCH_LABEL, 'creme');
  });

  it('lists the entries that match the query', () => {
    expect(screen.getAllByTestId('entry-card')).toHaveLength(2);
  });

  it('narrows the results to the selected year', async () => {
    await pressButton('2025');

    expect(screen.getByTestId('entry-card')).toHaveTextContent(/Crème brûlée/);
  });

  it('shows the empty state when nothing matches', async () => {
    await enterText(SEARCH_LABEL, 'gravel');

    expect(screen.getByText('No trace of that')).toBeOnTheScreen();
  });
});
