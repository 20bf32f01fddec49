import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '../../../../domain/backup/backup';
import { formatRestoreSummary } from '../../../../domain/backup/backupFormat';
import {
  formatShortDate,
  formatTime,
} from '../../../../domain/calendar/dateFormat';
import {
  getLocalDate,
  getLocalTime,
} from '../../../../domain/calendar/timestamp';
import { AppText, BandArt, Card } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { EMOTION_COLORS, FAMILY_COLORS, SPACING } from '../../../../theme';

const BAND_COLORS = [EMOTION_COLORS.disgust, FAMILY_COLORS.resinous];

interface BackupSummaryProps {
  fileName: string;
  backup: Backup;
  currentEntryCount: number;
}

export function BackupSummary({
  fileName,
  backup: { exportedAt, data },
  currentEntryCount,
}: BackupSummaryProps): ReactNode {
  const uses24HourClock = useAppStore((state) => state.uses24HourClock);
  const date = formatShortDate(getLocalDate(exportedAt));
  const time = formatTime(getLocalTime(exportedAt), uses24HourClock);
  return (
    <Card accentColor={EMOTION_COLORS.disgust} style={styles.card}>
      <BandArt seed={exportedAt} colors={BAND_COLORS} height={64} />
      <View style={styles.texts}>
        <AppText variant="label" color="onSurfaceVariant">
          Backup of {date}, {time}
        </AppText>
        <AppText role="heading" variant="cardTitle">
          {formatRestoreSummary(currentEntryCount, data.entries.length)}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {fileName}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: SPACING.sm },
  texts: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.sm },
});
