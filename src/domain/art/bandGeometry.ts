import { createRange } from '../collections/arrays';
import { createSeededRandom } from './seededRandom';

export const BAND_WIDTH = 326;
export const BAND_HEIGHT = 104;

const CURVE_COUNT = 9;
const CENTER_Y = BAND_HEIGHT / 2;

/** The offsets from CENTER_Y of the four control points of a cubic Bézier curve. */
type Curve = [number, number, number, number];

interface BandPaths {
  fillPath: string;
  strokePath: string;
}

function interpolateCurve(from: Curve, to: Curve, ratio: number): Curve {
  const interpolateAt = (index: 0 | 1 | 2 | 3): number =>
    from[index] + (to[index] - from[index]) * ratio;
  return [
    interpolateAt(0),
    interpolateAt(1),
    interpolateAt(2),
    interpolateAt(3),
  ];
}

/**
 * Returns CURVE_COUNT curves fanned between two edges, determined by seed and
 * bandIndex. The ranges keep every curve within BAND_HEIGHT.
 */
export function buildBandPaths(seed: string, bandIndex: number): BandPaths {
  const { getNumber, getInteger } = createSeededRandom(`${seed}:${bandIndex}`);
  // Band 1 is mirrored vertically and band 2 horizontally, so that the bands cross.
  const direction = bandIndex === 1 ? -1 : 1;
  const controlXs = [
    0,
    getInteger(95, 135),
    getInteger(190, 230),
    BAND_WIDTH,
  ].map((x) => (bandIndex === 2 ? BAND_WIDTH - x : x));
  const startY = getNumber(-8, 24);
  const firstEdge: Curve = [
    startY,
    getNumber(30, 95),
    getNumber(-85, -35),
    getNumber(-42, -22),
  ];
  const secondEdge: Curve = [
    startY + getNumber(10, 18),
    firstEdge[1] - getNumber(65, 95),
    firstEdge[2] + getNumber(50, 75),
    firstEdge[3] + getNumber(48, 66),
  ];

  const listPoints = (curve: Curve): string[] =>
    curve.map(
      (offset, index) =>
        `${controlXs[index]} ${(CENTER_Y + direction * offset).toFixed(1)}`,
    );
  const formatCurve = ([start, ...controlPoints]: string[]): string =>
    `${start}C${controlPoints.join(' ')}`;

  const curves = createRange(CURVE_COUNT).map((index) =>
    interpolateCurve(firstEdge, secondEdge, index / (CURVE_COUNT - 1)),
  );
  return {
    fillPath: `M${formatCurve(listPoints(firstEdge))}L${formatCurve(listPoints(secondEdge).reverse())}Z`,
    strokePath: curves
      .map((curve) => `M${formatCurve(listPoints(curve))}`)
      .join(''),
  };
}
