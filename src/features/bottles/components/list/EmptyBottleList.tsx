import type { ReactNode } from 'react';

import {
  AppButton,
  EmptyState,
  Screen,
  TabHeader,
  useAppNavigation,
} from '../../../../shared';
import { BottleIllustration } from '../art/BottleIllustration';

export function EmptyBottleList(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen header={<TabHeader title="Shelf" subtitle="Nothing here yet" />}>
      <EmptyState
        illustration={<BottleIllustration />}
        title="Room for a first bottle"
        message="Add a bottle, a decant or a sample, and see which ones you really reach for."
      >
        <AppButton
          label="Add your first bottle"
          size="large"
          onPress={() => navigation.navigate('BottleCreate')}
        />
      </EmptyState>
    </Screen>
  );
}
