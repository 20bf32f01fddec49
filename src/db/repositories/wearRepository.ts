import type { Wear } from '../../domain/bottles/wear';
import type { SqlExecutor } from '../database';
import { upsertRows } from '../upsertRows';

export function upsertWears(
  executor: SqlExecutor,
  wears: readonly Wear[],
): Promise<void> {
  return upsertRows(executor, 'wears', wears);
}
