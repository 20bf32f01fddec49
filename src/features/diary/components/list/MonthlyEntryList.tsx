import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ResurfacingSummary } from '../../../../db/queries/resurfacingSummary';
import { countEntriesByMonth } from '../../../../db/repositories/entryRepository';
import { getYearMonth } from '../../../../domain/calendar/calendarDate';
import {
  formatMonthYear,
  formatRelativeDate,
  formatWeekdayDay,
} from '../../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../../domain/calendar/timestamp';
import { groupBy } from '../../../../domain/collections/arrays';
import type { Entry } from '../../../../domain/diary/entry';
import { formatCount } from '../../../../domain/text/textFormat';
import { EntryRowList, useQuery, type EntryListRow } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { FAB_CLEARANCE } from '../../../../theme';
import {
  NotificationInvitation,
  ResurfacingSection,
} from '../../../resurfacing';
import { useScrollToTopRequest } from '../../hooks/useScrollToTopRequest';

/** With more entries than this, the list footer is below the first viewport. */
const SHORT_LIST_ENTRY_COUNT = 2;

interface MonthlyEntryListProps {
  summary: ResurfacingSummary;
  entries: Entry[];
  onEndReached: () => void;
}

export function MonthlyEntryList({
  summary,
  entries,
  onEndReached,
}: MonthlyEntryListProps): ReactNode {
  const today = useAppStore((state) => state.today);
  const listRef = useRef<FlashListRef<EntryListRow>>(null);
  useScrollToTopRequest(listRef);

  const isShortList = entries.length <= SHORT_LIST_ENTRY_COUNT;
  const entriesByMonth = groupBy(entries, (entry) =>
    getYearMonth(getLocalDate(entry.occurredAt)),
  );
  // Counted in SQL, because the last month may be only partly loaded.
  const entryCounts = useQuery('entries', countEntriesByMonth, [
    ...entriesByMonth.keys(),
  ]).data;

  function buildHeadingRow(yearMonth: string): EntryListRow {
    const entryCount = entryCounts?.get(yearMonth);
    return {
      type: 'heading',
      title: formatMonthYear(`${yearMonth}-01`),
      detail:
        entryCount === undefined ? undefined : formatCount(entryCount, 'smell'),
    };
  }

  function buildCardRow(entry: Entry): EntryListRow {
    const dateLabel = formatRelativeDate(
      getLocalDate(entry.occurredAt),
      today,
      formatWeekdayDay,
    );
    return { type: 'entry', entry, dateLabel };
  }

  return (
    <EntryRowList
      ref={listRef}
      testID="entry-list"
      rows={[...entriesByMonth].flatMap(([yearMonth, monthEntries]) => [
        buildHeadingRow(yearMonth),
        ...monthEntries.map(buildCardRow),
      ])}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <>
          <ResurfacingSection summary={summary} />
          {!isShortList && <NotificationInvitation />}
        </>
      }
      ListFooterComponent={isShortList ? <NotificationInvitation /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: FAB_CLEARANCE } });
