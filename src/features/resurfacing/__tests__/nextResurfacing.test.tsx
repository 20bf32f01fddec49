import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  getCarousel,
  openFirstEntry,
} from '../../../../test/support/diaryActions';
import {
  enterText,
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const entries = [
  buildEntry({ subject: 'Bonfire', date: '2024-11-05' }),
  buildEntry({ subject: 'Lilac', date: '2025-05-05' }),
  buildEntry({
    subject: 'Hospital',
    date: '2022-10-25',
    isResurfacingEnabled: false,
  }),
];

it('shows the next entry instead of the carousel on a day without a match', async () => {
  await renderApp({ entries });

  expect(screen.getByText('“Bonfire” returns 5 Nov 2027')).toBeOnTheScreen();
  expect(screen.queryByText('Returning today')).toBeNull();
});

it('opens the year overview on the next resurfacing date', async () => {
  await renderApp({ entries });

  await pressButton(/Next to come back/);

  expect(
    screen.getByRole('radio', { name: 'Friday 5 November 2027' }),
  ).toBeChecked();
});

it('resurfaces a remembered entry on the day it is written', async () => {
  await renderApp({ entries: [buildEntry()] });

  await pressButton(/No need to wait a year/);
  await pressButton('Done');
  await enterText('What did you smell?', 'School corridor');
  await pressButton('Save');

  expect(getCarousel().getByText('School corridor')).toBeOnTheScreen();
});

it.each([
  ['2024-10-14', 'Returning today'],
  ['2024-11-05', 'Next returns on 5 Nov 2027'],
])('labels the switch of an entry of %s with "%s"', async (date, expected) => {
  await renderApp({ entries: [buildEntry({ date })] });

  await openFirstEntry();

  expect(screen.getByRole('switch')).toHaveTextContent(expected, {
    exact: false,
  });
});

it('keeps an entry in the list but not in the carousel when its switch is off', async () => {
  await renderApp({ entries: [buildEntry({ date: '2024-10-14' })] });
  await openFirstEntry();

  await pressByRole('switch', /Let this smell return/);
  await pressButton('Back');

  expect(screen.getByTestId('entry-card')).toBeOnTheScreen();
  expect(screen.queryByTestId('resurfacing-carousel')).toBeNull();
});

it('links to the year overview when no entry has resurfacing enabled', async () => {
  await renderApp({ entries: [buildEntry({ isResurfacingEnabled: false })] });

  await pressButton(/Nothing is set to return/);

  expect(screen.getByTestId('year-overview')).toBeOnTheScreen();
});
