import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import disclaimer from '../../../../content/disclaimer.json';
import { AppIcon, AppText, useHasSideRail } from '../../../../shared';
import {
  COMPACT_MAX_FONT_SCALE,
  FONT_FAMILIES,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../../../theme';

export function DisclaimerBar(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSideRail = useHasSideRail();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surfaceVariant },
        hasSideRail && [
          styles.detached,
          { marginBottom: insets.bottom + SPACING.lg },
        ],
      ]}
    >
      <AppIcon name="information-outline" />
      <AppText
        variant="label"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {disclaimer.summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  detached: {
    borderRadius: RADIUS.card,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.sm,
  },
  text: { flex: 1, fontFamily: FONT_FAMILIES.regular },
});
