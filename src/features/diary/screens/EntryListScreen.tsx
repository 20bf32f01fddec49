import type { ReactNode } from 'react';

import { getResurfacingSummary } from '../../../db/queries/resurfacingSummary';
import { listEntries } from '../../../db/repositories/entryRepository';
import { formatWeekdayDayMonth } from '../../../domain/calendar/dateFormat';
import {
  AppFab,
  AppIconButton,
  combineQueries,
  QueryBoundary,
  Screen,
  TabHeader,
  useAppNavigation,
  usePagedQuery,
  useQuery,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { DraftCard } from '../components/list/DraftCard';
import { EmptyDiary } from '../components/list/EmptyDiary';
import { MonthlyEntryList } from '../components/list/MonthlyEntryList';

export function EntryListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = useAppStore((state) => state.today);
  const entriesQuery = usePagedQuery('entries', listEntries, {});
  const summaryQuery = useQuery('entries', getResurfacingSummary, today);
  const hasEntries = (entriesQuery.data?.length ?? 0) > 0;

  return (
    <Screen
      header={
        <TabHeader title="Stream" subtitle={formatWeekdayDayMonth(today)}>
          {hasEntries && (
            <AppIconButton
              icon="magnify"
              label="Search your smells"
              onPress={() => navigation.navigate('EntrySearch')}
            />
          )}
        </TabHeader>
      }
    >
      <DraftCard />
      <QueryBoundary query={combineQueries(entriesQuery, summaryQuery)}>
        {([entries, summary]) =>
          hasEntries ? (
            <MonthlyEntryList
              summary={summary}
              entries={entries}
              onEndReached={entriesQuery.loadNextPage}
            />
          ) : (
            <EmptyDiary />
          )
        }
      </QueryBoundary>
      {hasEntries && (
        <AppFab
          label="Write a smell"
          onPress={() => navigation.navigate('EntryCreate')}
        />
      )}
    </Screen>
  );
}
