export interface Point {
  x: number;
  y: number;
}

/** Returns the point at radius from the origin, angleDegrees clockwise from the top. */
export function toCartesian(radius: number, angleDegrees: number): Point {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return {
    x: radius * Math.sin(angleRadians),
    y: -radius * Math.cos(angleRadians),
  };
}

/** The inverse of toCartesian, with angleDegrees from 0 (inclusive) to 360 (exclusive). */
export function toPolar({ x, y }: Point): {
  radius: number;
  angleDegrees: number;
} {
  const angleDegrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return { radius: Math.hypot(x, y), angleDegrees: (angleDegrees + 360) % 360 };
}

interface Sector {
  innerRadius: number;
  outerRadius: number;
  startDegrees: number;
  endDegrees: number;
  /** The distance by which each straight edge moves into the sector. */
  edgeInset: number;
}

/** Returns the SVG path of an annular sector of less than 180 degrees around the origin. */
export function buildSectorPath({
  innerRadius,
  outerRadius,
  startDegrees,
  endDegrees,
  edgeInset,
}: Sector): string {
  function formatCorner(
    radius: number,
    angleDegrees: number,
    insetSign: 1 | -1,
  ): string {
    const insetDegrees = (Math.asin(edgeInset / radius) * 180) / Math.PI;
    const { x, y } = toCartesian(
      radius,
      angleDegrees + insetSign * insetDegrees,
    );
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  }
  return [
    `M${formatCorner(outerRadius, startDegrees, 1)}`,
    `A${outerRadius} ${outerRadius} 0 0 1 ${formatCorner(outerRadius, endDegrees, -1)}`,
    `L${formatCorner(innerRadius, endDegrees, -1)}`,
    `A${innerRadius} ${innerRadius} 0 0 0 ${formatCorner(innerRadius, startDegrees, 1)}Z`,
  ].join('');
}
