import type { ReactNode } from 'react';

import { isSameItem } from '../../../../domain/training/itemNames';
import {
  listSuggestedItems,
  type PantryShelf,
} from '../../../../domain/training/pantryShelf';
import { AppChip, ChipGroup, FormField } from '../../../../shared';

interface ItemSuggestionsProps {
  shelf: PantryShelf;
  errorMessage: string | undefined;
  onAdd: (itemName: string) => void;
}

/** An added suggestion keeps its position and ignores presses, so that a double tap adds one item. */
export function ItemSuggestions({
  shelf,
  errorMessage,
  onAdd,
}: ItemSuggestionsProps): ReactNode {
  const isAdded = (suggestion: string): boolean =>
    shelf.items.some((item) => isSameItem(item, suggestion));

  function addSuggestion(suggestion: string): void {
    if (!isAdded(suggestion)) {
      onAdd(suggestion);
    }
  }

  return (
    <FormField label="Suggestions" errorMessage={errorMessage}>
      <ChipGroup>
        {listSuggestedItems(shelf.id).map((suggestion) => (
          <AppChip
            key={suggestion}
            label={suggestion}
            icon={isAdded(suggestion) ? 'check' : 'plus'}
            isSelected={isAdded(suggestion)}
            accessibilityLabel={
              isAdded(suggestion) ? `${suggestion}, added` : `Add ${suggestion}`
            }
            onPress={() => addSuggestion(suggestion)}
          />
        ))}
      </ChipGroup>
    </FormField>
  );
}
