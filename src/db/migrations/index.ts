import { INITIAL_SCHEMA_SQL } from './001-initialSchema';

/** MIGRATIONS[n] upgrades user_version n to n + 1. A released migration never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA_SQL];
