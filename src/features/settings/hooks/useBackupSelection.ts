import { useState } from 'react';

import type { Backup } from '../../../domain/backup/backup';
import { InvalidBackupError } from '../../../domain/backup/InvalidBackupError';
import { useAsyncAction } from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';

type BackupSelection =
  | { status: 'none' }
  | { status: 'validating' }
  | { status: 'rejected'; title: string; message: string }
  | { status: 'valid'; fileName: string; backup: Backup };

function toRejection(error: unknown): BackupSelection {
  return error instanceof InvalidBackupError
    ? { status: 'rejected', title: error.userTitle, message: error.userMessage }
    : {
        status: 'rejected',
        title: 'This file would not open',
        message:
          'Check that it is a Redolent backup and is stored on this phone.',
      };
}

export function useBackupSelection(): {
  selection: BackupSelection;
  /** Opens the document picker. A cancellation keeps selection as it is. */
  selectFile: () => void;
} {
  const { fileService } = useDependencies();
  const readBackupFile = useAppStore((state) => state.readBackupFile);
  const [selection, setSelection] = useState<BackupSelection>({
    status: 'none',
  });

  async function pickBackup(): Promise<void> {
    const file = await fileService.pickFile();
    if (file === null) {
      return;
    }
    setSelection({ status: 'validating' });
    const backup = await readBackupFile(file);
    setSelection({ status: 'valid', fileName: file.name, backup });
  }

  const action = useAsyncAction(() =>
    pickBackup().catch((error: unknown) => setSelection(toRejection(error))),
  );

  return { selection, selectFile: action.run };
}
