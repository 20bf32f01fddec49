import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, type IconName } from '../../theme';

interface AppIconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: AppIconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <IconButton
      icon={icon}
      iconColor={colors.onSurface}
      accessibilityLabel={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.pill,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    width: MIN_TOUCH_SIZE,
  },
});
