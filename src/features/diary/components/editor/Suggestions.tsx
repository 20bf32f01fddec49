import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SqlExecutor } from '../../../../db/database';
import { filterByQuery } from '../../../../domain/text/searchText';
import { AppChip, ChipGroup, useQuery } from '../../../../shared';
import { SPACING } from '../../../../theme';

const MAX_SUGGESTION_COUNT = 3;

interface SuggestionsProps {
  listValues: (executor: SqlExecutor) => Promise<string[]>;
  query: string;
  excludedValues: readonly string[];
  onSelect: (value: string) => void;
}

/** Chips for the values in earlier entries that match query. */
export function Suggestions({
  listValues,
  query,
  excludedValues,
  onSelect,
}: SuggestionsProps): ReactNode {
  // The field works without suggestions, so a failed read shows none.
  const values = useQuery('entries', listValues).data ?? [];
  const suggestions = filterByQuery(values, query)
    .filter((value) => !excludedValues.includes(value))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipGroup style={styles.group}>
      {suggestions.map((value) => (
        <AppChip
          key={value}
          icon="history"
          label={value}
          onPress={() => onSelect(value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: SPACING.sm, paddingTop: SPACING.xs },
});
