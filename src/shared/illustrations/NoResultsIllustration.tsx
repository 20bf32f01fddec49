import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, Rect } from 'react-native-svg';

import { FAMILY_COLORS } from '../../theme';
import { IllustrationFrame } from './IllustrationFrame';
import { Jar } from './Jar';
import { ScentLines } from './ScentLines';
import { Sprig } from './Sprig';

export function NoResultsIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Sprig transform="translate(236 199) rotate(14)" />
      <Jar x={68} y={200} scale={0.95} />
      <Rect
        transform="translate(144 104) rotate(-35)"
        x={-7}
        y={48}
        width={14}
        height={64}
        rx={7}
        fill={colors.primary}
      />
      <Circle cx={144} cy={104} r={50} fill={FAMILY_COLORS.citrus} />
      <Circle cx={144} cy={104} r={42} fill={colors.surface} />
      <ScentLines x={143} y={134} height={60} color={FAMILY_COLORS.floral} />
    </IllustrationFrame>
  );
}
