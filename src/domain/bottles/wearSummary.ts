import type { CalendarDate } from '../calendar/calendarDate';

/** The wears of one bottle up to and including today. */
export interface WearSummary {
  bottleId: string;
  wearCount: number;
  lastWornOn: CalendarDate;
}

/** Keyed by bottleId. A bottle that has never been worn is absent. */
export type WearSummaries = ReadonlyMap<string, WearSummary>;
