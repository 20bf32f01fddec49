import BetterSqlite3 from 'better-sqlite3';

import type { SqlValue } from '../../src/db/database';
import { initializeDatabase } from '../../src/db/initializeDatabase';

/** Returns a SqlConnection on better-sqlite3 that logs its SQL and can inject failures. */
export function openTestConnection(filePath = ':memory:') {
  const sqlite = new BetterSqlite3(filePath);
  // expo-sqlite's default; better-sqlite3 enables foreign keys.
  sqlite.pragma('foreign_keys = OFF');
  const statementLog: { sql: string; parameters: SqlValue[] }[] = [];
  let shouldFail: ((sql: string) => boolean) | null = null;

  async function runStatement(sql: string, parameters: SqlValue[], execute) {
    statementLog.push({ sql, parameters });
    if (shouldFail?.(sql)) {
      throw new Error(`injected failure for sql: ${sql}`);
    }
    try {
      return execute();
    } catch (error) {
      // SqliteError belongs to the first test file of the worker, and fails toThrow in later ones.
      throw new Error(error.message);
    }
  }

  return {
    statementLog,
    /** Rejects each statement for which predicate returns true; null disables injection. */
    setFailurePredicate(predicate: typeof shouldFail) {
      shouldFail = predicate;
    },
    executeScript: (sql: string) =>
      runStatement(sql, [], () => void sqlite.exec(sql)),
    executeStatement: (sql: string, parameters: SqlValue[]) =>
      runStatement(
        sql,
        parameters,
        () => void sqlite.prepare(sql).run(parameters),
      ),
    selectRows: (sql: string, parameters: SqlValue[] = []) =>
      runStatement(sql, parameters, () => sqlite.prepare(sql).all(parameters)),
    close: async () => void sqlite.close(),
  };
}

export async function openTestDatabase(filePath?: string) {
  const connection = openTestConnection(filePath);
  return { connection, database: await initializeDatabase(connection) };
}

export function readSchema(database) {
  return database.selectRows(
    'SELECT name, sql FROM sqlite_schema ORDER BY name',
  );
}
