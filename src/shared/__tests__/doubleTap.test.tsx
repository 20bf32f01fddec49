import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderApp } from '../../../test/support/renderApp';
import { skipDoubleTapInterval } from '../../../test/support/trainingActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
});

it('covers the header of a screen that has just opened', () => {
  expect(screen.getByTestId('double-tap-overlay')).toBeOnTheScreen();
});

it('covers a confirmation that has just opened', async () => {
  await skipDoubleTapInterval();

  await pressButton(/^Erase/);

  expect(screen.getByTestId('double-tap-overlay')).toBeOnTheScreen();
});

it('uncovers a confirmation after the double tap interval', async () => {
  await pressButton(/^Erase/);

  await skipDoubleTapInterval();

  expect(screen.queryByTestId('double-tap-overlay')).toBeNull();
});
