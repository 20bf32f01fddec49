import type { SqlExecutor } from '../../src/db/database';
import { upsertEntries } from '../../src/db/repositories/entryRepository';
import { createSeededRandom } from '../../src/domain/art/seededRandom';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import { generateEntries } from './generateEntries';
import type { GeneratorOptions } from './generatorOptions';
import { insertGeneratedBottles } from './insertGeneratedBottles';
import { insertGeneratedTraining } from './insertGeneratedTraining';

export async function insertGeneratedData(
  executor: SqlExecutor,
  today: CalendarDate,
  options: GeneratorOptions,
): Promise<void> {
  const { seed, entryCount = 0 } = options;
  await upsertEntries(
    executor,
    generateEntries(createSeededRandom(seed), today, entryCount),
  );
  await insertGeneratedBottles(executor, today, options);
  await insertGeneratedTraining(executor, today, options);
}
