import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  getAccentForeground,
  getTintStyle,
  RADIUS,
  type IconName,
} from '../../theme';
import { AppIcon } from './AppIcon';

interface IconTileProps {
  icon: IconName;
  /** Defaults to the primary colour. */
  accentColor?: string;
}

export function IconTile({ icon, accentColor }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const color = accentColor ?? colors.primary;
  return (
    <View style={[styles.tile, getTintStyle(colors, color, 'header')]}>
      <AppIcon
        name={icon}
        size={22}
        color={getAccentForeground(colors, color)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
});
