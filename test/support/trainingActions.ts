import { act } from '@testing-library/react-native';

import {
  listDocuments,
  upsertDocuments,
} from '../../src/db/repositories/documentRepository';
import type { Entry } from '../../src/domain/diary/entry';
import type { PantryShelf } from '../../src/domain/training/pantryShelf';
import type { SessionRun } from '../../src/domain/training/sessionRun';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/shared/controls/useIsWithinDoubleTapInterval';
import { buildSessionRun } from './builders/buildSessionRun';
import { pressButton, pressByRole } from './interactions';
import { renderApp } from './renderApp';

interface TrainingOptions {
  runs?: SessionRun[];
  shelves?: PantryShelf[];
  entries?: Entry[];
  disclaimerSeen?: boolean;
}

export async function skipDoubleTapInterval() {
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
}

/** Presses each button in turn, far enough apart not to count as a double tap. */
export async function pressButtonsWithDelay(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
    await skipDoubleTapInterval();
  }
}

export async function renderTrainTab({
  runs = [],
  shelves = [],
  entries,
  disclaimerSeen = true,
}: TrainingOptions = {}) {
  const app = await renderApp({
    entries,
    settings: { disclaimerSeen },
    async seedDatabase(database) {
      await upsertDocuments(database, 'sessionRuns', runs);
      await upsertDocuments(database, 'pantryShelves', shelves);
    },
  });
  await pressByRole('tab', 'Train');

  return {
    ...app,
    listStoredRuns: () => listDocuments(app.database, 'sessionRuns'),
    listStoredShelves: () => listDocuments(app.database, 'pantryShelves'),
    /** Moves the clock forward and lets the countdowns read it. */
    async advanceClock(seconds: number) {
      app.clock.setTime(
        new Date(app.clock.getEpochMs() + seconds * 1000).toISOString(),
      );
      await act(async () => jest.runOnlyPendingTimers());
    },
    async relaunchOnTrainTab() {
      await app.relaunchApp();
      await pressByRole('tab', 'Train');
    },
  };
}

/** Opens the runner on a run in progress, built from runOptions. */
export async function renderRunner(
  runOptions: Parameters<typeof buildSessionRun>[0] = {},
  shelves: PantryShelf[] = [],
) {
  const run = buildSessionRun({ status: 'inProgress', ...runOptions });
  const app = await renderTrainTab({ runs: [run], shelves });
  await pressButtonsWithDelay(/^Resume \w/);
  return app;
}

export async function recordHit(answer: string) {
  await pressByRole('radio', answer);
  await pressButtonsWithDelay('Hit');
}

export async function recordMiss(answer: string, target: string) {
  await pressByRole('radio', answer);
  await pressButtonsWithDelay('Miss', target);
}
