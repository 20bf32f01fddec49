import { purgeDeletedData } from '../../db/userData/purgeDeletedData';
import { replaceTables } from '../../db/userData/replaceTables';
import type { Backup } from '../../domain/backup/backup';
import type { ProgressListener } from '../../domain/backup/progress';
import { createTaskQueue } from '../../domain/collections/taskQueue';
import type { ExportedFile, PickedFile } from '../../services/fileService';
import {
  exportBackupFile,
  exportCsvFiles,
  type CsvExport,
} from '../backup/exportFiles';
import { readBackupFile, restoreBackup } from '../backup/importBackup';
import { loadPersistedState, type PersistedState } from '../loadPersistedState';
import type { SliceContext } from '../storeTypes';

export type DataTaskKind =
  'backupExport' | 'csvExport' | 'validation' | 'restore' | 'erase';

/** The actions run one at a time, in call order. */
export interface BackupSlice {
  /** The running action and its progress from 0 to 1. */
  dataTask: { kind: DataTaskKind; progress: number } | null;
  exportBackupFile: () => Promise<ExportedFile>;
  exportCsvFiles: () => Promise<CsvExport[]>;
  readBackupFile: (file: PickedFile) => Promise<Backup>;
  restoreBackup: (backup: Backup) => Promise<void>;
  /** Can reject after the records are gone; a second call completes the cleanup. */
  eraseUserData: () => Promise<void>;
}

/** A timer ends the current task, which lets pending renders paint; a resolved promise does not. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function createBackupSlice(context: SliceContext): BackupSlice {
  const { database, clock, fileService, getState, setState } = context;
  const enqueueTask = createTaskQueue();

  function runDataTask<Result>(
    kind: DataTaskKind,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    function reportProgress(progress: number): Promise<void> {
      setState({ dataTask: { kind, progress } });
      return yieldToEventLoop();
    }

    return enqueueTask(async () => {
      try {
        await reportProgress(0);
        return await task(reportProgress);
      } finally {
        setState({ dataTask: null });
      }
    });
  }

  function replaceState(persistedState: PersistedState): void {
    // The snackbar's action can refer to a record that no longer exists.
    setState({ ...persistedState, snackbarMessage: null });
    getState().invalidateQueries('entries', 'wears');
  }

  async function eraseUserData(onProgress: ProgressListener): Promise<void> {
    replaceState(
      await database.runTransaction(async (transaction) => {
        await replaceTables(transaction);
        return loadPersistedState(transaction, clock);
      }),
    );
    await getState().rebuildNotificationSchedule();
    await onProgress(0.5);
    // Before purgeDeletedData, which needs free disk space.
    await fileService.deleteCachedFiles();
    await purgeDeletedData(database);
    if (getState().hasScheduleRebuildFailed) {
      throw new Error('rebuildNotificationSchedule failed after the erase');
    }
  }

  return {
    dataTask: null,

    exportBackupFile: () =>
      runDataTask('backupExport', (onProgress) =>
        exportBackupFile(context, onProgress),
      ),

    exportCsvFiles: () =>
      runDataTask('csvExport', (onProgress) =>
        exportCsvFiles(context, onProgress),
      ),

    readBackupFile: (file) =>
      runDataTask('validation', (onProgress) =>
        readBackupFile(file, onProgress),
      ),

    restoreBackup: (backup) =>
      runDataTask('restore', async (onProgress) =>
        replaceState(await restoreBackup(context, backup, onProgress)),
      ),

    eraseUserData: () => runDataTask('erase', eraseUserData),
  };
}
