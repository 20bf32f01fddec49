import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { FAMILY_COLORS } from '../../theme';
import { IllustrationFrame } from './IllustrationFrame';
import { Jar } from './Jar';
import { ScentLines } from './ScentLines';
import { Sprig } from './Sprig';

export function FailureIllustration(): ReactNode {
  return (
    <IllustrationFrame>
      <Sprig transform="translate(66 199) rotate(-16)" />
      <ScentLines x={200} y={172} height={96} color={FAMILY_COLORS.resinous} />
      <Path
        d="M150 200V166C176 166 180 184 200 183S232 190 246 200Z"
        fill={FAMILY_COLORS.resinous}
      />
      <Jar x={84} y={163} scale={1.6} rotationDegrees={90} hasLid={false} />
    </IllustrationFrame>
  );
}
