import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  buildWears,
  listStoredWearDates,
  listTileNames,
  renderBottleList,
} from '../../../../test/support/bottleActions';
import { buildBottle } from '../../../../test/support/builders/buildBottle';
import {
  enterText,
  flushUpdates,
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import { createRange } from '../../../domain/collections/arrays';

const OLD_TIMESTAMP = '2026-01-01T12:00:00+00:00';

const amber = buildBottle({
  name: 'Amber',
  house: 'Crème Works',
  seasons: ['winter'],
});
const birch = buildBottle({
  name: 'Birch',
  type: 'decant',
  noteIds: ['clove'],
});
const cedar = buildBottle({ name: 'Cedar', type: 'sample' });
const dusk = buildBottle({ name: 'Dusk', archivedAt: OLD_TIMESTAMP });

function renderList() {
  return renderBottleList({
    bottles: [cedar, dusk, amber, birch],
    wears: [
      ...buildWears(amber, '2027-11-01', '2027-11-02', '2027-11-03'),
      ...buildWears(birch, '2027-10-02', '2027-10-03'),
      ...buildWears(cedar, '2027-10-10'),
    ],
  });
}

async function selectOrder(label: string) {
  await pressButton('Sort');
  await pressByRole('radio', label);
}

describe('filters and order', () => {
  it('counts the unarchived bottles by type', async () => {
    await renderList();

    expect(screen.getByText('1 bottle, 1 decant, 1 sample')).toBeOnTheScreen();
  });

  it.each([
    ['All', ['Amber', 'Birch', 'Cedar']],
    ['Decants', ['Birch']],
    ['Archived', ['Dusk']],
  ])('lists the category %s as %j', async (label, expectedNames) => {
    await renderList();

    await pressButton(label);

    expect(listTileNames()).toEqual(expectedNames);
  });

  it('filters by season', async () => {
    await renderList();

    await pressButton('Season: any');
    await pressByRole('radio', 'Winter');

    expect(listTileNames()).toEqual(['Amber']);
  });

  it.each([
    ['ced', 'Cedar'],
    ['works creme', 'Amber'],
    ['clove', 'Birch'],
  ])('matches the query "%s" to %s', async (query, expectedName) => {
    await renderList();

    await pressButton('Search your shelf');
    await enterText('A name, house or note', query);

    expect(listTileNames()).toEqual([expectedName]);
  });

  it('clears a filter from its empty state', async () => {
    await renderList();
    await pressButton('Not worn lately');

    await pressButton('Show the whole shelf');

    expect(listTileNames()).toHaveLength(3);
  });

  it.each([
    ['Last worn', ['Cedar', 'Birch', 'Amber']],
    ['Most worn', ['Birch', 'Cedar', 'Amber']],
  ])(
    'sorts by "%s" without counting future wears',
    async (label, expectedNames) => {
      await renderList();

      await selectOrder(label);

      expect(listTileNames()).toEqual(expectedNames);
    },
  );
});

describe('logging a wear', () => {
  it('stores one wear however often the button is pressed', async () => {
    const { database } = await renderList();
    const button = screen.getByRole('button', { name: 'Wore today: Amber' });

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    await pressButton('Worn today: Amber');

    const dates = await listStoredWearDates(database);
    expect(dates.filter((date) => date === '2027-10-14')).toHaveLength(1);
  });

  it('deletes only the new wear on Undo', async () => {
    const { database } = await renderList();
    const expectedDates = await listStoredWearDates(database);

    await pressButton('Wore today: Birch');
    await pressButton('Undo');

    expect(await listStoredWearDates(database)).toEqual(expectedDates);
  });

  it('reads the date from the clock at the time of the press', async () => {
    const { database, clock } = await renderBottleList({ bottles: [amber] });
    clock.setTime('2027-10-15T00:00:01+01:00');

    await pressButton('Wore today: Amber');

    expect(await listStoredWearDates(database)).toEqual(['2027-10-15']);
    expect(screen.getByText('Worn today')).toBeOnTheScreen();
  });

  it('unchecks the button after Undo', async () => {
    await renderBottleList({ bottles: [amber] });
    await pressButton('Wore today: Amber');

    await pressButton('Undo');

    expect(screen.getByText('Wore today')).toBeOnTheScreen();
  });

  it('unchecks the button after a failed write', async () => {
    const { connection } = await renderBottleList({ bottles: [amber] });
    connection.setFailurePredicate((sql) => sql.includes('INSERT'));

    await pressButton('Wore today: Amber');

    expect(screen.getByText('Wore today')).toBeOnTheScreen();
  });

  it('offers Retry after a failed write', async () => {
    const { connection, database } = await renderBottleList({
      bottles: [amber],
    });
    connection.setFailurePredicate((sql) => sql.includes('INSERT'));
    await pressButton('Wore today: Amber');
    connection.setFailurePredicate(null);

    await pressButton('Retry');

    expect(await listStoredWearDates(database)).toEqual(['2027-10-14']);
  });

  it('moves no tile', async () => {
    await renderList();
    await selectOrder('Last worn');

    await pressButton('Wore today: Amber');
    await pressButton('Wore today: Birch');

    expect(listTileNames()).toEqual(['Cedar', 'Birch', 'Amber']);
  });

  it('reorders the tiles when the tab is next opened', async () => {
    await renderList();
    await selectOrder('Last worn');
    await pressButton('Wore today: Amber');

    await pressByRole('tab', 'Stream');
    await pressByRole('tab', 'Shelf');

    expect(listTileNames()).toEqual(['Amber', 'Cedar', 'Birch']);
  });
});

describe('inactive bottles', () => {
  it('renders the section in the first viewport of 150 bottles', async () => {
    await renderBottleList({
      bottles: createRange(150).map((index) =>
        buildBottle({ name: `Trial ${index}`, createdAt: OLD_TIMESTAMP }),
      ),
    });

    expect(
      screen.getByRole('button', { name: 'See all 150' }),
    ).toBeOnTheScreen();
  });

  it('keeps the section in the layout when its only bottle is worn', async () => {
    await renderBottleList({
      bottles: [{ ...amber, createdAt: OLD_TIMESTAMP }],
    });

    await pressButton('Wore today: Amber');

    expect(
      within(screen.getByTestId('inactive-bottles')).getByText('Worn today'),
    ).toBeOnTheScreen();
  });
});

it('reloads on Retry after a failed read', async () => {
  const { connection, foregroundApp } = await renderList();
  connection.setFailurePredicate((sql) => sql.includes('FROM wears'));
  await foregroundApp('2027-10-15T10:00:00+01:00');
  connection.setFailurePredicate(null);

  await pressButton('Retry');

  expect(listTileNames()).toHaveLength(3);
});
