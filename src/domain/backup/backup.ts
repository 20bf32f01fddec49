import type * as v from 'valibot';

import { bottleSchema } from '../bottles/bottle';
import { wearSchema } from '../bottles/wear';
import type { Timestamp } from '../calendar/timestamp';
import { sumBy } from '../collections/arrays';
import { entrySchema } from '../diary/entry';
import { entryCommentSchema } from '../diary/entryComment';
import type { Settings } from '../settings/settings';
import { pantryShelfSchema } from '../training/pantryShelf';
import { sessionRunSchema } from '../training/sessionRun';

export const BACKUP_APP_ID = 'redolent';
export const BACKUP_SCHEMA_VERSION = 1;

/** An import holds the whole file in memory. */
export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

/** The schema of one record of each table of a backup, in file order. */
export const RECORD_SCHEMAS = {
  entries: entrySchema,
  entryComments: entryCommentSchema,
  bottles: bottleSchema,
  wears: wearSchema,
  shelves: pantryShelfSchema,
  sessionRuns: sessionRunSchema,
};

export type TableName = keyof typeof RECORD_SCHEMAS;

export const TABLE_NAMES = Object.keys(RECORD_SCHEMAS) as TableName[];

export type TableRecord<Name extends TableName> = v.InferOutput<
  (typeof RECORD_SCHEMAS)[Name]
>;

export type RecordCounts = Record<TableName, number>;

/** Every stored record except the entry draft. */
export type UserData = { [Name in TableName]: TableRecord<Name>[] } & {
  settings: Settings;
};

export interface Backup {
  exportedAt: Timestamp;
  data: UserData;
}

export function countRecords(tables: Record<TableName, unknown[]>): number {
  return sumBy(TABLE_NAMES, (tableName) => tables[tableName].length);
}
