import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Bottle } from '../../../../domain/bottles/bottle';
import { formatLastWearAge } from '../../../../domain/bottles/wearFormat';
import type { WearSummaries } from '../../../../domain/bottles/wearSummary';
import {
  AppText,
  Card,
  SectionHeader,
  useAppNavigation,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { BottleArt } from '../art/BottleArt';

const MAX_CARD_COUNT = 5;

interface InactiveBottlesProps {
  bottles: Bottle[];
  summaries: WearSummaries;
  onShowAll: () => void;
}

export function InactiveBottles({
  bottles,
  summaries,
  onShowAll,
}: InactiveBottlesProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useAppStore((state) => state.today);
  const action =
    bottles.length > MAX_CARD_COUNT
      ? { label: `See all ${bottles.length}`, onPress: onShowAll }
      : undefined;

  return (
    <View testID="inactive-bottles">
      <View style={styles.header}>
        <SectionHeader title="Not worn lately" action={action} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {bottles.slice(0, MAX_CARD_COUNT).map((bottle) => (
          <Card
            key={bottle.id}
            onPress={() =>
              navigation.navigate('BottleDetail', { bottleId: bottle.id })
            }
            style={styles.card}
          >
            <BottleArt bottle={bottle} height={46} />
            <View style={styles.texts}>
              <AppText variant="rowLabel" numberOfLines={1}>
                {bottle.name}
              </AppText>
              <AppText
                variant="caption"
                color="onSurfaceVariant"
                numberOfLines={1}
              >
                {formatLastWearAge(summaries.get(bottle.id)?.lastWornOn, today)}
              </AppText>
            </View>
          </Card>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
  cards: {
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  texts: { maxWidth: 200 },
});
