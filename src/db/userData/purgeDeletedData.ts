import type { Database } from '../database';

/** Deleted text stays in free pages until VACUUM, and in the WAL file until it is truncated. */
export function purgeDeletedData(database: Database): Promise<void> {
  return database.executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
