import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, Path, Rect } from 'react-native-svg';

import { createRange } from '../../../../domain/collections/arrays';
import { IllustrationFrame, LemonSlice, Sprig } from '../../../../shared';
import { FAMILY_COLORS } from '../../../../theme';

export function EmptyWeekIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Sprig transform="translate(226 199) rotate(16)" />
      <Rect
        x={90}
        y={84}
        width={120}
        height={116}
        rx={10}
        fill={colors.surface}
      />
      <Path
        d="M90 112V94Q90 84 100 84H200Q210 84 210 94V112Z"
        fill={FAMILY_COLORS.floral}
      />
      <Path d="M118 74V96M182 74V96" strokeWidth={4} />
      {createRange(12).map((index) => (
        <Circle
          key={index}
          cx={112.5 + (index % 4) * 25}
          cy={132 + Math.floor(index / 4) * 24}
          r={6}
          stroke={colors.outline}
          strokeDasharray="2 4"
        />
      ))}
      <LemonSlice x={66} y={178} />
    </IllustrationFrame>
  );
}
