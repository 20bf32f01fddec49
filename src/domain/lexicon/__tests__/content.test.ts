import pantryShelves from '../../../content/pantryShelves.json';
import { normalizeSearchText } from '../../text/searchText';
import {
  CARDS,
  FAMILIES,
  isCardId,
  listFamilyCards,
  type FamilyId,
  type LexiconCard,
} from '../lexicon';

const EXPECTED_CARD_COUNTS: Record<FamilyId, number> = {
  citrus: 18,
  fruity: 30,
  floral: 36,
  green: 22,
  herbal: 26,
  spice: 26,
  sweet: 26,
  roasted: 22,
  savoury: 24,
  woody: 22,
  resinous: 18,
  smoky: 16,
  animalic: 18,
  earthy: 26,
  household: 22,
};

function findDuplicates(values: readonly string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function findCardIds(predicate: (card: LexiconCard) => boolean): string[] {
  return CARDS.filter(predicate).map((card) => card.id);
}

function convertToKebabCase(term: string): string {
  return normalizeSearchText(term).replaceAll("'", '').replaceAll(' ', '-');
}

function listNormalizedNames(card: LexiconCard): string[] {
  return [card.term, ...card.aliases].map(normalizeSearchText);
}

function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?!])\s+/);
}

describe('card counts', () => {
  it('has 352 cards', () => {
    expect(CARDS).toHaveLength(352);
  });

  it.each(FAMILIES)('has the expected card count in $id', ({ id }) => {
    expect(listFamilyCards(id)).toHaveLength(EXPECTED_CARD_COUNTS[id]);
  });
});

describe('card names', () => {
  it('has unique ids', () => {
    expect(findDuplicates(CARDS.map((card) => card.id))).toEqual([]);
  });

  it('has unique terms', () => {
    const terms = CARDS.map((card) => normalizeSearchText(card.term));

    expect(findDuplicates(terms)).toEqual([]);
  });

  it('has no alias that equals a term or another alias', () => {
    expect(findDuplicates(CARDS.flatMap(listNormalizedNames))).toEqual([]);
  });

  it('uses the kebab-case term as the id', () => {
    expect(
      findCardIds(({ id, term }) => id !== convertToKebabCase(term)),
    ).toEqual([]);
  });

  it.each(FAMILIES)('sorts $id by term', ({ id }) => {
    const terms = listFamilyCards(id).map((card) =>
      normalizeSearchText(card.term),
    );

    expect(terms).toEqual([...terms].sort());
  });
});

describe('nearby links', () => {
  const linkedIds = CARDS.flatMap((card) => card.nearbyIds);

  it('has 3 to 5 links on each card', () => {
    expect(
      findCardIds(
        ({ nearbyIds }) => nearbyIds.length < 3 || nearbyIds.length > 5,
      ),
    ).toEqual([]);
  });

  it('resolves every link', () => {
    expect(linkedIds.filter((id) => !isCardId(id))).toEqual([]);
  });

  it('links no card to itself', () => {
    expect(findCardIds(({ id, nearbyIds }) => nearbyIds.includes(id))).toEqual(
      [],
    );
  });

  it('repeats no link within a card', () => {
    expect(
      findCardIds(({ nearbyIds }) => findDuplicates(nearbyIds).length > 0),
    ).toEqual([]);
  });

  it('links to each card from another card', () => {
    expect(findCardIds(({ id }) => !linkedIds.includes(id))).toEqual([]);
  });
});

describe('card text', () => {
  it('has at most two sentences in each definition', () => {
    expect(
      findCardIds(({ definition }) => splitSentences(definition).length > 2),
    ).toEqual([]);
  });

  it('shares no sentence between cards', () => {
    const sentences = CARDS.flatMap((card) => [card.definition, card.whereMet])
      .flatMap(splitSentences)
      .map(normalizeSearchText);

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe('pantry shelves', () => {
  const suggestions = pantryShelves
    .flatMap((shelf) => shelf.suggestions)
    .map(normalizeSearchText);

  it('has the ids 1 to 8 in order', () => {
    expect(pantryShelves.map((shelf) => shelf.id)).toEqual([
      1, 2, 3, 4, 5, 6, 7, 8,
    ]);
  });

  it.each(pantryShelves)('has 8 to 10 suggestions on shelf $id', (shelf) => {
    expect(shelf.suggestions.length).toBeGreaterThanOrEqual(8);
    expect(shelf.suggestions.length).toBeLessThanOrEqual(10);
  });

  it('has unique suggestions', () => {
    expect(findDuplicates(suggestions)).toEqual([]);
  });

  it('matches every suggestion to a card term or alias', () => {
    const cardNames = new Set(CARDS.flatMap(listNormalizedNames));

    expect(suggestions.filter((name) => !cardNames.has(name))).toEqual([]);
  });
});
