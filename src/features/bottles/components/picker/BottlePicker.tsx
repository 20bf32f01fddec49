import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getWearSummaries } from '../../../../db/queries/wearHistory';
import type { Bottle } from '../../../../domain/bottles/bottle';
import { searchBottles } from '../../../../domain/bottles/bottleFilter';
import { formatTypeAndSize } from '../../../../domain/bottles/bottleFormat';
import { applyPickerOrder } from '../../../../domain/bottles/bottleOrder';
import { joinParts } from '../../../../domain/text/textFormat';
import {
  EmptyState,
  NoResultsIllustration,
  QueryBoundary,
  SearchField,
  useBottomPadding,
  useQuery,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN } from '../../../../theme';
import { useBottlesByName } from '../../hooks/useBottles';
import { BottleIllustration } from '../art/BottleIllustration';
import { BottleThumbnail } from '../art/BottleThumbnail';
import { RadioRow } from '../RadioRow';

interface BottlePickerProps {
  selectedId: string | null;
  onSelect: (bottleId: string) => void;
}

export function BottlePicker({
  selectedId,
  onSelect,
}: BottlePickerProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const bottles = useBottlesByName();
  const today = useAppStore((state) => state.today);
  const decimalSeparator = useAppStore((state) => state.decimalSeparator);
  const summariesQuery = useQuery('wears', getWearSummaries, today);
  const [query, setQuery] = useState('');

  function renderRow({ item: bottle }: { item: Bottle }): ReactElement {
    const isWornToday =
      summariesQuery.data?.get(bottle.id)?.lastWornOn === today;
    return (
      <RadioRow
        title={bottle.name}
        subtitle={joinParts([
          isWornToday ? 'Worn today' : null,
          bottle.archivedAt === null ? null : 'Archived',
          formatTypeAndSize(bottle, decimalSeparator),
        ])}
        leading={<BottleThumbnail bottle={bottle} />}
        isSelected={bottle.id === selectedId}
        onPress={() => onSelect(bottle.id)}
      />
    );
  }

  if (bottles.length === 0) {
    return (
      <EmptyState
        isInline
        illustration={<BottleIllustration />}
        title="No bottles yet"
        message="Add one on the Shelf tab, and you can choose it here."
      />
    );
  }
  return (
    <>
      <SearchField
        label="Search your bottles"
        value={query}
        onChangeText={setQuery}
        isInSheet
      />
      <QueryBoundary query={summariesQuery}>
        {(summaries) => (
          <BottomSheetFlatList
            data={applyPickerOrder(
              searchBottles(bottles, query),
              summaries,
              today,
            )}
            keyExtractor={(bottle: Bottle) => bottle.id}
            renderItem={renderRow}
            ListEmptyComponent={
              <EmptyState
                isInline
                illustration={<NoResultsIllustration />}
                title="No bottle by that name"
                message="Try its house, or one of its notes."
              />
            }
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.list, bottomPadding]}
          />
        )}
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
});
