import type { ReactNode } from 'react';

import {
  listStockedShelves,
  MIN_JAR_COUNT,
  SHELF_COUNT,
} from '../../../../domain/training/pantryShelf';
import { ListRow, RowGroup, useAppNavigation } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { StatusBadge } from '../StatusBadge';

export function PantryShelvesLink(): ReactNode {
  const navigation = useAppNavigation();
  const storedShelves = useAppStore((state) => state.pantryShelves);
  const readyCount = listStockedShelves(storedShelves, MIN_JAR_COUNT).length;
  return (
    <RowGroup>
      <ListRow
        title="Your shelves"
        subtitle={
          readyCount === 0
            ? 'Stock one with four things from your kitchen'
            : `${readyCount} of ${SHELF_COUNT} ready to train`
        }
        leading={<StatusBadge tone="success" content="basket-outline" />}
        onPress={() => navigation.navigate('PantryShelfList')}
      />
    </RowGroup>
  );
}
