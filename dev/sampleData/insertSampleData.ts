import type { SqlExecutor } from '../../src/db/database';
import { upsertEntryComments } from '../../src/db/repositories/entryCommentRepository';
import { upsertEntries } from '../../src/db/repositories/entryRepository';
import { upsertSingleton } from '../../src/db/repositories/singletonRepository';
import {
  addYears,
  type CalendarDate,
} from '../../src/domain/calendar/calendarDate';
import { getItemAt } from '../../src/domain/collections/arrays';
import { createDefaultSettings } from '../../src/domain/settings/settings';
import { insertSampleBottles } from './insertSampleBottles';
import { insertSampleTraining } from './insertSampleTraining';
import { buildSampleComments } from './sampleComments';
import { buildSampleEntries } from './sampleEntries';

export async function insertSampleData(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<void> {
  const entries = buildSampleEntries(today);
  await upsertEntries(executor, entries);
  await upsertEntryComments(
    executor,
    buildSampleComments(getItemAt(entries, 0)),
  );
  await insertSampleBottles(executor, today);
  await insertSampleTraining(executor, today);
  await upsertSingleton(executor, 'settings', {
    ...createDefaultSettings(`${addYears(today, -5)}T09:00:00+00:00`),
    disclaimerSeen: true,
    isNotificationEnabled: true,
  });
}
