import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '../../theme';

interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable that has the button role by default and dims while pressed. */
export function AppPressable({
  onPress,
  style,
  ...pressableProps
}: AppPressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
