import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import {
  pressButtonsWithDelay,
  recordHit,
  renderRunner,
  skipDoubleTapInterval,
} from '../../../../test/support/trainingActions';

jest.mock('expo-haptics');

describe('the round timer', () => {
  async function renderRunningTimer() {
    const app = await renderRunner();
    await pressButtonsWithDelay('Use a timer');
    jest.mocked(notificationAsync).mockClear();
    return app;
  }

  it('derives the remaining time from the clock', async () => {
    const { advanceClock } = await renderRunningTimer();

    await advanceClock(12);

    expect(screen.getByText('0:08')).toBeVisible();
  });

  it('ends with one haptic', async () => {
    const { advanceClock } = await renderRunningTimer();

    await advanceClock(20);
    await advanceClock(5);

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('does not advance the round', async () => {
    const { advanceClock } = await renderRunningTimer();

    await advanceClock(60);

    expect(screen.getByText('Time is up')).toBeVisible();
    expect(screen.getByText('Round 1 of 4')).toBeVisible();
  });

  it('restarts in the next round', async () => {
    const { advanceClock } = await renderRunningTimer();
    await advanceClock(12);

    await recordHit('Mint');

    expect(screen.getByText('0:20')).toBeVisible();
  });
});

describe('the memory delay', () => {
  async function renderDelay() {
    const app = await renderRunner({ sessionDefId: 'foundations-11' });
    await pressButtonsWithDelay('I’ve smelled it');
    return app;
  }

  it('continues after a kill', async () => {
    const { advanceClock, relaunchOnTrainTab } = await renderDelay();

    await relaunchOnTrainTab();
    await advanceClock(45);
    await pressButtonsWithDelay(/^Resume Hold that smell/);

    expect(screen.getByText('0:15')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Answer now' })).toBeDisabled();
  });

  it('separates smelledAt from recalledAt', async () => {
    const { advanceClock, listStoredRuns } = await renderDelay();

    await advanceClock(70);
    await pressButtonsWithDelay('Answer now');
    await recordHit('Cloves');

    expect((await listStoredRuns())[0].rounds).toMatchObject([
      {
        smelledAt: '2027-10-14T10:00:00+01:00',
        recalledAt: '2027-10-14T10:01:10+01:00',
      },
    ]);
  });

  it('can be restarted after a long absence', async () => {
    const { advanceClock } = await renderDelay();

    await advanceClock(3600);
    await skipDoubleTapInterval();
    await pressButtonsWithDelay('Smell again', 'I’ve smelled it');

    expect(screen.getByText('1:00')).toBeVisible();
  });
});
