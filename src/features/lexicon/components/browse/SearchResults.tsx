import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FirstUseDates } from '../../../../domain/lexicon/cardUsage';
import type { LexiconCard } from '../../../../domain/lexicon/lexicon';
import { searchCards } from '../../../../domain/lexicon/searchCards';
import {
  FamilyIconTile,
  NoCardResults,
  useBottomPadding,
} from '../../../../shared';
import { SCREEN_MARGIN } from '../../../../theme';
import { CardRow } from './CardRow';

/** One row beyond the viewport, because each keystroke renders every mounted row. */
const DRAW_DISTANCE = 80;

interface SearchResultsProps {
  searchText: string;
  firstUseDates: FirstUseDates;
}

export function SearchResults({
  searchText,
  firstUseDates,
}: SearchResultsProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const listRef = useRef<FlashListRef<LexiconCard>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  return (
    // Without a keyExtractor rows are keyed by index, so each keystroke updates them in place.
    <FlashList
      ref={listRef}
      testID="card-results"
      data={searchCards(searchText)}
      renderItem={({ item: card }) => (
        <CardRow
          card={card}
          isUsed={firstUseDates.has(card.id)}
          leading={<FamilyIconTile familyId={card.familyId} />}
        />
      )}
      ListEmptyComponent={NoCardResults}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.list, bottomPadding]}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
});
