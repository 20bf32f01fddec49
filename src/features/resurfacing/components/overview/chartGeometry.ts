import {
  toCartesian,
  toPolar,
  type Point,
} from '../../../../domain/art/polarGeometry';
import type { WeekSpoke } from '../../../../domain/resurfacing/weekSpokes';

/** The side of the viewBox, whose origin is the chart's centre. */
export const CHART_SIZE = 340;
export const RING_RADIUS = 76;
export const MONTH_LABEL_RADIUS = 156;

const FIRST_DOT_DISTANCE = 88;
const DOT_SPACING = 11;

export function getSpokeDegrees(weekNumber: number, weekCount: number): number {
  return ((weekNumber - 0.5) / weekCount) * 360;
}

/** Returns the week number in the direction of point from the centre. */
export function getWeekNumberAt(point: Point, weekCount: number): number {
  return Math.floor((toPolar(point).angleDegrees / 360) * weekCount) + 1;
}

export function getDotDistance(dotIndex: number): number {
  return FIRST_DOT_DISTANCE + dotIndex * DOT_SPACING;
}

function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${(x - radius).toFixed(1)} ${y.toFixed(1)}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0`;
}

/** Returns the path of one dot. A spoke without entries has one smaller dot, at dotIndex 0. */
export function buildDotPath(
  spoke: WeekSpoke,
  dotIndex: number,
  weekCount: number,
): string {
  const center = toCartesian(
    getDotDistance(dotIndex),
    getSpokeDegrees(spoke.weekNumber, weekCount),
  );
  return buildCirclePath(
    center,
    spoke.entryCount === 0 ? 1.25 : 3.5 + dotIndex * 0.25,
  );
}
