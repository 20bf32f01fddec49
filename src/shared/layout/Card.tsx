import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getTintStyle, RADIUS, SPACING, type TintStrength } from '../../theme';
import { AppPressable } from '../controls/AppPressable';

interface CardProps extends Pick<
  ViewProps,
  'children' | 'style' | 'testID' | 'accessibilityLabel'
> {
  accentColor?: string;
  tintStrength?: TintStrength;
  onPress?: () => void;
}

/** A flat outlined card, tinted when it has an accentColor. */
export function Card({
  accentColor,
  tintStrength,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    getTintStyle(colors, accentColor, tintStrength),
    style,
  ];
  return onPress ? (
    <AppPressable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
    padding: SPACING.lg,
  },
});
