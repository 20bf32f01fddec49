import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import {
  createEmptyBottle,
  getDefaultCurrency,
} from '../../../domain/bottles/bottleDefaults';
import { getCurrentTimestamp } from '../../../services/clock';
import type { ScreenProps } from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';
import { BottleEditor } from '../components/editor/BottleEditor';

export function BottleCreateScreen({
  navigation,
}: ScreenProps<'BottleCreate'>): ReactNode {
  const { clock } = useDependencies();
  const currency = useAppStore((state) =>
    getDefaultCurrency(state.bottles, state.currencySymbol),
  );
  const [initialBottle] = useState(() =>
    createEmptyBottle(randomUUID(), currency, getCurrentTimestamp(clock)),
  );
  return (
    <BottleEditor
      initialBottle={initialBottle}
      isNew
      onSaved={() =>
        navigation.replace('BottleDetail', { bottleId: initialBottle.id })
      }
    />
  );
}
