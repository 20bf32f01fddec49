import { buildPantryShelf } from '../../../../test/support/builders/buildPantryShelf';
import {
  buildRound,
  buildSessionRun,
} from '../../../../test/support/builders/buildSessionRun';
import { listFamilyCards } from '../../lexicon/lexicon';
import { findMostMissedShelf, findRecommendedCard } from '../missWeighting';
import { getTrainingRecommendation } from '../recommendation';
import { SESSION_DEFINITIONS } from '../sessionDefinitions';

const TODAY = '2027-10-14';

describe('findMostMissedShelf', () => {
  function findShelfId(...runOptions: Parameters<typeof buildSessionRun>[0][]) {
    return (
      findMostMissedShelf(runOptions.map(buildSessionRun), TODAY)?.shelfId ??
      null
    );
  }

  it('ranks by ratio, not by miss count: 2/4 over 4/13', () => {
    expect(
      findShelfId(
        { shelfId: 1, hitCount: 8, missCount: 4 },
        { shelfId: 2, hitCount: 1, missCount: 2 },
      ),
    ).toBe(2);
  });

  it('adds 1 to the attempts: 4/7 over 1/2', () => {
    expect(
      findShelfId(
        { shelfId: 1, missCount: 1 },
        { shelfId: 2, hitCount: 2, missCount: 4 },
      ),
    ).toBe(2);
  });

  it('gives a tie to the shelf trained at the earlier instant', () => {
    expect(
      findShelfId(
        {
          shelfId: 1,
          rounds: [
            buildRound({ hit: false, recalledAt: '2027-10-01T10:00:00+00:00' }),
          ],
        },
        {
          shelfId: 2,
          rounds: [
            buildRound({ hit: false, recalledAt: '2027-10-01T18:00:00+09:00' }),
          ],
        },
      ),
    ).toBe(2);
  });

  it('gives a remaining tie to the lowest id', () => {
    expect(
      findShelfId({ shelfId: 5, missCount: 1 }, { shelfId: 2, missCount: 1 }),
    ).toBe(2);
  });

  it.each([
    ['2027-09-14', null],
    ['2027-09-15', 3],
    ['2027-10-14', 3],
    ['2027-10-15', null],
  ])('for a miss on %s, returns %s', (date, expectedShelfId) => {
    expect(findShelfId({ shelfId: 3, missCount: 1, date })).toBe(
      expectedShelfId,
    );
  });

  it.each([
    ['inProgress', 3],
    ['abandoned', null],
  ] as const)(
    'for a miss in an %s run, returns %s',
    (status, expectedShelfId) => {
      expect(findShelfId({ shelfId: 3, missCount: 1, status })).toBe(
        expectedShelfId,
      );
    },
  );

  it('returns null when only Foundations has misses', () => {
    expect(
      findShelfId({ missCount: 4 }, { shelfId: 1, hitCount: 6 }),
    ).toBeNull();
  });
});

describe('findRecommendedCard', () => {
  function findCard(missedTargets: string[], usedCardIds: string[] = []) {
    const rounds = missedTargets.map((target) =>
      buildRound({ target, hit: false }),
    );
    return findRecommendedCard([buildSessionRun({ rounds })], TODAY, (cardId) =>
      usedCardIds.includes(cardId),
    );
  }

  it('returns the card of the most missed item', () => {
    expect(findCard(['Lime', 'Nutmeg', 'Nutmeg'])?.id).toBe('nutmeg');
  });

  it('returns a neighbour in the family when that card is used', () => {
    expect(findCard(['Cloves'], ['clove', 'allspice'])?.id).toBe('cinnamon');
  });

  it('skips an item without a card', () => {
    expect(findCard(['Mystery', 'Mystery', 'Lime'])?.id).toBe('lime');
  });

  it('skips an item whose family is used up', () => {
    const spiceCardIds = listFamilyCards('spice').map((card) => card.id);

    expect(findCard(['Nutmeg', 'Nutmeg', 'Lime'], spiceCardIds)?.id).toBe(
      'lime',
    );
  });

  it('returns null without misses', () => {
    expect(findCard([])).toBeNull();
  });
});

describe('getTrainingRecommendation', () => {
  const completedRuns = SESSION_DEFINITIONS.map(({ id }) =>
    buildSessionRun({
      sessionDefId: id,
      date: '2026-01-01',
      hitCount: 3,
      missCount: id === 'pantry-05' ? 3 : 0,
    }),
  );

  it('returns the next unlocked session without misses', () => {
    expect(
      getTrainingRecommendation(completedRuns.slice(0, 2), [], TODAY),
    ).toMatchObject({
      reason: 'nextSession',
      session: { definition: { id: 'foundations-03' } },
    });
  });

  it('returns the lowest scoring session when all are completed', () => {
    expect(getTrainingRecommendation(completedRuns, [], TODAY)).toMatchObject({
      reason: 'replay',
      session: { definition: { id: 'pantry-05' } },
    });
  });

  it.each([
    [0, 'pantry-01'],
    [5, 'pantry-03'],
    [6, 'pantry-11'],
    [8, 'pantry-19'],
  ])('trains shelf 3 with %i items in %s', (itemCount, expectedId) => {
    const runs = [
      ...completedRuns,
      buildSessionRun({ shelfId: 3, missCount: 1 }),
    ];

    const { session } = getTrainingRecommendation(
      runs,
      [buildPantryShelf(3, itemCount)],
      TODAY,
    );

    expect(session.definition.id).toBe(expectedId);
  });

  it('returns an unlocked session when those of the shelf are locked', () => {
    const runs = [buildSessionRun({ shelfId: 3, missCount: 1 })];

    const { session } = getTrainingRecommendation(
      runs,
      [buildPantryShelf(3)],
      TODAY,
    );

    expect(session.definition.id).toBe('pantry-02');
  });
});
