import { createTaskQueue } from '../domain/collections/taskQueue';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  executeStatement: (sql: string, parameters: SqlValue[]) => Promise<void>;
  selectRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close: () => Promise<void>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when task resolves and rolls back when it rejects. task must use
   * its transaction argument: a call on the Database waits for task to end.
   */
  runTransaction: <Result>(
    task: (transaction: SqlExecutor) => Promise<Result>,
  ) => Promise<Result>;
}

export interface PageRange {
  offset: number;
  limit: number;
}

/** Serialises all access to connection, because an open transaction absorbs any concurrent statement. */
export function createSerializedDatabase(connection: SqlExecutor): Database {
  const enqueueTask = createTaskQueue();
  return {
    executeScript: (sql) => enqueueTask(() => connection.executeScript(sql)),
    executeStatement: (sql, parameters) =>
      enqueueTask(() => connection.executeStatement(sql, parameters)),
    selectRows: (sql, parameters) =>
      enqueueTask(() => connection.selectRows(sql, parameters)),
    runTransaction: (task) =>
      enqueueTask(async () => {
        await connection.executeScript('BEGIN');
        try {
          const result = await task(connection);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK
          // fails. That failure must not replace the original error.
          await Promise.allSettled([connection.executeScript('ROLLBACK')]);
          throw error;
        }
      }),
  };
}
