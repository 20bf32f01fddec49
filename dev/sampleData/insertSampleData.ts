import type { SqlExecutor } from '../../src/db/database';
import { upsertEntries } from '../../src/db/repositories/entryRepository';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import { buildSampleEntries } from './sampleEntries';

export async function insertSampleData(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<void> {
  await upsertEntries(executor, buildSampleEntries(today));
}
