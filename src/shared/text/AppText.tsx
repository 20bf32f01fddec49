import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import { TYPOGRAPHY, type TextVariant } from '../../theme';
import type { Palette } from '../../theme/palette';

/** Titles stop scaling at this size, so that a word still fits on one line. */
const MAX_SCALED_FONT_SIZE = 40;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const typeStyle = TYPOGRAPHY[variant];
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typeStyle.fontSize}
      {...textProps}
      style={[
        typeStyle,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
