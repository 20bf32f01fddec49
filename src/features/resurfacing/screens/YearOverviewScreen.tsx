import type { ReactNode } from 'react';

import {
  listOverviewItems,
  listWeekEmotionCounts,
} from '../../../db/queries/yearOverview';
import { buildWeekSpokes } from '../../../domain/resurfacing/weekSpokes';
import {
  AppButton,
  combineQueries,
  EmptyState,
  EntryRowList,
  QueryBoundary,
  Screen,
  StackHeader,
  usePagedQuery,
  useQuery,
  type ScreenProps,
} from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { buildOverviewRows } from '../components/overview/buildOverviewRows';
import { DayStrip } from '../components/overview/DayStrip';
import { EmptyWeekIllustration } from '../components/overview/EmptyWeekIllustration';
import { WeeklyRadialChart } from '../components/overview/WeeklyRadialChart';
import { useDateSelection } from '../hooks/useDateSelection';

/** The chart leaves room for few cards, and each step of a drag reloads them. */
const FIRST_PAGE_ROW_COUNT = 5;

export function YearOverviewScreen({
  route,
}: ScreenProps<'YearOverview'>): ReactNode {
  const today = useAppStore((state) => state.today);
  const { date, chartYear, selectDate, selectWeek } = useDateSelection(
    route.params?.date ?? today,
  );
  const countsQuery = useQuery('entries', listWeekEmotionCounts);
  const itemsQuery = usePagedQuery(
    'entries',
    listOverviewItems,
    date,
    FIRST_PAGE_ROW_COUNT,
  );

  return (
    <Screen
      header={
        <StackHeader title="Your year">
          <AppButton
            label="This week"
            mode="text"
            onPress={() => selectDate(today)}
          />
        </StackHeader>
      }
    >
      <QueryBoundary query={combineQueries(countsQuery, itemsQuery)}>
        {([weekCounts, items]) => (
          <EntryRowList
            testID="year-overview"
            rows={buildOverviewRows(items, today)}
            onEndReached={itemsQuery.loadNextPage}
            ListHeaderComponent={
              <>
                <WeeklyRadialChart
                  spokes={buildWeekSpokes(weekCounts, chartYear)}
                  selectedDate={date}
                  onSelectWeek={selectWeek}
                />
                <DayStrip selectedDate={date} onSelectDate={selectDate} />
              </>
            }
            ListEmptyComponent={
              <EmptyState
                isInline
                illustration={<EmptyWeekIllustration />}
                title="A quiet week"
                message="Nothing returns on this day. Whatever you write in this week of the year will."
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
