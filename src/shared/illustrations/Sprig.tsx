import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { FAMILY_COLORS } from '../../theme';

const LEAF_TRANSFORMS = [
  'translate(0 -16) rotate(55)',
  'translate(0 -16) rotate(-55)',
  'translate(0 -34) rotate(48)',
  'translate(0 -34) rotate(-48)',
  'translate(0 -52)',
];

/** A stem with five leaves, with its base at the origin of transform. */
export function Sprig({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform} strokeWidth={1.4}>
      <Path d="M0 0V-58" />
      {LEAF_TRANSFORMS.map((leafTransform) => (
        <Path
          key={leafTransform}
          transform={leafTransform}
          d="M0 0C-9 -7 -7 -19 0 -25C7 -19 9 -7 0 0Z"
          fill={FAMILY_COLORS.green}
        />
      ))}
    </G>
  );
}
