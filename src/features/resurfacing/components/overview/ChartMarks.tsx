import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, Path, Text } from 'react-native-svg';

import { toCartesian } from '../../../../domain/art/polarGeometry';
import {
  abbreviateName,
  MONTH_NAMES,
} from '../../../../domain/calendar/dateFormat';
import { groupBy } from '../../../../domain/collections/arrays';
import type { WeekSpoke } from '../../../../domain/resurfacing/weekSpokes';
import { getEmotionColor } from '../../../../shared';
import { FONT_FAMILIES } from '../../../../theme';
import { buildDotPath, MONTH_LABEL_RADIUS, RING_RADIUS } from './chartGeometry';

/** The ring, the month labels and the dots. Dots of one colour share a path, to limit native views. */
export function ChartMarks({
  spokes,
}: {
  spokes: readonly WeekSpoke[];
}): ReactNode {
  const { colors } = useTheme();
  const dots = spokes.flatMap((spoke) =>
    (spoke.entryCount === 0 ? [null] : spoke.dotEmotions).map(
      (emotion, dotIndex) => ({
        emotion,
        path: buildDotPath(spoke, dotIndex, spokes.length),
      }),
    ),
  );
  const dotsByColor = groupBy(dots, (dot) => getEmotionColor(dot.emotion));

  return (
    <>
      <Circle r={RING_RADIUS} fill="none" stroke={colors.outlineVariant} />
      {[...dotsByColor].map(([color, colorDots]) => (
        <Path
          key={color}
          d={colorDots.map((dot) => dot.path).join('')}
          fill={color}
        />
      ))}
      {MONTH_NAMES.map((name, index) => {
        const { x, y } = toCartesian(MONTH_LABEL_RADIUS, (index + 0.5) * 30);
        return (
          <Text
            key={name}
            x={x}
            y={y + 4}
            fill={colors.onSurfaceVariant}
            fontFamily={FONT_FAMILIES.medium}
            fontSize={11.5}
            textAnchor="middle"
          >
            {abbreviateName(name)}
          </Text>
        );
      })}
    </>
  );
}
