import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import type { LexiconCard } from '../../../../domain/lexicon/lexicon';
import { AppIcon, ListRow } from '../../../../shared';
import { useOpenCard } from '../../../../shared/lexicon/useOpenCard';

interface CardRowProps {
  card: LexiconCard;
  isUsed: boolean;
  leading?: ReactNode;
}

export function CardRow({ card, isUsed, leading }: CardRowProps): ReactNode {
  const { colors } = useTheme();
  const openCard = useOpenCard();
  return (
    <ListRow
      accessibilityLabel={isUsed ? `${card.term}, used` : card.term}
      accessibilityHint={card.definition}
      title={card.term}
      subtitle={card.definition}
      subtitleLineCount={2}
      leading={leading}
      trailing={
        isUsed ? (
          <AppIcon name="check-circle" color={colors.primary} />
        ) : undefined
      }
      onPress={() => openCard(card.id)}
    />
  );
}
