import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import { getCard } from '../../../domain/lexicon/lexicon';
import { Screen, StackHeader, type ScreenProps } from '../../../shared';
import { FAMILY_COLORS, getTintStyle } from '../../../theme';
import { CardDescription } from '../components/detail/CardDescription';
import { CardUsageList } from '../components/detail/CardUsageList';
import { useHeaderTitle } from '../hooks/useHeaderTitle';

export function CardDetailScreen({
  route,
}: ScreenProps<'CardDetail'>): ReactNode {
  const { colors } = useTheme();
  const card = getCard(route.params.cardId);
  const { headerTitle, onScroll } = useHeaderTitle(card.term);
  const { backgroundColor } = getTintStyle(
    colors,
    FAMILY_COLORS[card.familyId],
    'header',
  );

  return (
    <Screen
      headerColor={backgroundColor}
      header={<StackHeader title={headerTitle} />}
    >
      <CardUsageList
        card={card}
        header={<CardDescription card={card} heroColor={backgroundColor} />}
        onScroll={onScroll}
      />
    </Screen>
  );
}
