import { screen } from '@testing-library/react-native';

import {
  buildWears,
  listStoredWearDates,
  renderBottleDetail,
} from '../../../../test/support/bottleActions';
import { buildBottle } from '../../../../test/support/builders/buildBottle';
import { pickDate, pressButton } from '../../../../test/support/interactions';

const bottle = buildBottle({
  house: 'Ninth Platform',
  pricePaid: 120,
  noteIds: ['clove'],
  seasons: ['winter', 'autumn'],
  trail: 3,
  opening: 'Salt.',
  heart: 'Rope.',
  drydown: 'Ash.',
});

function renderWithWears(...dates: string[]) {
  return renderBottleDetail(bottle, { wears: buildWears(bottle, ...dates) });
}

it('shows every field', async () => {
  await renderWithWears();

  for (const text of [
    'Ninth Platform · Bottle · 50 ml · £120',
    'Clove',
    'Autumn, winter',
    'Leaves a trail',
    'Salt.',
    'Rope.',
    'Ash.',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('counts down to the stats from the first wear of any bottle', async () => {
  const otherBottle = buildBottle({ name: 'Low Tide' });

  await renderBottleDetail(bottle, {
    bottles: [bottle, otherBottle],
    wears: buildWears(otherBottle, '2027-10-01'),
  });

  expect(screen.getByText('Stats arrive in 1 day')).toBeOnTheScreen();
});

it('adds a wear on a past date', async () => {
  await renderWithWears();

  await pressButton('Add a date');
  await pickDate('2027-10-04');

  expect(screen.getByText('Monday 4 October 2027')).toBeOnTheScreen();
});

it.each([
  ['a free date', '2027-10-06', /^Wear saved/, ['2027-10-05', '2027-10-06']],
  ['its own date', '2027-10-04', /^Wear saved/, ['2027-10-04', '2027-10-05']],
  [
    'an occupied date',
    '2027-10-05',
    /already has a wear/,
    ['2027-10-04', '2027-10-05'],
  ],
  [
    'a future date',
    '2027-10-20',
    /has not come yet/,
    ['2027-10-04', '2027-10-05'],
  ],
])(
  'reports the result of moving a wear to %s',
  async (_, date, expectedMessage, expectedDates) => {
    const { database } = await renderWithWears('2027-10-04', '2027-10-05');

    await pressButton(/Monday 4 October/);
    await pressButton('Change the date');
    await pickDate(date);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await listStoredWearDates(database)).toEqual(expectedDates);
  },
);

it('deletes an old wear from the full list', async () => {
  const recentDates = ['2027-10-01', '2027-10-02', '2027-10-03', '2027-10-04'];
  const { database } = await renderWithWears('2026-03-02', ...recentDates);

  await pressButton('See every wear');
  await pressButton(/2 March 2026/);
  await pressButton('Delete wear');

  expect(await listStoredWearDates(database)).toEqual(recentDates);
});

it('marks a future wear and does not count it', async () => {
  await renderWithWears('2027-09-01', '2027-10-15');

  expect(
    screen.getByText('In the future, so not counted yet'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Per wear: £120')).toBeOnTheScreen();
});

it('counts a future wear once its date arrives', async () => {
  const { foregroundApp } = await renderWithWears('2027-09-01', '2027-10-15');

  await foregroundApp('2027-10-15T00:01:00+01:00');

  expect(screen.getByLabelText('Per wear: £60')).toBeOnTheScreen();
});
