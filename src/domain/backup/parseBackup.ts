import * as v from 'valibot';

import { settingsSchema } from '../settings/settings';
import { timestampSchema } from '../validation/fieldSchemas';
import {
  BACKUP_APP_ID,
  BACKUP_SCHEMA_VERSION,
  countRecords,
  RECORD_SCHEMAS,
  TABLE_NAMES,
  type Backup,
  type TableName,
  type TableRecord,
  type UserData,
} from './backup';
import { checkIntegrity } from './checkIntegrity';
import { createFieldError, formatRecordName } from './fieldErrors';
import { InvalidBackupError } from './InvalidBackupError';
import { getDefaultMessage, getImportMessage } from './issueMessages';
import { createProgressCounter, ignoreProgress, mapBatches } from './progress';

const appSchema = v.object({ app: v.literal(BACKUP_APP_ID) });
const versionSchema = v.object({ schemaVersion: v.number() });

/** Leaves the records unvalidated, so that parseBackup can validate them in batches. */
const envelopeSchema = v.object({
  exportedAt: timestampSchema,
  ...v.entriesFromList(TABLE_NAMES, v.array(v.unknown())),
  settings: settingsSchema,
});

function parseJson(text: string): unknown {
  // trim also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new InvalidBackupError('empty');
  }
  try {
    return JSON.parse(json);
  } catch {
    throw new InvalidBackupError(
      json.startsWith('{') ? 'malformedJson' : 'unknownFormat',
    );
  }
}

function parseRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  getRecordName: () => string = () => 'The file',
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, {
    abortEarly: true,
    message: getDefaultMessage,
  });
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  throw createFieldError(getRecordName(), {
    pathKeys: issue.path?.map(({ key }) => key) ?? [],
    value: issue.input,
    message: getImportMessage(issue),
  });
}

/** Validates the whole of text, and rejects with InvalidBackupError at the first defect. */
export async function parseBackup(
  text: string,
  onProgress = ignoreProgress,
): Promise<Backup> {
  const json = parseJson(text);
  if (!v.is(appSchema, json)) {
    throw new InvalidBackupError('unknownFormat');
  }
  if (
    parseRecord(versionSchema, json).schemaVersion !== BACKUP_SCHEMA_VERSION
  ) {
    throw new InvalidBackupError('unknownVersion');
  }
  const envelope = parseRecord(envelopeSchema, json);
  const advanceProgress = createProgressCounter(
    countRecords(envelope),
    onProgress,
  );

  async function parseTable<Name extends TableName>(
    tableName: Name,
  ): Promise<TableRecord<Name>[]> {
    const batches = await mapBatches(
      envelope[tableName],
      advanceProgress,
      (inputs, offset) =>
        inputs.map((input, index) =>
          parseRecord(RECORD_SCHEMAS[tableName], input, () =>
            formatRecordName(tableName, offset + index, input),
          ),
        ),
    );
    return batches.flat();
  }

  const data: UserData = {
    entries: await parseTable('entries'),
    entryComments: await parseTable('entryComments'),
    bottles: await parseTable('bottles'),
    wears: await parseTable('wears'),
    shelves: await parseTable('shelves'),
    sessionRuns: await parseTable('sessionRuns'),
    settings: envelope.settings,
  };
  checkIntegrity(data);
  return { exportedAt: envelope.exportedAt, data };
}
