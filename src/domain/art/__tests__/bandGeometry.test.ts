import * as fc from 'fast-check';

import { assertProperty } from '../../../../test/support/properties';
import { BAND_HEIGHT, buildBandPaths } from '../bandGeometry';

function evaluateCurveY(curvePath: string, t: number) {
  const [, y0, , y1, , y2, , y3] = curvePath.split(/[C ]/).map(Number);
  return (
    (1 - t) ** 3 * y0 +
    3 * (1 - t) ** 2 * t * y1 +
    3 * (1 - t) * t ** 2 * y2 +
    t ** 3 * y3
  );
}

it('returns equal paths for equal seeds', () => {
  expect(buildBandPaths('a', 0)).toEqual(buildBandPaths('a', 0));
});

it('returns different paths for different seeds', () => {
  expect(buildBandPaths('a', 0)).not.toEqual(buildBandPaths('b', 0));
});

it('keeps every curve within BAND_HEIGHT', () => {
  assertProperty(
    fc.property(fc.uuid(), fc.nat(2), fc.nat(20), (seed, bandIndex, step) => {
      const curvePaths = buildBandPaths(seed, bandIndex)
        .strokePath.split('M')
        .slice(1);
      const distances = curvePaths.map((path) =>
        Math.abs(evaluateCurveY(path, step / 20) - BAND_HEIGHT / 2),
      );
      expect(Math.max(...distances)).toBeLessThan(BAND_HEIGHT / 2);
    }),
  );
});
