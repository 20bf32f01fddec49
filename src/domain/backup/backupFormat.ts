import { capitalizeText, formatCount, formatInteger } from '../text/textFormat';
import type { CsvTableName } from './csvTables';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** What users call the records of each table. */
export const RECORD_LABELS: Record<
  CsvTableName,
  { singular: string; plural: string }
> = {
  entries: { singular: 'entry', plural: 'entries' },
  entryComments: { singular: 'added line', plural: 'added lines' },
  bottles: { singular: 'bottle', plural: 'bottles' },
  wears: { singular: 'wear', plural: 'wears' },
  shelves: { singular: 'pantry shelf', plural: 'pantry shelves' },
  sessionRuns: { singular: 'training session', plural: 'training sessions' },
  rounds: { singular: 'round', plural: 'rounds' },
  settings: { singular: 'setting', plural: 'settings' },
};

export function formatTableName(tableName: CsvTableName): string {
  return capitalizeText(RECORD_LABELS[tableName].plural);
}

/** Examples: `Replaces 812 entries with 3`, `Brings back 3 entries`. */
export function formatRestoreSummary(
  currentEntryCount: number,
  backupEntryCount: number,
): string {
  const { singular, plural } = RECORD_LABELS.entries;
  return currentEntryCount === 0
    ? `Brings back ${formatCount(backupEntryCount, singular, plural)}`
    : `Replaces ${formatCount(currentEntryCount, singular, plural)} with ${formatInteger(backupEntryCount)}`;
}

/** Rounds up, so that a size above a limit never reads as equal to it. Examples: `3 KB`, `101 MB`. */
export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MEGABYTE
    ? `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`
    : `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
