import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import {
  AppPressable,
  AppText,
  ColorDot,
  getItemAccent,
  ItemIconTile,
} from '../../../../shared';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../theme';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';

const MIN_ICON_WINDOW_WIDTH = 375;

interface ChoiceTileProps {
  /** Null for "Can't tell". */
  itemName: string | null;
  /** When defined, the tile is a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function ChoiceTile({
  itemName,
  isSelected,
  onPress,
}: ChoiceTileProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const hasIcon = !isShortWindow && width >= MIN_ICON_WINDOW_WIDTH;
  return (
    <AppPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isShortWindow && styles.shortTile,
        itemName === null && styles.centered,
        {
          backgroundColor: isSelected
            ? colors.primaryContainer
            : colors.surface,
        },
      ]}
    >
      {itemName !== null &&
        (hasIcon ? (
          <ItemIconTile itemName={itemName} />
        ) : (
          <ColorDot
            color={getItemAccent(itemName).color}
            size={10}
            style={styles.dot}
          />
        ))}
      <AppText
        variant={isShortWindow ? 'button' : 'rowTitle'}
        color={itemName === null ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.label}
      >
        {itemName ?? 'Can’t tell'}
      </AppText>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.border,
          isSelected
            ? { borderColor: colors.primary, borderWidth: 2 }
            : { borderColor: colors.outlineVariant },
        ]}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
  },
  shortTile: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 2 },
  centered: { justifyContent: 'center' },
  dot: { marginLeft: 2 },
  label: { flexShrink: 1, minWidth: 0 },
  // An overlay, so that the wider border of a selected tile moves nothing.
  border: { borderRadius: RADIUS.card, borderWidth: 1, pointerEvents: 'none' },
});
