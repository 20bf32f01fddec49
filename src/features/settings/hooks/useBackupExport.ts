import { useState } from 'react';

import { MAX_BACKUP_BYTE_COUNT } from '../../../domain/backup/backup';
import type { ExportedFile } from '../../../services/fileService';
import { useAsyncAction, type AsyncAction } from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';

export interface BackupExport extends AsyncAction<[]> {
  /** A file above the import limit, which OversizedBackupSheet shares after a warning. */
  oversizedFile: ExportedFile | null;
  dismissOversizedFile: () => void;
}

/** failureMessage is passed to useAsyncAction. */
export function useBackupExport(failureMessage: string | null): BackupExport {
  const { fileService } = useDependencies();
  const exportBackupFile = useAppStore((state) => state.exportBackupFile);
  const [oversizedFile, setOversizedFile] = useState<ExportedFile | null>(null);

  const action = useAsyncAction(async () => {
    const file = await exportBackupFile();
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
      setOversizedFile(file);
    } else {
      await fileService.shareFile(file);
    }
  }, failureMessage);

  return {
    ...action,
    oversizedFile,
    dismissOversizedFile: () => setOversizedFile(null),
  };
}
