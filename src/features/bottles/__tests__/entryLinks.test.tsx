import { screen, within } from '@testing-library/react-native';

import {
  buildWears,
  renderBottleDetail,
  renderBottleList,
} from '../../../../test/support/bottleActions';
import { buildBottle } from '../../../../test/support/builders/buildBottle';
import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  listStoredEntries,
  openFirstEntry,
  startEntry,
} from '../../../../test/support/diaryActions';
import {
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';

const amber = buildBottle({ name: 'Amber' });
const birch = buildBottle({ name: 'Birch' });
const linkedEntry = buildEntry({ bottleId: amber.id });

async function renderPicker() {
  const app = await renderBottleList({
    bottles: [amber, birch],
    wears: buildWears(birch, '2027-10-14'),
  });
  await pressByRole('tab', 'Stream');
  await startEntry('Wet slate');
  await pressButton('What were you wearing?');
  return app;
}

it('offers the bottle worn today first', async () => {
  await renderPicker();

  const [firstRow] = within(screen.getByTestId('sheet')).getAllByRole('radio');

  expect(firstRow).toHaveTextContent(/^BirchWorn today/);
});

it('saves the chosen bottle with the entry', async () => {
  const { database } = await renderPicker();

  await pressByRole('radio', /Amber/);
  await pressButton('Save');

  expect(await listStoredEntries(database)).toMatchObject([
    { bottleId: amber.id },
  ]);
});

it('clears the chosen bottle', async () => {
  const { database } = await renderPicker();
  await pressByRole('radio', /Amber/);

  await pressButton('Remove bottle');
  await pressButton('Save');

  expect(await listStoredEntries(database)).toMatchObject([{ bottleId: null }]);
});

it('opens the bottle from the entry detail screen', async () => {
  await renderBottleList({ bottles: [amber], entries: [linkedEntry] });
  await pressByRole('tab', 'Stream');
  await openFirstEntry();

  await pressButton(/Wearing/);

  expect(screen.getByRole('heading', { name: 'Amber' })).toBeOnTheScreen();
});

it('lists only the linked entries on the bottle detail screen', async () => {
  await renderBottleDetail(amber, {
    entries: [linkedEntry, buildEntry({ subject: 'Toast' })],
  });

  expect(screen.getByTestId('entry-card')).toHaveTextContent(/Wet slate/);
});
