import type { ReactNode } from 'react';

import { MAX_BACKUP_BYTE_COUNT } from '../../../domain/backup/backup';
import { formatFileSize } from '../../../domain/backup/backupFormat';
import { ConfirmationSheet } from '../../../shared';
import { useDependencies } from '../../../store/StoreContext';
import type { BackupExport } from '../hooks/useBackupExport';

export function OversizedBackupSheet({
  backupExport: { oversizedFile, dismissOversizedFile },
}: {
  backupExport: BackupExport;
}): ReactNode {
  const { fileService } = useDependencies();

  async function shareFile(): Promise<void> {
    if (oversizedFile !== null) {
      await fileService.shareFile(oversizedFile);
    }
  }

  return (
    <ConfirmationSheet
      isOpen={oversizedFile !== null}
      onClose={dismissOversizedFile}
      title="Too large to restore"
      message={`This backup holds everything, but it is over ${formatFileSize(MAX_BACKUP_BYTE_COUNT)}, so Redolent will not be able to import it. Keep your diary on this phone as well.`}
      confirmLabel="Export anyway"
      onConfirm={shareFile}
    />
  );
}
