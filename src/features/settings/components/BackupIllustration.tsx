import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Path, Rect } from 'react-native-svg';

import {
  IllustrationFrame,
  Jar,
  LemonSlice,
  ScentLines,
  Sprig,
} from '../../../shared';
import { FAMILY_COLORS } from '../../../theme';

export function BackupIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Sprig transform="translate(238 199) rotate(16)" />
      <ScentLines x={150} y={94} height={66} color={FAMILY_COLORS.resinous} />
      <Jar x={104} y={158} scale={0.85} contentColor={FAMILY_COLORS.floral} />
      <Jar x={196} y={158} scale={0.85} contentColor={FAMILY_COLORS.herbal} />
      <Jar
        x={150}
        y={150}
        scale={1}
        contentColor={FAMILY_COLORS.resinous}
        hasLid={false}
      />
      <Path
        d="M80 152H220V194Q220 200 214 200H86Q80 200 80 194Z"
        fill={FAMILY_COLORS.sweet}
      />
      <Rect
        x={75}
        y={144}
        width={150}
        height={11}
        rx={3}
        fill={FAMILY_COLORS.woody}
      />
      <Rect
        x={126}
        y={166}
        width={48}
        height={22}
        rx={4}
        fill={colors.surface}
      />
      <Path
        d="M135 174H165M135 181H154"
        stroke={colors.outline}
        strokeWidth={1.3}
      />
      <LemonSlice x={56} y={178} />
    </IllustrationFrame>
  );
}
