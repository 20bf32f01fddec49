import type { Wear } from '../../domain/bottles/wear';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { PageRange, SqlExecutor } from '../database';
import { upsertRows } from '../upsertRows';

export function upsertWears(
  executor: SqlExecutor,
  wears: readonly Wear[],
): Promise<void> {
  return upsertRows(executor, 'wears', wears);
}

export function deleteWear(
  executor: SqlExecutor,
  wearId: string,
): Promise<void> {
  return executor.executeStatement('DELETE FROM wears WHERE id = ?', [wearId]);
}

/** Returns one page of the wears of bottleId, newest first. */
export function listWears(
  executor: SqlExecutor,
  bottleId: string,
  { offset, limit }: PageRange,
): Promise<Wear[]> {
  return executor.selectRows(
    'SELECT * FROM wears WHERE bottleId = ? ORDER BY wornOn DESC, rowid DESC LIMIT ? OFFSET ?',
    [bottleId, limit, offset],
  );
}

/** Returns more than one wear only after an import of duplicates. */
export function listWearsOnDate(
  executor: SqlExecutor,
  bottleId: string,
  wornOn: CalendarDate,
): Promise<Wear[]> {
  return executor.selectRows(
    'SELECT * FROM wears WHERE bottleId = ? AND wornOn = ?',
    [bottleId, wornOn],
  );
}

/** Does nothing when a wear with the same bottleId and wornOn exists. */
export function insertWearIfAbsent(
  executor: SqlExecutor,
  { id, bottleId, wornOn }: Wear,
): Promise<void> {
  return executor.executeStatement(
    `INSERT INTO wears (id, bottleId, wornOn) SELECT ?, ?, ?
     WHERE NOT EXISTS (SELECT 1 FROM wears WHERE bottleId = ? AND wornOn = ?)`,
    [id, bottleId, wornOn, bottleId, wornOn],
  );
}

export function deleteWearsOnDate(
  executor: SqlExecutor,
  bottleId: string,
  wornOn: CalendarDate,
): Promise<void> {
  return executor.executeStatement(
    'DELETE FROM wears WHERE bottleId = ? AND wornOn = ?',
    [bottleId, wornOn],
  );
}
