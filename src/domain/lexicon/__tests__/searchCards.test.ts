import { CARDS } from '../lexicon';
import { searchCards } from '../searchCards';

function searchTerms(query: string) {
  return searchCards(query).map((card) => card.term);
}

describe('matching', () => {
  it('ignores case and accents', () => {
    expect(searchTerms('NÉROLI')[0]).toBe('Neroli');
  });

  it('treats a hyphen as a space', () => {
    expect(searchTerms('lily-of-the-valley')[0]).toBe('Lily of the valley');
  });

  it('matches the words of a definition in any order', () => {
    expect(searchTerms('wax pear knobbly')).toEqual(['Quince']);
  });

  it('returns no card when one word does not match', () => {
    expect(searchTerms('quince zzz')).toEqual([]);
  });

  it.each(['', '  ', '...', '%', '(', '日本'])(
    'returns no card for %j',
    (query) => {
      expect(searchTerms(query)).toEqual([]);
    },
  );

  it('returns each card once', () => {
    const terms = searchTerms('rose');

    expect(terms).toEqual([...new Set(terms)]);
  });
});

describe('ranking', () => {
  it('ranks every card first for its own term', () => {
    expect(CARDS.filter((card) => searchCards(card.term)[0] !== card)).toEqual(
      [],
    );
  });

  it('ranks every card first for each of its aliases', () => {
    const misrankedAliases = CARDS.flatMap((card) =>
      card.aliases.filter((alias) => searchCards(alias)[0] !== card),
    );

    expect(misrankedAliases).toEqual([]);
  });

  it.each([
    [
      'a word of a term above a prefix of a term',
      'wood',
      'Guaiac wood',
      'Woodsmoke',
    ],
    [
      'the start of a term above a later word',
      'pep',
      'Peppermint',
      'Black pepper',
    ],
    ['a term above an alias', 'tea', 'Green tea', 'Jasmine'],
    ['an alias above a definition', 'rose', 'Geranium', 'Quince'],
    [
      'a compound term above a definition',
      'berry',
      'Strawberry',
      'Blood orange',
    ],
    ['a word of a definition above a prefix', 'rose', 'Quince', 'Lychee'],
    [
      'a word of a definition above a substring',
      'rose',
      'Lipstick',
      'Labdanum',
    ],
    [
      'a word of a definition above a substring of a term',
      'tea',
      'Bark',
      'Seared steak',
    ],
    ['a prefix in a definition above a substring', 'rain', 'Moss', 'Fog'],
    [
      'a substring of a term above one of a definition',
      'tea',
      'Seared steak',
      'Neroli',
    ],
  ])('ranks %s', (_rule, query, higherTerm, lowerTerm) => {
    const expectedTerms = [higherTerm, lowerTerm];

    expect(
      searchTerms(query).filter((term) => expectedTerms.includes(term)),
    ).toEqual(expectedTerms);
  });
});
