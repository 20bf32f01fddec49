import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, TYPOGRAPHY } from '../../theme';

/** Paper truncates a label to one line, so it must not outgrow a narrow screen. */
const MAX_FONT_SCALE = 1.4;

interface AppButtonProps {
  label: string;
  onPress: () => void;
  mode?: 'contained' | 'contained-tonal' | 'text';
  size?: 'medium' | 'large';
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function AppButton({
  label,
  onPress,
  mode = 'contained',
  size = 'medium',
  isDestructive = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: AppButtonProps): ReactNode {
  const { colors } = useTheme();
  const destructiveColors = {
    primary: colors.error,
    onPrimary: colors.onError,
    secondaryContainer: colors.errorContainer,
    onSecondaryContainer: colors.error,
  };
  return (
    <Button
      mode={mode}
      disabled={isDisabled}
      onPress={() => onPress()}
      accessibilityLabel={accessibilityLabel ?? label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      theme={isDestructive ? { colors: destructiveColors } : undefined}
      style={[styles.button, style]}
      contentStyle={styles[size]}
      labelStyle={size === 'large' && TYPOGRAPHY.rowTitle}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  medium: { minHeight: MIN_TOUCH_SIZE },
  large: { minHeight: 52 },
});
