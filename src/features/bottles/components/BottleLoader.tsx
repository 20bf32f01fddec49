import type { ReactNode } from 'react';

import type { Bottle } from '../../../domain/bottles/bottle';
import {
  EmptyState,
  NoResultsIllustration,
  Screen,
  StackHeader,
} from '../../../shared';
import { useBottle } from '../hooks/useBottles';

interface BottleLoaderProps {
  bottleId: string;
  children: (bottle: Bottle) => ReactNode;
}

/** Renders children with the bottle, or a screen for its deleted state. */
export function BottleLoader({
  bottleId,
  children,
}: BottleLoaderProps): ReactNode {
  const bottle = useBottle(bottleId);
  if (bottle !== undefined) {
    return children(bottle);
  }
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        illustration={<NoResultsIllustration />}
        title="This bottle has gone"
        message="It has been deleted from your shelf."
      />
    </Screen>
  );
}
