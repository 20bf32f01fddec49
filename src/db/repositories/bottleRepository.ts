import type { SqlExecutor } from '../database';

/** Foreign keys delete the bottle's wears and set bottleId to null on its entries. */
export function deleteBottle(
  executor: SqlExecutor,
  bottleId: string,
): Promise<void> {
  return executor.executeStatement('DELETE FROM bottles WHERE id = ?', [
    bottleId,
  ]);
}
