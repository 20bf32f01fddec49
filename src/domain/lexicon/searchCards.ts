import { removeDuplicates } from '../collections/arrays';
import {
  containsAllTerms,
  normalizeSearchText,
  splitSearchTerms,
} from '../text/searchText';
import { CARDS, type LexiconCard } from './lexicon';

interface IndexedCard {
  card: LexiconCard;
  term: string;
  /** The term and the aliases. */
  names: string[];
  fullText: string;
}

const INDEXED_CARDS: IndexedCard[] = CARDS.map((card) => {
  const names = [card.term, ...card.aliases].map(normalizeSearchText);
  return {
    card,
    term: normalizeSearchText(card.term),
    names,
    fullText: [...names, normalizeSearchText(card.definition)].join(' '),
  };
});

/** Returns the cards whose term, aliases or definition contain every word of query, best match first. */
export function searchCards(query: string): LexiconCard[] {
  const terms = splitSearchTerms(query);
  const phrase = terms.join(' ');
  const matches = INDEXED_CARDS.filter(({ fullText }) =>
    containsAllTerms(fullText, terms),
  );
  const rankedMatches = [
    ...matches.filter(({ names }) => names.includes(phrase)),
    ...matches.filter(({ term }) => term.startsWith(phrase)),
    ...matches.filter(({ names }) =>
      ` ${names.join(' ')}`.includes(` ${phrase}`),
    ),
    ...matches.filter(({ names }) => containsAllTerms(names.join(' '), terms)),
    ...matches,
  ];
  return removeDuplicates(rankedMatches).map(({ card }) => card);
}
