import type { ReactNode } from 'react';

import { getRecordCounts } from '../../../../db/queries/recordCounts';
import type { Backup } from '../../../../domain/backup/backup';
import {
  ErrorBanner,
  QueryBoundary,
  ScrollContent,
  useQuery,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { useDataReplacement } from '../../hooks/useDataReplacement';
import { TaskProgress } from '../TaskProgress';
import { BackupSummary } from './BackupSummary';
import { CountComparison } from './CountComparison';
import { RestoreActions } from './RestoreActions';

interface RestorePreviewProps {
  fileName: string;
  backup: Backup;
}

export function RestorePreview({
  fileName,
  backup,
}: RestorePreviewProps): ReactNode {
  const countsQuery = useQuery('entries', getRecordCounts);
  const hasDraft = useAppStore((state) => state.entryDraft !== null);
  const restoreBackup = useAppStore((state) => state.restoreBackup);
  const restoreAction = useDataReplacement(
    () => restoreBackup(backup),
    'Your backup is restored.',
  );

  if (restoreAction.isPending) {
    return (
      <TaskProgress
        kind="restore"
        title="Restoring your diary"
        message="Keep Redolent open. If it closes now, everything stays as it was."
      />
    );
  }
  return (
    <QueryBoundary query={countsQuery}>
      {(currentCounts) => (
        <ScrollContent>
          {restoreAction.hasFailed && (
            <ErrorBanner message="The backup could not be restored, and nothing has changed. If the phone is nearly full, free some space and try again." />
          )}
          <BackupSummary
            fileName={fileName}
            backup={backup}
            currentEntryCount={currentCounts.entries}
          />
          <CountComparison currentCounts={currentCounts} data={backup.data} />
          <RestoreActions
            hasCurrentData={
              hasDraft ||
              Object.values(currentCounts).some((count) => count > 0)
            }
            onRestore={restoreAction.run}
          />
        </ScrollContent>
      )}
    </QueryBoundary>
  );
}
