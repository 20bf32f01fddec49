import { sanitizeText } from '../text/sanitizeText';
import { TABLE_NAMES, type TableName, type UserData } from './backup';
import { RECORD_LABELS } from './backupFormat';
import { createFieldError, formatRecordName } from './fieldErrors';

const FOREIGN_KEYS = [
  { tableName: 'entries', fieldName: 'bottleId', parentName: 'bottles' },
  { tableName: 'entryComments', fieldName: 'entryId', parentName: 'entries' },
  { tableName: 'wears', fieldName: 'bottleId', parentName: 'bottles' },
] as const;

/** Returns the message for an invalid value, or null for a valid one. */
type ValidateValue = (value: unknown) => string | null;

function checkField(
  data: UserData,
  tableName: TableName,
  fieldName: string,
  validateValue: ValidateValue,
): void {
  data[tableName].forEach((record: Record<string, unknown>, index) => {
    const value = record[fieldName];
    const message = validateValue(value);
    if (message !== null) {
      throw createFieldError(formatRecordName(tableName, index, record), {
        pathKeys: [fieldName],
        value,
        message,
      });
    }
  });
}

function createIdValidator(tableName: TableName): ValidateValue {
  const seenIds = new Set<unknown>();
  return (id) => {
    // SQLite alters such an id, which could merge two records.
    if (typeof id === 'string' && sanitizeText(id) !== id) {
      return 'It has stray characters in it.';
    }
    if (seenIds.has(id)) {
      return `An earlier ${RECORD_LABELS[tableName].singular} has the same one.`;
    }
    seenIds.add(id);
    return null;
  };
}

/** Throws InvalidBackupError unless every id is unique and every foreign key has its record. */
export function checkIntegrity(data: UserData): void {
  for (const tableName of TABLE_NAMES) {
    checkField(data, tableName, 'id', createIdValidator(tableName));
  }
  for (const { tableName, fieldName, parentName } of FOREIGN_KEYS) {
    const parentIds = new Set<unknown>(data[parentName].map(({ id }) => id));
    checkField(data, tableName, fieldName, (id) =>
      id === null || parentIds.has(id)
        ? null
        : `That ${RECORD_LABELS[parentName].singular} is not in the backup.`,
    );
  }
}
