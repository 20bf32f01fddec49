import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { countUsedCards } from '../../../domain/lexicon/cardUsage';
import { getFamily, listFamilyCards } from '../../../domain/lexicon/lexicon';
import {
  AppText,
  BandArt,
  HeroPanel,
  QueryBoundary,
  RatioBar,
  RowGroup,
  Screen,
  StackHeader,
  useBottomPadding,
  useFirstUseDates,
  type ScreenProps,
} from '../../../shared';
import {
  FAMILY_COLORS,
  getTintStyle,
  SCREEN_MARGIN,
  SPACING,
} from '../../../theme';
import { CardRow } from '../components/browse/CardRow';
import { useHeaderTitle } from '../hooks/useHeaderTitle';

export function FamilyDetailScreen({
  route,
}: ScreenProps<'FamilyDetail'>): ReactNode {
  const { familyId } = route.params;
  const { colors } = useTheme();
  const bottomPadding = useBottomPadding();
  const firstUseQuery = useFirstUseDates();
  const { name } = getFamily(familyId);
  const { headerTitle, onScroll } = useHeaderTitle(name);
  const color = FAMILY_COLORS[familyId];
  const { backgroundColor } = getTintStyle(colors, color);
  const cards = listFamilyCards(familyId);
  const usedCount =
    firstUseQuery.data && countUsedCards(cards, firstUseQuery.data);

  return (
    <Screen
      headerColor={backgroundColor}
      header={<StackHeader title={headerTitle} />}
    >
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={bottomPadding}
      >
        <HeroPanel
          backgroundColor={backgroundColor}
          art={<BandArt seed={familyId} colors={[color]} height={72} />}
        >
          <AppText role="heading" variant="screenTitle">
            {name}
          </AppText>
          <RatioBar
            ratio={(usedCount ?? 0) / cards.length}
            color={color}
            label={
              usedCount === undefined
                ? `${cards.length} words`
                : `${usedCount} of ${cards.length} used`
            }
          />
        </HeroPanel>
        <View style={styles.cards}>
          <QueryBoundary query={firstUseQuery}>
            {(firstUseDates) => (
              <RowGroup>
                {cards.map((card) => (
                  <CardRow
                    key={card.id}
                    card={card}
                    isUsed={firstUseDates.has(card.id)}
                  />
                ))}
              </RowGroup>
            )}
          </QueryBoundary>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
});
