import { copyFileSync } from 'node:fs';

import {
  BACKUP_V1_TEXT,
  DATABASE_V1_PATH,
} from '../../../test/support/backupFixtures';
import {
  openTestDatabase,
  readSchema,
} from '../../../test/support/sqliteConnection';
import { createTemporaryPath } from '../../../test/support/temporaryFiles';
import { parseBackup } from '../../domain/backup/parseBackup';
import { readUserData } from '../userData/readUserData';

async function openFixtureCopy() {
  const filePath = createTemporaryPath('redolent.db');
  copyFileSync(DATABASE_V1_PATH, filePath);
  return (await openTestDatabase(filePath)).database;
}

it('finds every record in a version 1 database', async () => {
  const { data: expected } = await parseBackup(BACKUP_V1_TEXT);

  expect(await readUserData(await openFixtureCopy())).toEqual(expected);
});

it('migrates a version 1 database to the schema of a new one', async () => {
  const { database } = await openTestDatabase();

  expect(await readSchema(await openFixtureCopy())).toEqual(
    await readSchema(database),
  );
});
