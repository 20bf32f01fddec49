import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

interface ColorDotProps {
  color: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function ColorDot({ color, size = 8, style }: ColorDotProps): ReactNode {
  return (
    <View
      style={[
        {
          backgroundColor: color,
          borderRadius: size / 2,
          height: size,
          width: size,
        },
        style,
      ]}
    />
  );
}
