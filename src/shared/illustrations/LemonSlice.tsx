import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { buildSectorPath } from '../../domain/art/polarGeometry';
import { createRange } from '../../domain/collections/arrays';
import { FAMILY_COLORS } from '../../theme';

const PITH_COLOR = '#FFF6D6';

const SEGMENTS_PATH = createRange(8)
  .map((index) =>
    buildSectorPath({
      innerRadius: 3,
      outerRadius: 15,
      startDegrees: index * 45,
      endDegrees: (index + 1) * 45,
      edgeInset: 0.8,
    }),
  )
  .join('');

/** A slice of radius 21, centred on x and y. */
export function LemonSlice({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={21} fill={FAMILY_COLORS.citrus} />
      <Circle r={17} fill={PITH_COLOR} stroke="none" />
      <Path d={SEGMENTS_PATH} fill={FAMILY_COLORS.citrus} stroke="none" />
    </G>
  );
}
