import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import {
  formatMonthlyShares,
  formatPeakMonths,
} from '../../../../domain/bottles/wearFormat';
import { MONTH_NAMES } from '../../../../domain/calendar/dateFormat';
import { getItemAt } from '../../../../domain/collections/arrays';
import { AppText, useAnimatedRatio } from '../../../../shared';
import { COMPACT_MAX_FONT_SCALE, SPACING } from '../../../../theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 52;

interface MonthlyWearChartProps {
  monthlyShares: readonly number[];
  color: string;
}

function Bar({
  heightRatio,
  color,
}: {
  heightRatio: number;
  color: string;
}): ReactNode {
  const animatedRatio = useAnimatedRatio(heightRatio);
  const animatedStyle = useAnimatedStyle(() => ({
    height:
      MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) * animatedRatio.get(),
  }));

  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.bar, { backgroundColor: color }, animatedStyle]}
      />
    </View>
  );
}

export function MonthlyWearChart({
  monthlyShares,
  color,
}: MonthlyWearChartProps): ReactNode {
  const { colors } = useTheme();
  const maxShare = Math.max(...monthlyShares);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`Wears by month: ${formatMonthlyShares(monthlyShares) || 'none yet'}`}
        style={styles.chart}
      >
        {monthlyShares.map((share, index) => (
          <View key={index} style={styles.column}>
            <Bar
              heightRatio={share === 0 ? 0 : share / maxShare}
              color={share === 0 ? colors.outlineVariant : color}
            />
            <AppText
              variant="label"
              color="onSurfaceVariant"
              isCentered
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {getItemAt(MONTH_NAMES, index).charAt(0)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="onSurfaceVariant">
        {formatPeakMonths(monthlyShares)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  column: { flex: 1, gap: SPACING.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 6 },
});
