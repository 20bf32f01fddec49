import type { CalendarDate } from '../calendar/calendarDate';
import { sumBy } from '../collections/arrays';
import {
  matchEntryDate,
  type MatchKind,
  type ResurfacingMatch,
} from './matchEntryDate';

/** The number of entries on entryDate that have resurfacing enabled. */
export interface EntryDateCount {
  entryDate: CalendarDate;
  entryCount: number;
}

export type DateMatch = EntryDateCount & ResurfacingMatch;

/** The matching entry dates of one day by kind, each newest first. */
export type DateMatches = Record<MatchKind, DateMatch[]>;

/** Applies matchEntryDate to candidates, whose entry dates must be distinct. */
export function matchCandidates(
  candidates: readonly EntryDateCount[],
  date: CalendarDate,
): DateMatches {
  const matches: DateMatches = { anniversary: [], sameWeek: [] };
  const sortedCandidates = [...candidates].sort((first, second) =>
    first.entryDate < second.entryDate ? 1 : -1,
  );
  for (const candidate of sortedCandidates) {
    const match = matchEntryDate(candidate.entryDate, date);
    if (match !== null) {
      matches[match.kind].push({ ...candidate, ...match });
    }
  }
  return matches;
}

export function sumEntryCounts(
  counts: readonly { entryCount: number }[],
): number {
  return sumBy(counts, ({ entryCount }) => entryCount);
}
