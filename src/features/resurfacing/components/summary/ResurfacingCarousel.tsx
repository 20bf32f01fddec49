import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ResurfacedPage } from '../../../../db/queries/resurfacedEntries';
import { SectionHeader, useAppNavigation } from '../../../../shared';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { OverflowCard } from './OverflowCard';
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
  const navigation = useAppNavigation();
  const windowWidth = useWindowDimensions().width;
  const [pageIndex, setPageIndex] = useState(0);
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    windowWidth - SCREEN_MARGIN - CARD_GAP - NEXT_CARD_VISIBLE_WIDTH,
  );
  const snapInterval = cardWidth + CARD_GAP;
  const totalCount = page.totalCounts.anniversary + page.totalCounts.sameWeek;
  const hasOverflow = totalCount > page.items.length;
  const pageCount = page.items.length + Number(hasOverflow);

  function openYearOverview(): void {
    navigation.navigate('YearOverview');
  }

  return (
    <View testID="resurfacing-carousel" style={styles.section}>
      <View style={styles.margins}>
        <SectionHeader
          title="Returning today"
          action={{ label: 'Your year', onPress: openYearOverview }}
        />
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
            ListFooterComponent={
              hasOverflow ? (
                <OverflowCard
                  totalCount={totalCount}
                  width={cardWidth}
                  onPress={openYearOverview}
                />
              ) : null
            }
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
