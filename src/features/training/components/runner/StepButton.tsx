import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { AppIcon, AppPressable, AppText } from '../../../../shared';
import { RADIUS, SPACING, type IconName } from '../../../../theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { TONE_COLORS, type Tone } from '../toneColors';

const MAX_FONT_SCALE = 1.5;

interface StepButtonProps {
  label: string;
  onPress: () => void;
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
}

/** A button tall enough to press without looking. */
export function StepButton({
  label,
  onPress,
  tone = 'primary',
  icon,
  isDisabled = false,
}: StepButtonProps): ReactNode {
  const { colors } = useTheme();
  const minHeight = useIsShortWindow() ? 56 : 72;
  const { background, foreground } = TONE_COLORS[isDisabled ? 'neutral' : tone];
  const color = isDisabled ? colors.onSurfaceDisabled : colors[foreground];
  return (
    <AppPressable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background], minHeight },
      ]}
    >
      {icon && <AppIcon name={icon} size={22} color={color} />}
      <AppText
        variant="rowTitle"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isCentered
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.sheet,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.sm,
  },
  label: { flexShrink: 1, fontSize: 18, lineHeight: 24 },
});
