import type { ReactNode } from 'react';

import type { Bottle } from '../../../domain/bottles/bottle';
import { formatTypeAndSize } from '../../../domain/bottles/bottleFormat';
import { ListRow, useAppNavigation } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';
import { BottleThumbnail } from './art/BottleThumbnail';

interface BottleRowProps {
  bottle: Bottle;
  /** Defaults to the type and size. */
  subtitle?: string;
}

/** A row for a RowGroup that opens the bottle's detail screen. */
export function BottleRow({ bottle, subtitle }: BottleRowProps): ReactNode {
  const navigation = useAppNavigation();
  const decimalSeparator = useAppStore((state) => state.decimalSeparator);
  return (
    <ListRow
      title={bottle.name}
      subtitle={subtitle ?? formatTypeAndSize(bottle, decimalSeparator)}
      leading={<BottleThumbnail bottle={bottle} />}
      onPress={() =>
        navigation.navigate('BottleDetail', { bottleId: bottle.id })
      }
    />
  );
}
