import type { ReactNode } from 'react';

import { AppButton, EmptyState, useAppNavigation } from '../../../../shared';
import { DiaryIllustration } from './DiaryIllustration';

export function EmptyDiary(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<DiaryIllustration />}
      title="What did today smell like?"
      message="Write it down in a line. A year from now, it will find its way back to you."
    >
      <AppButton
        label="Write your first smell"
        size="large"
        onPress={() => navigation.navigate('EntryCreate')}
      />
      <AppButton
        label="Restore a backup"
        mode="text"
        onPress={() => navigation.navigate('BackupImport')}
      />
    </EmptyState>
  );
}
