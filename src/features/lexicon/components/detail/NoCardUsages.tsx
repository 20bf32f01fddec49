import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { G, Path, Rect } from 'react-native-svg';

import type { FamilyId } from '../../../../domain/lexicon/lexicon';
import {
  EmptyState,
  IllustrationFrame,
  Jar,
  ScentLines,
  Sprig,
} from '../../../../shared';
import { FAMILY_COLORS } from '../../../../theme';

export function NoCardUsages({ familyId }: { familyId: FamilyId }): ReactNode {
  const { colors } = useTheme();
  const color = FAMILY_COLORS[familyId];
  return (
    <EmptyState
      isInline
      illustration={
        <IllustrationFrame>
          <Sprig transform="translate(62 199) rotate(-16)" />
          <ScentLines x={124} y={116} height={84} color={color} />
          <Jar
            x={124}
            y={200}
            scale={1.55}
            contentColor={color}
            hasLid={false}
          />
          <G transform="translate(178 199) rotate(-7)">
            <Rect y={-84} width={66} height={84} rx={6} fill={colors.surface} />
            <Path d="M13 -66H38" stroke={color} strokeWidth={5} />
            <Path
              d="M12 -48H54M12 -34H54M12 -20H40"
              stroke={colors.outline}
              strokeDasharray="1 5"
            />
          </G>
        </IllustrationFrame>
      }
      title="A word still waiting"
      message="The smells and bottles that you describe with it will gather here."
    />
  );
}
