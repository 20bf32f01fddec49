import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppIcon, AppPressable, AppText } from '../../../../shared';
import {
  ANIMATION_DURATION_MS,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../../theme';

const CHECK_ANIMATION = ZoomIn.duration(ANIMATION_DURATION_MS);

interface WearButtonProps {
  bottleName: string;
  size: 'small' | 'large';
  isWornToday: boolean;
  onPress: () => void;
}

/** Used instead of AppButton, because every tile mounts one and Paper's Button is slow to mount. */
export function WearButton({
  bottleName,
  size,
  isWornToday,
  onPress,
}: WearButtonProps): ReactNode {
  const { colors } = useTheme();
  const label = isWornToday ? 'Worn today' : 'Wore today';
  const backgroundColor = isWornToday
    ? colors.primary
    : colors.primaryContainer;

  return (
    <AppPressable
      accessibilityLabel={`${label}: ${bottleName}`}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, styles[size], { backgroundColor }]}>
        {isWornToday && (
          <Animated.View entering={CHECK_ANIMATION}>
            <AppIcon name="check" size={16} color={colors.onPrimary} />
          </Animated.View>
        )}
        <AppText
          variant={size === 'large' ? 'rowTitle' : 'button'}
          color={isWornToday ? 'onPrimary' : 'primary'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    gap: SPACING.xs,
    justifyContent: 'center',
  },
  small: { height: 36 },
  large: { height: 52 },
});
