import { CARDS, type LexiconCard } from '../lexicon/lexicon';
import { normalizeSearchText } from '../text/searchText';

function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z0-9]+/g) ?? [];
}

function buildPhraseEntry(
  name: string,
  card: LexiconCard,
): [string, LexiconCard] {
  return [splitWords(name).join(' '), card];
}

// Terms come last, so that a term overrides an equal alias of another card.
const cardsByPhrase = new Map([
  ...CARDS.flatMap((card) =>
    card.aliases.map((alias) => buildPhraseEntry(alias, card)),
  ),
  ...CARDS.map((card) => buildPhraseEntry(card.term, card)),
]);

/** Returns the card whose term or alias is the longest whole-word match in itemName, or null. */
export function findItemCard(itemName: string): LexiconCard | null {
  const words = splitWords(itemName);
  let longestPhrase = '';
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) {
      const phrase = words.slice(start, end).join(' ');
      if (phrase.length > longestPhrase.length && cardsByPhrase.has(phrase)) {
        longestPhrase = phrase;
      }
    }
  }
  return cardsByPhrase.get(longestPhrase) ?? null;
}
