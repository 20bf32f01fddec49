import {
  createSerializedDatabase,
  type Database,
  type SqlConnection,
} from './database';
import { MIGRATIONS } from './migrations';

// The last three are for a large restore: they keep its index pages and statement
// journals in memory, and shrink the WAL file afterwards. cache_size is in KiB.
const CONNECTION_PRAGMAS_SQL = `
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA cache_size = -16384;
  PRAGMA temp_store = MEMORY;
  PRAGMA journal_size_limit = 4194304;`;

export class UnsupportedSchemaVersionError extends Error {
  constructor(schemaVersion: number) {
    super(
      `user_version ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
}

async function getSchemaVersion(database: Database): Promise<number> {
  const [row] = await database.selectRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row?.user_version ?? 0;
}

async function applyMigrations(
  database: Database,
  schemaVersion: number,
): Promise<void> {
  for (const [index, sql] of MIGRATIONS.entries()) {
    const targetVersion = index + 1;
    if (targetVersion > schemaVersion) {
      await database.runTransaction(async (transaction) => {
        await transaction.executeScript(sql);
        await transaction.executeScript(
          `PRAGMA user_version = ${targetVersion}`,
        );
      });
    }
  }
}

/** Configures and migrates connection, and closes it on failure. */
export async function initializeDatabase(
  connection: SqlConnection,
): Promise<Database> {
  const database = createSerializedDatabase(connection);
  try {
    // Read before setting journal_mode, which writes to the file.
    const schemaVersion = await getSchemaVersion(database);
    if (schemaVersion > MIGRATIONS.length) {
      throw new UnsupportedSchemaVersionError(schemaVersion);
    }
    await database.executeScript(CONNECTION_PRAGMAS_SQL);
    await applyMigrations(database, schemaVersion);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
