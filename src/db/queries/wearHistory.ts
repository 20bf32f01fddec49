import type { WearHistory } from '../../domain/bottles/wearStats';
import type {
  WearSummaries,
  WearSummary,
} from '../../domain/bottles/wearSummary';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { SqlExecutor } from '../database';

/** Reads one row per worn bottle from the covering index wearsByBottle. */
export async function getWearSummaries(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<WearSummaries> {
  const rows = await executor.selectRows<WearSummary>(
    `SELECT bottleId, count(*) AS wearCount, max(wornOn) AS lastWornOn
     FROM wears INDEXED BY wearsByBottle WHERE wornOn <= ? GROUP BY bottleId`,
    [today],
  );
  return new Map(rows.map((row) => [row.bottleId, row]));
}

export async function getWearHistory(
  executor: SqlExecutor,
  bottleId: string,
): Promise<WearHistory> {
  const bottleRows = await executor.selectRows<{ wornOn: CalendarDate }>(
    'SELECT wornOn FROM wears WHERE bottleId = ? ORDER BY wornOn',
    [bottleId],
  );
  const [firstRow] = await executor.selectRows<{ wornOn: CalendarDate }>(
    'SELECT wornOn FROM wears ORDER BY wornOn LIMIT 1',
  );
  return {
    wearDates: bottleRows.map((row) => row.wornOn),
    firstWearDate: firstRow?.wornOn ?? null,
  };
}
