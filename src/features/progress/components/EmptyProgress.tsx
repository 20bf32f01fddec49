import type { ReactNode } from 'react';

import {
  AppButton,
  EmptyState,
  IllustrationFrame,
  Jar,
  ScentLines,
  useAppNavigation,
} from '../../../shared';
import { FAMILY_COLORS } from '../../../theme';

const { citrus, herbal, floral } = FAMILY_COLORS;

export function EmptyProgress(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={
        <IllustrationFrame>
          <ScentLines x={84} y={147} height={46} color={citrus} />
          <Jar x={84} y={200} scale={0.8} contentColor={citrus} />
          <ScentLines x={142} y={129} height={60} color={herbal} isMirrored />
          <Jar x={142} y={200} scale={1.1} contentColor={herbal} />
          <ScentLines x={212} y={108} height={78} color={floral} />
          <Jar x={212} y={200} scale={1.45} contentColor={floral} />
        </IllustrationFrame>
      }
      title="Your nose, over time"
      message="Finish a blind or memory session and your first line starts here."
    >
      <AppButton
        label="Go to training"
        size="large"
        onPress={() => navigation.navigate('Tabs', { screen: 'SessionList' })}
      />
    </EmptyState>
  );
}
