import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ChipGroup } from '../controls/ChipGroup';
import { NoteChip } from './NoteChip';
import { useOpenCard } from './useOpenCard';

interface NoteListProps {
  cardIds: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/** The notes on a detail screen, each of which opens its card. */
export function NoteList({ cardIds, style }: NoteListProps): ReactNode {
  const openCard = useOpenCard();
  if (cardIds.length === 0) {
    return null;
  }
  return (
    <ChipGroup style={style}>
      {cardIds.map((cardId) => (
        <NoteChip key={cardId} cardId={cardId} onPress={openCard} />
      ))}
    </ChipGroup>
  );
}
