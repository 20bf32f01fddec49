import type { Bottle } from '../bottles/bottle';
import type { CalendarDate } from '../calendar/calendarDate';
import { getLocalDate } from '../calendar/timestamp';
import type { LexiconCard } from './lexicon';

/** Maps the id of each used card to the date of its first use. Its size is the vocabulary. */
export type FirstUseDates = ReadonlyMap<string, CalendarDate>;

/** Adds the noteIds of bottles to entryDates. A bottle uses its notes from its createdAt. */
export function mergeFirstUseDates(
  entryDates: FirstUseDates,
  bottles: readonly Bottle[],
): FirstUseDates {
  const firstUseDates = new Map(entryDates);
  for (const bottle of bottles) {
    const bottleDate = getLocalDate(bottle.createdAt);
    for (const cardId of bottle.noteIds) {
      const knownDate = firstUseDates.get(cardId);
      if (knownDate === undefined || bottleDate < knownDate) {
        firstUseDates.set(cardId, bottleDate);
      }
    }
  }
  return firstUseDates;
}

export function countUsedCards(
  cards: readonly LexiconCard[],
  firstUseDates: FirstUseDates,
): number {
  return cards.filter((card) => firstUseDates.has(card.id)).length;
}
