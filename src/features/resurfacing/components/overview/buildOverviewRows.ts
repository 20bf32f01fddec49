import type { OverviewItem } from '../../../../db/queries/yearOverview';
import type { CalendarDate } from '../../../../domain/calendar/calendarDate';
import { formatUpcomingDate } from '../../../../domain/calendar/dateFormat';
import { getLocalDate } from '../../../../domain/calendar/timestamp';
import { getItemAt, groupBy } from '../../../../domain/collections/arrays';
import { formatYearsAgo } from '../../../../domain/resurfacing/matchFormat';
import { getNextResurfacingDate } from '../../../../domain/resurfacing/resurfacingDays';
import { formatCount } from '../../../../domain/text/textFormat';
import type { EntryListRow } from '../../../../shared';

const SECTION_TITLES = {
  anniversary: 'On this day',
  sameWeek: 'The same week',
};

/** Labels each entry with its next resurfacing date, which is computed once per entry date. */
function buildUnmatchedRows(
  items: OverviewItem[],
  today: CalendarDate,
): EntryListRow[] {
  const itemsByDate = groupBy(items, ({ entry }) =>
    getLocalDate(entry.occurredAt),
  );
  return [...itemsByDate].flatMap(([entryDate, dateItems]) => {
    const dateLabel = `Returns ${formatUpcomingDate(getNextResurfacingDate(entryDate, today), today)}`;
    return dateItems.map(({ entry }) => ({ type: 'entry', entry, dateLabel }));
  });
}

function buildSectionRows(
  items: OverviewItem[],
  today: CalendarDate,
): EntryListRow[] {
  const { match } = getItemAt(items, 0);
  if (match === null) {
    return [
      { type: 'heading', title: 'Written that week' },
      ...buildUnmatchedRows(items, today),
    ];
  }
  const detail =
    match.totalCount === 1
      ? formatYearsAgo(match.yearsAgo)
      : formatCount(match.totalCount, 'smell');
  return [
    { type: 'heading', title: SECTION_TITLES[match.kind], detail },
    ...items.map(({ entry }): EntryListRow => ({ type: 'entry', entry })),
  ];
}

export function buildOverviewRows(
  items: readonly OverviewItem[],
  today: CalendarDate,
): EntryListRow[] {
  const itemsByKind = groupBy(items, ({ match }) => match?.kind);
  return [...itemsByKind.values()].flatMap((sectionItems) =>
    buildSectionRows(sectionItems, today),
  );
}
