import type { ReactNode } from 'react';

import {
  AppButton,
  EmptyState,
  FailureIllustration,
  Screen,
  StackHeader,
} from '../../../shared';
import { BackupIllustration } from '../components/BackupIllustration';
import { RestorePreview } from '../components/restore/RestorePreview';
import { TaskProgress } from '../components/TaskProgress';
import { useBackupSelection } from '../hooks/useBackupSelection';

function BackupImportContent(): ReactNode {
  const { selection, selectFile } = useBackupSelection();

  switch (selection.status) {
    case 'none':
      return (
        <EmptyState
          illustration={<BackupIllustration />}
          title="Bring your diary back"
          message="Choose a backup that Redolent made. You will see what is in it before anything changes."
        >
          <AppButton label="Choose a file" size="large" onPress={selectFile} />
        </EmptyState>
      );
    case 'validating':
      return (
        <TaskProgress
          kind="validation"
          title="Checking the file"
          message="Nothing changes until you say so."
        />
      );
    case 'rejected':
      return (
        <EmptyState
          illustration={<FailureIllustration />}
          title={selection.title}
          message={`${selection.message}\n\nNothing on this phone has changed.`}
        >
          <AppButton
            label="Choose another file"
            size="large"
            onPress={selectFile}
          />
        </EmptyState>
      );
    case 'valid':
      return (
        <RestorePreview
          fileName={selection.fileName}
          backup={selection.backup}
        />
      );
  }
}

export function BackupImportScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Import a backup" />}>
      <BackupImportContent />
    </Screen>
  );
}
