import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { createRange } from '../../../../domain/collections/arrays';
import { MAX_SHELF_ITEM_COUNT } from '../../../../domain/training/pantryShelf';
import {
  AppIcon,
  AppPressable,
  AppText,
  DoubleTapGuard,
  getItemAccent,
} from '../../../../shared';
import {
  getTintStyle,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../../theme';
import { TileGrid } from '../TileGrid';

interface ItemSlotsProps {
  items: readonly string[];
  onRemove: (itemName: string) => void;
}

/** Always shows eight slots, so that adding an item does not move the controls below. */
export function ItemSlots({ items, onRemove }: ItemSlotsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <DoubleTapGuard layoutKey={items.length} isInline>
      <TileGrid>
        {items.map((item) => (
          <AppPressable
            key={item}
            aria-label={`Remove ${item}`}
            onPress={() => onRemove(item)}
            style={[
              styles.slot,
              getTintStyle(colors, getItemAccent(item).color),
            ]}
          >
            <AppText variant="chip" numberOfLines={2} style={styles.label}>
              {item}
            </AppText>
            <AppIcon name="close" size={16} />
          </AppPressable>
        ))}
        {createRange(MAX_SHELF_ITEM_COUNT)
          .slice(items.length)
          .map((index) => (
            <View
              key={index}
              aria-hidden
              style={[
                styles.slot,
                styles.emptySlot,
                { borderColor: colors.outline },
              ]}
            >
              <AppText
                variant="caption"
                color="onSurfaceVariant"
              >{`Jar ${index + 1}`}</AppText>
            </View>
          ))}
      </TileGrid>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  slot: {
    alignItems: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
  emptySlot: { borderStyle: 'dashed' },
  label: { flex: 1, minWidth: 0 },
});
