import type { CalendarDate } from '../../domain/calendar/calendarDate';
import type { EntryComment } from '../../domain/diary/entryComment';

export type DiaryRoutes = {
  EntrySearch: undefined;
  EntryDetail: { entryId: string };
  EntryCreate: { tagId?: string; isBackdated?: boolean } | undefined;
  EntryEdit: { entryId: string };
  EntryCommentEditor: { entryId: string; comment?: EntryComment };
  YearOverview: { date: CalendarDate } | undefined;
};
