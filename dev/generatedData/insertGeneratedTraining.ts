import type { SqlExecutor } from '../../src/db/database';
import type { CalendarDate } from '../../src/domain/calendar/calendarDate';
import type { GeneratorOptions } from './generatorOptions';

export async function insertGeneratedTraining(
  executor: SqlExecutor,
  today: CalendarDate,
  options: GeneratorOptions,
): Promise<void> {}
