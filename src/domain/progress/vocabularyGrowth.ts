import { addDays, type CalendarDate } from '../calendar/calendarDate';
import type { FirstUseDates } from '../lexicon/cardUsage';

interface VocabularyPoint {
  date: CalendarDate;
  cardCount: number;
}

/**
 * Returns the cumulative card count at each date that adds a card, from 0 on
 * the day before the first use up to today. Empty when no card is used.
 */
export function buildVocabularyGrowth(
  firstUseDates: FirstUseDates,
  today: CalendarDate,
): VocabularyPoint[] {
  const dates = [...firstUseDates.values()].sort();
  const [firstDate] = dates;
  if (firstDate === undefined) {
    return [];
  }
  const cardCounts = new Map([[addDays(firstDate, -1), 0]]);
  dates.forEach((date, index) => cardCounts.set(date, index + 1));
  if (dates.every((date) => date < today)) {
    cardCounts.set(today, dates.length);
  }
  return [...cardCounts].map(([date, cardCount]) => ({ date, cardCount }));
}
