import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  CARDS,
  getFamily,
  listFamilyCards,
  type FamilyId,
  type LexiconCard,
} from '../../domain/lexicon/lexicon';
import { searchCards } from '../../domain/lexicon/searchCards';
import { SCREEN_MARGIN } from '../../theme';
import { SearchField } from '../forms/SearchField';
import { SectionHeader } from '../layout/SectionHeader';
import { useBottomPadding } from '../layout/useBottomPadding';
import { NoCardResults } from './NoCardResults';
import { NotePickerIndex } from './NotePickerIndex';
import { NotePickerRow } from './NotePickerRow';

interface NotePickerProps {
  selectedIds: readonly string[];
  onToggle: (cardId: string) => void;
}

export function NotePicker({
  selectedIds,
  onToggle,
}: NotePickerProps): ReactNode {
  const bottomPadding = useBottomPadding();
  const [query, setQuery] = useState('');
  const [familyId, setFamilyId] = useState<FamilyId | null>(null);
  const isSearching = query.trim() !== '';
  const familyCards = familyId === null ? [] : listFamilyCards(familyId);

  const browseHeader =
    familyId === null ? (
      <NotePickerIndex
        selectedIds={selectedIds}
        onToggle={onToggle}
        onSelectFamily={setFamilyId}
      />
    ) : (
      <SectionHeader
        title={getFamily(familyId).name}
        action={{ label: 'All families', onPress: () => setFamilyId(null) }}
      />
    );

  return (
    <>
      <SearchField
        label={`Search ${CARDS.length} notes`}
        value={query}
        onChangeText={setQuery}
        isInSheet
      />
      <BottomSheetFlatList
        // A new key resets the scroll position.
        key={isSearching ? 'search' : familyId}
        data={isSearching ? searchCards(query) : familyCards}
        keyExtractor={(card: LexiconCard) => card.id}
        renderItem={({ item }: { item: LexiconCard }) => (
          <NotePickerRow
            card={item}
            isSelected={selectedIds.includes(item.id)}
            onToggle={onToggle}
          />
        )}
        ListHeaderComponent={isSearching ? null : browseHeader}
        ListEmptyComponent={isSearching ? <NoCardResults /> : null}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, bottomPadding]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SCREEN_MARGIN },
});
