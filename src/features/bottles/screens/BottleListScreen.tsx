import { useState, type ReactNode } from 'react';

import { getWearSummaries } from '../../../db/queries/wearHistory';
import {
  DEFAULT_BOTTLE_FILTER,
  listUnarchivedBottles,
  type BottleFilter,
} from '../../../domain/bottles/bottleFilter';
import { formatTypeCounts } from '../../../domain/bottles/bottleFormat';
import type { BottleOrder } from '../../../domain/bottles/bottleOrder';
import {
  AppFab,
  AppIconButton,
  QueryBoundary,
  Screen,
  SearchField,
  TabHeader,
  useAppNavigation,
  useDisclosure,
  useQuery,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { BottleGrid } from '../components/list/BottleGrid';
import { EmptyBottleList } from '../components/list/EmptyBottleList';
import { FilterChips } from '../components/list/FilterChips';
import { NoBottleResults } from '../components/list/NoBottleResults';
import { SortButton } from '../components/list/SortButton';
import { useBottlesByName } from '../hooks/useBottles';

function BottleList(): ReactNode {
  const navigation = useAppNavigation();
  const bottles = useBottlesByName();
  const today = useAppStore((state) => state.today);
  const summariesQuery = useQuery('wears', getWearSummaries, today);
  const search = useDisclosure();
  const [filter, setFilter] = useState(DEFAULT_BOTTLE_FILTER);
  const [order, setOrder] = useState<BottleOrder>('name');
  const typeCounts = formatTypeCounts(listUnarchivedBottles(bottles));

  function updateFilter(changes: Partial<BottleFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  function closeSearch(): void {
    search.close();
    updateFilter({ query: '' });
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Shelf"
          subtitle={typeCounts || 'Everything is archived'}
        >
          {search.isOpen ? (
            <AppIconButton
              icon="magnify-remove-outline"
              label="Close search"
              onPress={closeSearch}
            />
          ) : (
            <AppIconButton
              icon="magnify"
              label="Search your shelf"
              onPress={search.open}
            />
          )}
          <SortButton order={order} onChange={setOrder} />
        </TabHeader>
      }
    >
      {search.isOpen && (
        <SearchField
          label="A name, house or note"
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
          autoFocus
        />
      )}
      <FilterChips
        category={filter.category}
        season={filter.season}
        onChange={updateFilter}
      />
      <QueryBoundary query={summariesQuery}>
        {(summaries) => (
          <BottleGrid
            bottlesByName={bottles}
            summaries={summaries}
            filter={filter}
            order={order}
            emptyState={
              <NoBottleResults filter={filter} onChange={setFilter} />
            }
            onShowInactive={() => updateFilter({ category: 'inactive' })}
          />
        )}
      </QueryBoundary>
      <AppFab
        label="Add a bottle"
        onPress={() => navigation.navigate('BottleCreate')}
      />
    </Screen>
  );
}

export function BottleListScreen(): ReactNode {
  const hasBottles = useAppStore((state) => state.bottles.length > 0);
  return hasBottles ? <BottleList /> : <EmptyBottleList />;
}
