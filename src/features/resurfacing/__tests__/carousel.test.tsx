import { screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  getCarousel,
  openFirstEntry,
} from '../../../../test/support/diaryActions';
import { enterText, pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const anniversaryEntry = buildEntry({ subject: 'Quinces', date: '2024-10-14' });
const sameWeekEntry = buildEntry({ subject: 'Wool coat', date: '2025-10-08' });

it.each([
  [/3 years ago today.*14 Oct 2024/, anniversaryEntry],
  [/This week, 2 years ago.*8 Oct 2025/, sameWeekEntry],
])('labels a card with %s', async (expected, entry) => {
  await renderApp({ entries: [entry] });

  expect(screen.getByTestId('resurfaced-entry-card')).toHaveTextContent(
    expected,
  );
});

it('lists an anniversary before a newer same-week entry', async () => {
  await renderApp({ entries: [sameWeekEntry, anniversaryEntry] });

  expect(screen.getByTestId('resurfacing-carousel')).toHaveTextContent(
    /Quinces.*Wool coat/,
  );
});

it('keeps the anniversary of a Tokyo entry in Los Angeles', async () => {
  await renderApp({
    entries: [buildEntry({ occurredAt: '2026-04-06T07:30:00+09:00' })],
    now: '2027-04-06T20:00:00-07:00',
    timeZone: 'America/Los_Angeles',
  });

  expect(getCarousel().getByText('1 year ago today')).toBeOnTheScreen();
});

it('updates at midnight while the app is open', async () => {
  const { clock } = await renderApp({
    entries: [anniversaryEntry],
    now: '2027-10-13T23:59:59.500+01:00',
  });
  expect(screen.queryByTestId('resurfacing-carousel')).toBeNull();

  clock.setTime('2027-10-14T00:00:00+01:00');

  expect(await screen.findByText('3 years ago today')).toBeOnTheScreen();
});

it('updates on foregrounding in a time zone with a later date', async () => {
  const { clock, foregroundApp } = await renderApp({
    entries: [anniversaryEntry],
    now: '2027-10-13T20:00:00+01:00',
  });

  clock.setTimeZone('Asia/Tokyo');
  await foregroundApp();

  expect(screen.getByText('3 years ago today')).toBeOnTheScreen();
});

it('updates after an edit', async () => {
  await renderApp({ entries: [anniversaryEntry] });

  await openFirstEntry();
  await pressButton('Edit');
  await enterText('What did you smell?', 'Medlars');
  await pressButton('Save');

  expect(getCarousel().getByText('Medlars')).toBeOnTheScreen();
});

it('updates after a delete', async () => {
  await renderApp({ entries: [anniversaryEntry, sameWeekEntry] });

  await openFirstEntry();
  await pressButton('Delete');
  await pressButton('Delete smell');

  expect(screen.getByTestId('resurfaced-entry-card')).toHaveTextContent(
    /Quinces/,
  );
});
