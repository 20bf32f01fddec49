import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listEntryComments } from '../../../../db/repositories/entryCommentRepository';
import { formatShortDate } from '../../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../../domain/calendar/timestamp';
import type { Entry } from '../../../../domain/diary/entry';
import type { EntryComment } from '../../../../domain/diary/entryComment';
import { formatEntryAge } from '../../../../domain/resurfacing/matchFormat';
import { joinParts } from '../../../../domain/text/textFormat';
import {
  AppPressable,
  AppText,
  ErrorBanner,
  getEmotionColor,
  SectionHeader,
  useAppNavigation,
  useQuery,
} from '../../../../shared';
import { SPACING } from '../../../../theme';

export function EntryComments({ entry }: { entry: Entry }): ReactNode {
  const navigation = useAppNavigation();
  const commentsQuery = useQuery('entries', listEntryComments, entry.id);

  function openEditor(comment?: EntryComment): void {
    navigation.navigate('EntryCommentEditor', { entryId: entry.id, comment });
  }

  function formatCommentDate(comment: EntryComment): string {
    const date = getLocalDate(comment.createdAt);
    return joinParts([
      formatShortDate(date),
      formatEntryAge(getLocalDate(entry.occurredAt), date),
    ]);
  }

  return (
    <View>
      <SectionHeader
        title="Each time it returned"
        action={{ label: 'Add a line', onPress: openEditor }}
      />
      {commentsQuery.hasFailed && (
        <ErrorBanner
          message="Your lines would not load."
          onRetry={commentsQuery.retry}
        />
      )}
      <View
        style={[styles.list, { borderColor: getEmotionColor(entry.emotion) }]}
      >
        {commentsQuery.data?.length === 0 && (
          <AppText variant="caption" color="onSurfaceVariant">
            When this smell comes back, note what you still remember. The lines
            gather here, year by year.
          </AppText>
        )}
        {commentsQuery.data?.map((comment) => (
          <AppPressable
            key={comment.id}
            accessibilityHint="Edit or delete this line"
            hitSlop={SPACING.xs}
            onPress={() => openEditor(comment)}
          >
            <AppText variant="label" color="onSurfaceVariant">
              {formatCommentDate(comment)}
            </AppText>
            <AppText variant="quoteSmall">{comment.text}</AppText>
          </AppPressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    borderLeftWidth: 2,
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    marginLeft: SPACING.xs,
    paddingLeft: 14,
  },
});
