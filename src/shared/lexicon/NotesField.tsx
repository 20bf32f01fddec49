import type { ReactNode } from 'react';

import { toggleItem } from '../../domain/collections/arrays';
import { AppButton } from '../controls/AppButton';
import { AppChip } from '../controls/AppChip';
import { ChipGroup } from '../controls/ChipGroup';
import { FormField } from '../forms/FormField';
import { useDisclosure } from '../hooks/useDisclosure';
import { Sheet } from '../sheets/Sheet';
import { NoteChip } from './NoteChip';
import { NotePicker } from './NotePicker';

interface NotesFieldProps {
  cardIds: string[];
  onChange: (cardIds: string[]) => void;
}

/** An editor field that shows the chosen lexicon cards and opens the picker. */
export function NotesField({ cardIds, onChange }: NotesFieldProps): ReactNode {
  const sheet = useDisclosure();

  function toggleCard(cardId: string): void {
    onChange(toggleItem(cardIds, cardId));
  }

  return (
    <FormField label="Notes">
      <ChipGroup>
        {cardIds.map((cardId) => (
          <NoteChip
            key={cardId}
            cardId={cardId}
            isRemovable
            onPress={toggleCard}
          />
        ))}
        <AppChip icon="plus" label="Add a note" onPress={sheet.open} />
      </ChipGroup>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={cardIds.length === 0 ? 'Notes' : `Notes · ${cardIds.length}`}
        headerAction={<AppButton label="Done" onPress={sheet.close} />}
        isFullHeight
      >
        <NotePicker selectedIds={cardIds} onToggle={toggleCard} />
      </Sheet>
    </FormField>
  );
}
