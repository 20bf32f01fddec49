import type { ReactNode } from 'react';
import { Image } from 'react-native';

const CORNER_RADIUS_RATIO = 0.32;

export function AppLogo({ size = 44 }: { size?: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('../../../../assets/icon.png')}
      style={{
        borderRadius: size * CORNER_RADIUS_RATIO,
        height: size,
        width: size,
      }}
    />
  );
}
