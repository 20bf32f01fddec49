import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Bottle } from '../../../../domain/bottles/bottle';
import {
  filterBottles,
  listInactiveBottles,
  type BottleFilter,
} from '../../../../domain/bottles/bottleFilter';
import {
  applyBottleOrder,
  type BottleOrder,
} from '../../../../domain/bottles/bottleOrder';
import type { WearSummaries } from '../../../../domain/bottles/wearSummary';
import { SectionHeader, useHasSideRail } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { FAB_CLEARANCE, SCREEN_MARGIN, SPACING } from '../../../../theme';
import { useLayoutSnapshot } from '../../hooks/useLayoutSnapshot';
import { BottleTile } from './BottleTile';
import { buildGridRows, type GridRow } from './buildGridRows';
import { InactiveBottles } from './InactiveBottles';

const TILE_GAP = SPACING.md;
const LARGE_FONT_SCALE = 1.5;

interface BottleGridProps {
  bottlesByName: Bottle[];
  summaries: WearSummaries;
  filter: BottleFilter;
  order: BottleOrder;
  emptyState: ReactElement;
  onShowInactive: () => void;
}

function useColumnCount(): number {
  const columnCount = useHasSideRail() ? 3 : 2;
  const { fontScale } = useWindowDimensions();
  return fontScale > LARGE_FONT_SCALE ? columnCount - 1 : columnCount;
}

export function BottleGrid({
  bottlesByName,
  summaries,
  filter,
  order,
  emptyState,
  onShowInactive,
}: BottleGridProps): ReactNode {
  const today = useAppStore((state) => state.today);
  const columnCount = useColumnCount();
  const { layoutSummaries, freezeLayout } = useLayoutSnapshot(
    summaries,
    JSON.stringify([filter, order, today]),
  );
  const listRef = useRef<FlashListRef<GridRow>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter, order]);

  const bottles = applyBottleOrder(
    filterBottles(bottlesByName, filter, layoutSummaries, today),
    order,
    layoutSummaries,
  );
  const inactiveBottles = listInactiveBottles(bottles, layoutSummaries, today);
  const rows = buildGridRows({ bottles, inactiveBottles, filter, columnCount });

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    if (row.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionHeader title={row.title} />
        </View>
      );
    }
    if (row.type === 'inactive') {
      return (
        <InactiveBottles
          bottles={row.bottles}
          summaries={summaries}
          onShowAll={onShowInactive}
        />
      );
    }
    return (
      <View style={styles.tileRow}>
        {row.bottles.map((bottle, index) => (
          // Keyed by index so that FlashList can recycle the tiles.
          <View
            key={index}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <BottleTile
              bottle={bottle}
              summary={summaries.get(bottle.id)}
              order={order}
              onWearPress={freezeLayout}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FAB_CLEARANCE },
  heading: { paddingHorizontal: SCREEN_MARGIN },
  tileRow: {
    flexDirection: 'row',
    paddingBottom: TILE_GAP,
    paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2,
  },
  cell: { paddingHorizontal: TILE_GAP / 2 },
});
