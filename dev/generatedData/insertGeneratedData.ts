import type { SqlExecutor } from '../../src/db/database';
import { upsertEntries } from '../../src/db/repositories/entryRepository';
import { createSeededRandom } from '../../src/domain/art/seededRandom';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import { generateEntries } from './generateEntries';

export interface GeneratorOptions {
  seed: string;
  entryCount: number;
}

export async function insertGeneratedData(
  executor: SqlExecutor,
  today: CalendarDate,
  { seed, entryCount }: GeneratorOptions,
): Promise<void> {
  const random = createSeededRandom(seed);
  await upsertEntries(executor, generateEntries(random, today, entryCount));
}
