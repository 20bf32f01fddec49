import { replaceLineBreaks, sanitizeText } from '../text/sanitizeText';
import { capitalizeText, joinParts } from '../text/textFormat';
import { truncateText } from '../text/textLength';
import type { TableName } from './backup';
import { RECORD_LABELS } from './backupFormat';
import { InvalidBackupError } from './InvalidBackupError';

const QUOTE_MAX_LENGTH = 40;

/** Any other field is named by the words of its key. */
const FIELD_LABELS = new Map([
  ['archivedAt', 'archive date'],
  ['bottleId', 'bottle'],
  ['createdAt', 'creation date'],
  ['entryComments', RECORD_LABELS.entryComments.plural],
  ['entryId', 'entry'],
  ['exportedAt', 'export date'],
  ['finishedAt', 'finish time'],
  ['firstLaunchAt', 'first launch date'],
  ['isResurfacingEnabled', '“Let this smell return” switch'],
  ['noteIds', 'notes'],
  ['occurredAt', 'date'],
  ['schemaVersion', 'version'],
  ['sessionDefId', 'session'],
  ['sessionRuns', RECORD_LABELS.sessionRuns.plural],
  ['shelfId', 'shelf'],
  ['sizeMl', 'size'],
  ['startedAt', 'start time'],
  ['tagIds', 'notes'],
  ['updatedAt', 'last edit date'],
  ['wornOn', 'date'],
]);

function quoteValue(value: unknown): string | null {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return null;
  }
  const text = replaceLineBreaks(sanitizeText(String(value)));
  return text === '' ? null : `(“${truncateText(text, QUOTE_MAX_LENGTH)}”)`;
}

function formatPathKey(key: unknown): string {
  if (typeof key === 'number') {
    return `no. ${key + 1}`;
  }
  const fieldName = String(key);
  return (
    FIELD_LABELS.get(fieldName) ??
    fieldName.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
  );
}

/** record can be unvalidated. Example: `Entry 2 (“Wet slate”)`. */
export function formatRecordName(
  tableName: TableName,
  index: number,
  record: unknown,
): string {
  const { subject, name, text } = (record ?? {}) as Record<string, unknown>;
  const label = capitalizeText(RECORD_LABELS[tableName].singular);
  return joinParts(
    [`${label} ${index + 1}`, quoteValue(subject ?? name ?? text)],
    ' ',
  );
}

interface FieldIssue {
  /** Empty when the whole record is invalid. */
  pathKeys: readonly unknown[];
  value: unknown;
  message: string;
}

export function createFieldError(
  recordName: string,
  { pathKeys, value, message }: FieldIssue,
): InvalidBackupError {
  const fieldName = pathKeys.map(formatPathKey).join(', ');
  const summary =
    pathKeys.length === 0
      ? 'cannot be read'
      : joinParts(
          [`has a problem with its ${fieldName}`, quoteValue(value)],
          ' ',
        );
  return new InvalidBackupError(
    'invalidContent',
    `${recordName} ${summary}. ${message}`,
  );
}
