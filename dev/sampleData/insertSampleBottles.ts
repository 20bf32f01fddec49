import type { SqlExecutor } from '../../src/db/database';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';

export async function insertSampleBottles(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<void> {}
