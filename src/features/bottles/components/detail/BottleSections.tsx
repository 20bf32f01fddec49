import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { listBottleEntries } from '../../../../db/queries/bottleReferences';
import { getWearHistory } from '../../../../db/queries/wearHistory';
import { listWears } from '../../../../db/repositories/wearRepository';
import type { Bottle } from '../../../../domain/bottles/bottle';
import { calculateWearStats } from '../../../../domain/bottles/wearStats';
import {
  combineQueries,
  EntryRowList,
  QueryBoundary,
  SectionHeader,
  usePagedQuery,
  useQuery,
} from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { SCREEN_MARGIN, SPACING } from '../../../../theme';
import { WearButton } from '../wears/WearButton';
import { ArchiveNotice } from './ArchiveNotice';
import { RecentWears } from './RecentWears';
import { ReviewCard } from './ReviewCard';
import { StatsCard } from './StatsCard';

const RECENT_WEAR_RANGE = { offset: 0, limit: 4 };

interface BottleSectionsProps {
  bottle: Bottle;
  hero: ReactNode;
}

/** The scrolling content of the detail screen, which ends with the linked entries, and its action bar. */
export function BottleSections({
  bottle,
  hero,
}: BottleSectionsProps): ReactNode {
  const insets = useSafeAreaInsets();
  const today = useAppStore((state) => state.today);
  const wearsQuery = combineQueries(
    useQuery('wears', getWearHistory, bottle.id),
    useQuery('wears', listWears, bottle.id, RECENT_WEAR_RANGE),
  );
  const entriesQuery = usePagedQuery('entries', listBottleEntries, bottle.id);

  return (
    <QueryBoundary query={combineQueries(wearsQuery, entriesQuery)}>
      {([[history, recentWears], entries]) => {
        const stats = calculateWearStats(history, bottle.pricePaid, today);
        return (
          <>
            <EntryRowList
              rows={entries.map((entry) => ({ type: 'entry', entry }))}
              onEndReached={entriesQuery.loadNextPage}
              ListHeaderComponent={
                <>
                  {hero}
                  <View style={styles.sections}>
                    <ArchiveNotice bottle={bottle} />
                    <StatsCard bottle={bottle} stats={stats} />
                    <ReviewCard bottle={bottle} />
                    <RecentWears
                      bottleId={bottle.id}
                      wears={recentWears}
                      wearCount={stats.wearCount}
                      hasMoreWears={
                        history.wearDates.length > RECENT_WEAR_RANGE.limit
                      }
                    />
                    {entries.length > 0 && (
                      <SectionHeader title="Written wearing it" />
                    )}
                  </View>
                </>
              }
            />
            {bottle.archivedAt === null && (
              <View style={[styles.actionBar, { marginBottom: insets.bottom }]}>
                <WearButton
                  bottle={bottle}
                  size="large"
                  isWornToday={stats.lastWornOn === today}
                />
              </View>
            )}
          </>
        );
      }}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
  // The bar must stay below the snackbar, which clears TAB_BAR_HEIGHT + SCREEN_MARGIN.
  actionBar: {
    paddingBottom: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
  },
});
