import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { listCardUsages } from '../../../../db/queries/cardUsages';
import type { LexiconCard } from '../../../../domain/lexicon/lexicon';
import { formatCount } from '../../../../domain/text/textFormat';
import {
  AppButton,
  EntryCard,
  QueryBoundary,
  RowGroup,
  SectionHeader,
  useAppNavigation,
  useBottomPadding,
  usePagedQuery,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { BottleRow } from '../../../bottles';
import { buildUsageRows, type UsageRow } from './buildUsageRows';
import { NoCardUsages } from './NoCardUsages';

interface CardUsageListProps extends Pick<ScrollViewProps, 'onScroll'> {
  card: LexiconCard;
  /** Scrolls with the list, above its heading. */
  header: ReactNode;
}

export function CardUsageList({
  card,
  header,
  onScroll,
}: CardUsageListProps): ReactNode {
  const navigation = useAppNavigation();
  const bottomPadding = useBottomPadding();
  const [areBottlesExpanded, setAreBottlesExpanded] = useState(false);
  const entriesQuery = usePagedQuery('entries', listCardUsages, card.id);
  const bottles = useAppStore((state) => state.bottles).filter((bottle) =>
    bottle.noteIds.includes(card.id),
  );
  const rows = buildUsageRows(
    bottles,
    entriesQuery.data ?? [],
    areBottlesExpanded,
  );

  function renderRow({ item: row }: { item: UsageRow }): ReactElement {
    switch (row.type) {
      case 'bottle':
        return (
          <View style={styles.row}>
            <RowGroup>
              <BottleRow bottle={row.bottle} />
            </RowGroup>
          </View>
        );
      case 'expandButton':
        return (
          <View style={styles.row}>
            <AppButton
              mode="contained-tonal"
              label={`Show all ${formatCount(bottles.length, 'bottle')}`}
              onPress={() => setAreBottlesExpanded(true)}
            />
          </View>
        );
      case 'entry':
        return <EntryCard entry={row.entry} />;
    }
  }

  return (
    <FlashList
      testID="card-usages"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={entriesQuery.loadNextPage}
      onEndReachedThreshold={2}
      onScroll={onScroll}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.heading}>
            <SectionHeader
              title="Your uses"
              action={{
                label: 'Write with this note',
                onPress: () =>
                  navigation.navigate('EntryCreate', { tagId: card.id }),
              }}
            />
          </View>
        </>
      }
      ListFooterComponent={
        <QueryBoundary query={entriesQuery}>
          {() => rows.length === 0 && <NoCardUsages familyId={card.familyId} />}
        </QueryBoundary>
      }
      contentContainerStyle={bottomPadding}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md },
  row: { marginBottom: SPACING.md, marginHorizontal: SCREEN_MARGIN },
});
