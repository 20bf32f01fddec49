import type { ReactNode } from 'react';

import { AppButton, AppText, ErrorBanner } from '../../../../shared';
import { useBackupExport } from '../../hooks/useBackupExport';
import { useTaskPercent } from '../../hooks/useTaskPercent';
import { OversizedBackupSheet } from '../OversizedBackupSheet';

interface RestoreActionsProps {
  hasCurrentData: boolean;
  onRestore: () => void;
}

export function RestoreActions({
  hasCurrentData,
  onRestore,
}: RestoreActionsProps): ReactNode {
  const backupExport = useBackupExport(null);
  const exportPercent = useTaskPercent('backupExport');

  if (!hasCurrentData) {
    return <AppButton label="Restore" size="large" onPress={onRestore} />;
  }
  return (
    <>
      {backupExport.hasFailed ? (
        <ErrorBanner message="The export did not finish, so nothing will be replaced. If the phone is nearly full, free some space and export again." />
      ) : (
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          Restoring replaces everything in Redolent on this phone, drafts
          included, and cannot be undone.
        </AppText>
      )}
      <AppButton
        label={
          exportPercent === null
            ? 'Export what is here first'
            : `Exporting… ${exportPercent}%`
        }
        mode="contained-tonal"
        size="large"
        onPress={backupExport.run}
      />
      <AppButton
        label="Restore"
        size="large"
        isDestructive
        isDisabled={backupExport.isPending || backupExport.hasFailed}
        onPress={onRestore}
      />
      <OversizedBackupSheet backupExport={backupExport} />
    </>
  );
}
