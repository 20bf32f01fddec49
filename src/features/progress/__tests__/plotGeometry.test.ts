import * as fc from 'fast-check';

import { assertProperty } from '../../../../test/support/properties';
import {
  getIndexRatio,
  getNearestIndex,
  projectPoint,
} from '../components/charts/plotGeometry';

const area = { left: 40, right: 240, top: 10, bottom: 110 };

it('draws a single item at the horizontal centre', () => {
  expect(projectPoint(area, getIndexRatio(0, 1), 1)).toEqual({ x: 140, y: 10 });
});

it.each([
  [0, 0],
  [999, 11],
])(
  'selects the nearest end for x = %d outside the area',
  (x, expectedIndex) => {
    expect(getNearestIndex(area, x, 12)).toBe(expectedIndex);
  },
);

it('selects the item that is drawn at x', () => {
  assertProperty(
    fc.property(
      fc.integer({ min: 1, max: 2000 }),
      fc.nat(),
      (itemCount, offset) => {
        const index = offset % itemCount;
        const { x } = projectPoint(area, getIndexRatio(index, itemCount), 0);

        expect(getNearestIndex(area, x, itemCount)).toBe(index);
      },
    ),
  );
});
