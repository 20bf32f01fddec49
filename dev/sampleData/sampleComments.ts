import { addYears } from '../../src/domain/calendar/calendarDate';
import { getLocalDate } from '../../src/domain/calendar/timestamp';
import type { Entry } from '../../src/domain/diary/entry';
import type { EntryComment } from '../../src/domain/diary/entryComment';

const TEMPLATES = [
  { yearsLater: 2, text: 'I can still get the wax, not the fruit.' },
  { yearsLater: 3, text: 'Bought three, just to leave them out.' },
];

export function buildSampleComments(entry: Entry): EntryComment[] {
  return TEMPLATES.map(({ yearsLater, text }) => ({
    id: `sample:comment-${yearsLater}`,
    entryId: entry.id,
    text,
    createdAt: `${addYears(getLocalDate(entry.occurredAt), yearsLater)}T09:05:00+00:00`,
  }));
}
