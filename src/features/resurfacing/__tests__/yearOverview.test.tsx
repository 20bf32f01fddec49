import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  adjustElement,
  pressButton,
  pressByRole,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';
import { createRange } from '../../../domain/collections/arrays';

const getOverview = () => screen.getByTestId('year-overview');
const getSelectedDay = () => screen.getByRole('radio', { checked: true });

describe('with matches today', () => {
  beforeEach(async () => {
    await renderApp({
      entries: [
        buildEntry({ subject: 'Quinces', date: '2023-10-14' }),
        buildEntry({ subject: 'Wool coat', date: '2025-10-11' }),
        buildEntry({
          subject: 'Hospital',
          date: '2022-10-14',
          isResurfacingEnabled: false,
        }),
      ],
    });
    await pressButton('Your year');
  });

  it('lists anniversaries, then same-week entries', () => {
    expect(getOverview()).toHaveTextContent(
      /On this day4 years agoQuinces.*The same week.*Wool coat/,
    );
  });

  it('omits an entry whose resurfacing is disabled', () => {
    expect(screen.queryByText('Hospital')).toBeNull();
  });

  it('counts only entries whose resurfacing is enabled', () => {
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Week 41, 11–17 Oct, 2 smells',
    });
  });

  it('lists the matches of the day selected in the strip', async () => {
    await pressByRole('radio', 'Monday 11 October 2027');

    expect(screen.getByText('On this day')).toBeOnTheScreen();
    expect(getOverview()).toHaveTextContent(/On this day2 years ago/);
  });

  it('shows the empty state for a week without entries', async () => {
    await pressButton('Next week');

    expect(screen.getByText('A quiet week')).toBeOnTheScreen();
  });

  it('changes week through the accessibility action of the chart', async () => {
    await adjustElement(/Weeks of the year/, 'decrement');

    expect(getSelectedDay()).toHaveAccessibleName('Thursday 7 October 2027');
  });

  it('returns to today through This week', async () => {
    await pressButton('Previous week');
    await pressButton('This week');

    expect(getSelectedDay()).toHaveAccessibleName('Thursday 14 October 2027');
  });
});

it('opens from the overflow card when more than 12 entries match', async () => {
  await renderApp({
    entries: createRange(300).map(() => buildEntry({ date: '2025-10-08' })),
  });

  await pressButton(/See all 300/);

  expect(getOverview()).toHaveTextContent(/The same week300 smells/);
});

it('selects week 53 in the next year that has one', async () => {
  await renderApp({
    now: '2027-12-28T10:00:00Z',
    entries: [buildEntry({ date: '2026-12-28' })],
  });
  await pressButton('Your year');

  await adjustElement(/Weeks of the year/, 'increment');

  expect(getSelectedDay()).toHaveAccessibleName('Tuesday 28 December 2032');
});

it('shows when the entries of a first-year week resurface', async () => {
  await renderApp({ entries: [buildEntry({ date: '2027-10-12' })] });
  await pressButton(/Your first smell/);

  await pressButton('This week');

  expect(getOverview()).toHaveTextContent(/Written that week/);
  expect(screen.getByTestId('entry-card')).toHaveTextContent(
    'Wet slateReturns 9 Oct 2028',
  );
});
