import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, Path } from 'react-native-svg';

import type { Point } from '../../../../domain/art/polarGeometry';
import { getItemAt } from '../../../../domain/collections/arrays';
import { buildLinePath } from './plotGeometry';

interface AreaLineProps {
  /** At least one. */
  points: readonly Point[];
  markerPoints: readonly Point[];
  baselineY: number;
}

/** A line through points, tinted down to baselineY. */
export function AreaLine({
  points,
  markerPoints,
  baselineY,
}: AreaLineProps): ReactNode {
  const { colors } = useTheme();
  const linePath = buildLinePath(points);
  return (
    <>
      <Path
        d={`${linePath}V${baselineY}H${getItemAt(points, 0).x}Z`}
        fill={colors.primary}
        fillOpacity={0.09}
      />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markerPoints.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={3}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={2}
        />
      ))}
    </>
  );
}
