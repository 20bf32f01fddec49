import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, useTheme } from 'react-native-paper';

import { RADIUS, SPACING, TYPOGRAPHY, type IconName } from '../../theme';
import { AppIcon } from '../icons/AppIcon';
import { ColorDot } from '../icons/ColorDot';

interface AppChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  dotColor?: string;
  /** Adds a cross and names the chip "Remove <label>". The whole chip is the touch target. */
  isRemovable?: boolean;
  accessibilityLabel?: string;
}

export function AppChip({
  label,
  onPress,
  isSelected = false,
  icon,
  dotColor,
  isRemovable = false,
  accessibilityLabel,
}: AppChipProps): ReactNode {
  const { colors } = useTheme();
  const unselectedColor = icon ? colors.primary : colors.onSurface;
  const color = isSelected ? colors.onPrimary : unselectedColor;
  const leadingElement = icon ? (
    <AppIcon name={icon} size={18} color={color} />
  ) : (
    dotColor && <ColorDot color={dotColor} style={styles.dot} />
  );

  return (
    <Chip
      mode="outlined"
      selected={isSelected}
      showSelectedCheck={false}
      icon={leadingElement ? () => leadingElement : undefined}
      onPress={() => onPress()}
      accessibilityLabel={
        isRemovable ? `Remove ${label}` : (accessibilityLabel ?? label)
      }
      hitSlop={SPACING.xs}
      textStyle={[styles.label, { color }]}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
        },
      ]}
    >
      {label}
      {isRemovable && (
        <>
          {'  '}
          <AppIcon name="close" size={14} />
        </>
      )}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  label: { ...TYPOGRAPHY.chip, marginVertical: SPACING.sm },
  dot: { marginLeft: 6 },
});
