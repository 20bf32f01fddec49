import {
  BACKUP_APP_ID,
  BACKUP_SCHEMA_VERSION,
  countRecords,
  TABLE_NAMES,
  type Backup,
} from './backup';
import { createProgressCounter, ignoreProgress, mapBatches } from './progress';

function serializeBatch(records: unknown[], offset: number): string {
  const lines = records.map((record) => `\n    ${JSON.stringify(record)}`);
  return (offset === 0 ? '' : ',') + lines.join(',');
}

/**
 * Returns the JSON of backup, one record a line. It is built in chunks,
 * because one JSON.stringify call would block the UI for the whole diary.
 */
export async function serializeBackup(
  { exportedAt, data }: Backup,
  onProgress = ignoreProgress,
): Promise<string[]> {
  const advanceProgress = createProgressCounter(countRecords(data), onProgress);
  const chunks = [
    '{\n',
    `  "app": "${BACKUP_APP_ID}",\n`,
    `  "schemaVersion": ${BACKUP_SCHEMA_VERSION},\n`,
    `  "exportedAt": "${exportedAt}",\n`,
  ];
  for (const tableName of TABLE_NAMES) {
    const records: unknown[] = data[tableName];
    chunks.push(
      `  "${tableName}": [`,
      ...(await mapBatches(records, advanceProgress, serializeBatch)),
      '\n  ],\n',
    );
  }
  return [...chunks, `  "settings": ${JSON.stringify(data.settings)}\n}\n`];
}
