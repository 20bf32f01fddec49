import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { NextResurfacing } from '../../../../db/queries/resurfacingSummary';
import { formatUpcomingDate } from '../../../../domain/calendar/dateFormat';
import { truncateText } from '../../../../domain/text/textLength';
import {
  AppIcon,
  AppPressable,
  AppText,
  EntryArt,
  useAppNavigation,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { RADIUS, SPACING } from '../../../../theme';

const SUBJECT_PREVIEW_LENGTH = 48;

export function NextResurfacingCard({
  date,
  entry,
  isFirstResurfacing,
}: NextResurfacing): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const today = useAppStore((state) => state.today);
  return (
    <AppPressable
      accessibilityHint="Opens your year"
      onPress={() => navigation.navigate('YearOverview', { date })}
      style={[styles.card, { backgroundColor: colors.primaryContainer }]}
    >
      <EntryArt entry={entry} height={60} />
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="sectionTitle">
            {isFirstResurfacing
              ? 'Your first smell is on its way'
              : 'Next to come back'}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            “{truncateText(entry.subject, SUBJECT_PREVIEW_LENGTH)}” returns{' '}
            {formatUpcomingDate(date, today)}
          </AppText>
        </View>
        <AppIcon name="chevron-right" />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    paddingTop: SPACING.md,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: 0,
  },
  texts: { flex: 1 },
});
