import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '../../domain/calendar/dateFormat';
import { getLocalDate } from '../../domain/calendar/timestamp';
import { formatEmotion } from '../../domain/diary/emotion';
import type { Entry } from '../../domain/diary/entry';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { Card } from '../layout/Card';
import { NoteBadge } from '../lexicon/NoteBadge';
import { useAppNavigation } from '../navigation/routes';
import { AppText } from '../text/AppText';
import { getEmotionAccent } from './entryColors';

const MAX_TAG_COUNT = 3;

interface EntryCardProps {
  entry: Entry;
  /** Defaults to the entry's full date. */
  dateLabel?: string;
}

/** A list row, margins included, that opens the entry's detail screen. */
export function EntryCard({ entry, dateLabel }: EntryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const hasFooter = entry.tagIds.length > 0 || entry.emotion !== null;
  return (
    <Card
      testID="entry-card"
      accentColor={getEmotionAccent(entry.emotion)}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.subject}>
          {entry.subject}
        </AppText>
        <AppText variant="label" color="onSurfaceVariant">
          {dateLabel ?? formatShortDate(getLocalDate(entry.occurredAt))}
        </AppText>
      </View>
      {entry.anchor !== '' && (
        <AppText variant="quoteSmall" numberOfLines={3}>
          {entry.anchor}
        </AppText>
      )}
      {hasFooter && (
        <View style={styles.footer}>
          {entry.tagIds.length > 0 && (
            <View style={styles.tags}>
              {entry.tagIds.slice(0, MAX_TAG_COUNT).map((cardId, index) => (
                // Keyed by index so that FlashList can recycle the badges.
                <NoteBadge
                  key={index}
                  cardId={cardId}
                  hasTintedBackground={entry.emotion !== null}
                />
              ))}
            </View>
          )}
          {entry.emotion !== null && (
            <AppText
              variant="label"
              color="onSurfaceVariant"
              style={styles.emotion}
            >
              {formatEmotion(entry.emotion)}
            </AppText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginBottom: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    paddingVertical: 14,
  },
  header: {
    alignItems: 'baseline',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  // A date that needs more than the remaining width moves below the subject.
  subject: { flexBasis: '58%', flexGrow: 1 },
  footer: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: 6,
    marginTop: SPACING.sm,
  },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  emotion: { paddingBottom: 5 },
});
