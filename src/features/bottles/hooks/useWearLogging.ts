import { randomUUID } from 'expo-crypto';

import type { Bottle } from '../../../domain/bottles/bottle';
import { formatShortName } from '../../../domain/bottles/bottleFormat';
import { getCurrentDate } from '../../../services/clock';
import {
  triggerHaptic,
  useAsyncAction,
  type AsyncAction,
} from '../../../shared';
import { useAppStore, useDependencies } from '../../../store/StoreContext';

/** Returns the action that logs today's wear of a bottle. A repeated run only offers Undo again. */
export function useWearLogging(): AsyncAction<[Bottle]> {
  const { clock } = useDependencies();
  const logWear = useAppStore((state) => state.logWear);
  const deleteWearsOnDate = useAppStore((state) => state.deleteWearsOnDate);
  const refreshDeviceState = useAppStore((state) => state.refreshDeviceState);
  const showSnackbar = useAppStore((state) => state.showSnackbar);
  const undoAction = useAsyncAction(deleteWearsOnDate);

  return useAsyncAction(async (bottle: Bottle) => {
    const wornOn = getCurrentDate(clock);
    await logWear({ id: randomUUID(), bottleId: bottle.id, wornOn });
    // If the store's today lags behind the clock, the new wear counts as a future one.
    refreshDeviceState();
    triggerHaptic('success');
    showSnackbar(`Wearing ${formatShortName(bottle)} today`, {
      label: 'Undo',
      onPress: () => undoAction.run(bottle.id, wornOn),
    });
  });
}
