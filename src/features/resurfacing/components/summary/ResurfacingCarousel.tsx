import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ResurfacedPage } from '../../../../db/repositories/resurfacingRepository';
import { SectionHeader } from '../../../../shared';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { PageIndicator } from './PageIndicator';
import { ResurfacedEntryCard } from './ResurfacedEntryCard';

const CARD_GAP = SPACING.md;
const MAX_CARD_WIDTH = 400;
const NEXT_CARD_VISIBLE_WIDTH = 36;

export function ResurfacingCarousel({
  page,
}: {
  page: ResurfacedPage;
}): ReactNode {
  const windowWidth = useWindowDimensions().width;
  const [pageIndex, setPageIndex] = useState(0);
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    windowWidth - SCREEN_MARGIN - CARD_GAP - NEXT_CARD_VISIBLE_WIDTH,
  );
  const snapInterval = cardWidth + CARD_GAP;
  const pageCount = page.items.length;

  return (
    <View testID="resurfacing-carousel" style={styles.section}>
      <View style={styles.margins}>
        <SectionHeader title="Returning today" />
        {pageCount === 1 &&
          page.items.map((item) => (
            <ResurfacedEntryCard key={item.entry.id} {...item} />
          ))}
      </View>
      {pageCount > 1 && (
        <>
          <FlatList
            horizontal
            data={page.items}
            keyExtractor={(item) => item.entry.id}
            renderItem={({ item }) => (
              <ResurfacedEntryCard {...item} width={cardWidth} />
            )}
            initialNumToRender={3}
            snapToInterval={snapInterval}
            decelerationRate="fast"
            disableIntervalMomentum
            showsHorizontalScrollIndicator={false}
            onScroll={({ nativeEvent }) =>
              setPageIndex(
                Math.round(nativeEvent.contentOffset.x / snapInterval),
              )
            }
            contentContainerStyle={[styles.margins, styles.cards]}
          />
          <PageIndicator
            pageCount={pageCount}
            pageIndex={Math.min(pageIndex, pageCount - 1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: SPACING.xs },
  margins: { paddingHorizontal: SCREEN_MARGIN },
  cards: { gap: CARD_GAP },
});
