import * as fc from 'fast-check';

import { assertProperty } from '../../../../test/support/properties';
import { createRange } from '../../collections/arrays';
import { CARDS } from '../../lexicon/lexicon';
import { buildBottleShape, listBandFamilyIds } from '../bottleAppearance';

it('builds the same shape for a name before and after trimming', () => {
  expect(buildBottleShape(' Low Tide ')).toEqual(buildBottleShape('Low Tide'));
});

it('gives 40 similar names at least 36 combinations of body and cap', () => {
  const combinations = createRange(40).map((index) => {
    const { bodyPath, capPath, capMaterial } = buildBottleShape(
      `Trial ${index}`,
    );
    return bodyPath + capPath + capMaterial;
  });

  expect(new Set(combinations).size).toBeGreaterThanOrEqual(36);
});

it('keeps the four most frequent families', () => {
  expect(
    listBandFamilyIds(['cedar', 'pine', 'lemon', 'apple', 'rose', 'hay']),
  ).toEqual(['citrus', 'fruity', 'floral', 'woody']);
});

it('lists the same bands for any order of noteIds', () => {
  assertProperty(
    fc.property(
      fc.shuffledSubarray(
        CARDS.map((card) => card.id),
        { maxLength: 12 },
      ),
      (noteIds) => {
        expect(listBandFamilyIds(noteIds)).toEqual(
          listBandFamilyIds([...noteIds].sort()),
        );
      },
    ),
  );
});
