import * as v from 'valibot';

import { buildPantryShelf } from '../../../../test/support/builders/buildPantryShelf';
import {
  buildRound,
  buildSessionRun,
} from '../../../../test/support/builders/buildSessionRun';
import { findItemCard } from '../findItemCard';
import { listMostMissedItems } from '../missedItems';
import {
  listPantryShelves,
  listSuggestedItems,
  pantryShelfSchema,
} from '../pantryShelf';
import { resolveRunItems, selectJarItems } from '../runItems';
import { FOUNDATIONS_ITEMS } from '../sessionDefinitions';
import { sessionRunSchema } from '../sessionRun';

describe('findItemCard', () => {
  it.each([
    ['LEMON', 'lemon'],
    ['Espresso', 'coffee'],
    ['Ground cloves', 'clove'],
    ['peppermint', 'peppermint'],
    ['Dried lemon verbena', 'lemon-verbena'],
    ['Minty thing', undefined],
    ['🌿', undefined],
  ])('maps %s to %s', (itemName, expectedCardId) => {
    expect(findItemCard(itemName)?.id).toBe(expectedCardId);
  });

  it('finds a card for every bundled item', () => {
    const items = [
      ...FOUNDATIONS_ITEMS,
      ...listPantryShelves([]).flatMap(({ id }) => listSuggestedItems(id)),
    ];

    expect(items.filter((item) => findItemCard(item) === null)).toEqual([]);
  });
});

describe('listMostMissedItems', () => {
  const buildMiss = (target: string, answer: string | null) =>
    buildRound({ target, answer, hit: false });

  it('counts misses by normalised target, most missed first', () => {
    expect(
      listMostMissedItems([
        buildMiss('Lime', 'Lemon'),
        buildRound({ target: 'Lime' }),
        buildMiss('Nutmeg', 'Mace'),
        buildMiss('nutmeg', 'Mace'),
      ]),
    ).toMatchObject([
      { itemName: 'Nutmeg', missCount: 2 },
      { itemName: 'Lime', missCount: 1 },
    ]);
  });

  it.each([
    [['Mace', 'Cloves', 'cloves'], 'Cloves'],
    [[null, null, 'Mace'], 'Mace'],
    [[null, 'Nutmeg'], null],
  ])(
    'for the answers %j, sets mistakenFor to %s',
    (answers, expectedAnswer) => {
      const [item] = listMostMissedItems(
        answers.map((answer) => buildMiss('Nutmeg', answer)),
      );

      expect(item.mistakenFor).toBe(expectedAnswer);
    },
  );
});

describe('selectJarItems', () => {
  it('prefers the most missed items when the shelf has more items than jars', () => {
    const run = buildSessionRun({
      shelfId: 1,
      rounds: [buildRound({ target: 'sage', hit: false })],
    });

    expect(
      selectJarItems(buildPantryShelf(1, 8), 4, [run], '2027-10-14'),
    ).toEqual(['Basil', 'Mint', 'Rosemary', 'Sage']);
  });
});

describe('resolveRunItems', () => {
  it('keeps the items of a run after its shelf changes', () => {
    const items = ['Dill', 'Sage', 'Thyme', 'Chives'];

    expect(
      resolveRunItems(buildSessionRun({ shelfId: 1, items }), [
        buildPantryShelf(1),
      ]).items,
    ).toEqual(items);
  });

  it('takes missing items from the rounds, then from the shelf', () => {
    const run = buildSessionRun({
      shelfId: 1,
      rounds: [buildRound({ target: 'Sage', answer: 'Basil', hit: false })],
    });

    expect(resolveRunItems(run, [buildPantryShelf(1)]).items).toEqual([
      'Sage',
      'Basil',
      'Mint',
      'Rosemary',
    ]);
  });
});

describe('the schemas', () => {
  it('refuse items that differ only in case, accents or spacing', () => {
    expect(
      v.is(pantryShelfSchema, {
        ...buildPantryShelf(8),
        items: ['Tomato purée', 'tomato  puree'],
      }),
    ).toBe(false);
  });

  it('refuse an unknown sessionDefId', () => {
    expect(
      v.is(sessionRunSchema, {
        ...buildSessionRun(),
        sessionDefId: 'pantry-25',
      }),
    ).toBe(false);
  });
});
