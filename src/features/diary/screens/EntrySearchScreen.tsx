import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  listEntries,
  listEntryYears,
  type EntryFilter,
} from '../../../db/repositories/entryRepository';
import {
  AppChip,
  ChipScroller,
  combineQueries,
  EmptyState,
  EntryRowList,
  NoResultsIllustration,
  QueryBoundary,
  Screen,
  SearchField,
  StackHeader,
  usePagedQuery,
  useQuery,
  type EntryListRow,
} from '../../../shared';
import { SPACING } from '../../../theme';

export function EntrySearchScreen(): ReactNode {
  const listRef = useRef<FlashListRef<EntryListRow>>(null);
  const [filter, setFilter] = useState<EntryFilter>({});
  const yearsQuery = useQuery('entries', listEntryYears);
  const entriesQuery = usePagedQuery('entries', listEntries, filter);

  function updateFilter(changes: EntryFilter): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToTop();
  }

  return (
    <Screen header={<StackHeader title="Search" />}>
      <SearchField
        label="A smell, place, person or note"
        value={filter.query ?? ''}
        onChangeText={(query) => updateFilter({ query })}
        autoFocus
      />
      <ChipScroller style={styles.years}>
        <AppChip
          label="All years"
          isSelected={filter.year === undefined}
          onPress={() => updateFilter({ year: undefined })}
        />
        {yearsQuery.data?.map((year) => (
          <AppChip
            key={year}
            label={String(year)}
            isSelected={filter.year === year}
            onPress={() => updateFilter({ year })}
          />
        ))}
      </ChipScroller>
      <QueryBoundary query={combineQueries(entriesQuery, yearsQuery)}>
        {([entries]) => (
          <EntryRowList
            ref={listRef}
            testID="search-results"
            rows={entries.map((entry) => ({ type: 'entry', entry }))}
            onEndReached={entriesQuery.loadNextPage}
            ListEmptyComponent={
              <EmptyState
                isInline
                illustration={<NoResultsIllustration />}
                title="No trace of that"
                message="Try fewer words, or look in another year."
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ years: { marginBottom: SPACING.sm } });
