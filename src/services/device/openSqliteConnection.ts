import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../../db/database';

const DATABASE_FILE_NAME = 'redolent.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME, {
    useNewConnection: true,
  });
  return {
    executeScript: (sql) => connection.execAsync(sql),
    executeStatement: async (sql, parameters) => {
      await connection.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) =>
      connection.getAllAsync(sql, parameters),
    close: () => connection.closeAsync(),
  };
}
