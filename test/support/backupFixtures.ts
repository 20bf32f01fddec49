import { readFileSync } from 'node:fs';
import path from 'node:path';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

export const DATABASE_V1_PATH = path.join(FIXTURE_DIRECTORY, 'database-v1.db');
export const BACKUP_V1_TEXT = readFileSync(
  path.join(FIXTURE_DIRECTORY, 'backup-v1.json'),
  'utf8',
);

/** Returns the text of the version 1 fixture after mutateJson has changed it. */
export function buildBackupText(mutateJson) {
  const json = JSON.parse(BACKUP_V1_TEXT);
  mutateJson(json);
  return JSON.stringify(json);
}

/** Returns the fixture with value at dotPath, such as `entries.0.subject`. Undefined removes a key. */
export function replaceBackupValue(dotPath: string, value: unknown) {
  const keys = dotPath.split('.');
  const lastKey = keys.pop();
  return buildBackupText((json) => {
    keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  });
}
