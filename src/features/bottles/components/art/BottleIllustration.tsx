import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { G, Path, Rect } from 'react-native-svg';

import silhouettes from '../../../../content/bottleSilhouettes.json';
import { IllustrationFrame, ScentLines, Sprig } from '../../../../shared';
import { FAMILY_COLORS } from '../../../../theme';
import { COLLAR_COLOR } from './bottleColors';

export function BottleIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <IllustrationFrame>
      <G
        transform="translate(32 88) scale(0.8)"
        stroke={colors.outline}
        strokeWidth={1.8}
        strokeDasharray={[4, 6]}
      >
        <Path d={silhouettes.column.bodyPath} />
        <Path d={silhouettes.column.capPath} />
      </G>
      <Sprig transform="translate(226 199) rotate(10)" />
      <ScentLines x={150} y={74} height={52} color={FAMILY_COLORS.floral} />
      <G transform="translate(90 60)">
        <Rect x={52} y={43} width={16} height={12} fill={COLLAR_COLOR} />
        <Path d={silhouettes.round.capPath} fill={colors.primary} />
        <Path d={silhouettes.round.bodyPath} fill={colors.surface} />
        <Path
          d="M22 94Q42 86 60 94T98 94C99 114 90 127 78 134H42C30 127 21 114 22 94Z"
          fill={FAMILY_COLORS.floral}
          stroke="none"
        />
      </G>
    </IllustrationFrame>
  );
}
