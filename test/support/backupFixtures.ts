import { readFileSync } from 'node:fs';
import path from 'node:path';

export const BACKUP_V1_PATH = path.join(
  __dirname,
  '../fixtures/backup-v1.json',
);
export const BACKUP_V1_TEXT = readFileSync(BACKUP_V1_PATH, 'utf8');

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
