import { useState, type ReactNode } from 'react';

import { CARDS } from '../../../domain/lexicon/lexicon';
import {
  QueryBoundary,
  Screen,
  SearchField,
  TabHeader,
  useFirstUseDates,
} from '../../../shared';
import { FamilyGrid } from '../components/browse/FamilyGrid';
import { SearchResults } from '../components/browse/SearchResults';

export function LexiconScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const firstUseQuery = useFirstUseDates();
  const usedCount = firstUseQuery.data?.size;
  const isSearching = searchText.trim() !== '';
  const subtitle =
    usedCount === undefined
      ? `${CARDS.length} words`
      : `${usedCount} of ${CARDS.length} words used`;

  return (
    <Screen header={<TabHeader title="Lexicon" subtitle={subtitle} />}>
      <SearchField
        label={`Search ${CARDS.length} notes`}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryBoundary query={firstUseQuery}>
        {(firstUseDates) => (
          <>
            <FamilyGrid firstUseDates={firstUseDates} isHidden={isSearching} />
            {isSearching && (
              <SearchResults
                searchText={searchText}
                firstUseDates={firstUseDates}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
