import type { ReactNode } from 'react';

import { findEntry } from '../../../db/repositories/entryRepository';
import type { Entry } from '../../../domain/diary/entry';
import {
  EmptyState,
  NoResultsIllustration,
  QueryBoundary,
  Screen,
  StackHeader,
  useQuery,
} from '../../../shared';

interface EntryLoaderProps {
  entryId: string;
  children: (entry: Entry) => ReactNode;
}

/** Renders children with the entry, or a screen for its loading, failed or deleted state. */
export function EntryLoader({
  entryId,
  children,
}: EntryLoaderProps): ReactNode {
  const entryQuery = useQuery('entries', findEntry, entryId);
  if (entryQuery.data) {
    return children(entryQuery.data);
  }
  return (
    <Screen header={<StackHeader />}>
      <QueryBoundary query={entryQuery}>
        {() => (
          <EmptyState
            illustration={<NoResultsIllustration />}
            title="This smell has gone"
            message="It has been deleted from your diary."
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
