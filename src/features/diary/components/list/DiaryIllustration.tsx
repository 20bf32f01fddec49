import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Path } from 'react-native-svg';

import {
  IllustrationFrame,
  LemonSlice,
  ScentLines,
  Sprig,
} from '../../../../shared';
import { FAMILY_COLORS } from '../../../../theme';

export function DiaryIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Sprig transform="translate(232 198) rotate(18)" />
      <ScentLines x={124} y={150} height={96} color={FAMILY_COLORS.floral} />
      <ScentLines
        x={152}
        y={152}
        height={124}
        color={FAMILY_COLORS.resinous}
        isMirrored
      />
      <ScentLines x={180} y={150} height={88} color={FAMILY_COLORS.herbal} />
      <Path
        d="M70 194L80 160H220L230 194Q180 194 158 199H142Q120 194 70 194Z"
        fill={colors.primary}
      />
      <Path
        d="M150 194Q120 182 77 188L88 150Q126 144 150 158Q174 144 212 150L223 188Q180 182 150 194ZM150 158V194"
        fill={colors.surface}
      />
      <Path
        d="M98 160Q120 157 139 165M95 169Q118 166 139 174M93 178Q106 176 120 178"
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.3}
      />
      <LemonSlice x={54} y={178} />
    </IllustrationFrame>
  );
}
