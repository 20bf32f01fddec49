import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { FirstUseDates } from '../../../../domain/lexicon/cardUsage';
import { FAMILIES } from '../../../../domain/lexicon/lexicon';
import { useBottomPadding } from '../../../../shared';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { FamilyTile } from './FamilyTile';

interface FamilyGridProps {
  firstUseDates: FirstUseDates;
  /** Hides the grid without unmounting it, so that clearing a search does not rebuild the tiles. */
  isHidden: boolean;
}

export function FamilyGrid({
  firstUseDates,
  isHidden,
}: FamilyGridProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={isHidden && styles.hidden}
      contentContainerStyle={[styles.grid, bottomPadding]}
    >
      {FAMILIES.map((family) => (
        <FamilyTile
          key={family.id}
          family={family}
          firstUseDates={firstUseDates}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
  },
});
