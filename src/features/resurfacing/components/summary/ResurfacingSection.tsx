import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResurfacingSummary } from '../../../../db/queries/resurfacingSummary';
import {
  IconTile,
  ListRow,
  RowGroup,
  useAppNavigation,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { EMOTION_COLORS, SCREEN_MARGIN, SPACING } from '../../../../theme';
import { NextResurfacingCard } from './NextResurfacingCard';
import { ResurfacingCarousel } from './ResurfacingCarousel';

/** Today's carousel or, on a day without a match, the next entry to resurface. */
export function ResurfacingSection({
  summary,
}: {
  summary: ResurfacingSummary;
}): ReactNode {
  const navigation = useAppNavigation();
  const today = useAppStore((state) => state.today);
  if (summary.page.items.length > 0) {
    return <ResurfacingCarousel key={today} page={summary.page} />;
  }
  if (summary.next === null) {
    return (
      <View style={styles.section}>
        <RowGroup>
          <ListRow
            title="Nothing is set to return"
            subtitle="Open a smell to let it come back."
            leading={<IconTile icon="history" />}
            onPress={() => navigation.navigate('YearOverview')}
          />
        </RowGroup>
      </View>
    );
  }
  return (
    <View style={styles.section}>
      <NextResurfacingCard {...summary.next} />
      {summary.next.isFirstResurfacing && (
        <RowGroup>
          <ListRow
            title="No need to wait a year"
            subtitle="Write a smell you remember from this time in an earlier year."
            leading={
              <IconTile icon="history" accentColor={EMOTION_COLORS.joy} />
            }
            onPress={() =>
              navigation.navigate('EntryCreate', { isBackdated: true })
            }
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
});
