import { BOTTLE_TABLES_SQL } from './001/bottleTables';
import { DIARY_TABLES_SQL } from './001/diaryTables';
import { TRAINING_TABLES_SQL } from './001/trainingTables';

/** MIGRATIONS[n] upgrades user_version n to n + 1. A released migration never changes. */
export const MIGRATIONS: readonly string[] = [
  BOTTLE_TABLES_SQL + DIARY_TABLES_SQL + TRAINING_TABLES_SQL,
];
