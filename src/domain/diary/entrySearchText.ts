import { getCard } from '../lexicon/lexicon';
import { normalizeSearchText } from '../text/searchText';
import type { Entry } from './entry';

/** Returns the normalised text that entry search matches against. */
export function buildEntrySearchText(entry: Entry): string {
  const tagTerms = entry.tagIds.map((cardId) => getCard(cardId).term);
  return normalizeSearchText(
    [
      entry.subject,
      entry.anchor,
      entry.place,
      ...entry.people,
      ...tagTerms,
    ].join(' '),
  );
}
