import type { CalendarDate } from '../calendar/calendarDate';
import { getLocalDate } from '../calendar/timestamp';
import type { Round, SessionRun } from '../training/sessionRun';

interface Retention {
  gapMs: number;
  itemName: string;
  /** The date of recalledAt. */
  date: CalendarDate;
}

function calculateGapMs({ hit, smelledAt, recalledAt }: Round): number {
  // Most rounds are blind, and their equal timestamps need no parsing.
  return hit && recalledAt !== smelledAt
    ? Date.parse(recalledAt) - Date.parse(smelledAt)
    : 0;
}

/** Returns the first hit with the longest gap from smelledAt to recalledAt, or null when no hit has a gap. */
export function findLongestRetention(
  scoredRuns: readonly SessionRun[],
): Retention | null {
  let longest: Retention | null = null;
  for (const round of scoredRuns.flatMap((run) => run.rounds)) {
    const gapMs = calculateGapMs(round);
    if (gapMs > (longest?.gapMs ?? 0)) {
      longest = {
        gapMs,
        itemName: round.target,
        date: getLocalDate(round.recalledAt),
      };
    }
  }
  return longest;
}
