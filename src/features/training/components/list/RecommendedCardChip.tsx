import type { ReactNode } from 'react';

import { findRecommendedCard } from '../../../../domain/training/missWeighting';
import {
  AppChip,
  getCardColor,
  useFirstUseDates,
  useOpenCard,
} from '../../../../shared';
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
