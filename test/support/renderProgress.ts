import { fireEvent, screen } from '@testing-library/react-native';

import { upsertDocuments } from '../../src/db/repositories/documentRepository';
import type { Bottle } from '../../src/domain/bottles/bottle';
import type { Entry } from '../../src/domain/diary/entry';
import type { PantryShelf } from '../../src/domain/training/pantryShelf';
import type { SessionRun } from '../../src/domain/training/sessionRun';
import { pressByRole } from './interactions';
import { renderApp } from './renderApp';

interface OtherRecords {
  entries?: Entry[];
  bottles?: Bottle[];
  shelves?: PantryShelf[];
}

/** Opens the Progress tab and lays out the accuracy chart, if there is one. */
export async function renderProgress(
  runs: SessionRun[],
  { entries, bottles = [], shelves = [] }: OtherRecords = {},
) {
  await renderApp({
    entries,
    async seedDatabase(database) {
      await upsertDocuments(database, 'sessionRuns', runs);
      await upsertDocuments(database, 'bottles', bottles);
      await upsertDocuments(database, 'pantryShelves', shelves);
    },
  });
  await pressByRole('tab', 'Progress');
  for (const chart of screen.queryAllByTestId('accuracy-chart')) {
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  }
}
