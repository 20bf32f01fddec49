import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Circle, Path, Rect } from 'react-native-svg';

import {
  IllustrationFrame,
  Jar,
  LemonSlice,
  ScentLines,
  Sprig,
} from '../../../../shared';
import { FAMILY_COLORS } from '../../../../theme';

export function OpenJarIllustration({ color }: { color: string }): ReactNode {
  return (
    <IllustrationFrame>
      <Jar x={150} y={200} scale={1.9} contentColor={color} hasLid={false} />
      <ScentLines x={136} y={98} height={68} color={color} />
      <ScentLines x={164} y={98} height={88} color={color} isMirrored />
    </IllustrationFrame>
  );
}

/** The jars are drawn empty, because their contents are unknown. */
export function HourglassIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Jar x={72} y={200} scale={1} />
      <Jar x={228} y={200} scale={1} />
      <Path
        d="M120 72C120 110 145 116 145 131S120 152 120 190H180C180 152 155 146 155 131S180 110 180 72Z"
        fill={colors.surface}
      />
      <Path
        d="M128 92H172C166 110 153 114 150 127C147 114 134 110 128 92ZM125 186Q136 170 150 163Q164 170 175 186Z"
        fill={FAMILY_COLORS.resinous}
        stroke="none"
      />
      <Path
        d="M150 132V160"
        stroke={FAMILY_COLORS.resinous}
        strokeDasharray="1 5"
      />
      <Rect
        x={110}
        y={62}
        width={80}
        height={10}
        rx={4}
        fill={colors.primary}
      />
      <Rect
        x={110}
        y={190}
        width={80}
        height={10}
        rx={4}
        fill={colors.primary}
      />
    </IllustrationFrame>
  );
}

export function FinishedRunIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Sprig transform="translate(218 198) rotate(16)" />
      <ScentLines x={84} y={148} height={78} color={FAMILY_COLORS.citrus} />
      <ScentLines
        x={214}
        y={122}
        height={72}
        color={FAMILY_COLORS.floral}
        isMirrored
      />
      <Jar x={150} y={200} scale={2.1} contentColor={FAMILY_COLORS.herbal} />
      <Path
        d="M140 150L133 184L144 179L150 160L156 179L167 184L160 150Z"
        fill={FAMILY_COLORS.fruity}
      />
      <Circle cx={150} cy={136} r={22} fill={colors.surface} />
      <Path
        d="M140 137L147 144L161 129"
        stroke={colors.primary}
        strokeWidth={3.4}
      />
      <LemonSlice x={76} y={178} />
    </IllustrationFrame>
  );
}
