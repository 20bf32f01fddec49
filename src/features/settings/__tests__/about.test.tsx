import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import appConfig from '../../../../app.config';
import { pressButton } from '../../../../test/support/interactions';
import { renderApp } from '../../../../test/support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton(/^Redolent/);
});

it('shows the version of the app configuration', () => {
  expect(screen.getByText(`Version ${appConfig.version}`)).toBeOnTheScreen();
});

it('shows the disclaimer', () => {
  expect(screen.getByText(/see a doctor/)).toBeOnTheScreen();
});

it('states whether the system backup of this platform includes the diary', () => {
  const expected = Platform.select({
    ios: /part of this device’s own backups/,
    android: /cloud backup leaves your diary out/,
  });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the licence of a font', async () => {
  await pressButton(/^Fraunces/);

  expect(screen.getByText(/The Fraunces Project Authors/)).toBeOnTheScreen();
});
