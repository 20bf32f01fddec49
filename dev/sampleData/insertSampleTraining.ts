import type { SqlExecutor } from '../../src/db/database';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';

export async function insertSampleTraining(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<void> {}
