import { getCard } from '../../domain/lexicon/lexicon';
import { FAMILY_COLORS } from '../../theme';

export function getCardColor(cardId: string): string {
  return FAMILY_COLORS[getCard(cardId).familyId];
}
