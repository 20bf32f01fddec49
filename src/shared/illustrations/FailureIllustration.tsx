import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { Path, Rect } from 'react-native-svg';

import { FAMILY_COLORS } from '../../theme';
import { IllustrationFrame } from './IllustrationFrame';
import { Jar } from './Jar';
import { ScentLines } from './ScentLines';
import { Sprig } from './Sprig';

const { resinous, floral } = FAMILY_COLORS;

export function FailureIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <Sprig transform="translate(50 199) rotate(-16)" />
      <Jar x={88} y={200} scale={1.25} contentColor={floral} />
      <ScentLines x={218} y={176} height={100} color={resinous} />
      <Jar x={126} y={171} scale={1.25} rotationDegrees={90} hasLid={false} />
      <Path
        d="M131 178Q150 170 168 175T190 176V191H182Q180 195 172 195H137Q131 195 131 189Z"
        fill={resinous}
        stroke="none"
      />
      <Path
        d="M192 200V176C204 176 206 186 222 186S250 192 260 200Z"
        fill={resinous}
      />
      <Rect
        x={187}
        y={147}
        width={7}
        height={48}
        rx={3}
        fill={colors.surface}
      />
    </IllustrationFrame>
  );
}
