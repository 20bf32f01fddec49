import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../shared';
import { BottleLoader } from '../components/BottleLoader';
import { BottleDetail } from '../components/detail/BottleDetail';

export function BottleDetailScreen({
  route,
}: ScreenProps<'BottleDetail'>): ReactNode {
  return (
    <BottleLoader bottleId={route.params.bottleId}>
      {(bottle) => <BottleDetail bottle={bottle} />}
    </BottleLoader>
  );
}
