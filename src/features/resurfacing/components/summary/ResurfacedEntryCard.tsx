import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { ResurfacedEntry } from '../../../../db/queries/resurfacedEntries';
import { formatShortDate } from '../../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../../domain/calendar/timestamp';
import { formatEmotion } from '../../../../domain/diary/emotion';
import { formatMatch } from '../../../../domain/resurfacing/matchFormat';
import { joinParts } from '../../../../domain/text/textFormat';
import {
  AppIcon,
  AppText,
  Card,
  EntryArt,
  getEmotionColor,
  useAppNavigation,
} from '../../../../shared';
import { RADIUS, SPACING } from '../../../../theme';

interface ResurfacedEntryCardProps extends ResurfacedEntry {
  /** Fills its parent when undefined. */
  width?: number;
}

export function ResurfacedEntryCard({
  entry,
  match,
  width,
}: ResurfacedEntryCardProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Card
      testID="resurfaced-entry-card"
      accentColor={getEmotionColor(entry.emotion)}
      tintStrength="header"
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      style={[styles.card, { width }]}
    >
      <View style={[styles.badge, { backgroundColor: colors.surface }]}>
        <AppIcon
          name={match.kind === 'anniversary' ? 'history' : 'calendar-week'}
          size={16}
          color={colors.onSurface}
        />
        <AppText variant="labelStrong" style={styles.shrinkingText}>
          {formatMatch(match)}
        </AppText>
      </View>
      <View style={styles.art}>
        <EntryArt entry={entry} height={92} />
      </View>
      <View style={styles.texts}>
        <AppText variant="cardTitle" numberOfLines={3}>
          {entry.subject}
        </AppText>
        {entry.anchor !== '' && (
          <AppText variant="quoteMedium" numberOfLines={3}>
            {entry.anchor}
          </AppText>
        )}
        <View style={styles.footer}>
          <AppText
            variant="label"
            color="onSurfaceVariant"
            numberOfLines={1}
            style={styles.shrinkingText}
          >
            {joinParts([
              formatShortDate(getLocalDate(entry.occurredAt)),
              entry.place,
            ])}
          </AppText>
          {entry.emotion !== null && (
            <AppText variant="label" color="onSurfaceVariant">
              {formatEmotion(entry.emotion)}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.sheet, padding: 0 },
  badge: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: 14,
    marginTop: 14,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  art: { flexGrow: 1, justifyContent: 'center' },
  texts: { gap: SPACING.xs, padding: SPACING.lg, paddingTop: 0 },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    justifyContent: 'space-between',
    marginTop: 6,
  },
  shrinkingText: { flexShrink: 1 },
});
