import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText, EmptyState } from '../../../shared';
import type { DataTaskKind } from '../../../store/slices/backupSlice';
import { RADIUS } from '../../../theme';
import { useTaskPercent } from '../hooks/useTaskPercent';
import { BackupIllustration } from './BackupIllustration';

const BAR_HEIGHT = 8;

interface TaskProgressProps {
  kind: DataTaskKind;
  title: string;
  message: string;
}

export function TaskProgress({
  kind,
  title,
  message,
}: TaskProgressProps): ReactNode {
  const percent = useTaskPercent(kind) ?? 0;
  return (
    <EmptyState
      illustration={<BackupIllustration />}
      title={title}
      message={message}
    >
      <View style={styles.track}>
        <ProgressBar
          accessibilityLabel={title}
          progress={percent / 100}
          style={styles.bar}
        />
      </View>
      <AppText variant="label" color="onSurfaceVariant">
        {percent}%
      </AppText>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  track: { height: BAR_HEIGHT, width: 220 },
  bar: { borderRadius: RADIUS.pill, height: BAR_HEIGHT },
});
