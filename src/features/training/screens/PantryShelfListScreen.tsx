import type { ReactNode } from 'react';

import { listPantryShelves } from '../../../domain/training/pantryShelf';
import { AppText, Screen, StackHeader, ScrollContent } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { ShelfCard } from '../components/pantry/ShelfCard';

export function PantryShelfListScreen(): ReactNode {
  const storedShelves = useAppStore((state) => state.pantryShelves);
  return (
    <Screen header={<StackHeader title="Your shelves" />}>
      <ScrollContent>
        <AppText color="onSurfaceVariant">
          Fill these with what you already have. Four items open a shelf, and
          later sessions use six, then eight.
        </AppText>
        {listPantryShelves(storedShelves).map((shelf) => (
          <ShelfCard key={shelf.id} shelf={shelf} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
