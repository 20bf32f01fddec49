import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';

import type { LexiconCard } from '../../domain/lexicon/lexicon';
import { AppIcon } from '../icons/AppIcon';
import { ListRow } from '../layout/ListRow';
import { FamilyIconTile } from './FamilyIconTile';

interface NotePickerRowProps {
  card: LexiconCard;
  isSelected: boolean;
  onToggle: (cardId: string) => void;
}

export function NotePickerRow({
  card,
  isSelected,
  onToggle,
}: NotePickerRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      accessibilityLabel={card.term}
      accessibilityHint={card.definition}
      title={card.term}
      subtitle={card.definition}
      subtitleLineCount={2}
      leading={<FamilyIconTile familyId={card.familyId} />}
      trailing={
        <AppIcon
          name={isSelected ? 'check-circle' : 'plus-circle-outline'}
          size={24}
          color={isSelected ? colors.primary : colors.outline}
        />
      }
      onPress={() => onToggle(card.id)}
    />
  );
}
