import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { listPantryShelves } from '../../../domain/training/pantryShelf';
import {
  AppText,
  Screen,
  StackHeader,
  useBottomPadding,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { ShelfCard } from '../components/pantry/ShelfCard';

export function PantryShelfListScreen(): ReactNode {
  const bottomPadding = useBottomPadding();
  const storedShelves = useAppStore((state) => state.pantryShelves);
  return (
    <Screen header={<StackHeader title="Your shelves" />}>
      <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>
        <AppText color="onSurfaceVariant">
          Fill these with what you already have. Four items open a shelf, and
          later sessions use six, then eight.
        </AppText>
        {listPantryShelves(storedShelves).map((shelf) => (
          <ShelfCard key={shelf.id} shelf={shelf} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
