import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { MAX_BACKUP_BYTE_COUNT } from '../../../domain/backup/backup';
import type { ExportedFile } from '../../../services/fileService';
import { useAsyncAction, type AsyncAction } from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';
import { useTaskPercent } from './useTaskPercent';

export interface BackupExport extends AsyncAction<[]> {
  /** A file above the import limit, which OversizedBackupSheet shares after a warning. */
  oversizedFile: ExportedFile | null;
  dismissOversizedFile: () => void;
}

/** failureMessage is passed to useAsyncAction. */
export function useBackupExport(failureMessage: string | null): BackupExport {
  const { fileService } = useDependencies();
  const exportBackupFile = useAppStore((state) => state.exportBackupFile);
  const showSnackbar = useAppStore((state) => state.showSnackbar);
  const [oversizedFile, setOversizedFile] = useState<ExportedFile | null>(null);

  const action = useAsyncAction(async () => {
    const file = await exportBackupFile();
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
      setOversizedFile(file);
    } else {
      await fileService.shareFile(file);
    }
  }, failureMessage);

  // The size warning and the failure message appear on this screen.
  usePreventRemove(useTaskPercent('backupExport') !== null, () =>
    showSnackbar('Your backup is still being exported.'),
  );

  return {
    ...action,
    oversizedFile,
    dismissOversizedFile: () => setOversizedFile(null),
  };
}
