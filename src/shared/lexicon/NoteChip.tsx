import type { ReactNode } from 'react';

import { getCard } from '../../domain/lexicon/lexicon';
import { AppChip } from '../controls/AppChip';
import { getCardColor } from './getCardColor';

interface NoteChipProps {
  cardId: string;
  onPress: (cardId: string) => void;
  isSelected?: boolean;
  isRemovable?: boolean;
}

export function NoteChip({
  cardId,
  onPress,
  ...chipProps
}: NoteChipProps): ReactNode {
  return (
    <AppChip
      {...chipProps}
      label={getCard(cardId).term}
      dotColor={getCardColor(cardId)}
      onPress={() => onPress(cardId)}
    />
  );
}
