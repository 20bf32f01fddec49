import type { SqlExecutor } from '../../src/db/database';
import { upsertDocuments } from '../../src/db/repositories/documentRepository';
import { upsertWears } from '../../src/db/repositories/wearRepository';
import {
  createSeededRandom,
  type SeededRandom,
} from '../../src/domain/art/seededRandom';
import {
  BOTTLE_TYPES,
  SEASONS,
  TRAIL_LEVELS,
  type Bottle,
} from '../../src/domain/bottles/bottle';
import {
  createEmptyBottle,
  DEFAULT_SIZES_ML,
} from '../../src/domain/bottles/bottleDefaults';
import type { Wear } from '../../src/domain/bottles/wear';
import {
  addDays,
  type CalendarDate,
} from '../../src/domain/calendar/calendarDate';
import {
  createRange,
  removeDuplicates,
} from '../../src/domain/collections/arrays';
import { CARDS } from '../../src/domain/lexicon/lexicon';
import { generateId } from './generateId';
import type { GeneratorOptions } from './generatorOptions';

const LOG_DAY_COUNT = 1825;
/** The days between a bottle's log and today; the last value makes it inactive. */
const IDLE_DAY_COUNTS = [0, 0, 0, 30, 120];
const NAME_SUFFIXES = ['at dusk', 'in winter', 'absolute', 'water', 'sketch'];

function generateBottle(random: SeededRandom, today: CalendarDate): Bottle {
  const { getInteger, pickItem } = random;
  const createdAt = `${addDays(today, -LOG_DAY_COUNT)}T12:00:00+00:00`;
  const type = pickItem(BOTTLE_TYPES);
  return {
    ...createEmptyBottle(generateId(random), '£', createdAt),
    name: `${pickItem(CARDS).term} ${pickItem(NAME_SUFFIXES)}`,
    house: `Workshop ${getInteger(1, 40)}`,
    type,
    sizeMl: DEFAULT_SIZES_ML[type],
    pricePaid: getInteger(4, 240),
    noteIds: removeDuplicates(
      createRange(getInteger(0, 6)).map(() => pickItem(CARDS).id),
    ),
    seasons: SEASONS.filter(() => getInteger(0, 1) === 0),
    trail: pickItem(TRAIL_LEVELS),
    opening: `${pickItem(CARDS).term}, very briefly.`,
    archivedAt: getInteger(0, 24) === 0 ? `${today}T00:00:00+00:00` : null,
  };
}

/** Returns wearCount wears on distinct dates before endDate, one in each interval of the log. */
function generateWears(
  random: SeededRandom,
  endDate: CalendarDate,
  bottleId: string,
  wearCount: number,
): Wear[] {
  const intervalDays = Math.max(1, Math.floor(LOG_DAY_COUNT / wearCount));
  return createRange(wearCount).map((index) => ({
    id: generateId(random),
    bottleId,
    wornOn: addDays(
      endDate,
      -index * intervalDays - random.getInteger(1, intervalDays),
    ),
  }));
}

/** Divides wearCount evenly between bottleCount bottles. */
export async function insertGeneratedBottles(
  executor: SqlExecutor,
  today: CalendarDate,
  { seed, bottleCount = 0, wearCount = 0 }: GeneratorOptions,
): Promise<void> {
  const random = createSeededRandom(`${seed}:bottles`);
  const bottles = createRange(bottleCount).map(() =>
    generateBottle(random, today),
  );
  const wears = bottles.flatMap(({ id }, index) => {
    const endDate = addDays(today, -random.pickItem(IDLE_DAY_COUNTS));
    return generateWears(
      random,
      endDate,
      id,
      Math.floor((wearCount + index) / bottleCount),
    );
  });
  await upsertDocuments(executor, 'bottles', bottles);
  await upsertWears(executor, wears);
}
