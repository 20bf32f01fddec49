import { readUserData } from '../../db/userData/readUserData';
import {
  buildCsvTables,
  type CsvTableName,
} from '../../domain/backup/csvTables';
import {
  createProgressCounter,
  ignoreProgress,
  scaleProgress,
} from '../../domain/backup/progress';
import { serializeBackup } from '../../domain/backup/serializeBackup';
import { serializeCsv } from '../../domain/backup/serializeCsv';
import { getLocalDate } from '../../domain/calendar/timestamp';
import { sumBy } from '../../domain/collections/arrays';
import { getCurrentDate, getCurrentTimestamp } from '../../services/clock';
import type { ExportedFile } from '../../services/fileService';
import type { Dependencies } from '../storeTypes';

/** The part of an export's progress that reading the database accounts for. */
const READ_FRACTION = 0.7;

type ExportDependencies = Pick<
  Dependencies,
  'database' | 'clock' | 'fileService'
>;

export interface CsvExport {
  tableName: CsvTableName;
  rowCount: number;
  file: ExportedFile;
}

export async function exportBackupFile(
  { database, clock, fileService }: ExportDependencies,
  onProgress = ignoreProgress,
): Promise<ExportedFile> {
  const exportedAt = getCurrentTimestamp(clock);
  const data = await readUserData(
    database,
    scaleProgress(onProgress, 0, READ_FRACTION),
  );
  const chunks = await serializeBackup(
    { exportedAt, data },
    scaleProgress(onProgress, READ_FRACTION, 1),
  );
  return fileService.writeExport(
    `redolent-backup-${getLocalDate(exportedAt)}`,
    'json',
    chunks,
  );
}

/** Writes one file per table, all from the same snapshot. */
export async function exportCsvFiles(
  { database, clock, fileService }: ExportDependencies,
  onProgress = ignoreProgress,
): Promise<CsvExport[]> {
  const today = getCurrentDate(clock);
  const tables = buildCsvTables(
    await readUserData(database, scaleProgress(onProgress, 0, READ_FRACTION)),
  );
  const advanceProgress = createProgressCounter(
    sumBy(tables, ({ records }) => records.length),
    scaleProgress(onProgress, READ_FRACTION, 1),
  );
  const csvExports: CsvExport[] = [];
  for (const table of tables) {
    const kebabCaseName = table.name.replace(/[A-Z]/g, '-$&').toLowerCase();
    csvExports.push({
      tableName: table.name,
      rowCount: table.records.length,
      file: await fileService.writeExport(
        `redolent-${kebabCaseName}-${today}`,
        'csv',
        await serializeCsv(table, advanceProgress),
      ),
    });
  }
  return csvExports;
}
