import type { SqlExecutor } from '../../src/db/database';
import { upsertDocuments } from '../../src/db/repositories/documentRepository';
import {
  createSeededRandom,
  type SeededRandom,
} from '../../src/domain/art/seededRandom';
import {
  addDays,
  type CalendarDate,
} from '../../src/domain/calendar/calendarDate';
import { createRange, getItemAt } from '../../src/domain/collections/arrays';
import {
  listPantryShelves,
  listSuggestedItems,
  MAX_SHELF_ITEM_COUNT,
} from '../../src/domain/training/pantryShelf';
import {
  FOUNDATIONS_ITEMS,
  getDefaultShelfId,
  SESSION_DEFINITIONS,
  type SessionDefinition,
} from '../../src/domain/training/sessionDefinitions';
import type { SessionRun } from '../../src/domain/training/sessionRun';
import { buildCompletedRun } from '../sampleData/buildCompletedRun';
import { generateId } from './generateId';
import type { GeneratorOptions } from './generatorOptions';

const RUNS_PER_DAY = 2;
const GUESS_PROBABILITY = 0.35;

function generateRun(
  random: SeededRandom,
  definition: SessionDefinition,
  date: CalendarDate,
): SessionRun {
  const shelfId = getDefaultShelfId(definition);
  const items =
    shelfId === null
      ? FOUNDATIONS_ITEMS
      : listSuggestedItems(shelfId).slice(0, definition.jarCount);
  return buildCompletedRun({
    id: generateId(random),
    definition,
    items,
    date,
    getOutcome(roundIndex) {
      const target = definition.targets[roundIndex] ?? random.pickItem(items);
      const isGuess = random.getNumber(0, 1) < GUESS_PROBABILITY;
      return { target, answer: isGuess ? random.pickItem(items) : target };
    },
  });
}

/** Fills every shelf and inserts runCount completed runs, which cycle through the definitions and end yesterday. */
export async function insertGeneratedTraining(
  executor: SqlExecutor,
  today: CalendarDate,
  { seed, runCount = 0 }: GeneratorOptions,
): Promise<void> {
  if (runCount === 0) {
    return;
  }
  const random = createSeededRandom(`${seed}:training`);
  const shelves = listPantryShelves([]).map((shelf) => ({
    ...shelf,
    items: listSuggestedItems(shelf.id).slice(0, MAX_SHELF_ITEM_COUNT),
  }));
  const runs = createRange(runCount).map((index) =>
    generateRun(
      random,
      getItemAt(SESSION_DEFINITIONS, index % SESSION_DEFINITIONS.length),
      addDays(today, -Math.ceil((runCount - index) / RUNS_PER_DAY)),
    ),
  );
  await upsertDocuments(executor, 'pantryShelves', shelves);
  await upsertDocuments(executor, 'sessionRuns', runs);
}
