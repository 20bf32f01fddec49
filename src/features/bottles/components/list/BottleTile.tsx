import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { Bottle } from '../../../../domain/bottles/bottle';
import { formatTypeAndSize } from '../../../../domain/bottles/bottleFormat';
import type { BottleOrder } from '../../../../domain/bottles/bottleOrder';
import { formatLastWearAge } from '../../../../domain/bottles/wearFormat';
import type { WearSummary } from '../../../../domain/bottles/wearSummary';
import { formatCount } from '../../../../domain/text/textFormat';
import {
  AppPressable,
  AppText,
  Card,
  useAppNavigation,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { getTintStyle, SPACING } from '../../../../theme';
import { BottleArt } from '../art/BottleArt';
import { getBottleAccent } from '../art/bottleColors';
import { WearButton } from '../wears/WearButton';

const TILE_PADDING = 10;

interface BottleTileProps {
  bottle: Bottle;
  summary: WearSummary | undefined;
  /** Selects the caption, so that a sorted grid shows its sort key. */
  order: BottleOrder;
  onWearPress: () => void;
}

export function BottleTile({
  bottle,
  summary,
  order,
  onWearPress,
}: BottleTileProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const today = useAppStore((state) => state.today);
  const decimalSeparator = useAppStore((state) => state.decimalSeparator);
  const captions: Record<BottleOrder, string> = {
    name: formatTypeAndSize(bottle, decimalSeparator),
    lastWorn: formatLastWearAge(summary?.lastWornOn, today),
    mostWorn: formatCount(summary?.wearCount ?? 0, 'wear'),
  };

  return (
    <Card testID="bottle-tile" style={styles.tile}>
      <AppPressable
        accessibilityLabel={`${bottle.name}, ${captions[order]}`}
        onPress={() =>
          navigation.navigate('BottleDetail', { bottleId: bottle.id })
        }
        style={styles.link}
      >
        <View
          style={[
            styles.art,
            getTintStyle(colors, getBottleAccent(bottle.noteIds)),
          ]}
        >
          <BottleArt bottle={bottle} height={120} />
        </View>
        <View style={styles.texts}>
          <AppText
            testID="bottle-tile-name"
            variant="rowTitle"
            numberOfLines={2}
          >
            {bottle.name}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {captions[order]}
          </AppText>
        </View>
      </AppPressable>
      {bottle.archivedAt === null && (
        <View style={styles.action}>
          <WearButton
            bottle={bottle}
            size="small"
            isWornToday={summary?.lastWornOn === today}
            onPress={onWearPress}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, paddingBottom: 6 },
  link: { flexGrow: 1 },
  art: { alignItems: 'center', paddingTop: 6 },
  texts: {
    paddingBottom: 2,
    paddingHorizontal: TILE_PADDING,
    paddingTop: SPACING.sm,
  },
  action: { paddingHorizontal: TILE_PADDING },
});
