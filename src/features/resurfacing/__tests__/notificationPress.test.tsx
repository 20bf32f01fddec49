import { act, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../../test/support/builders/buildEntry';
import {
  openFirstEntry,
  startEntry,
} from '../../../../test/support/diaryActions';
import {
  enterText,
  flushUpdates,
  pressButton,
} from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

const SUNDAY = '2027-10-10';
const MONDAY = '2027-10-11';

let app;

beforeEach(async () => {
  app = await renderApp({
    now: `${MONDAY}T10:00:00+01:00`,
    entries: [
      buildEntry({ date: '2025-10-10' }),
      buildEntry({ date: '2025-10-11' }),
    ],
  });
});

async function pressNotification(date: string) {
  act(() => app.notificationScheduler.pressNotification(date));
  await flushUpdates();
}

it('opens the year overview on an earlier date while the app is open', async () => {
  await pressNotification(SUNDAY);

  expect(
    screen.getByRole('radio', { name: 'Sunday 10 October 2027' }),
  ).toBeChecked();
});

it('opens the year overview on an earlier date from a cold start', async () => {
  screen.unmount();
  app.notificationScheduler.pressNotification(SUNDAY);

  await app.launchApp();

  expect(
    screen.getByRole('radio', { name: 'Sunday 10 October 2027' }),
  ).toBeChecked();
});

it('opens the carousel for the current date', async () => {
  await pressButton('Settings');

  await pressNotification(MONDAY);

  expect(screen.getByTestId('resurfacing-carousel')).toBeOnTheScreen();
});

it('keeps an open draft', async () => {
  await startEntry('Bonfire');

  await pressNotification(MONDAY);
  await pressButton(/Finish your draft/);

  expect(screen.getByDisplayValue('Bonfire')).toBeOnTheScreen();
});

it('keeps an open draft when the year overview opens', async () => {
  await startEntry('Bonfire');

  await pressNotification(SUNDAY);
  await pressButton('Back');

  expect(screen.getByText('Finish your draft')).toBeOnTheScreen();
});

it('closes an open sheet', async () => {
  await pressButton('Settings');
  await pressButton(/^Erase/);

  await pressNotification(SUNDAY);

  expect(screen.queryByText('Erase everything?')).toBeNull();
});

it('asks before leaving unsaved edits to an existing entry', async () => {
  await openFirstEntry();
  await pressButton('Edit');
  await enterText('Place', 'The yard');

  await pressNotification(MONDAY);

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
