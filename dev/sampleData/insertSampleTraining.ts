import type { SqlExecutor } from '../../src/db/database';
import { upsertDocuments } from '../../src/db/repositories/documentRepository';
import {
  addDays,
  type CalendarDate,
} from '../../src/domain/calendar/calendarDate';
import { getItemAt } from '../../src/domain/collections/arrays';
import {
  getPantryShelf,
  type PantryShelf,
} from '../../src/domain/training/pantryShelf';
import {
  FOUNDATIONS_ITEMS,
  getDefaultShelfId,
  getSessionDefinition,
} from '../../src/domain/training/sessionDefinitions';
import type { SessionRun } from '../../src/domain/training/sessionRun';
import { buildCompletedRun } from './buildCompletedRun';

const SHELVES: PantryShelf[] = [
  {
    id: 1,
    name: 'Fresh herbs',
    items: [
      'Basil',
      'Mint',
      'Rosemary',
      'Thyme',
      'Parsley',
      'Dill',
      'Sage',
      'Chives',
    ],
  },
  {
    id: 2,
    name: 'Citrus and fruit',
    items: ['Lemon', 'Lime', 'Orange', 'Apple', 'Banana'],
  },
  {
    id: 3,
    name: 'Warm spices',
    items: [
      'Cinnamon',
      'Cloves',
      'Nutmeg',
      'Allspice',
      'Cardamom',
      'Star anise',
    ],
  },
  {
    id: 4,
    name: 'Seeds and leaves',
    items: ['Cumin seeds', 'Bay leaves', 'Oregano', 'Fennel seeds'],
  },
  { id: 5, name: 'Tea and coffee', items: ['Coffee', 'Earl Grey'] },
];

type Miss = [target: string, answer: string | null];
type SampleRun = [daysAgo: number, sessionDefId: string, ...misses: Miss[]];

const NUTMEG_AS_CLOVES: Miss = ['Nutmeg', 'Cloves'];
const ALLSPICE_AS_CINNAMON: Miss = ['Allspice', 'Cinnamon'];
const THYME_AS_ROSEMARY: Miss = ['Thyme', 'Rosemary'];
const LIME_AS_LEMON: Miss = ['Lime', 'Lemon'];

const COMPLETED_RUNS: SampleRun[] = [
  [58, 'foundations-01'],
  [56, 'foundations-02'],
  [53, 'foundations-03'],
  [51, 'foundations-04'],
  [48, 'foundations-05'],
  [46, 'foundations-06'],
  [44, 'foundations-07', ['Cloves', 'Coffee'], ['Mint', null]],
  [
    41,
    'pantry-01',
    THYME_AS_ROSEMARY,
    ['Basil', 'Mint'],
    ['Rosemary', null],
    THYME_AS_ROSEMARY,
  ],
  [38, 'pantry-02', LIME_AS_LEMON, ['Orange', 'Lemon'], LIME_AS_LEMON],
  [35, 'foundations-08', ['Lemon', 'Mint'], ['Cloves', null]],
  [28, 'pantry-03', NUTMEG_AS_CLOVES, ALLSPICE_AS_CINNAMON, NUTMEG_AS_CLOVES],
  [26, 'pantry-01', THYME_AS_ROSEMARY, ['Basil', 'Mint']],
  [
    23,
    'pantry-03',
    NUTMEG_AS_CLOVES,
    ['Cloves', 'Allspice'],
    ALLSPICE_AS_CINNAMON,
  ],
  [21, 'pantry-02', LIME_AS_LEMON, ['Apple', null]],
  [18, 'foundations-09', ['Mint', 'Lemon']],
  [16, 'pantry-03', NUTMEG_AS_CLOVES, ALLSPICE_AS_CINNAMON],
  [13, 'foundations-10', ['Lemon', null], ['Coffee', 'Cloves']],
  [11, 'pantry-02', LIME_AS_LEMON],
  [8, 'pantry-03', ['Nutmeg', 'Allspice']],
  [5, 'foundations-11'],
  [4, 'pantry-01'],
  [2, 'foundations-10', ['Coffee', null]],
];

function buildSampleRun(
  today: CalendarDate,
  [daysAgo, sessionDefId, ...misses]: SampleRun,
): SessionRun {
  const definition = getSessionDefinition(sessionDefId);
  const shelfId = getDefaultShelfId(definition);
  const items =
    shelfId === null
      ? FOUNDATIONS_ITEMS
      : getPantryShelf(SHELVES, shelfId).items.slice(0, definition.jarCount);
  return buildCompletedRun({
    id: `sample-run-${daysAgo}`,
    definition,
    items,
    date: addDays(today, -daysAgo),
    // The first round is a hit, and the misses follow it.
    getOutcome(roundIndex) {
      const item = getItemAt(items, roundIndex % items.length);
      const [target, answer] = misses[roundIndex - 1] ?? [item, item];
      return { target, answer };
    },
  });
}

function buildInProgressRun(today: CalendarDate): SessionRun {
  const run = buildSampleRun(today, [1, 'foundations-07', ['Mint', 'Lemon']]);
  return {
    ...run,
    status: 'inProgress',
    finishedAt: null,
    rounds: run.rounds.slice(0, 2),
  };
}

export async function insertSampleTraining(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<void> {
  await upsertDocuments(executor, 'pantryShelves', SHELVES);
  await upsertDocuments(executor, 'sessionRuns', [
    ...COMPLETED_RUNS.map((sampleRun) => buildSampleRun(today, sampleRun)),
    buildInProgressRun(today),
  ]);
}
