import { screen } from '@testing-library/react-native';

import {
  buildWears,
  listStoredWearDates,
  renderBottleDetail,
  renderBottleList,
} from '../support/bottleActions';
import { buildBottle } from '../support/builders/buildBottle';
import { enterText, pickDate, pressButton } from '../support/interactions';

it('check 6: shows a cost per wear of 30 for a price of 120, 14 days after 4 wears', async () => {
  const { foregroundApp } = await renderBottleList({
    now: '2027-03-01T08:00:00Z',
  });
  await pressButton('Add your first bottle');
  await enterText('Name', 'Vesper Smoke');
  await enterText('Price paid', '120');
  await pressButton('Save');
  for (const day of [1, 2, 3, 4]) {
    await foregroundApp(`2027-03-0${day}T09:00:00Z`);
    await pressButton('Wore today: Vesper Smoke');
  }

  await foregroundApp('2027-03-18T09:00:00Z');

  expect(screen.getByLabelText('Per wear: £30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reach-for rate: 22%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last worn: 4 Mar')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wears by month: March 100%')).toBeOnTheScreen();
  expect(screen.getByText('Worn on 4 of the last 18 days')).toBeOnTheScreen();
});

it('check 7: refuses a wear dated tomorrow and leaves the stats unchanged', async () => {
  const bottle = buildBottle({ pricePaid: 120 });
  const { database } = await renderBottleDetail(bottle, {
    wears: buildWears(bottle, '2027-09-25'),
  });

  await pressButton('Add a date');
  await pickDate('2027-10-15');

  expect(screen.getByText(/That day has not come yet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Per wear: £120')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reach-for rate: 5%')).toBeOnTheScreen();
  expect(await listStoredWearDates(database)).toEqual(['2027-09-25']);
});
