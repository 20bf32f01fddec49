import { screen } from '@testing-library/react-native';

import { EMOTION_COLORS, getTintStyle } from '../../src/theme';
import { LIGHT_PALETTE } from '../../src/theme/palette';
import { addNote, startEntry } from '../support/diaryActions';
import { enterText, pressButton, pressByRole } from '../support/interactions';
import { openCard } from '../support/lexiconActions';
import { renderApp } from '../support/renderApp';

const TERMS = ['Quince', 'Rose'];

async function saveTaggedEntry() {
  await startEntry('The fruit bowl');
  for (const term of TERMS) {
    await addNote(term);
  }
  await pressByRole('radio', 'Joy');
  await enterText('Anchor', 'Like roses, but furred.');
  await pressButton('Save');
}

it('check 2: an entry with an anchor, two tags and an emotion appears as one tinted card', async () => {
  await renderApp();

  await saveTaggedEntry();

  const card = screen.getByTestId('entry-card');
  expect(card).toHaveTextContent(/Like roses, but furred\.QuinceRoseJoy/);
  expect(card).toHaveStyle(getTintStyle(LIGHT_PALETTE, EMOTION_COLORS.joy));
});

it.each(TERMS)(
  'check 2: the card of the tag %s lists the entry under "Your uses"',
  async (term) => {
    await renderApp();
    await saveTaggedEntry();

    await openCard(term);

    expect(screen.getByTestId('card-usages')).toHaveTextContent(
      /Your uses.*The fruit bowl/,
    );
  },
);
