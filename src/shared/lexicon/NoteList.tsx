import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ChipGroup } from '../controls/ChipGroup';
import { NoteBadge } from './NoteBadge';

interface NoteListProps {
  cardIds: readonly string[];
  style?: StyleProp<ViewStyle>;
}

/** The notes of a record on its detail screen. */
export function NoteList({ cardIds, style }: NoteListProps): ReactNode {
  if (cardIds.length === 0) {
    return null;
  }
  return (
    <ChipGroup style={style}>
      {cardIds.map((cardId) => (
        <NoteBadge key={cardId} cardId={cardId} isOnTint />
      ))}
    </ChipGroup>
  );
}
