import { removeDuplicates } from '../collections/arrays';
import { containsAllTerms, splitSearchTerms } from '../text/searchText';
import { CARDS, type LexiconCard } from './lexicon';

const PUNCTUATION_PATTERN = /[-,.:;!?()'‘’"“”]/g;

/** Every word of each text has a space on both sides, which marks its boundaries. */
interface IndexedCard {
  card: LexiconCard;
  term: string;
  /** The term and the aliases. */
  names: string[];
  fullText: string;
}

function splitWords(text: string): string[] {
  return splitSearchTerms(text.replace(PUNCTUATION_PATTERN, ' '));
}

function buildIndexText(text: string): string {
  return ` ${splitWords(text).join(' ')} `;
}

const INDEXED_CARDS: IndexedCard[] = CARDS.map((card) => {
  const names = [card.term, ...card.aliases].map(buildIndexText);
  return {
    card,
    term: buildIndexText(card.term),
    names,
    fullText: [...names, buildIndexText(card.definition)].join(''),
  };
});

/** Returns the cards whose term, aliases or definition contain every word of query, best match first. */
export function searchCards(query: string): LexiconCard[] {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }
  const phrase = words.join(' ');
  const wholeWords = words.map((word) => ` ${word} `);
  const prefixes = words.map((word) => ` ${word}`);
  const suffixes = words.map((word) => `${word} `);
  const matches = INDEXED_CARDS.filter(({ fullText }) =>
    containsAllTerms(fullText, words),
  );
  const rankedMatches = [
    ...matches.filter(({ names }) => names.includes(` ${phrase} `)),
    ...matches.filter(({ term }) => containsAllTerms(term, wholeWords)),
    ...matches.filter(({ term }) => term.startsWith(` ${phrase}`)),
    ...matches.filter(({ term }) => containsAllTerms(term, prefixes)),
    ...matches.filter(({ names }) =>
      containsAllTerms(names.join(''), prefixes),
    ),
    ...matches.filter(({ term }) => containsAllTerms(term, suffixes)),
    ...matches.filter(({ fullText }) => containsAllTerms(fullText, wholeWords)),
    ...matches.filter(({ fullText }) => containsAllTerms(fullText, prefixes)),
    ...matches.filter(({ term }) => containsAllTerms(term, words)),
    ...matches,
  ];
  return removeDuplicates(rankedMatches).map(({ card }) => card);
}
