import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { mixColors, RADIUS, SPACING } from '../../theme';
import { AppText } from '../text/AppText';
import { useAnimatedRatio } from './useAnimatedRatio';

const TRACK_TINT_RATIO = 0.26;

interface RatioBarProps {
  /** 0 to 1. */
  ratio: number;
  color: string;
  /** The value in text, after the bar. */
  label: string;
}

/** A horizontal bar that grows to ratio. */
export function RatioBar({ ratio, color, label }: RatioBarProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = mixColors(colors.surface, color, TRACK_TINT_RATIO);
  const animatedRatio = useAnimatedRatio(ratio);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedRatio.get() * 100}%`,
  }));

  return (
    <View style={styles.row}>
      <View style={[styles.track, { backgroundColor: trackColor }]}>
        <Animated.View
          style={[styles.fill, { backgroundColor: color }, fillStyle]}
        />
      </View>
      <AppText variant="label" color="onSurfaceVariant" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  track: { borderRadius: RADIUS.pill, flex: 1, height: 8, overflow: 'hidden' },
  fill: { borderRadius: RADIUS.pill, height: '100%' },
  label: { minWidth: 34, textAlign: 'right' },
});
