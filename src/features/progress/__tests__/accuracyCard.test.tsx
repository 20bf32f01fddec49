import { screen } from '@testing-library/react-native';

import { buildSessionRun } from '../../../../test/support/builders/buildSessionRun';
import {
  adjustElement,
  pressButton,
} from '../../../../test/support/interactions';
import { renderProgress } from '../../../../test/support/renderProgress';
import { createRange } from '../../../domain/collections/arrays';

const latestRun = buildSessionRun({
  date: '2027-10-12',
  hitCount: 3,
  missCount: 1,
});
const runs = [
  latestRun,
  buildSessionRun({ date: '2026-05-02', hitCount: 1, missCount: 3 }),
];

const getAccuracyCard = () => screen.getByTestId('accuracy-card');

it('starts on the latest run', async () => {
  await renderProgress(runs);

  expect(getAccuracyCard()).toHaveTextContent(
    /latest session75%3 of 4 · 12 Oct/,
  );
});

it('selects the previous run with a button', async () => {
  await renderProgress(runs);

  await pressButton('Earlier session');

  expect(getAccuracyCard()).toHaveTextContent(/25%1 of 4 · 2 May 2026/);
});

it('summarises the chart for a screen reader', async () => {
  await renderProgress(runs);

  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Accuracy across 2 sessions, 50% in all',
  );
});

it('selects the previous run with a screen reader', async () => {
  await renderProgress(runs);

  await adjustElement(/^Accuracy/, 'decrement');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '25%, 1 of 4, 2 May 2026',
  });
});

it('disables both step buttons for a single run', async () => {
  await renderProgress([latestRun]);

  expect(screen.getByLabelText('Earlier session')).toBeDisabled();
  expect(screen.getByLabelText('Later session')).toBeDisabled();
});

it('states that the line is an average for 500 runs', async () => {
  await renderProgress(
    createRange(500).map(() => buildSessionRun({ hitCount: 1 })),
  );

  expect(getAccuracyCard()).toHaveTextContent(/averages 50 at a time/);
});
