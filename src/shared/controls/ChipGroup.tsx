import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SCREEN_MARGIN, SPACING } from '../../theme';

interface ChipGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children, style }: ChipGroupProps): ReactNode {
  return <View style={[styles.group, style]}>{children}</View>;
}

/** One horizontally scrolling line of chips, for the full width of a screen. */
export function ChipScroller({ children, style }: ChipGroupProps): ReactNode {
  return (
    <View style={style}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
  },
  scrollContent: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
});
