import type { Point } from '../../../../domain/art/polarGeometry';

/** The edges of the rectangle that a chart's data fills, in dp. */
export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Maps ratios from 0 to 1 into area. yRatio 0 is the bottom edge. */
export function projectPoint(
  area: PlotArea,
  xRatio: number,
  yRatio: number,
): Point {
  return {
    x: area.left + (area.right - area.left) * xRatio,
    y: area.bottom - (area.bottom - area.top) * yRatio,
  };
}

/** Spaces itemCount items evenly from 0 to 1, and centres a single item. */
export function getIndexRatio(index: number, itemCount: number): number {
  return itemCount === 1 ? 0.5 : index / (itemCount - 1);
}

/** Returns the index of the evenly spaced item nearest to x, which may be outside area. */
export function getNearestIndex(
  area: PlotArea,
  x: number,
  itemCount: number,
): number {
  const xRatio = (x - area.left) / (area.right - area.left);
  return Math.round(Math.min(1, Math.max(0, xRatio)) * (itemCount - 1));
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildLinePath(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns one path that draws a dot at each point when it is stroked with round caps. */
export function buildDotsPath(points: readonly Point[]): string {
  return points.map((point) => `M${formatPoint(point)}h0.01`).join('');
}
