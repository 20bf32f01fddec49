import { screen, within } from '@testing-library/react-native';

import { buildBottle } from '../../../../test/support/builders/buildBottle';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import { addNote, startEntry } from '../../../../test/support/diaryActions';
import {
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import { searchLexicon } from '../../../../test/support/lexiconActions';
import { renderApp } from '../../../../test/support/renderApp';
import { upsertDocuments } from '../../../db/repositories/documentRepository';

const FAMILY_TILE_NAME = /^.+, \d+ of \d+ used$/;

async function renderLexicon() {
  await renderApp({
    entries: [buildEntry({ tagIds: ['lemon', 'rose'] })],
    seedDatabase: (database) =>
      upsertDocuments(database, 'bottles', [
        buildBottle({ noteIds: ['lemon', 'bergamot'] }),
      ]),
  });
  await pressByRole('tab', 'Lexicon');
}

describe('families', () => {
  it('shows 15 tiles', async () => {
    await renderLexicon();

    expect(screen.getAllByLabelText(FAMILY_TILE_NAME)).toHaveLength(15);
  });

  it('counts the cards that entries and bottles use', async () => {
    await renderLexicon();

    expect(screen.getByText('3 of 352 words used')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Citrus/)).toHaveTextContent(/2 \/ 18/);
  });

  it('updates the count after an entry is saved', async () => {
    await renderLexicon();

    await pressByRole('tab', 'Stream');
    await startEntry('The fruit bowl');
    await addNote('Quince');
    await pressButton('Save');
    await pressByRole('tab', 'Lexicon');

    expect(screen.getByText('4 of 352 words used')).toBeOnTheScreen();
  });

  it('marks only the used cards of a family', async () => {
    await renderLexicon();

    await pressButton(/^Citrus/);

    expect(
      screen
        .getAllByLabelText(/, used$/)
        .map((row) => row.props.accessibilityLabel),
    ).toEqual(['Bergamot, used', 'Lemon, used']);
  });

  it('opens a card from its family', async () => {
    await renderLexicon();

    await pressButton(/^Citrus/);
    await pressButton('Yuzu');

    expect(screen.getByRole('heading', { name: 'Yuzu' })).toBeOnTheScreen();
  });

  it('recovers from a failed read on Retry', async () => {
    const { connection } = await renderApp();
    connection.setFailurePredicate((sql) => sql.includes('entryTags'));
    await pressByRole('tab', 'Lexicon');

    connection.setFailurePredicate(null);
    await pressButton('Retry');

    expect(screen.getByText('0 of 352 words used')).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('lists the best match first', async () => {
    await renderApp();

    await searchLexicon('tea');

    const [firstRow] = within(screen.getByTestId('card-results')).getAllByRole(
      'button',
    );
    expect(firstRow).toHaveAccessibleName('Black tea');
  });

  it('shows the empty state when no card matches', async () => {
    await renderApp();

    await searchLexicon('zzz');

    expect(screen.getByText('No note by that name')).toBeOnTheScreen();
  });

  it('hides the families during a search', async () => {
    await renderApp();

    await searchLexicon('tea');

    expect(screen.queryAllByLabelText(FAMILY_TILE_NAME)).toHaveLength(0);
  });

  it('shows the families again when the search is cleared', async () => {
    await renderApp();
    await searchLexicon('tea');

    await pressButton('Clear search');

    expect(screen.getAllByLabelText(FAMILY_TILE_NAME)).toHaveLength(15);
  });
});
