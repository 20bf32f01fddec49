import type { ReactNode } from 'react';

import { findRecommendedCard } from '../../../../domain/training/missWeighting';
import { AppChip } from '../../../../shared';
import { getCardColor } from '../../../../shared/lexicon/getCardColor';
import { useFirstUseDates } from '../../../../shared/lexicon/useFirstUseDates';
import { useOpenCard } from '../../../../shared/lexicon/useOpenCard';
import { useAppStore } from '../../../../store/StoreContext';

export function RecommendedCardChip(): ReactNode {
  const openCard = useOpenCard();
  const runs = useAppStore((state) => state.sessionRuns);
  const today = useAppStore((state) => state.today);
  const { data: firstUseDates, hasFailed, retry } = useFirstUseDates();
  if (hasFailed) {
    return (
      <AppChip icon="refresh" label="Find a card to read" onPress={retry} />
    );
  }
  const card =
    firstUseDates &&
    findRecommendedCard(runs, today, (cardId) => firstUseDates.has(cardId));
  if (!card) {
    return null;
  }
  return (
    <AppChip
      label={`Read: ${card.term}`}
      dotColor={getCardColor(card.id)}
      onPress={() => openCard(card.id)}
    />
  );
}
