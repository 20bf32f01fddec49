import type { WearHistory } from '../../domain/bottles/wearStats';
import type {
  WearSummaries,
  WearSummary,
} from '../../domain/bottles/wearSummary';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { SqlExecutor } from '../database';

/** Reads wearTotals, and recounts only the bottles that have a wear after today. */
export async function getWearSummaries(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<WearSummaries> {
  const rows = await executor.selectRows<WearSummary>(
    `SELECT bottleId, wearCount, lastWornOn FROM wearTotals WHERE lastWornOn <= ?
     UNION ALL
     SELECT bottleId, count(*), max(wornOn) FROM wears
     WHERE bottleId IN (SELECT bottleId FROM wearTotals WHERE lastWornOn > ?) AND wornOn <= ?
     GROUP BY bottleId`,
    [today, today, today],
  );
  return new Map(rows.map((row) => [row.bottleId, row]));
}

export async function getWearHistory(
  executor: SqlExecutor,
  bottleId: string,
): Promise<WearHistory> {
  const wearRows = await executor.selectRows<{ wornOn: CalendarDate }>(
    'SELECT wornOn FROM wears WHERE bottleId = ? ORDER BY wornOn',
    [bottleId],
  );
  const [totalsRow] = await executor.selectRows<
    Pick<WearHistory, 'firstWearDate'>
  >('SELECT min(firstWornOn) AS firstWearDate FROM wearTotals');
  return {
    wearDates: wearRows.map((row) => row.wornOn),
    firstWearDate: totalsRow?.firstWearDate ?? null,
  };
}
