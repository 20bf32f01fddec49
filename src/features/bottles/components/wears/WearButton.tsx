import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Bottle } from '../../../../domain/bottles/bottle';
import { AppIcon, AppPressable, AppText } from '../../../../shared';
import {
  ANIMATION_DURATION_MS,
  COMPACT_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../../theme';
import { useWearLogging } from '../../hooks/useWearLogging';

const CHECK_ANIMATION = ZoomIn.duration(ANIMATION_DURATION_MS);

interface WearButtonProps {
  bottle: Bottle;
  size: 'small' | 'large';
  isWornToday: boolean;
  /** Called before the wear is logged. */
  onPress?: () => void;
}

/** Logs today's wear. Every tile mounts one, so it avoids Paper's Button, which is slow to mount. */
export function WearButton({
  bottle,
  size,
  isWornToday,
  onPress,
}: WearButtonProps): ReactNode {
  const { colors } = useTheme();
  const logAction = useWearLogging();
  // Shows the checked state from the press until isWornToday confirms it or the write fails.
  const [pendingBottleId, setPendingBottleId] = useState<string | null>(null);
  const isPending =
    pendingBottleId === bottle.id && !isWornToday && !logAction.hasFailed;
  if (pendingBottleId !== null && !isPending) {
    setPendingBottleId(null);
  }
  const isChecked = isWornToday || isPending;
  const label = isChecked ? 'Worn today' : 'Wore today';
  const backgroundColor = isChecked ? colors.primary : colors.primaryContainer;

  function handlePress(): void {
    onPress?.();
    setPendingBottleId(bottle.id);
    logAction.run(bottle);
  }

  return (
    <AppPressable
      accessibilityLabel={`${label}: ${bottle.name}`}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, styles[size], { backgroundColor }]}>
        {isChecked && (
          <Animated.View entering={CHECK_ANIMATION}>
            <AppIcon name="check" size={16} color={colors.onPrimary} />
          </Animated.View>
        )}
        <AppText
          variant={size === 'large' ? 'rowTitle' : 'button'}
          color={isChecked ? 'onPrimary' : 'primary'}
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
