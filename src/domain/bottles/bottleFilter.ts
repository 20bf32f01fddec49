import { addDays, type CalendarDate } from '../calendar/calendarDate';
import { getLocalDate } from '../calendar/timestamp';
import { getCard } from '../lexicon/lexicon';
import {
  containsAllTerms,
  normalizeSearchText,
  splitSearchTerms,
} from '../text/searchText';
import { joinParts } from '../text/textFormat';
import type { Bottle, BottleType, Season } from './bottle';
import type { WearSummaries } from './wearSummary';

export const INACTIVITY_THRESHOLD_DAYS = 90;

export type BottleCategory = 'all' | BottleType | 'inactive' | 'archived';

export interface BottleFilter {
  /** Every category except 'archived' excludes archived bottles. */
  category: BottleCategory;
  season: Season | null;
  query: string;
}

export const DEFAULT_BOTTLE_FILTER: BottleFilter = {
  category: 'all',
  season: null,
  query: '',
};

export function listUnarchivedBottles(bottles: readonly Bottle[]): Bottle[] {
  return bottles.filter(({ archivedAt }) => archivedAt === null);
}

/** Returns the unarchived bottles whose last wear, or else createdAt, is at least INACTIVITY_THRESHOLD_DAYS old. */
export function listInactiveBottles(
  bottles: readonly Bottle[],
  summaries: WearSummaries,
  today: CalendarDate,
): Bottle[] {
  const thresholdDate = addDays(today, -INACTIVITY_THRESHOLD_DAYS);
  return listUnarchivedBottles(bottles).filter(
    ({ id, createdAt }) =>
      (summaries.get(id)?.lastWornOn ?? getLocalDate(createdAt)) <=
      thresholdDate,
  );
}

function buildSearchText({ name, house, noteIds }: Bottle): string {
  const noteTerms = noteIds.map((noteId) => getCard(noteId).term);
  return normalizeSearchText(joinParts([name, house, ...noteTerms], ' '));
}

/** Returns the bottles whose name, house and notes contain every word of query. */
export function searchBottles(bottles: Bottle[], query: string): Bottle[] {
  const terms = splitSearchTerms(query);
  return terms.length === 0
    ? bottles
    : bottles.filter((bottle) =>
        containsAllTerms(buildSearchText(bottle), terms),
      );
}

function listCategoryBottles(
  bottles: readonly Bottle[],
  category: BottleCategory,
  summaries: WearSummaries,
  today: CalendarDate,
): Bottle[] {
  switch (category) {
    case 'all':
      return listUnarchivedBottles(bottles);
    case 'inactive':
      return listInactiveBottles(bottles, summaries, today);
    case 'archived':
      return bottles.filter(({ archivedAt }) => archivedAt !== null);
    default:
      return listUnarchivedBottles(bottles).filter(
        ({ type }) => type === category,
      );
  }
}

export function filterBottles(
  bottles: readonly Bottle[],
  { category, season, query }: BottleFilter,
  summaries: WearSummaries,
  today: CalendarDate,
): Bottle[] {
  const candidates = listCategoryBottles(
    bottles,
    category,
    summaries,
    today,
  ).filter(({ seasons }) => season === null || seasons.includes(season));
  return searchBottles(candidates, query);
}
