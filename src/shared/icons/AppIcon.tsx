import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import type { IconName } from '../../theme';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function AppIcon({ name, size = 20, color }: AppIconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
    />
  );
}
