import { replaceUserData } from '../../db/userData/replaceUserData';
import { MAX_BACKUP_BYTE_COUNT, type Backup } from '../../domain/backup/backup';
import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import { parseBackup } from '../../domain/backup/parseBackup';
import { ignoreProgress } from '../../domain/backup/progress';
import type { PickedFile } from '../../services/fileService';
import { loadPersistedState, type PersistedState } from '../loadPersistedState';
import type { Dependencies } from '../storeTypes';

/** Validates file without touching the database, and deletes its cached copy. */
export async function readBackupFile(
  file: PickedFile,
  onProgress = ignoreProgress,
): Promise<Backup> {
  try {
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
      throw new InvalidBackupError('tooLarge');
    }
    return await parseBackup(await file.readText(), onProgress);
  } finally {
    // A copy that remains is deleted at the next launch, and must not fail the import.
    await Promise.allSettled([file.deleteCopy()]);
  }
}

/** Reads the new state before the commit, so a rejection always means that nothing changed. */
export function restoreBackup(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  backup: Backup,
  onProgress = ignoreProgress,
): Promise<PersistedState> {
  return database.runTransaction(async (transaction) => {
    await replaceUserData(transaction, backup.data, onProgress);
    return loadPersistedState(transaction, clock);
  });
}
