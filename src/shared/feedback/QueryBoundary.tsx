import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import type { QueryResult } from '../hooks/useQuery';
import { FailureState } from './FailureState';

interface QueryBoundaryProps<Data> {
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading or failed state of query, or children once it has data. */
export function QueryBoundary<Data>({
  query,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { colors } = useTheme();
  if (query.hasFailed) {
    return <FailureState onRetry={query.retry} />;
  }
  if (query.data === undefined) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.primary}
        style={styles.indicator}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ indicator: { flex: 1, padding: 32 } });
