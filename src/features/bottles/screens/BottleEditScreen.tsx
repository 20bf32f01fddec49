import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../shared';
import { BottleLoader } from '../components/BottleLoader';
import { BottleEditor } from '../components/editor/BottleEditor';

export function BottleEditScreen({
  route,
  navigation,
}: ScreenProps<'BottleEdit'>): ReactNode {
  return (
    <BottleLoader bottleId={route.params.bottleId}>
      {(bottle) => (
        <BottleEditor
          initialBottle={bottle}
          isNew={false}
          onSaved={() => navigation.goBack()}
        />
      )}
    </BottleLoader>
  );
}
