import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppText } from '../../../shared';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '../../../theme';

/** Names the action of a pressable row. The row is the touch target. */
export function RowActionLabel({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.primaryContainer }]}>
      <AppText
        variant="button"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
});
