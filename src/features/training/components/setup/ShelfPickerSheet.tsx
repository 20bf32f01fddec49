import type { ReactNode } from 'react';

import type { PantryShelf } from '../../../../domain/training/pantryShelf';
import {
  ListRow,
  RowGroup,
  Sheet,
  type SheetControlProps,
} from '../../../../shared';
import { StatusBadge } from '../StatusBadge';

interface ShelfPickerSheetProps extends SheetControlProps {
  shelves: readonly PantryShelf[];
  onSelect: (shelfId: number) => void;
}

export function ShelfPickerSheet({
  isOpen,
  onClose,
  shelves,
  onSelect,
}: ShelfPickerSheetProps): ReactNode {
  function selectShelf(shelfId: number): void {
    onSelect(shelfId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Choose a shelf">
      <RowGroup>
        {shelves.map((shelf) => (
          <ListRow
            key={shelf.id}
            title={shelf.name}
            subtitle={shelf.items.join(', ')}
            subtitleLineCount={1}
            leading={<StatusBadge tone="success" content={shelf.id} />}
            onPress={() => selectShelf(shelf.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
